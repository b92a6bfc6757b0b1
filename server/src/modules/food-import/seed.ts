import { fileURLToPath } from "node:url";
import { sql } from "drizzle-orm";
import { z } from "zod";
import type { Queryable } from "../../db/connection.ts";
import { runTask } from "../../maintenance/runTask.ts";
import { refreshFoodWordsTask } from "../foods/tasks.ts";
import { type ImportedFood, parseRecord } from "./records.ts";
import { insertMissingFoods } from "./store.ts";
import { readTable } from "./table.ts";
import { parseNumber } from "./text.ts";
import { convertSrFood, SR_DESCRIPTION_COLUMNS } from "./usda/srFood.ts";

/** USDA's National Nutrient Database for Standard Reference, which is in the public domain. */
const SEED_PATH = fileURLToPath(new URL("../../../seeds/usda-foods.tsv", import.meta.url));

const SEED_LAYOUT = {
  requiredColumns: [...SR_DESCRIPTION_COLUMNS, "kcal", "protein_g", "carbs_g", "fat_g", "portions"],
  parserOptions: { delimiter: "\t", quote: false },
} as const;

const portionsSchema = z.array(
  z
    .tuple([z.number(), z.string(), z.number()])
    .transform(([amount, unit, grams]) => ({ amount, unit, grams })),
);

function throwSeedError(reason: string): never {
  throw new Error(`${SEED_PATH} has an invalid row: ${reason}.`);
}

/** Adds the starter foods that are missing. Rows that exist stay as they are, since an import may have updated them. */
export async function seedFoods(db: Queryable): Promise<void> {
  const starterFoods: ImportedFood[] = [];
  const context = { reportProgress: () => undefined, countSkippedRow: throwSeedError };
  for await (const row of readTable(SEED_PATH, SEED_LAYOUT, context)) {
    const macros = {
      kcal: parseNumber(row.kcal),
      proteinG: parseNumber(row.protein_g),
      carbsG: parseNumber(row.carbs_g),
      fatG: parseNumber(row.fat_g),
    };
    const food = parseRecord(convertSrFood(row, macros, portionsSchema.parse(JSON.parse(row.portions))));
    starterFoods.push(typeof food === "string" ? throwSeedError(`${food} in food ${row.ndb_no}`) : food);
  }
  if ((await insertMissingFoods(db, starterFoods)) > 0) {
    await db.execute(sql`analyze foods`);
    await runTask(db, refreshFoodWordsTask);
  }
}
