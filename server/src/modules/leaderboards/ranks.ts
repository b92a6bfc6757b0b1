import { and, count, desc, eq, sql } from "drizzle-orm";
import type { Queryable } from "../../db/connection.ts";
import { getOnlyRow } from "../../db/rows.ts";
import { bestResults, leaderboardCounts } from "../../db/schema/rankings.ts";
import { isOnLeaderboard, isOnWorldLeaderboard, type LeaderboardSelection } from "./filter.ts";

/** Ties go to the earlier date and then to the user id, so that no two users share a rank. */
export const LEADERBOARD_ORDER = [bestResults.sortKey, bestResults.performedOn, bestResults.userId];

export type Position = [sortKey: number, performedOn: string, userId: string];
type RangeStart = [sortKey: number, performedOn: string];

export interface RankAndCount {
  rank: number | null;
  userCount: number;
}

const COUNT_POSITION = [leaderboardCounts.sortKey, leaderboardCounts.performedOn];

/** Returns the start of the range that holds `position`, or of any range without a `position`. */
async function findRangeStart(
  db: Queryable,
  workoutId: string,
  position: Position | undefined,
): Promise<RangeStart | undefined> {
  const [range] = await db
    .select({ sortKey: leaderboardCounts.sortKey, performedOn: leaderboardCounts.performedOn })
    .from(leaderboardCounts)
    .where(
      and(
        eq(leaderboardCounts.workoutId, workoutId),
        eq(leaderboardCounts.isRange, true),
        position && sql`${COUNT_POSITION} <= ${position.slice(0, 2)}`,
      ),
    )
    .orderBy(...COUNT_POSITION.map(desc))
    .limit(1);
  return range && [range.sortKey, range.performedOn];
}

/** Sums the stored counts, and reads only the rows from `rangeStart` to `position`. */
function countByRanges(
  db: Queryable,
  selection: LeaderboardSelection,
  rangeStart: RangeStart,
  position: Position | undefined,
): Promise<RankAndCount> {
  const rank = position
    ? sql<number>`(coalesce(sum(user_count) filter (where ${COUNT_POSITION} < ${rangeStart}), 0) + (
        select count(*) from best_results
        where ${isOnLeaderboard(selection)} and sort_key between ${rangeStart[0]} and ${position[0]}
          and (sort_key, performed_on) >= ${rangeStart} and (sort_key, performed_on, user_id) <= ${position}
      ))::integer`
    : sql<null>`null`;
  return db
    .select({ rank, userCount: sql<number>`coalesce(sum(user_count), 0)::integer` })
    .from(leaderboardCounts)
    .where(isOnWorldLeaderboard(leaderboardCounts, selection))
    .then(getOnlyRow);
}

function countRows(
  db: Queryable,
  selection: LeaderboardSelection,
  position: Position | undefined,
): Promise<RankAndCount> {
  const rank = position
    ? sql<number>`(count(*) filter (where ${LEADERBOARD_ORDER} <= ${position}))::integer`
    : sql<null>`null`;
  return db
    .select({ rank, userCount: count() })
    .from(bestResults)
    .where(isOnLeaderboard(selection))
    .then(getOnlyRow);
}

/** Returns the exact size of the leaderboard and the rank of `position`. All statements of `tx` must share one snapshot. */
export async function countLeaderboard(
  tx: Queryable,
  selection: LeaderboardSelection,
  position: Position | undefined,
): Promise<RankAndCount> {
  const rangeStart =
    selection.squadId === undefined && (await findRangeStart(tx, selection.workout.id, position));
  return rangeStart ? countByRanges(tx, selection, rangeStart, position) : countRows(tx, selection, position);
}
