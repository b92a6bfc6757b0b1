import type { Macros } from "../../foods/schemas.ts";
import { convertToKcal } from "../records.ts";
import { parseNumber } from "../text.ts";

/** FoodData Central's ids in order of preference, then the older numbers that SR and the survey download use. */
const NUTRIENT_IDS = {
  kcal: ["1008", "2048", "2047", "208"],
  kilojoules: ["1062", "268"],
  protein: ["1003", "203"],
  carbs: ["1005", "1050", "205"],
  fat: ["1004", "1085", "204"],
};

export const USED_NUTRIENT_IDS = new Set(Object.values(NUTRIENT_IDS).flat());

export type AmountsByNutrientId = Partial<Record<string, string>>;

export function selectMacros(amounts: AmountsByNutrientId): Partial<Macros> {
  function findAmount(nutrientIds: string[]): number | undefined {
    return parseNumber(nutrientIds.map((id) => amounts[id]).find(Boolean));
  }
  return {
    kcal: findAmount(NUTRIENT_IDS.kcal) ?? convertToKcal(findAmount(NUTRIENT_IDS.kilojoules)),
    proteinG: findAmount(NUTRIENT_IDS.protein),
    carbsG: findAmount(NUTRIENT_IDS.carbs),
    fatG: findAmount(NUTRIENT_IDS.fat),
  };
}
