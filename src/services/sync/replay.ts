import { focusManager, onlineManager, type QueryClient } from "@tanstack/react-query";
import { checkServerHealth } from "@/services/api/connectivity";
import { getErrorBody, isNotFoundError } from "@/services/api/errors";
import { getRetryDelayMs, isRejection, isServerError } from "@/services/api/networkPolicy";
import { invalidateRoots, type QueryRoot } from "@/services/api/queryClient";
import type { StoredCache } from "@/services/api/storedCache";
import { getSession } from "@/services/session/sessionStore";
import type { Queue } from "./queue";
import { findNextItem, type QueueItem, type Rejection } from "./queueItem";
import { type ResourceName, resources, type RowOf } from "./resources";
import { putCachedRow, removeCachedRow } from "./rowCache";

/** After this many 5xx responses from a healthy server, the item is the cause. */
export const MAX_SERVER_ERROR_COUNT = 5;

interface ReplayOptions {
  userId: string;
  queue: Queue;
  queryClient: QueryClient;
  storedCache: StoredCache;
}

/** Receives a create or update that the server accepted, with the server's row. */
export type SyncListener = (item: QueueItem) => void;

export interface Replay {
  /** Sends items until none is left or one has to wait. Joins the run in progress, if there is one. */
  run: () => Promise<void>;
  subscribe: (listener: SyncListener) => () => void;
  stop: () => void;
}

/** Resolves to the server's row, or to null after a delete. */
async function sendItem<Name extends ResourceName>({
  resource,
  action,
  row,
}: QueueItem<Name>): Promise<RowOf<Name> | null> {
  const { createRow, updateRow, deleteRow } = resources[resource];
  if (action !== "delete") {
    return action === "create" ? createRow(row) : updateRow(row);
  }
  await deleteRow(row.id).catch((error: unknown) => {
    if (!isNotFoundError(error)) {
      throw error;
    }
  });
  return null;
}

function createRejection(error: unknown): Rejection {
  const body = getErrorBody(error);
  return { code: body?.code ?? "internal_error", fieldNames: Object.keys(body?.fieldErrors ?? {}) };
}

/** Replays the queue now, after each change to it, on reconnect, on foreground, and with backoff after a failure. */
export function startReplay({ userId, queue, queryClient, storedCache }: ReplayOptions): Replay {
  const listeners = new Set<SyncListener>();
  const serverErrorCounts = new Map<number, number>();
  let currentRun: Promise<void> | undefined;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let retryCount = 0;
  let isStopped = false;

  function getSendableItem(): QueueItem | undefined {
    const { items, undoableItem } = queue.store.getState();
    const item = findNextItem(items);
    const isSignedIn = !isStopped && getSession()?.userId === userId;
    return isSignedIn && item !== undoableItem ? item : undefined;
  }

  async function isCausedByItem(item: QueueItem, error: unknown): Promise<boolean> {
    if (!isServerError(error) || !(await checkServerHealth())) {
      return isRejection(error);
    }
    const serverErrorCount = (serverErrorCounts.get(item.sequence) ?? 0) + 1;
    serverErrorCounts.set(item.sequence, serverErrorCount % MAX_SERVER_ERROR_COUNT);
    return serverErrorCount === MAX_SERVER_ERROR_COUNT;
  }

  /** Throws when the item has to be sent again later. */
  async function replayItem(item: QueueItem): Promise<void> {
    let serverRow: QueueItem["row"] | null;
    try {
      serverRow = await sendItem(item);
    } catch (error) {
      if (await isCausedByItem(item, error)) {
        return queue.rejectItem(item, createRejection(error));
      }
      throw error;
    }
    // A list that was requested before the write could arrive after it and lack the row.
    await queryClient.cancelQueries({ queryKey: [item.resource, "list"] });
    if (serverRow) {
      putCachedRow(queryClient, item.resource, serverRow);
    } else {
      removeCachedRow(queryClient, item.row.id);
    }
    await storedCache.save();
    await queue.completeItem(item);
    listeners.forEach((listener) => serverRow && listener({ ...item, row: serverRow }));
  }

  async function replayItems(): Promise<void> {
    const affectedRoots = new Set<QueryRoot>();
    clearTimeout(retryTimer);
    try {
      for (let item = getSendableItem(); item; item = getSendableItem()) {
        await replayItem(item);
        resources[item.resource].affectedRoots.forEach((root) => affectedRoots.add(root));
        retryCount = 0;
      }
    } catch {
      retryTimer = isStopped ? undefined : setTimeout(() => void run(), getRetryDelayMs(retryCount));
      retryCount += 1;
    }
    currentRun = undefined;
    void invalidateRoots(queryClient, [...affectedRoots]);
  }

  function run(): Promise<void> {
    // The run starts in a later microtask, so that `currentRun` is assigned before the run can clear it.
    currentRun ??= Promise.resolve().then(replayItems);
    return currentRun;
  }

  const unsubscribeFunctions = [
    queue.store.subscribe(() => void run()),
    onlineManager.subscribe((isOnline) => isOnline && void run()),
    focusManager.subscribe((isFocused) => isFocused && void run()),
  ];
  void run();

  return {
    run,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    stop() {
      isStopped = true;
      clearTimeout(retryTimer);
      unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
    },
  };
}
