import type { Measure, MeasureMetric, MeasurePoint } from "@/services/api/generated";
import type { TimeSeriesPoint } from "@/shared/charts/timeSeriesModel";
import { convertToDisplayed } from "@/shared/profile/measureValues";
import { roundDecimals } from "@/utils/numbers";
import type { Unit } from "@/utils/units";

export const RANGE_DAY_COUNTS = { month: 30, quarter: 91, year: 365, all: null };

export type MeasureRange = keyof typeof RANGE_DAY_COUNTS;

/** Values are in the displayed unit. */
export interface MeasureTrend {
  /** Oldest first, with the last value of each date. */
  points: TimeSeriesPoint[];
  /** Also set when it is older than the range. */
  latestPoint: TimeSeriesPoint | undefined;
  /** From the first point to the last. Undefined with fewer than two. */
  change: { value: number; sinceDate: string } | undefined;
}

interface MeasureTrendInput {
  metric: MeasureMetric;
  unit: Unit;
  /** The first date of the range. */
  fromDate: string;
  /** The loaded part of the list with the queue's changes, newest first. */
  measures: Measure[];
  /** Points of measures that the list has not loaded. */
  olderPoints: MeasurePoint[];
}

export function buildMeasureTrend({
  metric,
  unit,
  fromDate,
  measures,
  olderPoints,
}: MeasureTrendInput): MeasureTrend {
  const valuesByDate = new Map(olderPoints.map(({ measuredOn, value }) => [measuredOn, value]));
  for (const { measuredOn, [metric]: value } of [...measures].reverse()) {
    if (value !== null) {
      valuesByDate.set(measuredOn, value);
    }
  }
  const allPoints = [...valuesByDate]
    .sort(([leftDate], [rightDate]) => (leftDate < rightDate ? -1 : 1))
    .map(([date, value], index) => ({
      date,
      value: convertToDisplayed(value, unit),
      isHighlighted: index === valuesByDate.size - 1,
    }));
  const points = allPoints.filter((point) => point.date >= fromDate);
  const firstPoint = points[0];
  const latestPoint = allPoints.at(-1);
  const change =
    firstPoint && latestPoint && firstPoint !== latestPoint
      ? { value: roundDecimals(latestPoint.value - firstPoint.value, 2), sinceDate: firstPoint.date }
      : undefined;
  return { points, latestPoint, change };
}
