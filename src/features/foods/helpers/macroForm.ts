import { t } from "i18next";
import type { z } from "zod";
import { zKcalPerServing, zMacroPerServing } from "@/services/api/generated/zod.gen";
import { createDecimalField, makeOptional } from "@/shared/forms/fieldSchemas";
import { computeMacroKcal, GRAM_MACRO_NAMES, type MacroName, mapMacros, type Macros } from "@/utils/macros";
import { formatNumberInput, parseDecimal } from "@/utils/numbers";

export type MacroFormValues = Record<MacroName, string>;

export interface MacroLimits {
  kcal: z.ZodNumber;
  grams: z.ZodNumber;
}

export const SERVING_LIMITS: MacroLimits = { kcal: zKcalPerServing, grams: zMacroPerServing };

export function getMacroFormValues(macros?: Macros): MacroFormValues {
  return mapMacros((name) => formatNumberInput(macros?.[name]));
}

/** Calories are required. An empty macro is 0 g. */
export function createMacroFields(limits: MacroLimits): Record<MacroName, z.ZodType<number, string>> {
  return mapMacros((name) => {
    const unit = { symbol: t(`nutrition.macroUnits.${name}`), storedValue: 1 };
    return name === "kcal"
      ? createDecimalField(limits.kcal, unit)
      : makeOptional(createDecimalField(limits.grams, unit)).transform((grams) => grams ?? 0);
  });
}

function estimateKcal(values: MacroFormValues): string {
  const [proteinG, carbsG, fatG] = GRAM_MACRO_NAMES.map((name) => parseDecimal(values[name]));
  return (proteinG ?? carbsG ?? fatG) === null
    ? ""
    : String(Math.round(computeMacroKcal(proteinG ?? 0, carbsG ?? 0, fatG ?? 0)));
}

/** The calories follow the macros until the user enters a value of their own. */
export function getKcalAfterChange(previousValues: MacroFormValues, name: MacroName, text: string): string {
  const isEstimate = previousValues.kcal === "" || previousValues.kcal === estimateKcal(previousValues);
  return isEstimate ? estimateKcal({ ...previousValues, [name]: text }) : previousValues.kcal;
}
