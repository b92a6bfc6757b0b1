import { gt, sql } from "drizzle-orm";
import pMap from "p-map";
import type { Database, Queryable } from "../../db/connection.ts";
import { profiles } from "../../db/schema/profiles.ts";
import { selectScoreDistribution } from "../../db/schema/rankings.ts";
import { runTask } from "../../maintenance/runTask.ts";
import { updateFitnessScores } from "../fitness/scores.ts";
import {
  definePercentileUpdate,
  lookUpPercentile,
  MIN_OTHER_USER_COUNT,
  scoreDistributionTask,
} from "../leaderboards/percentiles.ts";
import { lockProfiles } from "../profiles/queries.ts";
import { updateRecords } from "./rankings.ts";
import { BATCH_USER_COUNT } from "./scope.ts";

const CONCURRENT_BATCH_COUNT = 4;

const FULL_DISTRIBUTION = sql.identifier("full_score_distribution");

/** Valid from `createFullDistribution` until `dropFullDistribution`. */
export const BULK_PERCENTILE = lookUpPercentile(FULL_DISTRIBUTION);

const updateBulkPercentiles = definePercentileUpdate(BULK_PERCENTILE);

export async function dropFullDistribution(db: Queryable): Promise<void> {
  await db.execute(sql`drop table if exists ${FULL_DISTRIBUTION}`);
}

/** Counts every pool that has percentiles once, instead of once for each of its results. */
export async function createFullDistribution(db: Queryable): Promise<void> {
  await dropFullDistribution(db);
  await db.execute(sql`
    create unlogged table ${FULL_DISTRIBUTION} as ${selectScoreDistribution(MIN_OTHER_USER_COUNT + 1)};
    create index on ${FULL_DISTRIBUTION} (workout_id, sex, sort_key);
    analyze ${FULL_DISTRIBUTION}
  `);
}

async function* listUserIdBatches(db: Database): AsyncGenerator<string[]> {
  let lastUserId: string | undefined;
  do {
    const batch = await db
      .select({ id: profiles.id })
      .from(profiles)
      .where(lastUserId === undefined ? undefined : gt(profiles.id, lastUserId))
      .orderBy(profiles.id)
      .limit(BATCH_USER_COUNT);
    if (batch.length > 0) {
      yield batch.map((profile) => profile.id);
    }
    lastUserId = batch.at(-1)?.id;
  } while (lastUserId !== undefined);
}

/** Calls `update` for all users, in one transaction for each batch, with the batch's profile locks. */
async function updateAllUsers(
  db: Database,
  update: (tx: Queryable, userIds: string[]) => Promise<void>,
  reportPercent: (percent: number) => void,
): Promise<void> {
  const userCount = await db.$count(profiles);
  let updatedCount = 0;
  async function updateBatch(userIds: string[]): Promise<void> {
    await db.transaction(async (tx) => {
      await lockProfiles(tx, userIds);
      await update(tx, userIds);
    });
    updatedCount += userIds.length;
    reportPercent(updatedCount >= userCount ? 100 : Math.floor((100 * updatedCount) / userCount));
  }
  await pMap(listUserIdBatches(db), updateBatch, { concurrency: CONCURRENT_BATCH_COUNT });
}

async function updateAllRankings(db: Database, reportProgress: (message: string) => void): Promise<void> {
  await db.execute(sql`analyze profiles, workouts, results`);
  await updateAllUsers(
    db,
    (tx, userIds) => updateRecords(tx, { userIds }),
    (percent) => reportProgress(`Building PRs and leaderboards: ${percent}%`),
  );
  await db.execute(sql`vacuum analyze results, best_results`);
  await runTask(db, scoreDistributionTask);
  await db.execute(sql`analyze score_distribution`);
  await createFullDistribution(db);
  await updateAllUsers(
    db,
    async (tx, userIds) => {
      await updateBulkPercentiles(tx, { userIds });
      await updateFitnessScores(tx, { userIds });
    },
    (percent) => reportProgress(`Building percentiles and fitness levels: ${percent}%`),
  );
  await dropFullDistribution(db);
}

/** Derives all rankings after a bulk load of results. Safe to repeat, also while servers are running. */
export async function rebuildRankings(
  db: Database,
  reportProgress: (message: string) => void = () => undefined,
): Promise<void> {
  // Rebuilds share the full distribution's table, so a second one waits. The transaction only holds the lock.
  await db.transaction(async (tx) => {
    await tx.execute(sql`select pg_advisory_xact_lock(hashtext('rebuild_rankings'))`);
    await updateAllRankings(db, reportProgress);
  });
}
