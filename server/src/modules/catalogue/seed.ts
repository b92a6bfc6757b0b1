import { sql } from "drizzle-orm";
import { z } from "zod";
import type { Database, Queryable } from "../../db/connection.ts";
import { benchmarkPositions } from "../../db/schema/catalogue.ts";
import { movements, workouts } from "../../db/schema/workouts.ts";
import { applyRankedLimits } from "../results/rankedLimits.ts";
import { readBenchmarks } from "./benchmarks.ts";
import { movementSchema } from "./schemas.ts";
import { readSeedFile } from "./seedFiles.ts";

async function seedMovements(db: Queryable): Promise<void> {
  for (const movement of await readSeedFile("movements.json", z.array(movementSchema))) {
    await db.insert(movements).values(movement).onConflictDoUpdate({ target: movements.name, set: movement });
  }
}

async function seedBenchmarks(db: Queryable): Promise<void> {
  const benchmarks = await readBenchmarks();
  for (const { id, ...columns } of benchmarks) {
    await db
      .insert(workouts)
      .values({ id, ...columns })
      .onConflictDoUpdate({ target: workouts.id, set: columns });
  }
  await db.delete(benchmarkPositions);
  await db
    .insert(benchmarkPositions)
    .values(benchmarks.map(({ id }, position) => ({ workoutId: id, position })));
  // Without statistics, the planner overestimates this table and joins it by scanning all workouts.
  await db.execute(sql`analyze ${benchmarkPositions}`);
}

export async function seedCatalogue(db: Database): Promise<void> {
  await db.transaction(async (tx) => {
    await seedMovements(tx);
    await seedBenchmarks(tx);
  });
  await applyRankedLimits(db);
}
