import { and, desc, eq, ne, sql } from "drizzle-orm";
import type { Queryable } from "../../db/connection.ts";
import { results } from "../../db/schema/results.ts";

/** Best first: Rx before scaled, then the higher score, then the earlier result. */
const BEST_FIRST = [
  desc(results.rx),
  desc(results.scoreNorm),
  results.performedOn,
  results.createdAt,
  results.id,
];

/** Marks the user's best result on the workout, and no other, as the personal record. Requires the profile lock. */
export async function updatePersonalRecord(tx: Queryable, userId: string, workoutId: string): Promise<void> {
  const isOwnResult = and(eq(results.workoutId, workoutId), eq(results.userId, userId));
  const bestResultId = tx
    .select({ id: results.id })
    .from(results)
    .where(and(isOwnResult, eq(results.isRanked, true), sql`${results.passed} is not false`))
    .orderBy(...BEST_FIRST)
    .limit(1);
  const isBest = sql`(${results.id} is not distinct from ${bestResultId})`;
  await tx
    .update(results)
    .set({ isPr: isBest })
    .where(and(isOwnResult, ne(results.isPr, isBest)));
}
