import { sql } from "drizzle-orm";
import {
  boolean,
  customType,
  index,
  integer,
  jsonb,
  numeric,
  pgEnum,
  pgMaterializedView,
  pgTable,
  smallint,
  text,
  uniqueIndex,
  uuid,
} from "drizzle-orm/pg-core";
import { createdAtColumn } from "./columns.ts";
import { profiles } from "./profiles.ts";

export const foodSourceEnum = pgEnum("food_source", ["common", "restaurant", "grocery"]);
export const foodPublisherEnum = pgEnum("food_publisher", ["user", "usda", "menustat", "open_food_facts"]);
export const nutritionBasisEnum = pgEnum("nutrition_basis", ["100g", "100ml", "serving"]);

/** Four decimals, so that a value converted from one serving to 100 g converts back to the printed value. */
const NUTRIENT_COLUMN_CONFIG = { precision: 9, scale: 4, mode: "number" } as const;

export const MAX_SEARCH_TIER = 15;

/** Search reads tier after tier, from 0 (short names, popular foods), until it has enough candidates. */
const SEARCH_TIER = `least(greatest(length(name) / 4 - prominence - (3 * log(user_count + 1))::integer, 0), ${MAX_SEARCH_TIER})`;

const tsvector = customType<{ data: string }>({ dataType: () => "tsvector" });

export const foods = pgTable(
  "foods",
  {
    id: uuid().primaryKey().defaultRandom(),
    source: foodSourceEnum().notNull(),
    publisher: foodPublisherEnum().notNull(),
    /** The publisher's identifier, by which an import finds the row again. */
    extCode: text(),
    name: text().notNull(),
    brand: text(),
    /** Further names that search matches and the app does not show: "hot dog" for a frankfurter. */
    keywords: text().notNull().default(""),
    /** In the canonical form of `normalizeBarcode`. */
    barcode: text(),
    /** The amount that `kcal`, `proteinG`, `carbsG` and `fatG` describe. */
    basis: nutritionBasisEnum().notNull(),
    kcal: numeric(NUTRIENT_COLUMN_CONFIG).notNull(),
    proteinG: numeric("protein_g", NUTRIENT_COLUMN_CONFIG).notNull(),
    carbsG: numeric("carbs_g", NUTRIENT_COLUMN_CONFIG).notNull(),
    fatG: numeric("fat_g", NUTRIENT_COLUMN_CONFIG).notNull(),
    servings: jsonb().$type<{ label: string; size: number | null }[]>().notNull(),
    /** The user who may correct the food. A shared product outlives that account. */
    contributedBy: uuid().references(() => profiles.id, { onDelete: "set null" }),
    /** Set only on a private food, which no other user sees and which is deleted with the account. */
    ownerId: uuid().references(() => profiles.id, { onDelete: "cascade" }),
    /** The owner deleted this private food. The row stays, since saved and queued entries refer to it. */
    isDeleted: boolean().notNull().default(false),
    /** How commonly the food is eaten according to its publisher's data. 0 is neutral. */
    prominence: smallint().notNull().default(0),
    /** The number of users who logged the food recently. A periodic task updates it. */
    userCount: integer().notNull().default(0),
    /** The normalized words of `name` before its first comma, of the rest of `name`, and of `brand`. */
    searchHead: text()
      .notNull()
      .generatedAlwaysAs(sql`normalize_search_text(split_part(name, ',', 1))`),
    searchDetails: text()
      .notNull()
      .generatedAlwaysAs(sql`normalize_search_text(regexp_replace(name, '^[^,]*', ''))`),
    searchBrand: text()
      .notNull()
      .generatedAlwaysAs(sql`normalize_search_text(coalesce(brand, ''))`),
    searchVector: tsvector().generatedAlwaysAs(
      sql.raw(
        `build_food_search_vector(source, ${SEARCH_TIER}, coalesce(brand, '') || ' ' || name || ' ' || keywords)`,
      ),
    ),
    ...createdAtColumn,
  },
  (table) => [
    uniqueIndex("foods_barcode_index").on(table.barcode),
    uniqueIndex("foods_ext_code_index").on(table.publisher, table.extCode),
    index("foods_contributor_index").on(table.contributedBy),
    index("foods_owner_index").on(table.ownerId),
    // Without a pending list, which each of a search's 48 index scans would read in full.
    index("foods_search_index")
      .using("gin", table.searchVector)
      .where(sql`owner_id is null`)
      .with({ fastupdate: "off" }),
  ],
);

/** The vocabulary for typo correction. The migration `foods` creates it. */
export const foodWords = pgMaterializedView("food_words", {
  word: text().notNull(),
  rowCount: integer("row_count").notNull(),
}).existing();

export type NewFoodRow = typeof foods.$inferInsert;
