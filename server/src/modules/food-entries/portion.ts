import Big from "big.js";
import { z } from "zod";
import { createValidationError } from "../../http/errors.ts";
import { parseInput } from "../../http/validation.ts";
import { scaleMacros } from "../foods/nutrition.ts";
import { type Amount, type Macros, type Nutrition, portionSizeSchema } from "../foods/schemas.ts";

const GRAMS_PER_OUNCE = 28.349523125;
const DECIMAL_COUNT = 1;

export const servingCountSchema = z.number().min(0.01).max(100).meta({ id: "ServingCount" });

/** Returns the size of one `unit` in grams, millilitres or servings, according to `basis`. */
function getUnitSize(basis: Nutrition["basis"], { unit, serving }: Amount): number {
  const unitSizesByBasis: Record<Nutrition["basis"], Partial<Record<Amount["unit"], number | null>>> = {
    "100g": { g: 1, oz: GRAMS_PER_OUNCE, serving: serving?.size },
    "100ml": { ml: 1, serving: serving?.size },
    serving: { serving: 1 },
  };
  const unitSize = unitSizesByBasis[basis][unit];
  if (!unitSize) {
    const message = unit === "serving" ? "Must name a serving with a size" : `Must not be in ${unit}`;
    throw createValidationError({ amount: [`${message}, since the food's values are per ${basis}`] });
  }
  return unitSize;
}

/** Computes the weight and the values of `amount`, or throws a 422 error if it does not fit the food. */
export function computePortion(nutrition: Nutrition, amount: Amount): Macros & { grams: number | null } {
  const isPerServing = nutrition.basis === "serving";
  const totalSize = new Big(amount.quantity).times(getUnitSize(nutrition.basis, amount));
  parseInput(isPerServing ? servingCountSchema : portionSizeSchema, totalSize.toNumber(), "amount");
  return {
    grams: nutrition.basis === "100g" ? totalSize.round(DECIMAL_COUNT, Big.roundHalfUp).toNumber() : null,
    ...scaleMacros(nutrition, totalSize, isPerServing ? 1 : 100, DECIMAL_COUNT),
  };
}
