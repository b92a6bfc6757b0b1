import { and, eq, getTableColumns } from "drizzle-orm";
import type { PgInsertValue, PgTable } from "drizzle-orm/pg-core";
import type { Database, Queryable } from "../../src/db/connection.ts";
import { getOnlyRow } from "../../src/db/rows.ts";
import { users } from "../../src/db/schema/auth.ts";
import { foodEntries } from "../../src/db/schema/foodEntries.ts";
import { taskRuns } from "../../src/db/schema/maintenance.ts";
import { bodyMeasures } from "../../src/db/schema/measures.ts";
import { type ProfileRow, profiles } from "../../src/db/schema/profiles.ts";
import { results } from "../../src/db/schema/results.ts";
import { workouts } from "../../src/db/schema/workouts.ts";
import { runAllTasks } from "../../src/maintenance/tasks.ts";
import { rebuildRankings } from "../../src/modules/results/rebuild.ts";
import { devConfig } from "../config.ts";
import { modelBenchmarks } from "./benchmarkModels.ts";
import { insertCommunityResults } from "./communityResults.ts";
import { generateCommunityWorkouts } from "./communityWorkouts.ts";
import { generateMeals } from "./meals.ts";
import { generateMeasures } from "./measures.ts";
import { generateUsers } from "./modelledUsers.ts";
import { createRandom } from "./random.ts";
import { insertSquads } from "./squads.ts";
import { DEMO_ABILITIES, generateTrainingYear } from "./trainingYear.ts";

/** No identity provider has this address, so no one can sign in as a generated user. */
const GENERATED_ISSUER = "https://generated.invalid";

/** Its row in `task_runs` marks a completed load. */
const TASK_NAME = "load_demo";
/** Keeps a statement below PostgreSQL's limit of 65,535 parameters. */
const INSERT_BATCH_SIZE = 1000;

async function insertRows<Table extends PgTable>(
  tx: Queryable,
  table: Table,
  rows: PgInsertValue<Table>[],
): Promise<void> {
  for (let start = 0; start < rows.length; start += INSERT_BATCH_SIZE) {
    await tx.insert(table).values(rows.slice(start, start + INSERT_BATCH_SIZE));
  }
}

function getDemoProfile(db: Queryable): Promise<ProfileRow> {
  return db
    .select(getTableColumns(profiles))
    .from(profiles)
    .innerJoin(users, eq(users.id, profiles.id))
    .where(and(eq(users.issuer, devConfig.OIDC_ISSUER), eq(users.subject, "demo")))
    .then(getOnlyRow);
}

async function insertDemoRows(tx: Queryable): Promise<void> {
  const demoProfile = await getDemoProfile(tx);
  const benchmarks = await tx
    .select()
    .from(workouts)
    .where(eq(workouts.isBenchmark, true))
    .orderBy(workouts.id);
  const generatedUsers = generateUsers(createRandom(1));
  const communityModels = generateCommunityWorkouts(createRandom(2), generatedUsers);
  const models = [...modelBenchmarks(benchmarks), ...communityModels];

  await insertRows(
    tx,
    users,
    generatedUsers.map(({ id }) => ({ id, issuer: GENERATED_ISSUER, subject: id })),
  );
  await insertRows(tx, profiles, generatedUsers);
  await insertRows(
    tx,
    workouts,
    communityModels.map((model) => model.workout),
  );
  await insertCommunityResults(tx, createRandom(3), generatedUsers, models);
  const demoResults = generateTrainingYear(
    createRandom(4),
    { ...demoProfile, abilities: DEMO_ABILITIES },
    models,
  );
  await insertRows(tx, results, demoResults);
  await insertSquads(tx, createRandom(5), {
    demoUserId: demoProfile.id,
    demoResults,
    generatedUsers,
    models,
  });
  await insertRows(tx, bodyMeasures, generateMeasures(createRandom(6), demoProfile.id));
  await insertRows(tx, foodEntries, await generateMeals(tx, createRandom(7), demoProfile.id));
}

/** Loads the demo community once. A run that was interrupted is completed by the next. */
export async function loadDemo(db: Database): Promise<void> {
  if ((await db.$count(taskRuns, eq(taskRuns.name, TASK_NAME))) > 0) {
    return;
  }

  console.log("Loading the demo community. This happens once.");
  if ((await db.$count(users, eq(users.issuer, GENERATED_ISSUER))) === 0) {
    await db.transaction(insertDemoRows);
  }
  await rebuildRankings(db);
  await runAllTasks(db);
  await db.insert(taskRuns).values({ name: TASK_NAME, startedAt: new Date() });
}
