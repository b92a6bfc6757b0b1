import { QueryClient, type QueryFilters } from "@tanstack/react-query";
import { getRetryDelayMs, shouldRetry } from "./networkPolicy";

/** The first element of every query key. A write invalidates whole roots. */
export type QueryRoot =
  | "account"
  | "catalogue"
  | "workout"
  | "result"
  | "fitness"
  | "leaderboard"
  | "squad"
  | "food"
  | "foodEntry"
  | "measure";

declare module "@tanstack/react-query" {
  interface Register {
    queryKey: readonly [QueryRoot, ...unknown[]];
    queryMeta: { storage?: "essential" | "recent" };
  }
}

/** Spread into a query's options to keep its data on the device for as long as it is among the most recent. */
export const STORED_QUERY = { gcTime: Infinity, meta: { storage: "recent" } } as const;

/** Spread into a query's options to keep its data on the device ahead of every `STORED_QUERY`. */
export const ESSENTIAL_QUERY = { gcTime: Infinity, meta: { storage: "essential" } } as const;

export function createQueryClient(): QueryClient {
  // With networkMode "always" an offline request fails at once instead of pausing, so a screen can offer Retry.
  const networkOptions = { networkMode: "always", retry: shouldRetry, retryDelay: getRetryDelayMs } as const;
  return new QueryClient({
    defaultOptions: {
      queries: { ...networkOptions, staleTime: 30_000, refetchOnReconnect: true },
      mutations: networkOptions,
    },
  });
}

export async function invalidateRoots(queryClient: QueryClient, roots: QueryRoot[]): Promise<void> {
  const filters: QueryFilters = { predicate: (query) => roots.includes(query.queryKey[0]) };
  // `invalidateQueries` joins a query's first fetch instead of restarting it, and its response can predate the write.
  void queryClient.cancelQueries({ ...filters, type: "active" });
  await queryClient.invalidateQueries(filters);
}
