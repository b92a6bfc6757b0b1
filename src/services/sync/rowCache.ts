import type { InfiniteData, QueryClient } from "@tanstack/react-query";
import { getParentId } from "./queueItem";
import type { Page } from "./resource";
import { type FilterOf, type ResourceName, resourceNames, resources, type RowOf } from "./resources";

type ListData<Name extends ResourceName> = InfiniteData<Page<RowOf<Name>>>;

export function getListKey<Name extends ResourceName>(
  resource: Name,
  filter: FilterOf<Name>,
): [Name, "list", FilterOf<Name>] {
  return [resource, "list", filter];
}

export function getRowKey<Name extends ResourceName>(resource: Name, id: string): [Name, "row", string] {
  return [resource, "row", id];
}

export function getListRows<Row>(data: InfiniteData<{ items: Row[] }> | undefined): Row[] {
  return data?.pages.flatMap((page) => page.items) ?? [];
}

/** The rows of every cached list of the resource. Where a row repeats, its most recently fetched copy comes last. */
export function getCachedRows<Name extends ResourceName>(
  queryClient: QueryClient,
  resource: Name,
): RowOf<Name>[] {
  return queryClient
    .getQueryCache()
    .findAll({ queryKey: [resource, "list"] })
    .sort((first, second) => first.state.dataUpdatedAt - second.state.dataUpdatedAt)
    .flatMap((query) => getListRows(query.state.data as ListData<Name> | undefined));
}

/** Rewrites each page of each cached list, and keeps the list's fetch time. */
function updatePages<Name extends ResourceName>(
  queryClient: QueryClient,
  resource: Name,
  updateRows: (rows: RowOf<Name>[], pageIndex: number, filter: FilterOf<Name>) => RowOf<Name>[],
): void {
  for (const { queryKey, state } of queryClient.getQueryCache().findAll({ queryKey: [resource, "list"] })) {
    const filter = queryKey[2] as FilterOf<Name>;
    queryClient.setQueryData<ListData<Name>>(
      queryKey,
      (data) =>
        data && {
          ...data,
          pages: data.pages.map((page, index) => ({ ...page, items: updateRows(page.items, index, filter) })),
        },
      { updatedAt: state.dataUpdatedAt },
    );
  }
}

/** Puts the server's row on the first page of each list that it belongs to. `mergeRows` restores the order. */
export function putCachedRow<Name extends ResourceName>(
  queryClient: QueryClient,
  resource: Name,
  row: RowOf<Name>,
): void {
  updatePages(queryClient, resource, (rows, pageIndex, filter) => {
    const otherRows = rows.filter(({ id }) => id !== row.id);
    return pageIndex === 0 && resources[resource].matchesFilter(row, filter)
      ? [row, ...otherRows]
      : otherRows;
  });
  if (queryClient.getQueryState(getRowKey(resource, row.id))) {
    queryClient.setQueryData<RowOf<Name>>(getRowKey(resource, row.id), () => row);
  }
}

/** Removes a deleted row and its child rows. */
export function removeCachedRow(queryClient: QueryClient, rowId: string): void {
  for (const resource of resourceNames) {
    updatePages(queryClient, resource, (rows) =>
      rows.filter((row) => row.id !== rowId && getParentId(resource, row) !== rowId),
    );
  }
}
