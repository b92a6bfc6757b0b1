import AsyncStorage from "@react-native-async-storage/async-storage";
import { createContext, use } from "react";
import { createStore, type Mutate, type StoreApi } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";
import type { TimerRun } from "../helpers/timerRun";

interface TimerState {
  /** An account has at most one run. It lasts until it is discarded or its workout gets a result. */
  run: TimerRun | null;
  isMuted: boolean;
}

type TimerStore = Mutate<StoreApi<TimerState>, [["zustand/persist", unknown]]>;

export function createTimerStore(userId: string): TimerStore {
  return createStore<TimerState>()(
    persist((): TimerState => ({ run: null, isMuted: false }), {
      name: `timer/${userId}`,
      storage: createJSONStorage(() => AsyncStorage),
    }),
  );
}

export const TimerStoreContext = createContext<TimerStore | null>(null);

export function useTimerStore(): TimerStore {
  const store = use(TimerStoreContext);
  if (!store) {
    throw new Error("useTimerStore requires a TimerProvider.");
  }
  return store;
}
