import { createStore, type StoreApi } from "zustand";
import { getSupersededItems, type QueueItem, type Rejection } from "./queueItem";
import { deleteItems, readItems, writeItems } from "./queueStorage";
import type { ResourceName, RowOf } from "./resources";

const UNDO_TIMEOUT_MS = 6000;

export interface QueueState {
  items: QueueItem[];
  /** A delete that replay holds back until its undo timeout passes or another change is queued. */
  undoableItem: QueueItem | null;
}

type RowWriter = <Name extends ResourceName>(resource: Name, row: RowOf<Name>) => Promise<void>;

/** One user's pending changes. Every method resolves once the change is stored on the device. */
export interface Queue {
  store: StoreApi<QueueState>;
  createRow: RowWriter;
  /** Also retries the row's rejected create or update, with the new values. */
  updateRow: RowWriter;
  deleteRow: RowWriter;
  deleteRowWithUndo: RowWriter;
  undoDelete: () => Promise<void>;
  retryRow: (rowId: string) => Promise<void>;
  discardRow: (rowId: string) => Promise<void>;
  /** Removes an item that the server accepted, and the items that it supersedes. */
  completeItem: (item: QueueItem) => Promise<void>;
  rejectItem: (item: QueueItem, rejection: Rejection) => Promise<void>;
  close: () => void;
}

function sortItems(items: QueueItem[]): QueueItem[] {
  return items.sort((first, second) => first.sequence - second.sequence);
}

function omitItems(items: QueueItem[], omittedItems: QueueItem[]): QueueItem[] {
  return items.filter((item) => !omittedItems.some(({ sequence }) => sequence === item.sequence));
}

export async function openQueue(userId: string): Promise<Queue> {
  const storedItems = sortItems(await readItems(userId));
  const store = createStore<QueueState>(() => ({ items: storedItems, undoableItem: null }));
  let lastSequence = storedItems.at(-1)?.sequence ?? 0;
  let undoTimer: ReturnType<typeof setTimeout> | undefined;

  function getRowItems(rowId: string): QueueItem[] {
    return store.getState().items.filter((item) => item.row.id === rowId);
  }

  async function putItems(changedItems: QueueItem[], state: Partial<QueueState> = {}): Promise<void> {
    await writeItems(userId, changedItems);
    store.setState(({ items }) => ({
      ...state,
      items: sortItems([...omitItems(items, changedItems), ...changedItems]),
    }));
  }

  async function removeItems(removedItems: QueueItem[]): Promise<void> {
    await deleteItems(userId, removedItems);
    store.setState(({ items }) => ({ items: omitItems(items, removedItems) }));
  }

  function createItem(resource: ResourceName, action: QueueItem["action"], row: QueueItem["row"]): QueueItem {
    lastSequence += 1;
    return { sequence: lastSequence, resource, action, row, rejection: null };
  }

  /** The row's items with `row` as their values and no rejection. A row without a rejection may be in flight and is left alone. */
  function createRetriedItems(rowItems: QueueItem[], row: QueueItem["row"]): QueueItem[] {
    return rowItems.some((item) => item.rejection)
      ? rowItems.map((item) => ({ ...item, row, rejection: null }))
      : [];
  }

  return {
    store,
    createRow: (resource, row) => putItems([createItem(resource, "create", row)], { undoableItem: null }),
    updateRow(resource, row) {
      const saveItems = getRowItems(row.id).filter((item) => item.action !== "delete");
      return putItems([...createRetriedItems(saveItems, row), createItem(resource, "update", row)], {
        undoableItem: null,
      });
    },
    deleteRow: (resource, row) => putItems([createItem(resource, "delete", row)], { undoableItem: null }),
    async deleteRowWithUndo(resource, row) {
      const item = createItem(resource, "delete", row);
      await putItems([item], { undoableItem: item });
      clearTimeout(undoTimer);
      undoTimer = setTimeout(() => store.setState({ undoableItem: null }), UNDO_TIMEOUT_MS);
    },
    async undoDelete() {
      const { undoableItem } = store.getState();
      if (undoableItem) {
        // The item leaves the state first, so that replay cannot send it during the write.
        store.setState(({ items }) => ({ items: omitItems(items, [undoableItem]), undoableItem: null }));
        await deleteItems(userId, [undoableItem]);
      }
    },
    async retryRow(rowId) {
      const rowItems = getRowItems(rowId);
      const lastItem = rowItems.at(-1);
      if (lastItem) {
        await putItems(createRetriedItems(rowItems, lastItem.row));
      }
    },
    discardRow: (rowId) => removeItems(getRowItems(rowId)),
    completeItem: (item) => removeItems(getSupersededItems(store.getState().items, item)),
    rejectItem: (item, rejection) => putItems([{ ...item, rejection }]),
    close: () => clearTimeout(undoTimer),
  };
}
