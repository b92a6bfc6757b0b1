import { and, between, type Column, eq, lt, type SQL, sql } from "drizzle-orm";
import type { Queryable } from "../../db/connection.ts";
import { bestResults, type leaderboardCounts } from "../../db/schema/rankings.ts";
import type { WorkoutRow } from "../../db/schema/workouts.ts";
import { createNotFoundError, createValidationError } from "../../http/errors.ts";
import { getCurrentYear } from "../profiles/schemas.ts";
import { MIN_SCALED_SORT_KEY } from "../results/sortKey.ts";
import { getJoinedSquad } from "../squads/membership.ts";
import { getVisibleWorkout } from "../workouts/queries.ts";
import type { AgeBracket, LeaderboardFilter } from "./schemas.ts";

const AGE_RANGES: Record<AgeBracket, [minAge: number, maxAge: number]> = {
  "14-17": [14, 17],
  "18-34": [18, 34],
  "35-39": [35, 39],
  "40-44": [40, 44],
  "45-49": [45, 49],
  "50-54": [50, 54],
  "55-59": [55, 59],
  "60-64": [60, 64],
  "65-plus": [65, 200],
};

/** One workout's leaderboard under one filter, which the caller may read. */
export interface LeaderboardSelection extends Pick<LeaderboardFilter, "sex" | "age" | "rx" | "squadId"> {
  workout: WorkoutRow;
}

/** Throws `not_found` for a private workout, even to its author, and for a squad that the user is not in. */
export async function authorizeLeaderboard(
  db: Queryable,
  userId: string,
  workoutId: string,
  { sex, age, rx, scope, squadId }: LeaderboardFilter,
): Promise<LeaderboardSelection> {
  const workout = await getVisibleWorkout(db, userId, workoutId);
  if (workout.visibility === "private") {
    throw createNotFoundError("public workout", workoutId);
  }
  if (scope !== "squad") {
    return { workout, sex, age, rx };
  }
  if (squadId === undefined) {
    throw createValidationError({ squadId: ["Required when scope is squad"] });
  }
  const squad = await getJoinedSquad(db, userId, squadId);
  return { workout, sex, age, rx, squadId: squad.id };
}

export function isInAgeBracket(birthYear: Column, ageBracket: AgeBracket): SQL {
  const [minAge, maxAge] = AGE_RANGES[ageBracket];
  const currentYear = getCurrentYear();
  return between(birthYear, currentYear - maxAge, currentYear - minAge);
}

/** The condition of `selection` without its squad. */
export function isOnWorldLeaderboard(
  table: typeof bestResults | typeof leaderboardCounts,
  { workout, sex, age, rx }: LeaderboardSelection,
): SQL | undefined {
  return and(
    eq(table.workoutId, workout.id),
    sex && eq(table.sex, sex),
    age && isInAgeBracket(table.birthYear, age),
    rx ? lt(table.sortKey, MIN_SCALED_SORT_KEY) : undefined,
  );
}

/** The condition on `best_results`. Every column in it is part of the leaderboard index. */
export function isOnLeaderboard(selection: LeaderboardSelection): SQL | undefined {
  const { squadId } = selection;
  return and(
    isOnWorldLeaderboard(bestResults, selection),
    squadId === undefined
      ? undefined
      : sql`${bestResults.userId} in (select user_id from squad_members where squad_id = ${squadId})`,
  );
}
