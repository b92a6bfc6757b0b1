import { and, eq, notLike, sql } from "drizzle-orm";
import type { Queryable } from "../../src/db/connection.ts";
import { benchmarkPositions } from "../../src/db/schema/catalogue.ts";
import { foods } from "../../src/db/schema/foods.ts";
import { movements, workouts } from "../../src/db/schema/workouts.ts";
import type { FoodTemplate } from "./foods.ts";
import { type Movement, type ScoredWorkout, sortByPopularity } from "./workouts.ts";

/** The seeded rows that generated ones refer to or take their words from, each list from most to least popular. */
export interface Sources {
  movements: Movement[];
  benchmarks: ScoredWorkout[];
  foods: FoodTemplate[];
}

export async function readSources(db: Queryable): Promise<Sources> {
  const { id, name, brand, basis, kcal, proteinG, carbsG, fatG, servings } = foods;
  const { scoring, timeCapS, maxRankedScoreNorm } = workouts;
  return {
    movements: sortByPopularity(await db.select().from(movements).orderBy(movements.name)),
    benchmarks: await db
      .select({ id: workouts.id, scoring, timeCapS, maxRankedScoreNorm })
      .from(benchmarkPositions)
      .innerJoin(workouts, eq(workouts.id, benchmarkPositions.workoutId))
      .orderBy(benchmarkPositions.position),
    foods: await db
      .select({ id, name, brand, basis, kcal, proteinG, carbsG, fatG, servings })
      .from(foods)
      .where(and(eq(foods.basis, "100g"), notLike(foods.extCode, "generated:%")))
      .orderBy(sql`md5(${foods.extCode})`),
  };
}
