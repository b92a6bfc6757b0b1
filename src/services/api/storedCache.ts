import AsyncStorage from "@react-native-async-storage/async-storage";
import { dehydrate, type DehydratedState, hydrate, type QueryClient } from "@tanstack/react-query";

/** Raise it when a stored response changes shape. A cache of another version is ignored and fetched again. */
const CACHE_VERSION = 1;
/** Android cannot read a value above about 2 MB, and the pending queue needs the rest of its 6 MB store. */
const MAX_CACHE_BYTES = 1_500_000;
const MAX_PAGE_COUNT = 3;
const SAVE_DELAY_MS = 500;

type StoredQuery = DehydratedState["queries"][number];

export interface StoredCache {
  save: () => Promise<void>;
  close: () => void;
}

function getStorageKey(userId: string): string {
  return `cache/${userId}`;
}

function isPaged(data: unknown): data is { pages: unknown[]; pageParams: unknown[] } {
  return typeof data === "object" && data !== null && "pages" in data;
}

/** Keeps the data of a query whose refetch failed, and drops its error, which holds the request's token. */
function trimQuery(query: StoredQuery): StoredQuery {
  const { data } = query.state;
  const trimmedData = isPaged(data)
    ? { pages: data.pages.slice(0, MAX_PAGE_COUNT), pageParams: data.pageParams.slice(0, MAX_PAGE_COUNT) }
    : data;
  return {
    ...query,
    state: {
      ...query.state,
      data: trimmedData,
      status: "success",
      error: null,
      fetchFailureReason: null,
      fetchMeta: null,
      // The app can end between a synced write and the refetch that follows it, so restored data is never fresh.
      isInvalidated: true,
    },
  };
}

function comparePriority(first: StoredQuery, second: StoredQuery): number {
  const getRank = (query: StoredQuery): number => (query.meta?.storage === "essential" ? 0 : 1);
  return getRank(first) - getRank(second) || second.state.dataUpdatedAt - first.state.dataUpdatedAt;
}

function serializeCache(queryClient: QueryClient): string {
  const { queries } = dehydrate(queryClient, {
    shouldDehydrateQuery: (query) => query.meta?.storage !== undefined && query.state.data !== undefined,
  });
  const serializedQueries: string[] = [];
  let byteCount = 0;
  for (const query of queries.sort(comparePriority)) {
    const json = JSON.stringify(trimQuery(query));
    const queryByteCount = new TextEncoder().encode(json).length;
    if (byteCount + queryByteCount <= MAX_CACHE_BYTES) {
      serializedQueries.push(json);
      byteCount += queryByteCount;
    }
  }
  return `{"version":${CACHE_VERSION},"queries":[${serializedQueries.join(",")}]}`;
}

async function restoreCache(userId: string, queryClient: QueryClient): Promise<void> {
  const json = await AsyncStorage.getItem(getStorageKey(userId));
  const cache = JSON.parse(json ?? "null") as { version: number; queries: StoredQuery[] } | null;
  if (cache?.version === CACHE_VERSION) {
    hydrate(
      queryClient,
      { queries: cache.queries, mutations: [] },
      { defaultOptions: { queries: { gcTime: Infinity } } },
    );
  }
}

export function deleteStoredCache(userId: string): Promise<void> {
  return AsyncStorage.removeItem(getStorageKey(userId));
}

/**
 * Restores the user's stored queries, then stores them again whenever their data changes.
 * The server holds everything in the cache, so a failed read or write is ignored.
 */
export async function openStoredCache(userId: string, queryClient: QueryClient): Promise<StoredCache> {
  await restoreCache(userId, queryClient).catch(() => undefined);
  let saveTimer: ReturnType<typeof setTimeout> | undefined;
  let isClosed = false;

  async function save(): Promise<void> {
    clearTimeout(saveTimer);
    saveTimer = undefined;
    if (!isClosed) {
      await AsyncStorage.setItem(getStorageKey(userId), serializeCache(queryClient)).catch(() => undefined);
    }
  }

  const unsubscribe = queryClient.getQueryCache().subscribe((event) => {
    if (event.type === "updated" && event.action.type === "success" && event.query.meta?.storage) {
      saveTimer ??= setTimeout(() => void save(), SAVE_DELAY_MS);
    }
  });

  function close(): void {
    isClosed = true;
    clearTimeout(saveTimer);
    unsubscribe();
  }

  return { save, close };
}
