import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Figure } from "@/shared/components/Figure";
import { Column, Row } from "@/shared/components/Stack";
import { Text } from "@/shared/components/Text";
import { formatDayLabel } from "@/shared/dayLabel";
import { useIsLargeText } from "@/shared/hooks/useIsLargeText";
import { useToday } from "@/shared/hooks/useToday";
import { formatQuantity } from "@/shared/profile/measureValues";
import { countCalendarDays, formatDate } from "@/utils/dates";
import { formatNumber } from "@/utils/numbers";
import { RANGE_DAY_COUNTS } from "../helpers/measureTrend";
import type { LoadedMeasureTrend } from "../hooks/useMeasureTrend";

interface TrendSummaryProps {
  trend: LoadedMeasureTrend;
  /** Precedes the date of the latest value. */
  label: string;
  variant: "scoreMedium" | "scoreLarge";
}

/** The latest value, and the change over the range. Neither direction is colored, because the user's goal is unknown. */
export function TrendSummary({ trend, label, variant }: TrendSummaryProps): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const isLargeText = useIsLargeText();
  const { latestPoint, change, unit, missingSeriesQuery } = trend;
  if (!latestPoint) {
    return null;
  }
  return (
    <Row gap="sm" justify="space-between" isWrapping>
      <Column accessible>
        <Text variant="caption" color="onSurfaceVariant">
          {`${label} · ${formatDayLabel(latestPoint.date, today)}`}
        </Text>
        <Figure variant={variant} value={formatNumber(latestPoint.value, 2)} unit={unit.symbol} />
      </Column>
      {change && !missingSeriesQuery?.isFetching && (
        <Column accessible align={isLargeText ? "flex-start" : "flex-end"}>
          <Text variant="rowTitle">
            {change.value === 0
              ? t("body.noChange")
              : `${change.value > 0 ? "+" : "−"}${formatQuantity(Math.abs(change.value), unit)}`}
          </Text>
          <Text variant="caption" color="onSurfaceVariant">
            {t("body.since", {
              date: formatDate(
                change.sinceDate,
                countCalendarDays(change.sinceDate, today) <= RANGE_DAY_COUNTS.quarter
                  ? "monthDay"
                  : "monthDayYear",
              ),
            })}
          </Text>
        </Column>
      )}
    </Row>
  );
}
