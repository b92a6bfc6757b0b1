import { t } from "i18next";
import { z } from "zod";
import type { Food, FoodChanges, NutritionBasis } from "@/services/api/generated";
import {
  zFoodChanges,
  zFoodName,
  zKcalPer100,
  zMacroPer100,
  zNutritionBasis,
  zPortionSize,
} from "@/services/api/generated/zod.gen";
import { createDecimalField, createTextField, makeOptional } from "@/shared/forms/fieldSchemas";
import { formatNumberInput, parseDecimal } from "@/utils/numbers";
import {
  createMacroFields,
  getMacroFormValues,
  type MacroFormValues,
  type MacroLimits,
  SERVING_LIMITS,
} from "./macroForm";

export interface FoodFormValues extends MacroFormValues {
  name: string;
  brand: string;
  basis: NutritionBasis;
  servingSize: string;
  servingLabel: string;
}

export function getNewFoodFormValues(name: string, basis: NutritionBasis): FoodFormValues {
  return { name, brand: "", basis, servingSize: "", servingLabel: "", ...getMacroFormValues() };
}

export function getFoodFormValues({ name, brand, nutrition, servings: [serving] }: Food): FoodFormValues {
  return {
    name,
    brand: brand ?? "",
    basis: nutrition.basis,
    servingSize: formatNumberInput(serving?.size),
    servingLabel: serving?.label ?? "",
    ...getMacroFormValues(nutrition),
  };
}

/** The server converts a serving with a size to 100 g, so the limits per 100 g apply in proportion. */
function getMacroLimits({ basis, servingSize }: FoodFormValues): MacroLimits {
  const size = basis === "serving" ? zPortionSize.safeParse(parseDecimal(servingSize)).data : 100;
  if (size === undefined) {
    return SERVING_LIMITS;
  }
  const scaleLimit = (per100: z.ZodNumber, perServing: z.ZodNumber): z.ZodNumber =>
    perServing.max(Math.min(((per100.maxValue ?? 0) * size) / 100, perServing.maxValue ?? 0));
  return {
    kcal: scaleLimit(zKcalPer100, SERVING_LIMITS.kcal),
    grams: scaleLimit(zMacroPer100, SERVING_LIMITS.grams),
  };
}

function createOptionalTextField({ maxLength }: z.ZodString): z.ZodType<string | null, string> {
  return createTextField(z.string().max(maxLength ?? Infinity)).transform((text) => text || null);
}

export function createFoodSchema(values: FoodFormValues): z.ZodType<FoodChanges, FoodFormValues> {
  // Without a size, a named serving of a food per 100 g could not be logged, and the server would drop it.
  const isSizeRequired = values.basis !== "serving" && values.servingLabel.trim() !== "";
  return z.object({
    name: createTextField(zFoodName),
    brand: createOptionalTextField(zFoodChanges.shape.brand.unwrap().unwrap()),
    basis: zNutritionBasis,
    servingSize: makeOptional(createDecimalField(zPortionSize)).refine(
      (size) => size !== null || !isSizeRequired,
      t("foods.servingSizeRequired"),
    ),
    servingLabel: createOptionalTextField(zFoodChanges.shape.servingLabel.unwrap().unwrap()),
    ...createMacroFields(getMacroLimits(values)),
  });
}
