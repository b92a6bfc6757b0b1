import type { Href } from "expo-router";
import { t } from "i18next";
import type { Amount, FoodEntry } from "@/services/api/generated";
import { createRowIdentity } from "@/services/sync/newRow";
import type { MealParams } from "./meals";
import { computePortion } from "./portion";

/** What an entry copies from its food, and the amount. */
export type EntryContent = Pick<FoodEntry, "foodId" | "name" | "brand" | "nutrition" | "servings"> & {
  amount: Amount;
};

export function createEntryRow(content: EntryContent, { eatenOn, meal }: MealParams): FoodEntry {
  const { foodId, name, brand, nutrition, servings, amount } = content;
  const portion = computePortion(nutrition, amount);
  return {
    ...createRowIdentity(),
    foodId,
    name,
    brand,
    nutrition,
    servings,
    amount,
    eatenOn,
    meal,
    ...portion,
  };
}

export function getEntryTitle(entry: FoodEntry): string {
  return entry.name || t("foods.quickAdd");
}

export function getEntryHref(entry: FoodEntry): Href {
  return entry.foodId === null ? `/food/quick-add/${entry.id}` : `/sheets/food-entry/${entry.id}`;
}
