import { useEffect, useMemo, useState } from "react";
import { getElapsedSeconds, type TimerRun } from "../helpers/timerRun";
import { getStatus, type TimerStatus } from "../helpers/timerStatus";

const POLL_INTERVAL_MS = 50;

/** The run's status by the system clock. It changes once a second. */
export function useTimerStatus(run: TimerRun): TimerStatus {
  const [nowMs, setNowMs] = useState(Date.now);
  const elapsedS = getElapsedSeconds(run, nowMs);

  useEffect(() => {
    const pollTimer = setInterval(() => {
      if (getElapsedSeconds(run, Date.now()) !== elapsedS) {
        setNowMs(Date.now());
      }
    }, POLL_INTERVAL_MS);
    return () => clearInterval(pollTimer);
  }, [run, elapsedS]);

  return useMemo(() => getStatus(run.settings, elapsedS), [run.settings, elapsedS]);
}
