import type { ImportContext } from "../context.ts";
import type { FoodRecord } from "../records.ts";
import { cleanCompanyName, parseNumber } from "../text.ts";
import { parseDescription } from "../usda/names.ts";
import { selectMacros } from "../usda/nutrients.ts";
import { convertPortions, type UsdaPortion } from "../usda/portions.ts";
import {
  BRANDED_DATA_TYPE,
  type FdcFood,
  type FdcPortion,
  type FdcProduct,
  readJoinedFoods,
} from "./foodDataCentralTables.ts";

type FoodDescription = Omit<FoodRecord, "publisher" | "macros">;

const BASES_BY_SERVING_UNIT: Partial<Record<string, FoodRecord["basis"]>> = {
  g: "100g",
  gm: "100g",
  grm: "100g",
  ml: "100ml",
  mlt: "100ml",
};

/** Equal to that of an SR food which the surveys use. */
const GENERIC_FOOD_PROMINENCE = 3;

/** Labels use the trade codes ONZ and OZA for ounces, and often repeat the size. Text without an amount is no label. */
function formatHouseholdServing(text: string): string {
  const label = text
    .toLowerCase()
    .replace(/\bonz\b/, "oz")
    .replace(/\boza\b/, "fl oz")
    .replace(/ ?\([\d.]+ ?(g|ml)\)$/, "");
  return /^[\d.]/.test(label) ? label : "";
}

/** Many descriptions end with a flavour that they already contain: "SHARP CHEDDAR CHEESE, SHARP CHEDDAR". */
function removeRepeatedEnding(description: string): string {
  const [, start = "", ending = ""] = /^(.+), (.+)$/s.exec(description) ?? [];
  return start !== "" && ` ${start} `.includes(` ${ending} `) ? start : description;
}

function describeProduct(food: FdcFood, product: FdcProduct): FoodDescription {
  const basis = BASES_BY_SERVING_UNIT[product.serving_size_unit.toLowerCase()];
  const label = formatHouseholdServing(product.household_serving_fulltext);
  return {
    identifier: { barcode: product.gtin_upc },
    source: "grocery",
    name: removeRepeatedEnding(food.description),
    brand: product.brand_name || cleanCompanyName(product.brand_owner),
    basis: basis ?? "100g",
    servings: basis ? [{ label, size: parseNumber(product.serving_size) }] : [],
  };
}

/** A survey portion has its whole text in `portion_description`, and a numeric code in `modifier`. */
function convertPortion(portion: FdcPortion): UsdaPortion {
  const amount = parseNumber(portion.amount);
  const unitName = portion.unit_name === "undetermined" ? "" : portion.unit_name;
  const unit =
    amount === undefined
      ? portion.portion_description
      : [unitName, portion.modifier].filter(Boolean).join(", ");
  return { amount, unit, grams: Number(portion.gram_weight) };
}

function describeGenericFood(food: FdcFood): FoodDescription {
  const { name, brand, category } = parseDescription(food.description);
  return {
    // Each release gives a food a new fdc_id, so that cannot identify it on a later import.
    identifier: { extCode: `${food.data_type}:${food.description.toLowerCase()}` },
    source: "common",
    name,
    brand,
    keywords: category,
    prominence: GENERIC_FOOD_PROMINENCE,
    basis: "100g",
    servings: convertPortions((food.portions ?? []).map(convertPortion)),
  };
}

/** Reads the branded, survey and foundation foods of a FoodData Central CSV download. */
export async function* readFoodDataCentral(
  directory: string,
  context: ImportContext,
): AsyncGenerator<FoodRecord> {
  for await (const food of readJoinedFoods(directory, context)) {
    if (food.data_type === BRANDED_DATA_TYPE && !food.product) {
      context.countSkippedRow("invalid barcode");
    } else {
      const description = food.product ? describeProduct(food, food.product) : describeGenericFood(food);
      yield { ...description, publisher: "usda", macros: selectMacros(food.amounts ?? {}) };
    }
  }
}
