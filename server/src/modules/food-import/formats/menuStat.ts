import type { ImportContext } from "../context.ts";
import type { FoodRecord } from "../records.ts";
import { readTable } from "../table.ts";
import { parseNumber } from "../text.ts";

const LAYOUT = {
  requiredColumns: [
    "menu_item_id",
    "restaurant",
    "item_name",
    "calories",
    "protein",
    "carbohydrates",
    "total_fat",
  ],
  optionalColumns: ["serving_size", "serving_size_unit", "serving_size_household", "serving_size_text"],
} as const;

/** A spreadsheet may save 1070 as "1,070". */
function parseSpreadsheetNumber(cell: string): number | undefined {
  return parseNumber(cell.replace(/^([1-9]\d?),(\d{3}(\.\d+)?)$/, "$1$2"));
}

/** Reads a MenuStat annual workbook that was saved as CSV. Its values are per item. */
export async function* readMenuStat(filePath: string, context: ImportContext): AsyncGenerator<FoodRecord> {
  for await (const row of readTable(filePath, LAYOUT, context)) {
    // Only grams count as a weight, since "oz" stands for fluid ounces too.
    const hasWeight = row.serving_size_unit.toLowerCase() === "g";
    const hasMeasure = !hasWeight && row.serving_size !== "" && row.serving_size_unit !== "";
    const measure = hasMeasure ? `${row.serving_size} ${row.serving_size_unit.toLowerCase()}` : "";
    yield {
      publisher: "menustat",
      identifier: { extCode: row.menu_item_id },
      source: "restaurant",
      name: row.item_name.replaceAll(/\bw\/ ?(?!o)/g, "with "),
      brand: row.restaurant,
      basis: "serving",
      macros: {
        kcal: parseSpreadsheetNumber(row.calories),
        proteinG: parseSpreadsheetNumber(row.protein),
        carbsG: parseSpreadsheetNumber(row.carbohydrates),
        fatG: parseSpreadsheetNumber(row.total_fat),
      },
      servings: [
        {
          label: row.serving_size_household || measure || row.serving_size_text.replace(/^per /, ""),
          size: hasWeight ? parseSpreadsheetNumber(row.serving_size) : undefined,
        },
      ],
    };
  }
}
