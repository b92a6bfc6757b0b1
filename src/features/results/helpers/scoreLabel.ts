import { t } from "i18next";
import { formatDuration } from "@/utils/duration";
import { MASS_UNITS } from "@/utils/units";
import type { ResultFormContext } from "./resultForm";

export function getScoreLabel({ workout, units }: ResultFormContext, isCapped: boolean): string {
  switch (workout.scoring) {
    case "time":
      if (!isCapped) {
        return t("results.time");
      }
      return workout.timeCapS === null
        ? t("results.cappedReps")
        : t("results.cappedRepsAt", { time: formatDuration(workout.timeCapS) });
    case "rounds_reps":
      return t("training.scoring.rounds_reps");
    case "reps":
      return t(`results.reps.${workout.repUnit}`);
    case "load":
      return t("results.load", { unit: MASS_UNITS[units].symbol });
    case "pass_fail":
      return t("results.outcome");
  }
}
