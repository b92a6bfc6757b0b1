import { t } from "i18next";
import type { Workout } from "@/services/api/generated";
import { zResultInput } from "@/services/api/generated/zod.gen";
import type { ResultPrefill } from "@/shared/training/resultPrefill";
import { formatDuration } from "@/utils/duration";
import { getElapsedSeconds, getSplits, type TimerRun } from "./timerRun";
import { getStatus, hasIntervals, type TimerStatus } from "./timerStatus";

function getTimePrefill(
  { timeCapS }: Workout,
  run: TimerRun,
  { phase, elapsedS }: TimerStatus,
): ResultPrefill {
  if (timeCapS !== null && elapsedS >= timeCapS) {
    return { isCapped: "true" };
  }
  // When a limit that only the timer had runs out, the elapsed time is no finish time.
  const hasRunOut = phase === "finished" && !hasIntervals(run.settings);
  return hasRunOut || elapsedS < 1 ? {} : { timeS: String(elapsedS) };
}

function getRoundsPrefill(run: TimerRun, status: TimerStatus): ResultPrefill {
  const roundCount = hasIntervals(run.settings) ? status.completedRoundCount : run.roundEndsS.length;
  return roundCount > 0 ? { rounds: String(roundCount) } : {};
}

function getNotesPrefill(run: TimerRun): ResultPrefill {
  const splitsS = getSplits(run);
  const notes = t("timer.splitsNote", { splits: splitsS.map(formatDuration).join(", ") });
  return splitsS.length > 1 && zResultInput.shape.notes.safeParse(notes).success ? { notes } : {};
}

/** What the run knows about the score. */
export function getResultPrefill(workout: Workout, run: TimerRun, nowMs: number): ResultPrefill {
  const status = getStatus(run.settings, getElapsedSeconds(run, nowMs));
  return {
    ...(workout.scoring === "time" && getTimePrefill(workout, run, status)),
    ...(workout.scoring === "rounds_reps" && getRoundsPrefill(run, status)),
    ...getNotesPrefill(run),
  };
}
