import {
  bigint,
  boolean,
  date,
  index,
  integer,
  jsonb,
  numeric,
  pgTable,
  text,
  uuid,
} from "drizzle-orm/pg-core";
import { SORT_KEY_EXPRESSION } from "../../modules/results/sortKey.ts";
import { createdAtColumn } from "./columns.ts";
import { profiles } from "./profiles.ts";
import { workouts } from "./workouts.ts";

export const results = pgTable(
  "results",
  {
    id: uuid().primaryKey(),
    userId: uuid()
      .notNull()
      .references(() => profiles.id, { onDelete: "cascade" }),
    workoutId: uuid()
      .notNull()
      .references(() => workouts.id, { onDelete: "cascade" }),
    performedOn: date().notNull(),
    timeS: integer(),
    rounds: integer(),
    reps: integer(),
    loadKg: numeric({ precision: 7, scale: 4, mode: "number" }),
    sets: jsonb().$type<{ reps: number; loadKg: number }[]>(),
    passed: boolean(),
    isCapped: boolean().notNull().default(false),
    rx: boolean().notNull(),
    notes: text().notNull().default(""),
    scoreNorm: numeric({ precision: 12, scale: 4, mode: "number" }).notNull(),
    sortKey: bigint({ mode: "number" }).notNull().generatedAlwaysAs(SORT_KEY_EXPRESSION),
    /** False when `scoreNorm` exceeds the workout's `maxRankedScoreNorm`. */
    isRanked: boolean().notNull().default(true),
    percentile: numeric({ precision: 5, scale: 2, mode: "number" }),
    isPr: boolean().notNull().default(false),
    ...createdAtColumn,
  },
  (table) => [
    index("results_user_date_index").on(table.userId, table.performedOn, table.createdAt, table.id),
    index("results_workout_user_index").on(table.workoutId, table.userId),
  ],
);

export type ResultRow = typeof results.$inferSelect;
