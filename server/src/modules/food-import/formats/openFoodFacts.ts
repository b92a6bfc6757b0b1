import type { ImportContext } from "../context.ts";
import { convertToKcal, type FoodRecord } from "../records.ts";
import { readTable } from "../table.ts";
import { parseNumber } from "../text.ts";

const LAYOUT = {
  requiredColumns: ["code", "product_name", "energy_100g", "proteins_100g", "carbohydrates_100g", "fat_100g"],
  optionalColumns: [
    "energy-kcal_100g",
    "brands",
    "quantity",
    "serving_size",
    "serving_quantity",
    "unique_scans_n",
  ],
  // The export is tab-separated and unquoted, so a quote is part of its cell.
  parserOptions: { delimiter: "\t", quote: false },
} as const;

const VOLUME_PATTERN = /\d ?([mcd]?l|lit(re|er)s?|fl\.? ?oz)\b/i;
const WEIGHT_PATTERN = /\d ?(k?g|gr|grams?)\b/i;

/** The columns named `_100g` describe 100 ml for a product that is served or sold by volume. */
function isMeasuredByVolume(servingSize: string, quantity: string): boolean {
  const measure = [servingSize, quantity].find(
    (text) => WEIGHT_PATTERN.test(text) || VOLUME_PATTERN.test(text),
  );
  return measure !== undefined && !WEIGHT_PATTERN.test(measure);
}

/** Returns the household part of a serving size: "2 Tbsp (32 g)" and "32 g (2 Tbsp)" give "2 tbsp". */
function extractServingLabel(servingSize: string): string {
  const parts = servingSize.split(/[()]/).map((part) => part.trim().toLowerCase());
  return parts.find((part) => /^\d/.test(part) && !/^[\d.,]+ ?(g|gr|grams?|[mc]?l)?\.?$/.test(part)) ?? "";
}

export async function* readOpenFoodFacts(
  filePath: string,
  context: ImportContext,
): AsyncGenerator<FoodRecord> {
  for await (const row of readTable(filePath, LAYOUT, context)) {
    const scanCount = Math.max(parseNumber(row.unique_scans_n) || 0, 0);
    yield {
      publisher: "open_food_facts",
      identifier: { barcode: row.code },
      source: "grocery",
      name: row.product_name,
      brand: row.brands.split(",")[0] ?? "",
      keywords: row.brands.split(",").slice(1).join(","),
      prominence: Math.min(Math.round(2 * Math.log10(scanCount + 1)), 6),
      basis: isMeasuredByVolume(row.serving_size, row.quantity) ? "100ml" : "100g",
      macros: {
        kcal: parseNumber(row["energy-kcal_100g"]) ?? convertToKcal(parseNumber(row.energy_100g)),
        proteinG: parseNumber(row.proteins_100g),
        carbsG: parseNumber(row.carbohydrates_100g),
        fatG: parseNumber(row.fat_100g),
      },
      servings: [{ label: extractServingLabel(row.serving_size), size: parseNumber(row.serving_quantity) }],
    };
  }
}
