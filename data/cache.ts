import type { ReadEndpoint, RequestArgs, ResponseOf, Topic } from "@samebar/core/contract/endpoint";
import { isRefusal, type Refusal } from "@samebar/core/contract/refusal";
import { DAY, SECOND } from "@samebar/core/time/durations";
import { experimental_createQueryPersister } from "@tanstack/query-persist-client-core";
import { QueryClient, queryOptions } from "@tanstack/react-query";
import type { AccountStorage } from "./account-storage";
import type { Api } from "./api";

declare module "@tanstack/react-query" {
  interface Register {
    defaultError: Refusal;
  }
}

const STORED_PREFIX = "cache";

export type Cache = ReturnType<typeof createCache>;

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // The API client answers at once when offline, so nothing should wait paused.
      queries: {
        networkMode: "always",
        staleTime: 30 * SECOND,
        retry: (failures, error) => isRefusal(error, "try_again") && failures < 2,
      },
      mutations: { networkMode: "always" },
    },
  });
}

/** One account's server data. Reads marked `offline` are also stored, each under its own key. */
export function createCache(api: Api, storage: AccountStorage) {
  const client = createQueryClient();
  const stored = experimental_createQueryPersister({
    prefix: STORED_PREFIX,
    maxAge: 90 * DAY,
    refetchOnRestore: "always",
    storage: {
      ...storage,
      // On a full phone the app works on without a stored copy.
      setItem: (key, value: string) => storage.setItem(key, value).catch(() => undefined),
      entries: () => storage.entries(STORED_PREFIX),
    },
  });

  return {
    client,
    /** What react-query needs to fetch, cache and observe one read. */
    read<E extends ReadEndpoint>(endpoint: E, ...request: RequestArgs<E>) {
      return queryOptions<ResponseOf<E>>({
        queryKey: [endpoint.topic, endpoint.path, request[0] ?? null],
        queryFn: () => api(endpoint, ...request),
        persister: endpoint.offline ? stored.persisterFn : undefined,
      });
    },
    /** Marks topics (or everything) stale, and resolves once what is on screen is fetched again. */
    async refresh(topics?: readonly Topic[]): Promise<void> {
      const predicate = ({ queryKey }: { queryKey: readonly unknown[] }) =>
        topics?.includes(queryKey[0] as Topic) ?? true;
      // A first fetch under way may have been answered before the change, and would be kept.
      // Others are replaced, not cancelled, so that whoever waits for them gets the newer answer.
      await client.cancelQueries({
        predicate: (query) => predicate(query) && query.state.data === undefined,
        type: "active",
      });
      await client.invalidateQueries({ predicate });
    },
    dropExpired: stored.persisterGc,
    /** Frees the phone's storage of everything that can be fetched again. */
    dropStored: () => storage.clear(STORED_PREFIX),
  };
}
