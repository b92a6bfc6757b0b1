import { sql } from "drizzle-orm";
import { boolean, integer, pgMaterializedView, text, uuid } from "drizzle-orm/pg-core";
import { workouts } from "./workouts.ts";

// The migration `workout_search` creates and explains everything in this file.

/** A generated column that `workouts` does not declare, so that `select()` never transfers it. */
export const workoutSearchVector = sql`${workouts}.search_vector`;

export const featuredWorkouts = pgMaterializedView("featured_workouts", {
  id: uuid().notNull(),
  isBenchmark: boolean("is_benchmark").notNull(),
  userCount: integer("user_count").notNull(),
}).existing();

export const movementSynonyms = pgMaterializedView("movement_synonyms", {
  synonym: text().notNull(),
  nameWords: text("name_words").array().notNull(),
}).existing();

export const workoutWords = pgMaterializedView("workout_words", {
  word: text().notNull(),
  rowCount: integer("row_count").notNull(),
}).existing();
