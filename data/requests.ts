import type {
  ReadEndpoint,
  RequestArgs,
  RequestOf,
  ResponseOf,
  WriteEndpoint,
} from "@samebar/core/contract/endpoint";
import { isRefusal, type Refusal } from "@samebar/core/contract/refusal";
import {
  useMutation,
  useQuery,
  type UseMutationOptions,
  type UseQueryOptions,
} from "@tanstack/react-query";
import { useEffect } from "react";
import { useAccount, useAuth } from "./provider";

type ReadOptions<E, Selected> = Pick<
  UseQueryOptions<ResponseOf<E>, Refusal, Selected>,
  "enabled" | "select" | "placeholderData" | "staleTime" | "gcTime"
>;

/** Reads from the cache first and then the server, and again whenever the endpoint's topic changes. */
export function useRead<E extends ReadEndpoint, Selected = ResponseOf<E>>(
  endpoint: E,
  ...args: [...RequestArgs<E>, options?: ReadOptions<E, Selected>]
) {
  const [request, options] = args as unknown as [unknown, ReadOptions<E, Selected>?];
  const { queryKey, queryFn, persister } = useAccount().cache.read(
    endpoint,
    ...([request] as RequestArgs<E>),
  );
  return useQuery<ResponseOf<E>, Refusal, Selected>({ queryKey, queryFn, persister, ...options });
}

export type ActionRequest<E> = keyof RequestOf<E> extends never ? void : RequestOf<E>;
export interface ActionOptions<E> extends Pick<
  UseMutationOptions<ResponseOf<E>, Refusal, ActionRequest<E>>,
  "onSuccess" | "onError"
> {
  /** False where the answer is all that the next screen needs. The topics are then fetched behind it. */
  waitsForTopics?: boolean;
}

/** A write. It succeeds once the topics that it changes are fresh, so the next screen is never stale. */
export function useAction<E extends WriteEndpoint>(
  endpoint: E,
  { waitsForTopics = true, ...options }: ActionOptions<E> = {},
) {
  const { account, publicApi } = useAuth();
  return useMutation<ResponseOf<E>, Refusal, ActionRequest<E>>({
    ...options,
    async mutationFn(request) {
      const answer = await (account?.api ?? publicApi)(endpoint, ...([request] as RequestArgs<E>));
      const refreshed = account?.cache.refresh(endpoint.changes ?? []);
      if (waitsForTopics) await refreshed;
      return answer;
    },
  });
}

/** If an action failed for want of a connection, calls `recover` once there is one again. */
export function useBackOnline(error: unknown, recover: () => void): void {
  const { connected } = useAccount().socket;
  useEffect(() => {
    if (!isRefusal(error, "offline")) return;
    return connected.subscribe((isBack) => isBack && recover());
  }, [connected, error, recover]);
}
