import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import type { MeasureMetric } from "@/services/api/generated";
import { Card } from "@/shared/components/Card";
import { SegmentedControl } from "@/shared/components/SegmentedControl";
import { type MeasureRange, RANGE_DAY_COUNTS } from "../helpers/measureTrend";
import { useMeasureTrend } from "../hooks/useMeasureTrend";
import { TrendChart } from "./TrendChart";
import { TrendSkeleton } from "./TrendSkeleton";
import { TrendSummary } from "./TrendSummary";

const RANGES = Object.keys(RANGE_DAY_COUNTS) as MeasureRange[];
const PLOT_HEIGHT = 150;

export function TrendCard({
  metric,
  isLoading,
}: {
  metric: MeasureMetric;
  isLoading: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const [range, setRange] = useState<MeasureRange>("quarter");
  const trend = useMeasureTrend(metric, range);
  if (isLoading) {
    return <TrendSkeleton plotHeight={PLOT_HEIGHT} />;
  }
  return (
    <Card>
      <TrendSummary trend={trend} label={t("body.latest")} variant="scoreLarge" />
      <TrendChart trend={trend} plotHeight={PLOT_HEIGHT} />
      {trend.latestPoint && (
        <SegmentedControl
          accessibilityLabel={t("body.range")}
          options={RANGES.map((value) => ({ value, label: t(`body.ranges.${value}`) }))}
          value={range}
          onChange={setRange}
        />
      )}
    </Card>
  );
}
