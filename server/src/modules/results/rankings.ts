import { gt, sql } from "drizzle-orm";
import type { Database, Queryable } from "../../db/connection.ts";
import { profiles } from "../../db/schema/profiles.ts";
import { runTask } from "../../maintenance/runTask.ts";
import { updateFitnessScores } from "../fitness/scores.ts";
import { updateBestResults } from "../leaderboards/bestResults.ts";
import { scoreDistributionTask, updatePercentiles } from "../leaderboards/percentiles.ts";
import { updatePersonalRecords } from "./personalRecord.ts";
import type { ResultScope } from "./scope.ts";

const REBUILD_BATCH_SIZE = 1000;

/** Updates what follows from the users' own results alone. */
async function updateRecords(tx: Queryable, scope: ResultScope): Promise<void> {
  await updatePersonalRecords(tx, scope);
  await updateBestResults(tx, scope);
}

/** Updates what also depends on other users' results and on the date. Requires the users' profile locks. */
export async function updateComparisons(tx: Queryable, scope: ResultScope): Promise<void> {
  await updatePercentiles(tx, scope);
  await updateFitnessScores(tx, scope.userIds);
}

/**
 * Updates PRs, best results, percentiles, domain scores and fitness levels. Requires the users' profile locks.
 * It writes only those users' rows, so the transactions of different users never wait for each other.
 */
export async function updateRankings(tx: Queryable, scope: ResultScope): Promise<void> {
  await updateRecords(tx, scope);
  await updateComparisons(tx, scope);
}

/** Calls `update` for all users, in one transaction for each batch, with the batch's profile locks. */
async function updateAllUsers(db: Database, update: typeof updateRankings): Promise<void> {
  let lastUserId: string | undefined;
  do {
    lastUserId = await db.transaction(async (tx) => {
      const batch = await tx
        .select({ id: profiles.id })
        .from(profiles)
        .where(lastUserId === undefined ? undefined : gt(profiles.id, lastUserId))
        .orderBy(profiles.id)
        .limit(REBUILD_BATCH_SIZE)
        .for("no key update");
      const userIds = batch.map((profile) => profile.id);
      await update(tx, { userIds });
      return userIds.at(-1);
    });
  } while (lastUserId !== undefined);
}

/** Derives all rankings after a bulk load of results. Safe to repeat, also while servers are running. */
export async function rebuildRankings(db: Database): Promise<void> {
  await db.execute(sql`analyze profiles, workouts, results`);
  await updateAllUsers(db, updateRecords);
  await db.execute(sql`vacuum analyze best_results`);
  await runTask(db, scoreDistributionTask);
  await db.execute(sql`analyze score_distribution`);
  await updateAllUsers(db, updateComparisons);
}
