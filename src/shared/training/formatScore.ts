import { t } from "i18next";
import type { Score, Units, Workout } from "@/services/api/generated";
import { formatDuration } from "@/utils/duration";
import { formatNumber } from "@/utils/numbers";
import { convertFromStored, MASS_UNITS } from "@/utils/units";

export type ScoredWorkout = Pick<Workout, "scoring" | "repUnit">;

export interface FormattedScore {
  value: string;
  unit?: string;
}

export function formatLoad(loadKg: number, units: Units): Required<FormattedScore> {
  const unit = MASS_UNITS[units];
  // Kilogram plates come in quarters. A second decimal in pounds is only ever a conversion remainder.
  return {
    value: formatNumber(convertFromStored(loadKg, unit), units === "metric" ? 2 : 1),
    unit: unit.symbol,
  };
}

function formatReps(repCount: number, repUnit: Workout["repUnit"]): FormattedScore {
  return { value: formatNumber(repCount), unit: t(`training.repUnit.${repUnit}`, { count: repCount }) };
}

export function formatScore(score: Score, workout: ScoredWorkout, units: Units): FormattedScore {
  switch (workout.scoring) {
    case "time":
      return score.isCapped
        ? formatReps(score.reps ?? 0, "reps")
        : { value: formatDuration(score.timeS ?? 0) };
    case "rounds_reps":
      return { value: `${score.rounds ?? 0}+${score.reps ?? 0}` };
    case "reps":
      return formatReps(score.reps ?? 0, workout.repUnit);
    case "load":
      return formatLoad(score.loadKg ?? 0, units);
    case "pass_fail":
      return { value: t(score.passed ? "training.passed" : "training.failed") };
  }
}

/** The score as running text: "225 lb". */
export function formatScoreText(score: Score, workout: ScoredWorkout, units: Units): string {
  const { value, unit } = formatScore(score, workout, units);
  return unit ? `${value} ${unit}` : value;
}
