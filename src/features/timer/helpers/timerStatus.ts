import { zSeconds } from "@/services/api/generated/zod.gen";
import type { TimerSettings } from "./timerSettings";

export const LEAD_IN_S = 10;

const COUNTDOWN_CUE_S = 3;
/** After a longer gap the app was suspended, and a cue would come too late. */
const MAX_CUE_DELAY_S = 2;
/** A timer without a cap stops at the longest time that a result can hold. */
const MAX_TOTAL_S = zSeconds.maxValue ?? Infinity;

export type TimerCue = "countdown" | "work" | "rest" | "finished";

export interface TimerStatus {
  phase: "leadIn" | "work" | "rest" | "finished";
  elapsedS: number;
  /** What the clock shows: the elapsed time when it counts up, and otherwise the time left in the phase. */
  displayS: number;
  /** The seconds until the phase ends. */
  remainingS: number;
  /** The share of the phase that has passed. */
  progress: number;
  /** The rounds of an EMOM or of intervals whose work has ended. */
  completedRoundCount: number;
  /** From 1. */
  roundNumber: number;
}

/** Every mode is a number of rounds of work and rest. */
export function getSchedule(settings: TimerSettings): { workS: number; restS: number; roundCount: number } {
  switch (settings.mode) {
    case "forTime":
      return { workS: settings.timeCapS || MAX_TOTAL_S, restS: 0, roundCount: 1 };
    case "amrap":
      return { workS: settings.durationS, restS: 0, roundCount: 1 };
    case "emom":
      return { workS: settings.emomIntervalS, restS: 0, roundCount: settings.emomRoundCount };
    case "intervals":
      return { workS: settings.workS, restS: settings.restS, roundCount: settings.intervalRoundCount };
  }
}

export function hasIntervals({ mode }: TimerSettings): boolean {
  return mode === "emom" || mode === "intervals";
}

/** The last round has no rest. */
export function getTotalSeconds(settings: TimerSettings): number {
  const { workS, restS, roundCount } = getSchedule(settings);
  return roundCount * (workS + restS) - restS;
}

export function getStatus(settings: TimerSettings, elapsedS: number): TimerStatus {
  const { workS, restS, roundCount } = getSchedule(settings);
  if (elapsedS < 0) {
    const progress = 1 + elapsedS / LEAD_IN_S;
    return {
      phase: "leadIn",
      elapsedS,
      displayS: -elapsedS,
      remainingS: -elapsedS,
      progress,
      completedRoundCount: 0,
      roundNumber: 1,
    };
  }
  const isCountingUp = settings.mode === "forTime";
  if (elapsedS >= getTotalSeconds(settings)) {
    const displayS = isCountingUp ? elapsedS : 0;
    return {
      phase: "finished",
      elapsedS,
      displayS,
      remainingS: 0,
      progress: 1,
      completedRoundCount: roundCount,
      roundNumber: roundCount,
    };
  }
  const roundIndex = Math.floor(elapsedS / (workS + restS));
  const roundElapsedS = elapsedS % (workS + restS);
  const isResting = roundElapsedS >= workS;
  const remainingS = workS + (isResting ? restS : 0) - roundElapsedS;
  return {
    phase: isResting ? "rest" : "work",
    elapsedS,
    displayS: isCountingUp ? elapsedS : remainingS,
    remainingS,
    progress: 1 - remainingS / (isResting ? restS : workS),
    completedRoundCount: roundIndex + (isResting ? 1 : 0),
    roundNumber: roundIndex + 1,
  };
}

/** The cue to play when the timer moves from one status to the next. */
export function getCue(previous: TimerStatus, current: TimerStatus): TimerCue | null {
  // A skipped lead-in is no gap.
  const gapS = current.elapsedS - Math.max(previous.elapsedS, 0);
  if (current.elapsedS <= previous.elapsedS || gapS > MAX_CUE_DELAY_S) {
    return null;
  }
  if (
    current.phase !== "leadIn" &&
    (current.phase !== previous.phase || current.roundNumber !== previous.roundNumber)
  ) {
    return current.phase;
  }
  return current.remainingS <= COUNTDOWN_CUE_S ? "countdown" : null;
}
