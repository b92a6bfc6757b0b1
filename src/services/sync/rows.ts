import { getParentId, isItemOf, type QueueItem } from "./queueItem";
import { type ResourceName, resources, type RowOf } from "./resources";

export type SyncStatus = "pending" | "rejected";

/** A row from the server has no `syncStatus`, which keeps its identity stable between renders. */
export type SyncedRow<Row> = Row & { syncStatus?: SyncStatus };

/** Lays the queue's changes over the server's rows, and sorts the outcome as the server would. */
export function mergeRows<Name extends ResourceName>(
  resource: Name,
  serverRows: RowOf<Name>[],
  items: QueueItem[],
): SyncedRow<RowOf<Name>>[] {
  const rowsById = new Map<string, SyncedRow<RowOf<Name>>>(serverRows.map((row) => [row.id, row]));
  const deletedRowIds = new Set<string | undefined>();
  for (const item of items) {
    if (item.action === "delete" && !item.rejection) {
      deletedRowIds.add(item.row.id);
    } else if (isItemOf(resource, item)) {
      const isRejected = item.rejection !== null || rowsById.get(item.row.id)?.syncStatus === "rejected";
      rowsById.set(item.row.id, { ...item.row, syncStatus: isRejected ? "rejected" : "pending" });
    }
  }
  const { getSortKey } = resources[resource];
  return [...rowsById.values()]
    .filter((row) => !deletedRowIds.has(row.id) && !deletedRowIds.has(getParentId<Name>(resource, row)))
    .sort((first, second) => (getSortKey(first) + first.id < getSortKey(second) + second.id ? 1 : -1));
}
