import { useEffect, useEffectEvent } from "react";
import { useStore } from "zustand";
import type { Queue, QueueState } from "./queue";
import type { SyncListener } from "./replay";
import { useUserData } from "./userData";

export function useQueue(): Queue {
  return useUserData().queue;
}

export function useQueueState<Value>(selector: (state: QueueState) => Value): Value {
  return useStore(useQueue().store, selector);
}

/** Whether the row's create is still queued, in which case the server does not know its id. */
export function useIsUnsynced(rowId: string): boolean {
  return useQueueState(({ items }) =>
    items.some((item) => item.row.id === rowId && item.action === "create"),
  );
}

export function useSyncListener(listener: SyncListener): void {
  const { replay } = useUserData();
  const handleSync = useEffectEvent(listener);
  useEffect(() => replay.subscribe((item) => handleSync(item)), [replay]);
}
