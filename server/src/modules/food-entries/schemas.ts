import { differenceInCalendarDays, parseISO } from "date-fns";
import { z } from "zod";
import { mealEnum } from "../../db/schema/foodEntries.ts";
import { createTextSchema, dateSchema, nonFutureDateSchema, timestampSchema } from "../../http/fields.ts";
import { cursorQuerySchema } from "../../http/pagination.ts";
import {
  amountSchema,
  kcalPerServingSchema,
  macroPerServingSchema,
  macrosSchema,
  MAX_NAME_LENGTH,
  nutritionSchema,
  servingSchema,
} from "../foods/schemas.ts";

const MAX_RANGE_DAY_COUNT = 366;

const mealSchema = z.enum(mealEnum.enumValues).meta({ id: "Meal" });

const quickAddSchema = z
  .object({
    name: createTextSchema(0, MAX_NAME_LENGTH).optional(),
    kcal: kcalPerServingSchema,
    proteinG: macroPerServingSchema.optional(),
    carbsG: macroPerServingSchema.optional(),
    fatG: macroPerServingSchema.optional(),
  })
  .meta({
    id: "QuickAdd",
    description: "The name and values of an entry without a food. Omitted macros are 0.",
  });

export const foodEntryChangesSchema = z
  .object({ eatenOn: nonFutureDateSchema, meal: mealSchema, amount: amountSchema, quickAdd: quickAddSchema })
  .partial()
  .meta({ id: "FoodEntryChanges" });

export const foodEntryInputSchema = z
  .object({
    id: z.uuid(),
    foodId: z.uuid().nullish(),
    ...foodEntryChangesSchema.required({ eatenOn: true, meal: true }).shape,
  })
  .meta({
    id: "FoodEntryInput",
    description: "Takes either `foodId` and `amount`, or `quickAdd`, whose `amount` defaults to one serving.",
  });

export const foodEntrySchema = z
  .object({
    id: z.uuid(),
    foodId: z.uuid().nullable().meta({ description: "Null for a quick add." }),
    eatenOn: z.iso.date(),
    meal: mealSchema,
    name: z.string().meta({ description: "Empty for a quick add without a name." }),
    brand: z.string().nullable(),
    nutrition: nutritionSchema,
    servings: z.array(servingSchema),
    amount: amountSchema,
    grams: z.number().nullable(),
    ...macrosSchema.shape,
    createdAt: timestampSchema,
  })
  .meta({ id: "FoodEntry" });

export const dailyTotalsSchema = z
  .object({
    date: z.iso.date(),
    entryCount: z.int(),
    ...macrosSchema.shape,
    isTrainingDay: z.boolean().meta({ description: "The caller has a workout result on this date." }),
  })
  .meta({ id: "DailyTotals" });

export const dateRangeSchema = z
  .object({ from: dateSchema, to: dateSchema })
  .refine(
    ({ from, to }) =>
      from <= to && differenceInCalendarDays(parseISO(to), parseISO(from)) < MAX_RANGE_DAY_COUNT,
    { path: ["to"], error: `Must end a range of 1 to ${MAX_RANGE_DAY_COUNT} days that starts at from` },
  );

export const foodEntryQuerySchema = dateRangeSchema.safeExtend(cursorQuerySchema.shape);

export type DailyTotals = z.output<typeof dailyTotalsSchema>;
export type DateRange = z.output<typeof dateRangeSchema>;
export type FoodEntryChanges = z.output<typeof foodEntryChangesSchema>;
export type FoodEntryInput = z.output<typeof foodEntryInputSchema>;
export type FoodEntryQuery = z.output<typeof foodEntryQuerySchema>;
export type QuickAdd = z.output<typeof quickAddSchema>;
