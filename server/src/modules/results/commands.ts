import { eq } from "drizzle-orm";
import type { Queryable } from "../../db/connection.ts";
import { results } from "../../db/schema/results.ts";
import { createIdConflictError, createValidationError } from "../../http/errors.ts";
import { lockProfile } from "../profiles/queries.ts";
import { getVisibleWorkout } from "../workouts/queries.ts";
import { findOwnResult, getOwnResult, type ResultWithWorkout } from "./queries.ts";
import { updateRankings } from "./rankings.ts";
import type { ResultChanges, ResultInput } from "./schemas.ts";
import { computeScore } from "./score.ts";

export function createResult(
  db: Queryable,
  userId: string,
  input: ResultInput,
): Promise<{ result: ResultWithWorkout; isCreated: boolean }> {
  return db.transaction(async (tx) => {
    await lockProfile(tx, userId);
    const existingResult = await findOwnResult(tx, userId, input.id);
    if (existingResult) {
      return { result: existingResult, isCreated: false };
    }
    const workout = await getVisibleWorkout(tx, userId, input.workoutId, "key share");
    const { rowCount } = await tx
      .insert(results)
      .values({ ...input, ...computeScore(workout, input), userId })
      .onConflictDoNothing();
    if (rowCount === 0) {
      throw createIdConflictError(input.id);
    }
    await updateRankings(tx, { userIds: [userId], workoutId: workout.id });
    return { result: await getOwnResult(tx, userId, input.id), isCreated: true };
  });
}

/** The heaviest stored set would otherwise replace the new `loadKg` without notice. */
function assertLoadIsEditable(result: ResultWithWorkout, { loadKg, sets }: ResultChanges): void {
  if (result.sets !== null && sets === undefined && typeof loadKg === "number" && loadKg !== result.loadKg) {
    throw createValidationError({ loadKg: ["Requires sets to be changed or set to null as well"] });
  }
}

export function updateResult(
  db: Queryable,
  userId: string,
  resultId: string,
  changes: ResultChanges,
): Promise<ResultWithWorkout> {
  return db.transaction(async (tx) => {
    await lockProfile(tx, userId);
    const result = await getOwnResult(tx, userId, resultId);
    assertLoadIsEditable(result, changes);
    const score = computeScore(result.workout, { ...result, ...changes }, { wasCapped: result.isCapped });
    await tx
      .update(results)
      .set({ ...changes, ...score })
      .where(eq(results.id, resultId));
    await updateRankings(tx, { userIds: [userId], workoutId: result.workoutId });
    return getOwnResult(tx, userId, resultId);
  });
}

export function deleteResult(db: Queryable, userId: string, resultId: string): Promise<void> {
  return db.transaction(async (tx) => {
    await lockProfile(tx, userId);
    const result = await getOwnResult(tx, userId, resultId);
    await tx.delete(results).where(eq(results.id, resultId));
    await updateRankings(tx, { userIds: [userId], workoutId: result.workoutId });
  });
}
