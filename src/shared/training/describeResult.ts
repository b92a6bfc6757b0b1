import { t } from "i18next";
import type { Result, Sex } from "@/services/api/generated";
import { formatDuration } from "@/utils/duration";
import { formatDivision } from "./formatDivision";

/** The line below a result: "Rx · beats 78% of women" or "Scaled · time cap 12:00". */
export function describeResult(result: Result, sex: Sex): string {
  const { rx, isCapped, isRanked, percentile, workout } = result;
  const parts = [formatDivision(rx)];
  if (isCapped && workout.timeCapS !== null) {
    parts.push(t("training.timeCap", { time: formatDuration(workout.timeCapS) }));
  }
  if (!isRanked) {
    parts.push(t("training.notRanked"));
  } else if (percentile !== null) {
    parts.push(
      t("training.beats", { percent: Math.floor(percentile), group: t(`training.sexGroup.${sex}`) }),
    );
  }
  return parts.join(" · ");
}
