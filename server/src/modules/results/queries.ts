import { and, eq, getTableColumns, type SQL, sql } from "drizzle-orm";
import type { Queryable } from "../../db/connection.ts";
import { definePreparedQuery } from "../../db/preparedStatements.ts";
import { profiles } from "../../db/schema/profiles.ts";
import { type ResultRow, results } from "../../db/schema/results.ts";
import { type WorkoutRow, workouts } from "../../db/schema/workouts.ts";
import { createNotFoundError } from "../../http/errors.ts";
import type { Page } from "../../http/pagination.ts";
import { PERCENTILE } from "../leaderboards/percentiles.ts";
import { createResultPage, isAfterResultCursor, NEWEST_RESULT_FIRST } from "./paging.ts";

const LOG_PAGE_SIZE = 30;
const WORKOUT_HISTORY_PAGE_SIZE = 100;

const RESULT_COLUMNS = { ...getTableColumns(results), workout: workouts };

export type ResultWithWorkout = ResultRow & { workout: WorkoutRow };

/** The stored percentile is as old as the user's last write or `GET /me/fitness`, which a list can precede. */
const CURRENT_PERCENTILE = sql<number | null>`case when ${results.isRanked} then ${PERCENTILE}::float8 end`;

/** Lists the results that match `condition`, newest first, each with its workout and its current percentile. */
export function listResultsWhere(
  db: Queryable,
  condition: SQL | undefined,
  limit?: number,
): Promise<ResultWithWorkout[]> {
  const query = db
    .select({ ...RESULT_COLUMNS, percentile: CURRENT_PERCENTILE })
    .from(results)
    .innerJoin(workouts, eq(workouts.id, results.workoutId))
    .innerJoin(profiles, eq(profiles.id, results.userId))
    .where(condition)
    .orderBy(...NEWEST_RESULT_FIRST);
  return limit === undefined ? query : query.limit(limit);
}

const getOwnResultQuery = definePreparedQuery((db) =>
  db
    .select(RESULT_COLUMNS)
    .from(results)
    .innerJoin(workouts, eq(workouts.id, results.workoutId))
    .where(and(eq(results.id, sql.placeholder("resultId")), eq(results.userId, sql.placeholder("userId"))))
    .prepare("find_own_result"),
);

export async function findOwnResult(
  db: Queryable,
  userId: string,
  resultId: string,
): Promise<ResultWithWorkout | undefined> {
  const [result] = await getOwnResultQuery(db).execute({ resultId, userId });
  return result;
}

export async function getOwnResult(
  db: Queryable,
  userId: string,
  resultId: string,
): Promise<ResultWithWorkout> {
  const result = await findOwnResult(db, userId, resultId);
  if (!result) {
    throw createNotFoundError("result", resultId);
  }
  return result;
}

export async function listOwnResults(
  db: Queryable,
  userId: string,
  { workoutId, cursor }: { workoutId?: string; cursor?: string },
): Promise<Page<ResultWithWorkout>> {
  const pageSize = workoutId === undefined ? LOG_PAGE_SIZE : WORKOUT_HISTORY_PAGE_SIZE;
  const condition = and(
    eq(results.userId, userId),
    workoutId === undefined ? undefined : eq(results.workoutId, workoutId),
    isAfterResultCursor(cursor),
  );
  const rows = await listResultsWhere(db, condition, pageSize + 1);
  return createResultPage(rows, pageSize);
}
