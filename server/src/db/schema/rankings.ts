import { type SQL, sql } from "drizzle-orm";
import {
  bigint,
  boolean,
  date,
  index,
  integer,
  pgMaterializedView,
  pgTable,
  primaryKey,
  smallint,
  timestamp,
  uuid,
} from "drizzle-orm/pg-core";
import { profiles, sexEnum } from "./profiles.ts";
import { results } from "./results.ts";
import { domainEnum } from "./workouts.ts";

/**
 * Each user's best ranked result on each workout, with copies of the columns that a leaderboard sorts and filters by.
 * The migration also makes autovacuum visit this table often, because an index-only count needs a current visibility map.
 */
export const bestResults = pgTable(
  "best_results",
  {
    userId: uuid().notNull(),
    workoutId: uuid().notNull(),
    /** Deleting a user or a workout cascades through `results`. */
    resultId: uuid()
      .notNull()
      .references(() => results.id, { onDelete: "cascade" }),
    sortKey: bigint({ mode: "number" }).notNull(),
    performedOn: date().notNull(),
    sex: sexEnum().notNull(),
    birthYear: smallint().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.workoutId] }),
    index("best_results_result_index").on(table.resultId),
    index("best_results_leaderboard_index").on(
      table.workoutId,
      table.sortKey,
      table.performedOn,
      table.userId,
      table.sex,
      table.birthYear,
    ),
  ],
);

/**
 * Counts of `best_results` rows, from which a large leaderboard gets exact ranks without being read in full.
 * A trigger appends +1 or -1 for each changed row, so writers never wait for each other. One periodic task stores a count
 * for each range of a large leaderboard, sex and birth year, and a more frequent one adds the changes to those counts.
 */
export const leaderboardCounts = pgTable(
  "leaderboard_counts",
  {
    workoutId: uuid().notNull(),
    /** If true, `sortKey` and `performedOn` are the start of a range. If false, they are those of the changed row. */
    isRange: boolean().notNull(),
    sortKey: bigint({ mode: "number" }).notNull(),
    performedOn: date().notNull(),
    sex: sexEnum().notNull(),
    birthYear: smallint().notNull(),
    userCount: integer().notNull(),
  },
  (table) => [
    index("leaderboard_counts_index").on(table.workoutId, table.isRange, table.sortKey, table.performedOn),
  ],
);

/** Selects the rows of `score_distribution` for the pools that have at least `minUserCount` users. */
export function selectScoreDistribution(minUserCount: number): SQL {
  return sql.raw(`
  select workout_id, sex, sort_key, count(*)::integer as user_count,
    (sum(count(*)) over (partition by workout_id, sex order by sort_key desc))::integer as cumulative_count
  from best_results
  where (workout_id, sex) in (
    select workout_id, sex from best_results group by workout_id, sex having count(*) >= ${minUserCount}
  )
  group by workout_id, sex, sort_key
`);
}

/**
 * User counts by score, for each workout and sex with at least 1,000 users. Smaller pools are counted live.
 * The migration adds a unique index on (workout_id, sex, sort_key).
 */
export const scoreDistribution = pgMaterializedView("score_distribution", {
  workoutId: uuid().notNull(),
  sex: sexEnum().notNull(),
  sortKey: bigint({ mode: "number" }).notNull(),
  userCount: integer().notNull(),
  /** The users with this score or a worse one. In a pool's first row, that is the size of the pool. */
  cumulativeCount: integer().notNull(),
}).as(selectScoreDistribution(1000));

/** A domain without a score has no row. */
export const domainScores = pgTable(
  "domain_scores",
  {
    userId: uuid()
      .notNull()
      .references(() => profiles.id, { onDelete: "cascade" }),
    domain: domainEnum().notNull(),
    score: smallint().notNull(),
    updatedAt: timestamp({ withTimezone: true }).notNull().defaultNow(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.domain] })],
);
