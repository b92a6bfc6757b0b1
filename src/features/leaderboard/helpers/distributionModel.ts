import { t } from "i18next";
import type { Distribution, DistributionBucket, Score } from "@/services/api/generated";
import { formatDivision } from "@/shared/training/formatDivision";
import { groupConsecutive } from "@/utils/groupConsecutive";

/** A division with a smaller share of the buckets has room for its name only. */
const MIN_SHARE_FOR_SCORE_LABELS = 0.45;
const MIN_BUCKET_COUNT_FOR_MIDDLE_LABEL = 5;

type ScoreFormatter = (score: Score) => string;

export interface Bar {
  /** From 0 to 1, relative to the largest bucket. */
  height: number;
  /** `better` buckets rank above the user's. Without the user, every bucket is `other`. */
  kind: "other" | "currentUser" | "better";
}

/** Scaled or Rx. Each has its own axis, because every Rx score ranks above every scaled one. */
export interface Division {
  key: string;
  bars: Bar[];
  axisLabels: string[];
}

function getBarKind(index: number, currentUserIndex: number | null): Bar["kind"] {
  if (currentUserIndex === null || index < currentUserIndex) {
    return "other";
  }
  return index === currentUserIndex ? "currentUser" : "better";
}

function describeBucket(
  { rx, worstScore, bestScore }: DistributionBucket,
  formatScore: ScoreFormatter,
): string {
  const worst = formatScore(worstScore);
  const best = formatScore(bestScore);
  const range = worst === best ? best : t("leaderboard.distribution.range", { worst, best });
  return `${range} ${formatDivision(rx)}`;
}

function getAxisLabels(
  buckets: DistributionBucket[],
  allBuckets: DistributionBucket[],
  formatScore: ScoreFormatter,
): string[] {
  const firstBucket = buckets[0];
  const middleBucket = buckets[Math.floor(buckets.length / 2)];
  const lastBucket = buckets.at(-1);
  if (!firstBucket || !middleBucket || !lastBucket) {
    return [];
  }
  const name = formatDivision(firstBucket.rx);
  if (buckets.length / allBuckets.length < MIN_SHARE_FOR_SCORE_LABELS) {
    return [name];
  }
  if (buckets.length === 1) {
    return [describeBucket(firstBucket, formatScore)];
  }
  const middleScoreLabels =
    buckets.length >= MIN_BUCKET_COUNT_FOR_MIDDLE_LABEL ? [formatScore(middleBucket.worstScore)] : [];
  const middleLabels = allBuckets.every(({ rx }) => rx) ? middleScoreLabels : [name];
  return [
    ...new Set([formatScore(firstBucket.worstScore), ...middleLabels, formatScore(lastBucket.bestScore)]),
  ];
}

export function buildDivisions(
  { buckets, currentUserBucketIndex }: Distribution,
  formatScore: ScoreFormatter,
): Division[] {
  const maxUserCount = Math.max(...buckets.map(({ userCount }) => userCount));
  return groupConsecutive(buckets, ({ rx }) => (rx ? "rx" : "scaled")).map(({ key, items }) => ({
    key,
    bars: items.map((bucket) => ({
      height: bucket.userCount / maxUserCount,
      kind: getBarKind(buckets.indexOf(bucket), currentUserBucketIndex),
    })),
    axisLabels: getAxisLabels(items, buckets, formatScore),
  }));
}

/** The chart's spoken summary. */
export function describeDistribution(
  { buckets, currentUserBucketIndex }: Distribution,
  formatScore: ScoreFormatter,
): string {
  const [largestBucket] = [...buckets].sort((first, second) => second.userCount - first.userCount);
  const currentUserBucket = currentUserBucketIndex === null ? undefined : buckets[currentUserBucketIndex];
  return [
    t("leaderboard.distribution.summary"),
    largestBucket &&
      t("leaderboard.distribution.mostCommon", { range: describeBucket(largestBucket, formatScore) }),
    currentUserBucket &&
      t("leaderboard.distribution.currentUser", { range: describeBucket(currentUserBucket, formatScore) }),
  ]
    .filter(Boolean)
    .join(" ");
}
