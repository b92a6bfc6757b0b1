import { t } from "i18next";
import { formatNumber } from "@/utils/numbers";
import type { ListedWorkout } from "./discovery";

/** The line below a workout's name in a list. */
export function summarizeWorkout(workout: ListedWorkout): string {
  const { description, movements, scoring, userCount, hasBenchmarkLabel } = workout;
  return [
    hasBenchmarkLabel && t("workouts.benchmark"),
    userCount !== undefined && t("training.userCount", { count: userCount, total: formatNumber(userCount) }),
    description.replace(/:?\s*\n\s*/g, " · ") || movements.join(", ") || t(`training.scoring.${scoring}`),
  ]
    .filter(Boolean)
    .join(" · ");
}
