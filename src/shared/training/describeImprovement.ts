import { t } from "i18next";
import type { Score, Units } from "@/services/api/generated";
import { formatDuration } from "@/utils/duration";
import { formatScoreText, type ScoredWorkout } from "./formatScore";
import { type Attempt, computeScoreNorm } from "./personalRecord";

export interface Improvement {
  text: string;
  /** Whether `text` can be followed by "than". */
  isComparative: boolean;
}

function describeMargin(score: Score, previous: Score, workout: ScoredWorkout, units: Units): string {
  const subtract = (field: "timeS" | "rounds" | "reps" | "loadKg"): number =>
    (score[field] ?? 0) - (previous[field] ?? 0);
  const formatMargin = (margin: Partial<Score>, scoredWorkout = workout): string =>
    formatScoreText({ ...score, ...margin }, scoredWorkout, units);

  if (workout.scoring === "load") {
    return t("training.improvement.heavier", { margin: formatMargin({ loadKg: subtract("loadKg") }) });
  }
  if (workout.scoring === "time" && !score.isCapped) {
    return t("training.improvement.faster", { margin: formatDuration(-subtract("timeS")) });
  }
  if (subtract("rounds") === 0) {
    const repUnit = workout.scoring === "reps" ? workout.repUnit : "reps";
    const margin = formatMargin({ reps: subtract("reps") }, { scoring: "reps", repUnit });
    return t("training.improvement.more", { margin });
  }
  // The reps in a round are unknown, so only completed rounds can be counted.
  const fullRoundCount = subtract("rounds") - (subtract("reps") < 0 ? 1 : 0);
  return fullRoundCount === 0
    ? t("training.improvement.further")
    : t(`training.improvement.${subtract("reps") === 0 ? "rounds" : "overRounds"}`, {
        count: fullRoundCount,
      });
}

/** How `attempt` improves on the `previous` best, such as "0:36 faster". Undefined for an equal score. */
export function describeImprovement(
  attempt: Attempt,
  previous: Attempt,
  workout: ScoredWorkout,
  units: Units,
): Improvement | undefined {
  if (attempt.rx !== previous.rx) {
    return { text: t("training.improvement.firstRx"), isComparative: false };
  }
  if (attempt.isCapped !== previous.isCapped) {
    return { text: t("training.improvement.firstFinish"), isComparative: false };
  }
  return computeScoreNorm(attempt, workout.scoring) === computeScoreNorm(previous, workout.scoring)
    ? undefined
    : { text: describeMargin(attempt, previous, workout, units), isComparative: true };
}
