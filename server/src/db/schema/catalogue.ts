import { integer, pgTable, uuid } from "drizzle-orm/pg-core";
import { workouts } from "./workouts.ts";

/** The benchmarks' browsing order. Listing them from here reads `workouts` by primary key only. */
export const benchmarkPositions = pgTable("benchmark_positions", {
  workoutId: uuid()
    .primaryKey()
    .references(() => workouts.id, { onDelete: "cascade" }),
  position: integer().notNull(),
});
