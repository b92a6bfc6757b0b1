import { sql } from "drizzle-orm";
import type { Database } from "../../src/db/connection.ts";
import { updateFitnessScores } from "../../src/modules/fitness/scores.ts";
import { insertBestResults } from "../../src/modules/leaderboards/bestResults.ts";
import { IS_PERSONAL_RECORD } from "../../src/modules/results/personalRecord.ts";
import {
  BULK_PERCENTILE,
  createFullDistribution,
  dropFullDistribution,
} from "../../src/modules/results/rebuild.ts";
import { joinProfiles } from "../../src/modules/results/scope.ts";
import { restoreIndexes } from "./deferredDefinitions.ts";
import { getId } from "./ids.ts";
import { createRangeJobs, type JobContext, type Row, runJobs } from "./jobs.ts";
import type { Sizes } from "./sizes.ts";

const JOB_USER_COUNT = 1000;

const STAGED_COLUMNS = sql.raw(`
  id, user_id, workout_id, performed_on, time_s, rounds, reps, load_kg, passed, rx, notes, score_norm, is_ranked, created_at
`);

interface UserRange {
  userIndexes: number[];
  userIds: string[];
  stagingTableName: string;
}

/**
 * Loads results with the rankings that `rebuildRankings` would give, from the same SQL expressions. The results pass
 * through staging tables, so that each is written to `results` once, already with its PR mark and percentile.
 */
export async function loadResults(
  db: Database,
  sizes: Sizes,
  generateRows: (userIndexes: number[]) => Row[],
): Promise<void> {
  function runForAllUsers(
    label: string,
    run: (context: JobContext, range: UserRange) => Promise<unknown>,
  ): Promise<void> {
    const jobs = createRangeJobs(sizes.userCount, JOB_USER_COUNT, (context, userIndexes, rangeIndex) =>
      run(context, {
        userIndexes,
        userIds: userIndexes.map((userIndex) => getId("user", userIndex)),
        stagingTableName: `staging.results_${rangeIndex}`,
      }),
    );
    return runJobs(db, label, jobs);
  }

  await runForAllUsers(
    "Generating results",
    async ({ tx, copyRows }, { userIndexes, userIds, stagingTableName }) => {
      const stagingTable = sql.raw(stagingTableName);
      await tx.execute(
        sql`create unlogged table ${stagingTable} (like results including defaults including generated)`,
      );
      await copyRows(stagingTableName, generateRows(userIndexes));
      await tx.execute(insertBestResults(stagingTable, { userIds }));
    },
  );
  await restoreIndexes(db, ["best_results"]);
  await db.execute(sql`vacuum analyze best_results`);
  await runJobs(db, "Counting scores", [({ tx }) => createFullDistribution(tx)]);
  await runForAllUsers("Ranking results", async ({ tx }, { userIds, stagingTableName }) => {
    await tx.execute(sql`
      insert into results (${STAGED_COLUMNS}, is_pr, percentile)
      select ${STAGED_COLUMNS}, is_pr, percentile from (
        select results.*, case when is_ranked then ${BULK_PERCENTILE} end as percentile
        from (select ${STAGED_COLUMNS}, sort_key, ${IS_PERSONAL_RECORD} as is_pr from ${sql.raw(stagingTableName)} as results) as results
        ${joinProfiles({ userIds })}
      ) as ranked
    `);
    await tx.execute(sql`drop table ${sql.raw(stagingTableName)}`);
  });
  await dropFullDistribution(db);
  await restoreIndexes(db, ["results"]);
  await db.execute(sql`vacuum analyze results`);
  await runForAllUsers("Computing fitness levels", ({ tx }, { userIds }) =>
    updateFitnessScores(tx, { userIds }),
  );
}
