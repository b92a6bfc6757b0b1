import { isDeepStrictEqual } from "node:util";
import { and, eq, inArray } from "drizzle-orm";
import type { Queryable } from "../../db/connection.ts";
import { getOnlyRow } from "../../db/rows.ts";
import { movements, type WorkoutRow, workouts } from "../../db/schema/workouts.ts";
import { ApiError, createIdConflictError, createValidationError } from "../../http/errors.ts";
import { lockProfile } from "../profiles/queries.ts";
import { updateRankings } from "../results/rankings.ts";
import { getVisibleWorkout, getWorkoutUsage } from "./queries.ts";
import type { WorkoutChanges, WorkoutInput } from "./schemas.ts";

async function assertKnownMovements(db: Queryable, movementNames: string[] = []): Promise<void> {
  const knownMovements = await db
    .select({ name: movements.name })
    .from(movements)
    .where(inArray(movements.name, movementNames));
  const unknownNames = movementNames.filter(
    (name) => !knownMovements.some((movement) => movement.name === name),
  );
  if (unknownNames.length > 0) {
    throw createValidationError({
      movements: unknownNames.map((name) => `"${name}" is not listed by GET /movements`),
    });
  }
}

/** The row lock conflicts with the lock of a result write, so an edit or delete cannot race a first result. */
async function lockOwnWorkout(tx: Queryable, userId: string, workoutId: string): Promise<WorkoutRow> {
  await lockProfile(tx, userId);
  const workout = await getVisibleWorkout(tx, userId, workoutId);
  if (workout.authorId !== userId) {
    throw new ApiError("not_author", `Only the author can change workout ${workoutId}.`);
  }
  return getVisibleWorkout(tx, userId, workoutId, "update");
}

export function createWorkout(
  db: Queryable,
  userId: string,
  input: WorkoutInput,
): Promise<{ workout: WorkoutRow; isCreated: boolean }> {
  return db.transaction(async (tx) => {
    await lockProfile(tx, userId);
    await assertKnownMovements(tx, input.movements);
    const [createdWorkout] = await tx
      .insert(workouts)
      .values({ ...input, authorId: userId })
      .onConflictDoNothing()
      .returning();
    if (createdWorkout) {
      return { workout: createdWorkout, isCreated: true };
    }
    const [existingWorkout] = await tx
      .select()
      .from(workouts)
      .where(and(eq(workouts.id, input.id), eq(workouts.authorId, userId)));
    if (!existingWorkout) {
      throw createIdConflictError(input.id);
    }
    return { workout: existingWorkout, isCreated: false };
  });
}

export function updateWorkout(
  db: Queryable,
  userId: string,
  workoutId: string,
  changes: WorkoutChanges,
): Promise<WorkoutRow> {
  return db.transaction(async (tx) => {
    const workout = await lockOwnWorkout(tx, userId, workoutId);
    const changedFields = (Object.keys(changes) as (keyof WorkoutChanges)[]).filter(
      (field) => !isDeepStrictEqual(changes[field], workout[field]),
    );
    if (changedFields.length === 0) {
      return workout;
    }
    const usage = await getWorkoutUsage(tx, userId, workoutId);
    if (usage.hasOtherUserResults && changedFields.some((field) => field !== "name")) {
      throw new ApiError("workout_in_use", "Only name can change once another user has a result.");
    }
    if (usage.ownResultCount > 0 && changedFields.includes("scoring")) {
      throw new ApiError("scoring_locked", "scoring cannot change once the workout has a result.");
    }
    await assertKnownMovements(tx, changes.movements);
    const updatedWorkout = await tx
      .update(workouts)
      .set(changes)
      .where(eq(workouts.id, workoutId))
      .returning()
      .then(getOnlyRow);
    // Domains and visibility change only while the author alone has results, so no other user is affected.
    await updateRankings(tx, { userIds: [userId], workoutId });
    return updatedWorkout;
  });
}

export function deleteWorkout(db: Queryable, userId: string, workoutId: string): Promise<void> {
  return db.transaction(async (tx) => {
    await lockOwnWorkout(tx, userId, workoutId);
    const usage = await getWorkoutUsage(tx, userId, workoutId);
    if (usage.hasOtherUserResults) {
      throw new ApiError("workout_in_use", "A workout cannot be deleted while another user has a result.");
    }
    await tx.delete(workouts).where(eq(workouts.id, workoutId));
    await updateRankings(tx, { userIds: [userId], workoutId });
  });
}
