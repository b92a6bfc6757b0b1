import { sql } from "drizzle-orm";
import { check, date, index, numeric, pgTable, uuid } from "drizzle-orm/pg-core";
import { createdAtColumn } from "./columns.ts";
import { profiles } from "./profiles.ts";

export const bodyMeasures = pgTable(
  "body_measures",
  {
    id: uuid().primaryKey(),
    userId: uuid()
      .notNull()
      .references(() => profiles.id, { onDelete: "cascade" }),
    measuredOn: date().notNull(),
    // Four decimals, so that a value entered in pounds or inches converts back to the same value.
    weightKg: numeric({ precision: 7, scale: 4, mode: "number" }),
    waistCm: numeric({ precision: 7, scale: 4, mode: "number" }),
    bodyFatPct: numeric({ precision: 4, scale: 2, mode: "number" }),
    ...createdAtColumn,
  },
  (table) => [
    index("body_measures_user_date_index").on(table.userId, table.measuredOn, table.createdAt, table.id),
    check(
      "body_measures_has_value",
      sql`num_nonnulls(${table.weightKg}, ${table.waistCm}, ${table.bodyFatPct}) > 0`,
    ),
  ],
);

export type BodyMeasureRow = typeof bodyMeasures.$inferSelect;
