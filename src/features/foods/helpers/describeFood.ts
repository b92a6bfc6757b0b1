import { t } from "i18next";
import type { Amount, Food, Nutrition } from "@/services/api/generated";
import type { EntryContent } from "@/shared/food/entries";
import { formatNumber } from "@/utils/numbers";

/** "Common · 389 kcal per 100 g", where `origin` is a brand or a kind of food. */
export function describeNutrition(origin: string | null, nutrition: Nutrition): string {
  const energy = t(`foods.kcalPer.${nutrition.basis}`, { value: formatNumber(nutrition.kcal, 1) });
  return origin ? `${origin} · ${energy}` : energy;
}

export function getFoodCredit({ isPrivate, isEditable, publisher }: Food): string {
  if (isEditable) {
    return t(isPrivate ? "foods.credits.private" : "foods.credits.own");
  }
  return t(`foods.credits.${publisher}`);
}

export function getEntryContent(
  { id, name, brand, nutrition, servings }: Food,
  amount: Amount,
): EntryContent {
  return { foodId: id, name, brand, nutrition, servings, amount };
}
