import { useNavigation, useRouter } from "expo-router";
import { usePreventRemove } from "expo-router/react-navigation";
import { useRef } from "react";
import type { Workout } from "@/services/api/generated";
import { useDeviceServices } from "@/services/device/DeviceServices";
import { getResultPrefill } from "../helpers/resultPrefill";
import { pauseRun, type TimerRun } from "../helpers/timerRun";
import { getDiscardConfirmation } from "../helpers/timerText";
import { useTimerStore } from "./timerStore";

/**
 * Asks before any way of leaving discards the run, and returns the function that finishes it. A finished run stays
 * paused until its result is saved, so a mistaken Finish loses nothing.
 */
export function useTimerExit(workout: Workout, run: TimerRun): () => void {
  const router = useRouter();
  const navigation = useNavigation();
  const store = useTimerStore();
  const { requestConfirmation } = useDeviceServices();
  // A ref, because the navigation arrives before the next render.
  const isFinishing = useRef(false);

  async function confirmLeaving(leave: () => void): Promise<void> {
    if (isFinishing.current) {
      leave();
    } else if (await requestConfirmation(getDiscardConfirmation())) {
      leave();
      store.setState({ run: null });
    }
  }

  usePreventRemove(true, ({ data }) => void confirmLeaving(() => navigation.dispatch(data.action)));

  return function finishRun() {
    if (isFinishing.current) {
      return;
    }
    isFinishing.current = true;
    const nowMs = Date.now();
    store.setState({ run: pauseRun(run, nowMs) });
    router.replace({
      pathname: "/result/new",
      params: { workoutId: workout.id, ...getResultPrefill(workout, run, nowMs) },
    });
  };
}
