import Big from "big.js";
import { z } from "zod";
import { kcalPer100Schema, macroPer100Schema, type Macros, type Nutrition } from "./schemas.ts";

export const DEFAULT_SERVING_LABEL = "1 serving";

const STORED_DECIMAL_COUNT = 4;

export const macrosPer100Schema = z.object({
  kcal: kcalPer100Schema,
  proteinG: macroPer100Schema,
  carbsG: macroPer100Schema,
  fatG: macroPer100Schema,
});

/** Multiplies each value by `numerator / denominator` in decimal arithmetic, and rounds half up. */
export function scaleMacros(
  macros: Macros,
  numerator: Big.BigSource,
  denominator: number,
  decimalCount: number,
): Macros {
  function scaleValue(value: number): number {
    return new Big(value).times(numerator).div(denominator).round(decimalCount, Big.roundHalfUp).toNumber();
  }
  return {
    kcal: scaleValue(macros.kcal),
    proteinG: scaleValue(macros.proteinG),
    carbsG: scaleValue(macros.carbsG),
    fatG: scaleValue(macros.fatG),
  };
}

/** Converts the values of one serving that weighs `servingGrams`. */
export function convertToPer100g(macros: Macros, servingGrams: number): Nutrition {
  return { basis: "100g", ...scaleMacros(macros, 100, servingGrams, STORED_DECIMAL_COUNT) };
}
