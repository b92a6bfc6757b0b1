import { z } from "zod";
import { zMeal, zQuickAdd } from "@/services/api/generated/zod.gen";
import type { EntryContent } from "@/shared/food/entries";
import type { MealParams } from "@/shared/food/meals";
import { createPastDateField, createTextField } from "@/shared/forms/fieldSchemas";
import { mapMacros, type Macros } from "@/utils/macros";
import { createMacroFields, type MacroFormValues, SERVING_LIMITS } from "./macroForm";

export type QuickAddFormValues = MacroFormValues & MealParams & { name: string };
export type QuickAddFields = Macros & MealParams & { name: string };

export function createQuickAddSchema(): z.ZodType<QuickAddFields, QuickAddFormValues> {
  return z.object({
    name: createTextField(zQuickAdd.shape.name.unwrap()),
    eatenOn: createPastDateField(),
    meal: zMeal,
    ...createMacroFields(SERVING_LIMITS),
  });
}

/** A quick add is one serving of the typed values, without a food. */
export function getQuickAddContent(fields: QuickAddFields): EntryContent {
  return {
    foodId: null,
    name: fields.name,
    brand: null,
    nutrition: { basis: "serving", ...mapMacros((name) => fields[name]) },
    servings: [],
    amount: { quantity: 1, unit: "serving" },
  };
}
