import { and, count, eq } from "drizzle-orm";
import type { Queryable } from "../../db/connection.ts";
import { type ProfileRow, sexEnum } from "../../db/schema/profiles.ts";
import { bestResults, scoreDistribution } from "../../db/schema/rankings.ts";
import { decodeSortKey } from "../results/sortKey.ts";
import { createBuckets, type ScoreCount, sumUserCounts } from "./buckets.ts";
import { isOnLeaderboard, type LeaderboardSelection } from "./filter.ts";
import { findPosition } from "./queries.ts";
import type { Distribution } from "./schemas.ts";

function countScoresLive(db: Queryable, selection: LeaderboardSelection): Promise<ScoreCount[]> {
  return db
    .select({ sortKey: bestResults.sortKey, userCount: count() })
    .from(bestResults)
    .where(isOnLeaderboard(selection))
    .groupBy(bestResults.sortKey);
}

async function countPoolScores(
  db: Queryable,
  selection: LeaderboardSelection,
  sex: ProfileRow["sex"],
): Promise<ScoreCount[]> {
  const storedCounts = await db
    .select({ sortKey: scoreDistribution.sortKey, userCount: scoreDistribution.userCount })
    .from(scoreDistribution)
    .where(and(eq(scoreDistribution.workoutId, selection.workout.id), eq(scoreDistribution.sex, sex)));
  if (storedCounts.length === 0) {
    return countScoresLive(db, { ...selection, sex });
  }
  return storedCounts.filter(({ sortKey }) => !selection.rx || decodeSortKey(sortKey).rx);
}

/** A sort key can appear once for each sex. */
async function countScores(db: Queryable, selection: LeaderboardSelection): Promise<ScoreCount[]> {
  // The view has neither ages nor users.
  if (selection.age !== undefined || selection.squadId !== undefined) {
    return countScoresLive(db, selection);
  }
  const sexes = selection.sex ? [selection.sex] : sexEnum.enumValues;
  const countsBySex = await Promise.all(sexes.map((sex) => countPoolScores(db, selection, sex)));
  return countsBySex.flat();
}

export async function getDistribution(
  db: Queryable,
  userId: string,
  selection: LeaderboardSelection,
): Promise<Distribution> {
  const { scoring } = selection.workout;
  const counts = await countScores(db, selection);
  const [ownSortKey] = (await findPosition(db, userId, selection)) ?? [];
  if (ownSortKey === undefined) {
    return { buckets: createBuckets(scoring, counts), currentUserBucketIndex: null, beatenPercent: null };
  }
  // The view can be older than the caller's result.
  if (!counts.some(({ sortKey }) => sortKey === ownSortKey)) {
    counts.push({ sortKey: ownSortKey, userCount: 1 });
  }
  const buckets = createBuckets(scoring, counts);
  const otherUserCount = sumUserCounts(counts) - 1;
  const beatenCount = sumUserCounts(counts.filter(({ sortKey }) => sortKey > ownSortKey));
  return {
    buckets,
    currentUserBucketIndex: buckets.findIndex((bucket) => bucket.sortKeys.includes(ownSortKey)),
    beatenPercent: otherUserCount === 0 ? null : Math.round((10_000 * beatenCount) / otherUserCount) / 100,
  };
}
