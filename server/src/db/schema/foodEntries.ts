import { date, index, jsonb, numeric, pgEnum, pgTable, text, uuid } from "drizzle-orm/pg-core";
import type { Amount, Nutrition, Serving } from "../../modules/foods/schemas.ts";
import { createdAtColumn } from "./columns.ts";
import { foods } from "./foods.ts";
import { profiles } from "./profiles.ts";

export const mealEnum = pgEnum("meal", ["breakfast", "lunch", "dinner", "snacks"]);

const TOTAL_COLUMN_CONFIG = { precision: 8, scale: 1, mode: "number" } as const;

export const foodEntries = pgTable(
  "food_entries",
  {
    id: uuid().primaryKey(),
    userId: uuid()
      .notNull()
      .references(() => profiles.id, { onDelete: "cascade" }),
    /** Null for a quick add. */
    foodId: uuid().references(() => foods.id, { onDelete: "set null" }),
    eatenOn: date().notNull(),
    meal: mealEnum().notNull(),
    /** `name`, `brand`, `nutrition` and `servings` are copies of the food at the time of saving. */
    name: text().notNull(),
    brand: text(),
    nutrition: jsonb().$type<Nutrition>().notNull(),
    servings: jsonb().$type<Serving[]>().notNull(),
    amount: jsonb().$type<Amount>().notNull(),
    grams: numeric(TOTAL_COLUMN_CONFIG),
    kcal: numeric(TOTAL_COLUMN_CONFIG).notNull(),
    proteinG: numeric("protein_g", TOTAL_COLUMN_CONFIG).notNull(),
    carbsG: numeric("carbs_g", TOTAL_COLUMN_CONFIG).notNull(),
    fatG: numeric("fat_g", TOTAL_COLUMN_CONFIG).notNull(),
    ...createdAtColumn,
  },
  (table) => [
    index("food_entries_user_date_index").on(table.userId, table.eatenOn, table.createdAt, table.id),
    index("food_entries_food_user_index").on(table.foodId, table.userId, table.eatenOn, table.createdAt),
  ],
);

export type FoodEntryRow = typeof foodEntries.$inferSelect;
