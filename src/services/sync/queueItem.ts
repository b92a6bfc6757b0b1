import type { ErrorCode } from "@/services/api/generated";
import { type ResourceName, resources, type RowOf } from "./resources";

export interface Rejection {
  code: ErrorCode;
  /** The fields that failed the server's validation. */
  fieldNames: string[];
}

export interface QueueItem<Name extends ResourceName = ResourceName> {
  /** Items replay in ascending order of this number. */
  sequence: number;
  resource: Name;
  action: "create" | "update" | "delete";
  /** The whole row as the user saved it, which lists show until the server's row replaces it. */
  row: RowOf<Name>;
  rejection: Rejection | null;
}

export function isItemOf<Name extends ResourceName>(
  resource: Name,
  item: QueueItem,
): item is QueueItem<Name> {
  return item.resource === resource;
}

export function getParentId<Name extends ResourceName>(resource: Name, row: RowOf<Name>): string | undefined {
  return resources[resource].getParentId?.(row);
}

/**
 * Returns the first item that can be sent. A rejected create or update blocks the later saves of its row and of its child
 * rows. A delete is never blocked, because it supersedes them.
 */
export function findNextItem(items: QueueItem[]): QueueItem | undefined {
  const blockedRowIds = new Set<string | undefined>();
  for (const item of items) {
    const isBlocked =
      blockedRowIds.has(item.row.id) || blockedRowIds.has(getParentId(item.resource, item.row));
    if (!item.rejection && (!isBlocked || item.action === "delete")) {
      return item;
    }
    if (item.action !== "delete") {
      blockedRowIds.add(item.row.id);
    }
  }
  return undefined;
}

/** `item` itself, the earlier items of its row and, if it is a delete, those of its child rows. */
export function getSupersededItems(items: QueueItem[], item: QueueItem): QueueItem[] {
  return items.filter(({ sequence, resource, row }) => {
    const isDeletedChild = item.action === "delete" && getParentId(resource, row) === item.row.id;
    return sequence <= item.sequence && (row.id === item.row.id || isDeletedChild);
  });
}

/** One item for each rejected row, holding the row as it was saved last. */
export function getRejectedItems(items: QueueItem[]): (QueueItem & { rejection: Rejection })[] {
  return items.flatMap(({ rejection, ...item }) => {
    const lastItem = items.findLast((candidate) => candidate.row.id === item.row.id);
    const isBeingDeleted = lastItem?.action === "delete" && !lastItem.rejection;
    return rejection && lastItem && !isBeingDeleted ? [{ ...item, row: lastItem.row, rejection }] : [];
  });
}

/** The number of rows with queued changes. */
export function countRows(items: QueueItem[]): number {
  return new Set(items.map((item) => item.row.id)).size;
}
