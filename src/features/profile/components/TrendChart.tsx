import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { getChartHeight, TimeSeriesChart } from "@/shared/charts/TimeSeriesChart";
import { Banner } from "@/shared/components/Banner";
import { IconTile } from "@/shared/components/IconTile";
import { Skeleton } from "@/shared/components/Skeleton";
import { Column } from "@/shared/components/Stack";
import { Text } from "@/shared/components/Text";
import { formatNumber } from "@/utils/numbers";
import type { LoadedMeasureTrend } from "../hooks/useMeasureTrend";

/** Keeps one height while loading, empty and filled, so that the controls below it stay in place. */
export function TrendChart({
  trend,
  plotHeight,
}: {
  trend: LoadedMeasureTrend;
  plotHeight: number;
}): ReactElement {
  const { t } = useTranslation();
  const { metric, unit, points, latestPoint, missingSeriesQuery } = trend;
  const height = getChartHeight(plotHeight);
  if (missingSeriesQuery?.isFetching) {
    return <Skeleton height={height} />;
  }
  return (
    <>
      {points.length > 0 ? (
        <TimeSeriesChart
          label={t(`body.metrics.${metric}`)}
          points={points}
          formatValue={(value) => formatNumber(value, 2)}
          unit={unit.symbol}
          height={plotHeight}
        />
      ) : (
        <Column gap="md" align="center" justify="center" style={{ minHeight: height }}>
          <IconTile icon="analytics-outline" />
          <Text color="onSurfaceVariant" isCentered>
            {latestPoint ? t("body.emptyRange") : t(`body.emptyMetric.${metric}`)}
          </Text>
        </Column>
      )}
      {missingSeriesQuery && (
        <Banner
          icon="cloud-offline-outline"
          color="onSurfaceVariant"
          message={t("body.incompleteChart")}
          action={{ label: t("common.retry"), onPress: () => void missingSeriesQuery.refetch() }}
        />
      )}
    </>
  );
}
