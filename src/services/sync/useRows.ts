import {
  type InfiniteData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useQueryClient,
} from "@tanstack/react-query";
import { useMemo, useState } from "react";
import { ESSENTIAL_QUERY, STORED_QUERY } from "@/services/api/queryClient";
import type { Page } from "./resource";
import { type FilterOf, type ResourceName, resources, type RowOf } from "./resources";
import { getCachedRows, getListKey, getListRows } from "./rowCache";
import { mergeRows, type SyncedRow } from "./rows";
import { useQueueState } from "./useQueue";

export interface RowList<Name extends ResourceName> {
  rows: SyncedRow<RowOf<Name>>[];
  query: UseInfiniteQueryResult<InfiniteData<Page<RowOf<Name>>>>;
}

export function hasEveryPage({ data, hasNextPage }: { data: unknown; hasNextPage: boolean }): boolean {
  return data !== undefined && !hasNextPage;
}

interface RowListOptions {
  isEnabled?: boolean;
  isEssential?: boolean;
}

/**
 * A paged list of the user's rows, with the queue's changes merged in. Until the list has loaded, the matching rows of the
 * resource's other cached lists fill it, so it is useful offline even if it was never opened.
 */
export function useRows<Name extends ResourceName>(
  resource: Name,
  filter: FilterOf<Name>,
  { isEnabled = true, isEssential = false }: RowListOptions = {},
): RowList<Name> {
  const queryClient = useQueryClient();
  const items = useQueueState((state) => state.items);
  const query = useInfiniteQuery({
    ...(isEssential ? ESSENTIAL_QUERY : STORED_QUERY),
    queryKey: getListKey(resource, filter),
    queryFn: ({ pageParam, signal }) => resources[resource].fetchPage(filter, pageParam || undefined, signal),
    initialPageParam: "",
    getNextPageParam: (page) => page.nextCursor,
    enabled: isEnabled,
  });

  const { data } = query;
  const mergedRows = useMemo(
    () => mergeRows(resource, data ? getListRows(data) : getCachedRows(queryClient, resource), items),
    [resource, data, queryClient, items],
  );
  return { rows: mergedRows.filter((row) => resources[resource].matchesFilter(row, filter)), query };
}

/** A row as the queue or a cached list held it when the screen opened. For the initial values of a form. */
export function useRow<Name extends ResourceName>(
  resource: Name,
  id: string,
): SyncedRow<RowOf<Name>> | undefined {
  const queryClient = useQueryClient();
  const items = useQueueState((state) => state.items);
  const [row] = useState(() =>
    mergeRows(resource, getCachedRows(queryClient, resource), items).find((candidate) => candidate.id === id),
  );
  return row;
}
