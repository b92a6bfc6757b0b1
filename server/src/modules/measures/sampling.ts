import type { MeasurePoint } from "./schemas.ts";

const MAX_POINT_COUNT = 120;

/**
 * Reduces `points` (oldest first, one for each date) to at most `MAX_POINT_COUNT`. It keeps the first point and the last
 * point of each of equal time intervals, so every value is a real one and a sparse period keeps its points.
 */
export function samplePoints(points: MeasurePoint[]): MeasurePoint[] {
  const firstPoint = points.at(0);
  const lastPoint = points.at(-1);
  if (!firstPoint || !lastPoint || points.length <= MAX_POINT_COUNT) {
    return points;
  }
  const startMs = Date.parse(firstPoint.measuredOn);
  const durationMs = Date.parse(lastPoint.measuredOn) - startMs;
  const pointByIntervalIndex = new Map<number, MeasurePoint>();
  for (const point of points) {
    const elapsedFraction = (Date.parse(point.measuredOn) - startMs) / durationMs;
    // Rounding up leaves index 0 to the first point.
    pointByIntervalIndex.set(Math.ceil(elapsedFraction * (MAX_POINT_COUNT - 1)), point);
  }
  return [...pointByIntervalIndex.values()];
}
