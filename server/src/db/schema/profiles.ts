import { integer, pgEnum, pgTable, smallint, text, uuid } from "drizzle-orm/pg-core";
import { users } from "./auth.ts";
import { createdAtColumn } from "./columns.ts";

export const sexEnum = pgEnum("sex", ["female", "male"]);
export const unitsEnum = pgEnum("units", ["metric", "imperial"]);

export const profiles = pgTable("profiles", {
  id: uuid()
    .primaryKey()
    .references(() => users.id, { onDelete: "cascade" }),
  displayName: text().notNull(),
  sex: sexEnum().notNull(),
  birthYear: smallint().notNull(),
  units: unitsEnum().notNull(),
  kcalTarget: integer(),
  proteinGTarget: integer("protein_g_target"),
  carbsGTarget: integer("carbs_g_target"),
  fatGTarget: integer("fat_g_target"),
  fitnessLevel: smallint(),
  ...createdAtColumn,
});

export type ProfileRow = typeof profiles.$inferSelect;
