import { sql } from "drizzle-orm";
import type { Database } from "../../src/db/connection.ts";
import { runAllTasks } from "../../src/maintenance/tasks.ts";
import { createRandom, type Random } from "../demo/random.ts";
import { deferDefinitions, restoreForeignKeys, restoreIndexes } from "./deferredDefinitions.ts";
import { generateFood, generateFoodEntries } from "./foods.ts";
import { hashInteger } from "./ids.ts";
import { createRangeJobs, type JobContext, runJobs } from "./jobs.ts";
import { loadResults } from "./loadResults.ts";
import { generateResults } from "./results.ts";
import type { Sizes } from "./sizes.ts";
import { readSources } from "./sources.ts";
import { generateMeasures, generateProfile, generateSquad, generateUser } from "./users.ts";
import { generateWorkout } from "./workouts.ts";

const JOB_ROW_COUNT = 20_000;

/** Each range of rows has a sequence of its own, so the data does not depend on the order in which jobs run. */
function createRangeRandom(streamNumber: number, indexes: number[]): Random {
  return createRandom(hashInteger(streamNumber * 100_000_000 + (indexes[0] ?? 0)));
}

/** Fills a migrated and seeded database. Running it again with the same `sizes` completes an interrupted run. */
export async function loadScaleData(db: Database, sizes: Sizes): Promise<void> {
  function loadRows(
    label: string,
    count: number,
    load: (copyRows: JobContext["copyRows"], indexes: number[]) => Promise<void>,
  ): Promise<void> {
    const jobs = createRangeJobs(count, JOB_ROW_COUNT, ({ copyRows }, indexes) => load(copyRows, indexes));
    return runJobs(db, label, jobs);
  }

  const sources = await readSources(db);
  await runJobs(db, "Dropping indexes", [deferDefinitions]);
  await loadRows("Generating users", sizes.userCount, async (copyRows, indexes) => {
    const random = createRangeRandom(1, indexes);
    await copyRows("users", indexes.map(generateUser));
    await copyRows(
      "profiles",
      indexes.map((index) => generateProfile(random, index)),
    );
    await copyRows(
      "body_measures",
      indexes.flatMap((index) => generateMeasures(random, index)),
    );
    await copyRows(
      "food_entries",
      indexes.flatMap((index) => generateFoodEntries(random, sources.foods, index)),
    );
  });
  await loadRows("Generating squads", sizes.squadCount, async (copyRows, indexes) => {
    const random = createRangeRandom(2, indexes);
    const squads = indexes.map((index) => generateSquad(random, sizes, index));
    await copyRows(
      "squads",
      squads.map(({ squad }) => squad),
    );
    await copyRows(
      "squad_members",
      squads.flatMap(({ members }) => members),
    );
  });
  await loadRows("Generating workouts", sizes.workoutCount, (copyRows, indexes) => {
    const random = createRangeRandom(3, indexes);
    return copyRows(
      "workouts",
      indexes.map((index) => generateWorkout(random, sizes, sources.movements, index)),
    );
  });
  await loadRows("Generating foods", sizes.foodCount, (copyRows, indexes) => {
    const random = createRangeRandom(4, indexes);
    return copyRows(
      "foods",
      indexes.map((index) => generateFood(random, sources.foods, index)),
    );
  });
  await restoreIndexes(db, ["workouts", "foods", "food_entries", "body_measures"]);
  await db.execute(sql`vacuum analyze profiles, workouts`);
  await loadResults(db, sizes, (indexes) => {
    const random = createRangeRandom(5, indexes);
    return indexes.flatMap((index) => generateResults(random, sizes, sources.benchmarks, index));
  });
  await restoreForeignKeys(db);
  await runJobs(db, "Refreshing views", [({ tx }) => runAllTasks(tx)]);
  await db.execute(sql`drop schema staging cascade`);
  await db.execute(sql`vacuum analyze`);
}
