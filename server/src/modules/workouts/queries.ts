import { and, desc, eq, ne, or, type Placeholder, type SQL, sql } from "drizzle-orm";
import type { LockStrength } from "drizzle-orm/pg-core";
import { z } from "zod";
import type { Queryable } from "../../db/connection.ts";
import { definePreparedQuery } from "../../db/preparedStatements.ts";
import { results } from "../../db/schema/results.ts";
import { type WorkoutRow, workouts } from "../../db/schema/workouts.ts";
import { createNotFoundError } from "../../http/errors.ts";
import { createPage, cursorTimestampSchema, decodeCursor, type Page } from "../../http/pagination.ts";
import type { WorkoutUsage } from "./schemas.ts";

const PAGE_SIZE = 100;

const sortKeySchema = z.tuple([cursorTimestampSchema, z.uuid()]);

function isVisibleTo(userId: Placeholder): SQL | undefined {
  return or(eq(workouts.visibility, "public"), eq(workouts.authorId, userId));
}

function defineVisibleWorkoutQuery(
  lockStrength?: LockStrength,
): (db: Queryable) => { execute: (values: { workoutId: string; userId: string }) => Promise<WorkoutRow[]> } {
  return definePreparedQuery((db) => {
    const query = db
      .select()
      .from(workouts)
      .where(and(eq(workouts.id, sql.placeholder("workoutId")), isVisibleTo(sql.placeholder("userId"))));
    return (lockStrength ? query.for(lockStrength) : query).prepare(
      `find_visible_workout ${lockStrength ?? ""}`,
    );
  });
}

const VISIBLE_WORKOUT_QUERIES = {
  none: defineVisibleWorkoutQuery(),
  "key share": defineVisibleWorkoutQuery("key share"),
  update: defineVisibleWorkoutQuery("update"),
};

/** Throws `not_found` for an unknown workout and for another user's private one. */
export async function getVisibleWorkout(
  db: Queryable,
  userId: string,
  workoutId: string,
  lockStrength: keyof typeof VISIBLE_WORKOUT_QUERIES = "none",
): Promise<WorkoutRow> {
  const [workout] = await VISIBLE_WORKOUT_QUERIES[lockStrength](db).execute({ workoutId, userId });
  if (!workout) {
    throw createNotFoundError("workout", workoutId);
  }
  return workout;
}

export async function listOwnWorkouts(
  db: Queryable,
  userId: string,
  cursor: string | undefined,
): Promise<Page<WorkoutRow>> {
  const sortKey = decodeCursor(sortKeySchema, cursor);
  const rows = await db
    .select()
    .from(workouts)
    .where(
      and(
        eq(workouts.authorId, userId),
        sortKey && sql`(${workouts.createdAt}, ${workouts.id}) < ${sortKey}`,
      ),
    )
    .orderBy(desc(workouts.createdAt), desc(workouts.id))
    .limit(PAGE_SIZE + 1);
  return createPage(rows, PAGE_SIZE, (workout) => [workout.createdAt, workout.id]);
}

export async function getWorkoutUsage(
  db: Queryable,
  userId: string,
  workoutId: string,
): Promise<WorkoutUsage> {
  const ownResultCount = await db.$count(
    results,
    and(eq(results.workoutId, workoutId), eq(results.userId, userId)),
  );
  const otherUserResults = await db
    .select({ userId: results.userId })
    .from(results)
    .where(and(eq(results.workoutId, workoutId), ne(results.userId, userId)))
    .limit(1);
  return { ownResultCount, hasOtherUserResults: otherUserResults.length > 0 };
}
