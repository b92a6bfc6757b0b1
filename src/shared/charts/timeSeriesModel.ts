import { addCalendarDays, countCalendarDays } from "@/utils/dates";
import { groupConsecutive } from "@/utils/groupConsecutive";
import { computeValueTicks, type ValueScale } from "./valueAxis";

export interface TimeSeriesPoint {
  /** `YYYY-MM-DD` */
  date: string;
  /** In the unit that is displayed, so that the ticks are round in that unit. Not negative. */
  value: number;
  isHighlighted?: boolean;
}

/** `x` runs from 0 (left) to 1 (right), and `y` from 0 (bottom) to 1 (top). */
export interface PlottedPoint extends TimeSeriesPoint {
  x: number;
  y: number;
}

export interface TimeSeriesModel {
  /** Oldest first. */
  points: PlottedPoint[];
  /** From the bottom of the axis to its top. */
  valueTicks: number[];
  /** Evenly spaced from left to right. A single tick is centered. */
  dateTicks: string[];
}

const BUCKET_COUNT = 60;
/** From this span, the day in the middle is too close to the exact middle for anyone to see a difference. */
const MIN_DAY_COUNT_FOR_MIDDLE_TICK = 20;

/** Reduces a dense series to the extremes of each bucket of the date axis, its ends and its highlighted points. */
function downsample(points: PlottedPoint[]): PlottedPoint[] {
  if (points.length <= BUCKET_COUNT * 2) {
    return points;
  }
  const buckets = groupConsecutive(points, (point) => String(Math.floor(point.x * BUCKET_COUNT)));
  const extremes = buckets.flatMap(({ items }) => {
    const sortedItems = [...items].sort((left, right) => left.value - right.value);
    return [sortedItems[0], sortedItems.at(-1)];
  });
  const retainedPoints = new Set([points[0], points.at(-1), ...extremes]);
  return points.filter((point) => point.isHighlighted || retainedPoints.has(point));
}

function computeDateTicks(firstDate: string, dayCount: number): string[] {
  const hasMiddleTick = dayCount % 2 === 0 || dayCount >= MIN_DAY_COUNT_FOR_MIDDLE_TICK;
  const dayOffsets = new Set([0, hasMiddleTick ? Math.floor(dayCount / 2) : 0, dayCount]);
  return [...dayOffsets].map((dayOffset) => addCalendarDays(firstDate, dayOffset));
}

/** Returns null without points. Points of the same date keep their order. */
export function buildTimeSeriesModel(
  points: TimeSeriesPoint[],
  { scale = "decimal", isInverted = false }: { scale?: ValueScale; isInverted?: boolean } = {},
): TimeSeriesModel | null {
  const sortedPoints = [...points].sort((left, right) => countCalendarDays(right.date, left.date));
  const firstDate = sortedPoints[0]?.date;
  const lastDate = sortedPoints.at(-1)?.date;
  if (!firstDate || !lastDate) {
    return null;
  }
  const dayCount = countCalendarDays(firstDate, lastDate);
  const ticks = computeValueTicks(
    points.map((point) => point.value),
    scale,
  );
  const [minTick, maxTick] = [Math.min(...ticks), Math.max(...ticks)];
  const plottedPoints = sortedPoints.map((point) => ({
    ...point,
    x: dayCount === 0 ? 0.5 : countCalendarDays(firstDate, point.date) / dayCount,
    y: (isInverted ? maxTick - point.value : point.value - minTick) / (maxTick - minTick),
  }));
  return {
    points: downsample(plottedPoints),
    valueTicks: isInverted ? ticks.reverse() : ticks,
    dateTicks: computeDateTicks(firstDate, dayCount),
  };
}

/** The point nearest to a touch on the date axis. Among points of one date, the nearest in height. */
export function findNearestPoint(points: PlottedPoint[], x: number, y: number): PlottedPoint | undefined {
  return [...points].sort(
    (left, right) =>
      Math.abs(left.x - x) - Math.abs(right.x - x) || Math.abs(left.y - y) - Math.abs(right.y - y),
  )[0];
}
