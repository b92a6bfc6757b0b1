import { and, eq, ne, sql } from "drizzle-orm";
import type { Queryable } from "../../db/connection.ts";
import { results } from "../../db/schema/results.ts";
import { workouts } from "../../db/schema/workouts.ts";
import { runTask } from "../../maintenance/runTask.ts";
import { scoreDistributionTask } from "../leaderboards/percentiles.ts";
import { lockProfiles } from "../profiles/queries.ts";
import { updateRankings } from "./rankings.ts";
import { BATCH_USER_COUNT, isAnyUser } from "./scope.ts";

/** The SQL form of `isRanked` in `computeScore`. */
const IS_WITHIN_LIMIT = sql<boolean>`coalesce(${results.scoreNorm} <= ${workouts.maxRankedScoreNorm}, true)`;
const IS_OUTDATED = and(
  eq(workouts.id, results.workoutId),
  eq(workouts.isBenchmark, true),
  ne(results.isRanked, IS_WITHIN_LIMIT),
);

/**
 * Makes `isRanked` agree with each benchmark's `maxRankedScoreNorm`, and updates the rankings of the affected users.
 * It compares the stored rows and commits batch by batch, so a later run completes an interrupted one.
 */
export async function applyRankedLimits(db: Queryable): Promise<void> {
  const affectedUsers = await db
    .selectDistinct({ id: results.userId })
    .from(results)
    .innerJoin(workouts, IS_OUTDATED);
  for (let startIndex = 0; startIndex < affectedUsers.length; startIndex += BATCH_USER_COUNT) {
    const userIds = affectedUsers.slice(startIndex, startIndex + BATCH_USER_COUNT).map((user) => user.id);
    await db.transaction(async (tx) => {
      await lockProfiles(tx, userIds);
      await tx
        .update(results)
        .set({ isRanked: IS_WITHIN_LIMIT })
        .from(workouts)
        .where(and(isAnyUser(results.userId, userIds), IS_OUTDATED));
      await updateRankings(tx, { userIds });
    });
  }
  if (affectedUsers.length > 0) {
    await runTask(db, scoreDistributionTask);
  }
}
