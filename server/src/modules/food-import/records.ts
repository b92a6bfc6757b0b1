import type { NewFoodRow } from "../../db/schema/foods.ts";
import { normalizeBarcode } from "../foods/barcode.ts";
import { convertToPer100g, DEFAULT_SERVING_LABEL } from "../foods/nutrition.ts";
import {
  kcalPerServingSchema,
  macroPerServingSchema,
  type Macros,
  MAX_BRAND_LENGTH,
  MAX_KCAL_PER_100,
  MAX_NAME_LENGTH,
  MAX_SERVING_LABEL_LENGTH,
  type Nutrition,
  portionSizeSchema,
  type Serving,
} from "../foods/schemas.ts";
import type { SkipReason } from "./context.ts";
import { cleanText, convertUppercaseWords, truncateText } from "./text.ts";

const KILOJOULES_PER_KCAL = 4.184;
const MAX_SERVING_COUNT = 8;

/** Publishers round, and some derive carbohydrate by difference: lard has 902 kcal, and a fish -0.4 g of carbs. */
const ROUNDING_TOLERANCE = 5;

/** 100 ml of syrup weighs up to 150 g. */
const MAX_MACRO_SUM_BY_BASIS = { "100g": 100 + ROUNDING_TOLERANCE, "100ml": 150 };

/** A food as a format reads it, before validation. */
export interface FoodRecord extends Pick<NewFoodRow, "source" | "publisher" | "name" | "prominence"> {
  /** A product is identified by its barcode, and any other food by the publisher's code. */
  identifier: { barcode: string } | { extCode: string };
  brand: string;
  keywords?: string;
  basis: Nutrition["basis"];
  macros: Partial<Macros>;
  /** With the basis "serving", the size of the only serving is its weight, if the publisher states one. */
  servings: { label: string; size: number | undefined }[];
}

export type ImportedFood = NewFoodRow & { extCode: string; barcode: string | null };

export function convertToKcal(kilojoules: number | undefined): number | undefined {
  return kilojoules === undefined ? undefined : kilojoules / KILOJOULES_PER_KCAL;
}

function isPlausible({ basis, kcal, proteinG, carbsG, fatG }: Nutrition): boolean {
  // Carbohydrate is left out, since fibre and sweeteners supply little energy.
  const hasEnoughEnergy = 4 * proteinG + 9 * fatG <= 2 * kcal + 50;
  if (!hasEnoughEnergy || Math.min(kcal, proteinG, carbsG, fatG) < -ROUNDING_TOLERANCE) {
    return false;
  }
  if (basis === "serving") {
    return (
      kcalPerServingSchema.safeParse(kcal).success &&
      macroPerServingSchema.safeParse(Math.max(proteinG, carbsG, fatG)).success
    );
  }
  return (
    kcal <= MAX_KCAL_PER_100 + ROUNDING_TOLERANCE && proteinG + carbsG + fatG <= MAX_MACRO_SUM_BY_BASIS[basis]
  );
}

function parseNutrition({ basis, macros }: FoodRecord, servings: Serving[]): Nutrition | SkipReason {
  const { kcal, proteinG, carbsG, fatG } = macros;
  if (kcal === undefined || proteinG === undefined || carbsG === undefined || fatG === undefined) {
    return "missing kcal or macros";
  }
  if (![kcal, proteinG, carbsG, fatG].every(Number.isFinite)) {
    return "kcal or macros not a number";
  }
  const values = { kcal, proteinG, carbsG, fatG };
  const servingGrams = basis === "serving" ? servings[0]?.size : undefined;
  const nutrition = servingGrams ? convertToPer100g(values, servingGrams) : { basis, ...values };
  if (!isPlausible(nutrition)) {
    return "implausible kcal or macros";
  }
  return {
    basis: nutrition.basis,
    kcal: Math.min(Math.max(nutrition.kcal, 0), nutrition.basis === "serving" ? Infinity : MAX_KCAL_PER_100),
    proteinG: Math.max(nutrition.proteinG, 0),
    carbsG: Math.max(nutrition.carbsG, 0),
    fatG: Math.max(nutrition.fatG, 0),
  };
}

function parseServings(record: FoodRecord): Serving[] {
  return record.servings
    .map(({ label, size = 0 }) => ({
      label: truncateText(cleanText(label), MAX_SERVING_LABEL_LENGTH) || DEFAULT_SERVING_LABEL,
      size: portionSizeSchema.safeParse(size).success ? Number(size.toFixed(2)) : null,
    }))
    .filter(({ size }) => size !== null || record.basis === "serving")
    .filter(({ label }, index, servings) => servings.findIndex((other) => other.label === label) === index)
    .slice(0, MAX_SERVING_COUNT);
}

function parseIdentifier(
  identifier: FoodRecord["identifier"],
): Pick<ImportedFood, "extCode" | "barcode"> | SkipReason {
  if ("extCode" in identifier) {
    const extCode = truncateText(cleanText(identifier.extCode), MAX_NAME_LENGTH);
    return extCode ? { extCode, barcode: null } : "missing identifier";
  }
  const digits = identifier.barcode.replaceAll(/[ -]/g, "");
  if (!/^\d{5,14}$/.test(digits) || Number(digits) === 0) {
    return "invalid barcode";
  }
  const barcode = normalizeBarcode(digits);
  return { extCode: barcode, barcode };
}

/** Returns the row to store for `record`, or the reason to skip it. */
export function parseRecord(record: FoodRecord): ImportedFood | SkipReason {
  const identifier = parseIdentifier(record.identifier);
  if (typeof identifier === "string") {
    return identifier;
  }
  const name = truncateText(convertUppercaseWords(cleanText(record.name)), MAX_NAME_LENGTH);
  const brand = truncateText(convertUppercaseWords(cleanText(record.brand)), MAX_BRAND_LENGTH);
  const servings = parseServings(record);
  if ([name, brand, ...servings.map(({ label }) => label)].some((text) => text.includes("\uFFFD"))) {
    return "text is not UTF-8";
  }
  if (!/[\p{L}\d]/u.test(name)) {
    return "missing name";
  }
  const nutrition = parseNutrition(record, servings);
  if (typeof nutrition === "string") {
    return nutrition;
  }
  const { source, publisher, prominence } = record;
  const keywords = truncateText(cleanText(record.keywords ?? ""), MAX_NAME_LENGTH);
  return {
    ...identifier,
    ...nutrition,
    source,
    publisher,
    prominence,
    name,
    brand: brand || null,
    keywords,
    servings,
  };
}
