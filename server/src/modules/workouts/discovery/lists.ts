import { and, desc, eq, getTableColumns } from "drizzle-orm";
import type { Queryable } from "../../../db/connection.ts";
import { results } from "../../../db/schema/results.ts";
import { type WorkoutRow, workouts } from "../../../db/schema/workouts.ts";
import { featuredWorkouts } from "../../../db/schema/workoutSearch.ts";
import type { RecentWorkout } from "./schemas.ts";

const LIST_SIZE = 20;

/** Bounds the work for a user with a long history. */
const RECENT_RESULT_COUNT = 500;

export function listPopularWorkouts(db: Queryable): Promise<(WorkoutRow & { userCount: number })[]> {
  const featured = db
    .select()
    .from(featuredWorkouts)
    .where(eq(featuredWorkouts.isBenchmark, false))
    .orderBy(desc(featuredWorkouts.userCount), featuredWorkouts.id)
    .limit(LIST_SIZE)
    .as("featured");
  return db
    .select({ ...getTableColumns(workouts), userCount: featured.userCount })
    .from(featured)
    .innerJoin(workouts, and(eq(workouts.id, featured.id), eq(workouts.visibility, "public")))
    .orderBy(desc(featured.userCount), featured.id);
}

export function listRecentWorkouts(db: Queryable, userId: string): Promise<RecentWorkout[]> {
  const recent = db
    .select({ workoutId: results.workoutId, performedOn: results.performedOn, createdAt: results.createdAt })
    .from(results)
    .where(eq(results.userId, userId))
    .orderBy(desc(results.performedOn), desc(results.createdAt))
    .limit(RECENT_RESULT_COUNT)
    .as("recent");
  const lastOfEachWorkout = db
    .selectDistinctOn([recent.workoutId])
    .from(recent)
    .orderBy(recent.workoutId, desc(recent.performedOn), desc(recent.createdAt))
    .as("last_of_each_workout");
  const listed = db
    .select()
    .from(lastOfEachWorkout)
    .orderBy(desc(lastOfEachWorkout.performedOn), desc(lastOfEachWorkout.createdAt))
    .limit(LIST_SIZE)
    .as("listed");
  return db
    .select({ workout: workouts, lastPerformedOn: listed.performedOn, personalRecord: results })
    .from(listed)
    .innerJoin(workouts, eq(workouts.id, listed.workoutId))
    .leftJoin(
      results,
      and(eq(results.workoutId, workouts.id), eq(results.userId, userId), eq(results.isPr, true)),
    )
    .orderBy(desc(listed.performedOn), desc(listed.createdAt));
}
