import { Big } from "big.js";
import { t } from "i18next";
import type { Amount, Food, FoodEntry, Nutrition } from "@/services/api/generated";
import { mapMacros, type Macros } from "@/utils/macros";
import { formatNumber } from "@/utils/numbers";

const GRAMS_PER_OUNCE = 28.349523125;

export type PortionUnit = Omit<Amount, "quantity">;

/** The size of one unit in grams or millilitres. A serving without a size counts as 1. */
export function getUnitSize({ unit, serving }: PortionUnit): number {
  return { g: 1, ml: 1, oz: GRAMS_PER_OUNCE, serving: serving?.size ?? 1 }[unit];
}

/** The unit that the food's values are measured in. */
export function getBaseUnit({ basis }: Nutrition): "g" | "ml" {
  return basis === "100ml" ? "ml" : "g";
}

function roundToTenth(value: Big): number {
  return value.round(1, Big.roundHalfUp).toNumber();
}

/** A preview of the values that the server will store. Binary arithmetic would round 33.15 down. */
export function computePortion(nutrition: Nutrition, amount: Amount): Macros & Pick<FoodEntry, "grams"> {
  const totalSize = new Big(amount.quantity).times(getUnitSize(amount));
  const factor = totalSize.div(nutrition.basis === "serving" ? 1 : 100);
  return {
    grams: nutrition.basis === "100g" ? roundToTenth(totalSize) : null,
    ...mapMacros((name) => roundToTenth(factor.times(nutrition[name]))),
  };
}

/** The user's last amount of the food, else its usual serving, else 100 g or 100 ml. */
export function getDefaultAmount({ lastAmount, servings, nutrition }: Food): Amount {
  if (lastAmount) {
    // The serving's size may have been corrected since.
    const serving = servings.find(({ label }) => label === lastAmount.serving?.label);
    return serving ? { ...lastAmount, serving } : lastAmount;
  }
  const [serving] = servings;
  return serving
    ? { quantity: 1, unit: "serving", serving }
    : { quantity: 100, unit: getBaseUnit(nutrition) };
}

/** "50 g", "1 cup (156 g)", "2 × slice (56 g)" or "1 burrito". */
export function formatAmount({ quantity, unit, serving }: Amount, nutrition: Nutrition): string {
  if (unit !== "serving") {
    return `${formatNumber(quantity, 2)} ${t(`foods.units.${unit}`)}`;
  }
  const label = serving?.label ?? t("foods.oneServing");
  const count = quantity === 1 ? label : `${formatNumber(quantity, 2)} × ${label.replace(/^1 (?=\D)/, "")}`;
  return serving?.size
    ? `${count} (${formatNumber(quantity * serving.size, 1)} ${t(`foods.units.${getBaseUnit(nutrition)}`)})`
    : count;
}
