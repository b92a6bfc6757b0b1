import type { UseQueryResult } from "@tanstack/react-query";
import { useProfile } from "@/services/api/account";
import type { MeasureMetric, MeasureSeries } from "@/services/api/generated";
import { useMeasures, useMeasureSeries } from "@/services/api/measures";
import { getListRows } from "@/services/sync/rowCache";
import { useQueueState } from "@/services/sync/useQueue";
import { useToday } from "@/shared/hooks/useToday";
import { getMetricUnit } from "@/shared/profile/measureValues";
import { addCalendarDays } from "@/utils/dates";
import type { Unit } from "@/utils/units";
import {
  buildMeasureTrend,
  type MeasureRange,
  type MeasureTrend,
  RANGE_DAY_COUNTS,
} from "../helpers/measureTrend";

export interface LoadedMeasureTrend extends MeasureTrend {
  metric: MeasureMetric;
  unit: Unit;
  /** Set while the range lacks older points because this query is loading or has failed. */
  missingSeriesQuery: UseQueryResult<MeasureSeries> | undefined;
}

/**
 * The list supplies the dates that it has loaded, so pending changes show at once. The server's sampled series supplies
 * only the older dates, so a long history is never loaded in full.
 */
export function useMeasureTrend(metric: MeasureMetric, range: MeasureRange): LoadedMeasureTrend {
  const unit = getMetricUnit(metric, useProfile().units);
  const today = useToday();
  const queueItems = useQueueState((state) => state.items);
  const { rows: measures, query: listQuery } = useMeasures();
  const dayCount = RANGE_DAY_COUNTS[range];
  const seriesQuery = useMeasureSeries(metric, dayCount, listQuery.hasNextPage);

  const fromDate = dayCount === null ? "" : addCalendarDays(today, -dayCount);
  // The date on which the next page starts, or "" when the list is complete.
  const boundaryDate = (listQuery.hasNextPage && getListRows(listQuery.data).at(-1)?.measuredOn) || "";
  const localIds = new Set([...measures, ...queueItems.map((item) => item.row)].map((row) => row.id));
  const { points = [], latestPoint } = seriesQuery.data ?? {};
  const olderPoints = [...points, ...(latestPoint ? [latestPoint] : [])].filter(
    (point) => point.measuredOn <= boundaryDate && !localIds.has(point.id),
  );
  const trend = buildMeasureTrend({ metric, unit, fromDate, measures, olderPoints });
  const needsSeries = listQuery.hasNextPage && (fromDate <= boundaryDate || !trend.latestPoint);
  return {
    ...trend,
    metric,
    unit,
    missingSeriesQuery: needsSeries && !seriesQuery.data ? seriesQuery : undefined,
  };
}
