import { and, type Column, eq, type Placeholder, type SQL, sql } from "drizzle-orm";
import type { Queryable } from "../../db/connection.ts";
import { definePreparedStatement } from "../../db/preparedStatements.ts";
import { profiles } from "../../db/schema/profiles.ts";

/** The users that one transaction of a bulk update locks. A request of one of them waits for the whole batch. */
export const BATCH_USER_COUNT = 250;

/** The results whose derived data a statement updates: one user's for a request, a batch of users' for a rebuild. */
export interface ResultScope<Id = string> {
  userIds: Id[];
  /** Defaults to every workout. */
  workoutId?: Id;
}

/** A scope whose ids may be left open, for a statement that is compiled once. */
export type StatementScope = ResultScope<string | Placeholder>;

export type ScopedUpdate = (tx: Queryable, scope: ResultScope) => Promise<void>;

export function isAnyUser(column: Column, userIds: StatementScope["userIds"]): SQL {
  return userIds.length === 1 ? eq(column, userIds[0]) : sql`${column} = any(${sql.param(userIds)}::uuid[])`;
}

/** One prepared statement serves any single user, whereas a batch needs a plan for its size. */
export function defineScopedUpdate(buildStatement: (scope: StatementScope) => SQL): ScopedUpdate {
  const userIds = [sql.placeholder("userId")];
  const updateAllWorkouts = definePreparedStatement(buildStatement({ userIds }));
  const updateOneWorkout = definePreparedStatement(
    buildStatement({ userIds, workoutId: sql.placeholder("workoutId") }),
  );
  return async (tx, scope) => {
    if (scope.userIds.length === 1) {
      const update = scope.workoutId === undefined ? updateAllWorkouts : updateOneWorkout;
      await update(tx, { userId: scope.userIds[0], workoutId: scope.workoutId });
    } else {
      await tx.execute(buildStatement(scope));
    }
  };
}

export function isInScope(
  table: { userId: Column; workoutId: Column },
  { userIds, workoutId }: StatementScope,
): SQL | undefined {
  return and(
    isAnyUser(table.userId, userIds),
    workoutId === undefined ? undefined : eq(table.workoutId, workoutId),
  );
}

/** Joins `profiles` to `results`. The condition repeats the user ids, so that the planner never scans all profiles. */
export function joinProfiles({ userIds }: StatementScope): SQL {
  return sql`join profiles on profiles.id = results.user_id and ${isAnyUser(profiles.id, userIds)}`;
}
