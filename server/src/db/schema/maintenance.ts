import { pgTable, text, timestamp } from "drizzle-orm/pg-core";

/** When each periodic task last succeeded, on any server instance. */
export const taskRuns = pgTable("task_runs", {
  name: text().primaryKey(),
  startedAt: timestamp({ withTimezone: true }).notNull(),
});
