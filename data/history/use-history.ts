import { historyApi, type HistoryFilter } from "@samebar/core/history/contract";
import { keepPreviousData, useInfiniteQuery } from "@tanstack/react-query";
import { useMemo } from "react";
import { useAccount } from "../provider";
import { useRead } from "../requests";

export type History = ReturnType<typeof useHistory>;

/**
 * My sessions, newest first. Only the newest page is stored for offline use, and older ones are
 * kept fresh only while `onScreen`, so that no other screen waits for a long list.
 */
export function useHistory(filter: HistoryFilter, onScreen: boolean) {
  const { api } = useAccount();
  const newest = useRead(historyApi.list, { query: filter }, { placeholderData: keepPreviousData });
  const next = newest.data?.next ?? null;
  const older = useInfiniteQuery({
    queryKey: [historyApi.list.topic, "older", filter, next],
    queryFn: ({ pageParam }) => api(historyApi.list, { query: { ...filter, ...pageParam } }),
    initialPageParam: next,
    getNextPageParam: (page) => page.next,
    enabled: onScreen && next !== null && !newest.isPlaceholderData,
  });

  const sessions = useMemo(
    () => [newest.data, ...(older.data?.pages ?? [])].flatMap((page) => page?.sessions ?? []),
    [newest.data, older.data],
  );
  const lastPage = older.data?.pages.at(-1) ?? newest.data;
  const hasMore = Boolean(lastPage?.next);
  return {
    newest,
    sessions,
    hasMore,
    locked: lastPage?.locked ?? 0,
    olderError: older.isFetching ? null : older.error,
    loadMore: () => {
      if (hasMore && older.isEnabled) void older.fetchNextPage({ cancelRefetch: false });
    },
  };
}
