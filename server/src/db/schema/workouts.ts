import { boolean, index, integer, jsonb, numeric, pgEnum, pgTable, text, uuid } from "drizzle-orm/pg-core";
import type { Prescription } from "../../modules/workouts/schemas.ts";
import { createdAtColumn } from "./columns.ts";
import { profiles } from "./profiles.ts";

export const scoringEnum = pgEnum("scoring", ["time", "rounds_reps", "reps", "load", "pass_fail"]);
export const domainEnum = pgEnum("domain", ["strength", "power", "endurance", "gymnastics", "conditioning"]);
export const visibilityEnum = pgEnum("visibility", ["public", "private"]);
export const repUnitEnum = pgEnum("rep_unit", ["reps", "calories", "meters"]);

export const movements = pgTable("movements", {
  name: text().primaryKey(),
  aliases: text().array().notNull(),
  domain: domainEnum().notNull(),
  isBarbellLift: boolean().notNull(),
});

export const workouts = pgTable(
  "workouts",
  {
    id: uuid().primaryKey(),
    name: text().notNull(),
    scoring: scoringEnum().notNull(),
    description: text().notNull().default(""),
    movements: text().array().notNull().default([]),
    domains: domainEnum().array().notNull().default([]),
    timeCapS: integer(),
    durationS: integer(),
    repUnit: repUnitEnum().notNull().default("reps"),
    visibility: visibilityEnum().notNull().default("public"),
    isBenchmark: boolean().notNull().default(false),
    prescription: jsonb().$type<Prescription>(),
    maxRankedScoreNorm: numeric({ mode: "number" }),
    authorId: uuid().references(() => profiles.id, { onDelete: "set null" }),
    ...createdAtColumn,
  },
  (table) => [index("workouts_author_index").on(table.authorId, table.createdAt, table.id)],
);

export type WorkoutRow = typeof workouts.$inferSelect;
