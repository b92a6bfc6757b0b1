import { and, eq, ne, notExists } from "drizzle-orm";
import type { Queryable } from "../../db/connection.ts";
import { users } from "../../db/schema/auth.ts";
import { results } from "../../db/schema/results.ts";
import { squads } from "../../db/schema/squads.ts";
import { workouts } from "../../db/schema/workouts.ts";
import { isJoinedBy } from "../squads/membership.ts";
import { findProfile, lockProfile, lockUser } from "./queries.ts";

/** Deletes the user's workouts on which no other user has a result. That includes every private one. */
async function deleteUnsharedWorkouts(tx: Queryable, userId: string): Promise<void> {
  // The lock waits for result writes in progress. The delete is a separate statement, so that it sees those results.
  await tx.select({ id: workouts.id }).from(workouts).where(eq(workouts.authorId, userId)).for("update");
  const otherUserResults = tx
    .select({ id: results.id })
    .from(results)
    .where(and(eq(results.workoutId, workouts.id), ne(results.userId, userId)));
  await tx.delete(workouts).where(and(eq(workouts.authorId, userId), notExists(otherUserResults)));
}

/** Foreign keys delete the rest of the user's rows with the `users` row, and clear the author of shared rows. */
export function deleteAccount(db: Queryable, userId: string): Promise<void> {
  return db.transaction(async (tx) => {
    await lockUser(tx, userId);
    if (await findProfile(tx, userId)) {
      await lockProfile(tx, userId);
      // Locking in id order prevents a deadlock between two users who are members of each other's squads.
      await tx
        .select({ id: squads.id })
        .from(squads)
        .where(isJoinedBy(userId))
        .orderBy(squads.id)
        .for("update");
      await deleteUnsharedWorkouts(tx, userId);
    }
    await tx.delete(users).where(eq(users.id, userId));
  });
}
