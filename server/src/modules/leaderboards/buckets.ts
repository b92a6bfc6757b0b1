import type { WorkoutRow } from "../../db/schema/workouts.ts";
import { decodeScoreNorm, SCORE_PER_ROUND } from "../results/score.ts";
import { decodeSortKey } from "../results/sortKey.ts";
import type { DistributionBucket } from "./schemas.ts";

const TARGET_BUCKET_COUNT = 18;

/** A score is an outlier when it is more than this many interquartile ranges outside the quartiles. */
const OUTLIER_DISTANCE = 2;
/** With fewer users the quartiles can be so close that ordinary scores would count as outliers. */
const MIN_USER_COUNT_FOR_OUTLIERS = 16;

type Scoring = WorkoutRow["scoring"];

export interface ScoreCount {
  sortKey: number;
  userCount: number;
}

export interface Bucket extends DistributionBucket {
  sortKeys: number[];
}

/** Scores that share an axis, from worst to best. `value` is `scoreNorm` in whole seconds, rounds, reps or kilograms. */
interface Segment {
  rx: boolean;
  scores: (ScoreCount & { value: number })[];
}

export function sumUserCounts(counts: { userCount: number }[]): number {
  return counts.reduce((sum, { userCount }) => sum + userCount, 0);
}

function getScoreNormPerUnit(scoring: Scoring): number {
  return scoring === "rounds_reps" ? SCORE_PER_ROUND : 1;
}

/** Separates Rx from scaled, finished from capped and passed from failed, because no axis runs through both. */
function splitIntoSegments(scoring: Scoring, counts: ScoreCount[]): Segment[] {
  const segments = new Map<string, Segment>();
  for (const count of counts.toSorted((first, second) => second.sortKey - first.sortKey)) {
    const { rx, scoreNorm } = decodeSortKey(count.sortKey);
    const { isCapped, passed } = decodeScoreNorm(scoring, scoreNorm);
    const key = JSON.stringify([rx, isCapped, passed]);
    const segment = segments.get(key) ?? { rx, scores: [] };
    segment.scores.push({ ...count, value: Math.floor(scoreNorm / getScoreNormPerUnit(scoring)) });
    segments.set(key, segment);
  }
  return [...segments.values()];
}

function getQuantile({ scores }: Segment, fraction: number): number {
  let remainingCount = sumUserCounts(scores) * fraction;
  for (const { value, userCount } of scores) {
    remainingCount -= userCount;
    if (remainingCount <= 0) {
      return value;
    }
  }
  throw new RangeError(`Expected a segment with scores and a fraction of at most 1, received ${fraction}.`);
}

function getRangeWithoutOutliers(segment: Segment): { minValue: number; maxValue: number } {
  const lowerQuartile = getQuantile(segment, 0.25);
  const upperQuartile = getQuantile(segment, 0.75);
  const margin =
    sumUserCounts(segment.scores) < MIN_USER_COUNT_FOR_OUTLIERS
      ? Infinity
      : OUTLIER_DISTANCE * Math.max(1, upperQuartile - lowerQuartile);
  const values = segment.scores
    .map((score) => score.value)
    .filter((value) => value >= lowerQuartile - margin && value <= upperQuartile + margin);
  return { minValue: values.at(0) ?? lowerQuartile, maxValue: values.at(-1) ?? upperQuartile };
}

function createSegmentBuckets(scoring: Scoring, segment: Segment, targetCount: number): Bucket[] {
  const { minValue, maxValue } = getRangeWithoutOutliers(segment);
  const valueCount = maxValue - minValue + 1;
  const width = Math.max(1, Math.round(valueCount / targetCount));
  return Array.from({ length: Math.ceil(valueCount / width) }, (_, index) => {
    const worstValue = minValue + index * width;
    const bestValue = Math.min(worstValue + width - 1, maxValue);
    const scores = segment.scores.filter(({ value }) => {
      const clampedValue = Math.min(Math.max(value, minValue), maxValue);
      return clampedValue >= worstValue && clampedValue <= bestValue;
    });
    return {
      rx: segment.rx,
      worstScore: decodeScoreNorm(scoring, worstValue * getScoreNormPerUnit(scoring)),
      bestScore: decodeScoreNorm(scoring, bestValue * getScoreNormPerUnit(scoring)),
      userCount: sumUserCounts(scores),
      sortKeys: scores.map((score) => score.sortKey),
    };
  });
}

/** Returns a histogram from worst to best. Each segment gets buckets in proportion to its users, so bars are comparable. */
export function createBuckets(scoring: Scoring, counts: ScoreCount[]): Bucket[] {
  const totalCount = sumUserCounts(counts);
  return splitIntoSegments(scoring, counts).flatMap((segment) => {
    const targetCount = Math.round((TARGET_BUCKET_COUNT * sumUserCounts(segment.scores)) / totalCount);
    return createSegmentBuckets(scoring, segment, Math.max(1, targetCount));
  });
}
