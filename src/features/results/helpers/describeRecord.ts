import { t } from "i18next";
import { describeImprovement } from "@/shared/training/describeImprovement";
import { formatScoreText } from "@/shared/training/formatScore";
import { type Attempt, findBestAttempt } from "@/shared/training/personalRecord";
import type { ResultFormContext } from "./resultForm";

/** The best of the user's other results, as the score to beat. */
export function describeRecord(record: Attempt, { workout, units, result }: ResultFormContext): string {
  const text = record.passed
    ? t("results.record.passed")
    : t(`results.record.${result ? "edit" : "new"}`, { score: formatScoreText(record, workout, units) });
  return record.rx ? text : t("results.record.scaled", { record: text });
}

/** What `attempt` does to the `record` of the user's other results. Undefined when it will not be the PR. */
export function describeRecordPreview(
  attempt: Attempt,
  record: Attempt | undefined,
  { workout, units, result }: ResultFormContext,
): string | undefined {
  if (findBestAttempt(record ? [record, attempt] : [attempt], workout) !== attempt) {
    return undefined;
  }
  const mode = result ? "edit" : "new";
  if (!record) {
    return t(`results.preview.first.${mode}`);
  }
  const improvement = describeImprovement(attempt, record, workout, units);
  if (!improvement) {
    return t("results.preview.equal");
  }
  return improvement.isComparative
    ? t(`results.preview.improvement.${mode}`, { improvement: improvement.text })
    : improvement.text;
}
