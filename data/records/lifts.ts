import { recordsApi } from "@samebar/core/records/contract";
import type { Lift } from "@samebar/core/records/lift";
import { useInfiniteQuery } from "@tanstack/react-query";
import { useAccount } from "../provider";
import { useRead } from "../requests";

export const useLifts = () => useRead(recordsApi.listLifts);

/** Where I stand on an exercise, offline too. Null if nowhere yet, and undefined until known. */
export function useLift(exerciseId: string): Lift | null | undefined {
  const select = (lifts: Lift[]) =>
    lifts.find(({ exercise }) => exercise.id === exerciseId) ?? null;
  return useRead(recordsApi.listLifts, undefined, { select }).data;
}

export function usePastSets(exerciseId: string) {
  const { api } = useAccount();
  const endpoint = recordsApi.listPastSets;
  return useInfiniteQuery({
    queryKey: [endpoint.topic, endpoint.path, exerciseId],
    queryFn: ({ pageParam }) =>
      api(endpoint, { params: { exerciseId }, query: { cursor: pageParam } }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
    select: ({ pages }) => pages.flatMap((page) => page.items),
  });
}
