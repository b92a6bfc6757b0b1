import { type ReactElement, type ReactNode, useEffect, useState } from "react";
import { useSessionStore } from "@/services/session/sessionStore";
import { isItemOf } from "@/services/sync/queueItem";
import { useQueue } from "@/services/sync/useQueue";
import { createTimerStore, TimerStoreContext } from "../hooks/timerStore";

/** Holds the user's timer, and ends its run when a result for its workout is saved. Key it by `userId`. */
export function TimerProvider({ userId, children }: { userId: string; children: ReactNode }): ReactElement {
  const queue = useQueue();
  const [store] = useState(() => createTimerStore(userId));

  useEffect(
    () =>
      queue.store.subscribe(({ items }, { items: previousItems }) => {
        const hasNewResult = items.some(
          (item) =>
            isItemOf("result", item) &&
            item.action === "create" &&
            item.row.workoutId === store.getState().run?.workoutId &&
            !previousItems.some(({ row }) => row.id === item.row.id),
        );
        if (hasNewResult) {
          store.setState({ run: null });
        }
      }),
    [queue, store],
  );

  useEffect(
    () => () => {
      if (useSessionStore.getState().signOutReason === "accountDeleted") {
        store.persist.clearStorage();
      }
    },
    [store],
  );

  return <TimerStoreContext value={store}>{children}</TimerStoreContext>;
}
