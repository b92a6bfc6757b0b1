import { and, type Column, eq, type SQL, sql } from "drizzle-orm";

/** The results whose derived data a statement updates: one user's for a request, a batch of users' for a rebuild. */
export interface ResultScope {
  userIds: string[];
  /** Defaults to every workout. */
  workoutId?: string;
}

export function isAnyUser(column: Column, userIds: string[]): SQL {
  return sql`${column} = any(${sql.param(userIds)}::uuid[])`;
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
