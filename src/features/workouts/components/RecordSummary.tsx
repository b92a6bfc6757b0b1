import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useProfile } from "@/services/api/account";
import type { Result, Workout } from "@/services/api/generated";
import type { WorkoutHistory } from "@/services/api/results";
import type { SyncedRow } from "@/services/sync/rows";
import { TimeSeriesChart } from "@/shared/charts/TimeSeriesChart";
import { Figure } from "@/shared/components/Figure";
import { Column, Row } from "@/shared/components/Stack";
import { Text } from "@/shared/components/Text";
import { formatDayLabel } from "@/shared/dayLabel";
import { useIsLargeText } from "@/shared/hooks/useIsLargeText";
import { useToday } from "@/shared/hooks/useToday";
import { SyncMark } from "@/shared/sync/SyncMark";
import { spacing } from "@/shared/theme/tokens";
import { describeImprovement } from "@/shared/training/describeImprovement";
import { formatDivision } from "@/shared/training/formatDivision";
import { formatScore } from "@/shared/training/formatScore";
import { compareAttemptDates, findBestAttempt } from "@/shared/training/personalRecord";
import { countCalendarDays, formatDate } from "@/utils/dates";
import { buildProgressChart } from "../helpers/progressChart";

const CHART_HEIGHT = 96;
/** From this age, a date without its year could be misread. */
const MIN_DAY_COUNT_FOR_YEAR = 300;

interface RecordSummaryProps {
  workout: Workout;
  record: SyncedRow<Result>;
  history: WorkoutHistory;
}

/** The improvement over the record before, or the share of passes, above a date. */
function RecordComparison({ workout, record, history }: RecordSummaryProps): ReactElement {
  const { t } = useTranslation();
  const { units } = useProfile();
  const today = useToday();
  const isLargeText = useIsLargeText();
  const textStyle = !isLargeText && styles.rightAligned;
  const results = history.isComplete ? history.rows : [];
  const earlierResults = results.filter((result) => compareAttemptDates(result, record) < 0);
  const previous = findBestAttempt(earlierResults, workout);
  const improvement = previous && describeImprovement(record, previous, workout, units);
  const passCountText =
    workout.scoring === "pass_fail" && results.length > 1
      ? t("workouts.passCount", {
          passCount: results.filter(({ passed }) => passed).length,
          count: results.length,
        })
      : undefined;
  const headline = passCountText ?? improvement?.text;

  function describePreviousDate(date: string): string {
    const format = countCalendarDays(date, today) < MIN_DAY_COUNT_FOR_YEAR ? "monthDay" : "monthDayYear";
    return date === today
      ? t("workouts.improvementToday")
      : t("workouts.improvementOver", { date: formatDate(date, format) });
  }

  const dateText =
    previous && improvement?.isComparative
      ? describePreviousDate(previous.performedOn)
      : formatDayLabel(record.performedOn, today);
  return (
    <Column style={isLargeText ? styles.comparisonBelow : styles.comparisonBeside}>
      {headline ? (
        <Text variant="label" color="success" style={textStyle}>
          {headline}
        </Text>
      ) : null}
      <Text variant="caption" color="onSurfaceVariant" style={textStyle}>
        {dateText}
      </Text>
    </Column>
  );
}

export function RecordSummary(props: RecordSummaryProps): ReactElement {
  const { workout, record, history } = props;
  const { t } = useTranslation();
  const { units } = useProfile();
  const progress = buildProgressChart(history.knownResults, record, workout, units);
  const { value, unit } = formatScore(record, workout, units);
  const division = formatDivision(record.rx);
  return (
    <Column gap="sm" style={styles.summary}>
      <Column accessible>
        <Row gap="sm">
          <Text variant="caption" color="onSurfaceVariant">
            {t(record.isCapped ? "workouts.cappedRecord" : "workouts.personalRecord")}
          </Text>
          {record.syncStatus && <SyncMark status={record.syncStatus} />}
        </Row>
        <Row isWrapping gap="sm" align="flex-end">
          <Figure
            value={value}
            unit={unit ? `${unit} · ${division}` : division}
            variant="scoreLarge"
            color="accent"
          />
          <RecordComparison {...props} />
        </Row>
      </Column>
      {progress && (
        <TimeSeriesChart label={t("workouts.chart.label")} height={CHART_HEIGHT} {...progress.chart} />
      )}
      {progress?.caption ? (
        <Text variant="caption" color="onSurfaceVariant" isCentered>
          {progress.caption}
        </Text>
      ) : null}
    </Column>
  );
}

const styles = StyleSheet.create({
  summary: { padding: spacing.lg },
  comparisonBeside: { flex: 1, minWidth: 96, paddingBottom: spacing.sm },
  comparisonBelow: { width: "100%" },
  rightAligned: { textAlign: "right" },
});
