import { and, type Column, eq, type SQL, sql } from "drizzle-orm";
import type { Queryable } from "../../db/connection.ts";
import { executePrepared } from "../../db/preparedStatements.ts";
import { profiles } from "../../db/schema/profiles.ts";

/** The users that one transaction of a bulk update locks. A request of one of them waits for the whole batch. */
export const BATCH_USER_COUNT = 250;

/** The results whose derived data a statement updates: one user's for a request, a batch of users' for a rebuild. */
export interface ResultScope {
  userIds: string[];
  /** Defaults to every workout. */
  workoutId?: string;
}

export function isAnyUser(column: Column, userIds: string[]): SQL {
  return userIds.length === 1 ? eq(column, userIds[0]) : sql`${column} = any(${sql.param(userIds)}::uuid[])`;
}

/** One plan serves any single user, whereas a batch needs a plan for its size. */
export async function executeForUsers(tx: Queryable, userIds: string[], statement: SQL): Promise<void> {
  await (userIds.length === 1 ? executePrepared(tx, statement) : tx.execute(statement));
}

export function isInScope(
  table: { userId: Column; workoutId: Column },
  { userIds, workoutId }: ResultScope,
): SQL | undefined {
  return and(
    isAnyUser(table.userId, userIds),
    workoutId === undefined ? undefined : eq(table.workoutId, workoutId),
  );
}

/** Joins `profiles` to `results`. The condition repeats the user ids, so that the planner never scans all profiles. */
export function joinProfiles({ userIds }: ResultScope): SQL {
  return sql`join profiles on profiles.id = results.user_id and ${isAnyUser(profiles.id, userIds)}`;
}
