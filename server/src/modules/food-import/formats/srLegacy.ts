import type { ImportContext } from "../context.ts";
import type { FoodRecord } from "../records.ts";
import { getTablePath, readTable, type TableLayout } from "../table.ts";
import { type AmountsByNutrientId, selectMacros, USED_NUTRIENT_IDS } from "../usda/nutrients.ts";
import type { UsdaPortion } from "../usda/portions.ts";
import { convertSrFood } from "../usda/srFood.ts";

function createLayout<const Column extends string>(columnNames: Column[]): TableLayout<Column> {
  const parserOptions = { delimiter: "^", quote: "~", escape: "~", encoding: "latin1" } as const;
  return { columnNames, requiredColumns: columnNames, parserOptions };
}

const FOOD_LAYOUT = createLayout([
  "ndb_no",
  "fdgrp_cd",
  "long_desc",
  "shrt_desc",
  "comname",
  "manufacname",
  "survey",
]);
const NUTRIENT_LAYOUT = createLayout(["ndb_no", "nutr_no", "nutr_val"]);
const WEIGHT_LAYOUT = createLayout(["ndb_no", "seq", "amount", "msre_desc", "gm_wgt"]);

/** Reads USDA SR Legacy's ASCII download. It is final and has 7,793 foods, so its files are joined in memory. */
export async function* readSrLegacy(directory: string, context: ImportContext): AsyncGenerator<FoodRecord> {
  const foodPath = getTablePath(directory, "FOOD_DES.txt");

  const amountsByFood = new Map<string, AmountsByNutrientId>();
  for await (const row of readTable(getTablePath(directory, "NUT_DATA.txt"), NUTRIENT_LAYOUT, context)) {
    if (USED_NUTRIENT_IDS.has(row.nutr_no)) {
      amountsByFood.set(row.ndb_no, { ...amountsByFood.get(row.ndb_no), [row.nutr_no]: row.nutr_val });
    }
  }

  const portionsByFood = new Map<string, UsdaPortion[]>();
  for await (const row of readTable(getTablePath(directory, "WEIGHT.txt"), WEIGHT_LAYOUT, context)) {
    const portion = { amount: Number(row.amount), unit: row.msre_desc, grams: Number(row.gm_wgt) };
    portionsByFood.set(row.ndb_no, [...(portionsByFood.get(row.ndb_no) ?? []), portion]);
  }

  for await (const row of readTable(foodPath, FOOD_LAYOUT, context)) {
    const macros = selectMacros(amountsByFood.get(row.ndb_no) ?? {});
    yield convertSrFood(row, macros, portionsByFood.get(row.ndb_no) ?? []);
  }
}
