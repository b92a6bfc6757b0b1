import { eq, getTableColumns, type SQL } from "drizzle-orm";
import type { Queryable } from "../../db/connection.ts";
import { benchmarkPositions } from "../../db/schema/catalogue.ts";
import { type WorkoutRow, workouts } from "../../db/schema/workouts.ts";

/** Lists the benchmarks that match `condition` in the catalogue's order, which starts with the best known. */
export function listBenchmarks(db: Queryable, condition?: SQL): Promise<WorkoutRow[]> {
  return db
    .select(getTableColumns(workouts))
    .from(benchmarkPositions)
    .innerJoin(workouts, eq(workouts.id, benchmarkPositions.workoutId))
    .where(condition)
    .orderBy(benchmarkPositions.position);
}
