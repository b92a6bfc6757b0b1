import type { TimerSettings } from "./timerSettings";
import { getTotalSeconds, LEAD_IN_S } from "./timerStatus";

// A run stores timestamps and never counts ticks, so it stays right while the app is suspended or closed.
// Every function takes the clock's current time as `nowMs`.

export interface TimerRun {
  workoutId: string;
  workoutName: string;
  settings: TimerSettings;
  /** The elapsed time at `resumedAtMs`, or at the pause. It is negative during the lead-in. */
  offsetMs: number;
  /** Null while the run is paused. */
  resumedAtMs: number | null;
  /** The elapsed seconds at the end of each counted round. */
  roundEndsS: number[];
}

export function startRun(
  workout: { id: string; name: string },
  settings: TimerSettings,
  nowMs: number,
): TimerRun {
  return {
    workoutId: workout.id,
    workoutName: workout.name,
    settings,
    offsetMs: -LEAD_IN_S * 1000,
    resumedAtMs: nowMs,
    roundEndsS: [],
  };
}

function getElapsedMs({ offsetMs, resumedAtMs }: TimerRun, nowMs: number): number {
  return offsetMs + (resumedAtMs === null ? 0 : Math.max(nowMs - resumedAtMs, 0));
}

/** Whole seconds, from `-LEAD_IN_S` to the end of the timer. */
export function getElapsedSeconds(run: TimerRun, nowMs: number): number {
  return Math.min(Math.floor(getElapsedMs(run, nowMs) / 1000), getTotalSeconds(run.settings));
}

export function pauseRun(run: TimerRun, nowMs: number): TimerRun {
  return { ...run, offsetMs: getElapsedMs(run, nowMs), resumedAtMs: null };
}

export function resumeRun(run: TimerRun, nowMs: number): TimerRun {
  return { ...run, offsetMs: getElapsedMs(run, nowMs), resumedAtMs: nowMs };
}

export function skipLeadIn(run: TimerRun, nowMs: number): TimerRun {
  return { ...run, offsetMs: Math.max(getElapsedMs(run, nowMs), 0), resumedAtMs: nowMs };
}

export function countRound(run: TimerRun, nowMs: number): TimerRun {
  return { ...run, roundEndsS: [...run.roundEndsS, getElapsedSeconds(run, nowMs)] };
}

export function undoRound(run: TimerRun): TimerRun {
  return { ...run, roundEndsS: run.roundEndsS.slice(0, -1) };
}

/** The seconds that each counted round took. */
export function getSplits({ roundEndsS }: TimerRun): number[] {
  return roundEndsS.map((endS, index) => endS - (roundEndsS[index - 1] ?? 0));
}

/** The full rounds that an AMRAP reaches at its average pace so far, or null while there is no pace. */
export function getProjectedRoundCount({ settings, roundEndsS }: TimerRun): number | null {
  const lastEndS = roundEndsS.at(-1);
  return settings.mode === "amrap" && lastEndS
    ? Math.floor((roundEndsS.length * settings.durationS) / lastEndS)
    : null;
}
