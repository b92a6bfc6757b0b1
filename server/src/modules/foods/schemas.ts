import { z } from "zod";
import { foodPublisherEnum, foodSourceEnum, nutritionBasisEnum } from "../../db/schema/foods.ts";
import { errorSchema } from "../../http/errors.ts";
import { createTextSchema } from "../../http/fields.ts";

export const MAX_NAME_LENGTH = 200;
export const MAX_BRAND_LENGTH = 100;
export const MAX_SERVING_LABEL_LENGTH = 100;
export const MAX_KCAL_PER_100 = 900;
const MAX_PORTION_SIZE = 5000;

export const foodSourceSchema = z.enum(foodSourceEnum.enumValues).meta({ id: "FoodSource" });
const foodNameSchema = createTextSchema(1, MAX_NAME_LENGTH).meta({ id: "FoodName" });
const brandSchema = createTextSchema(0, MAX_BRAND_LENGTH);
const servingLabelSchema = createTextSchema(1, MAX_SERVING_LABEL_LENGTH);

export const barcodeSchema = z
  .string()
  .regex(/^(\d{8}|\d{12}|\d{13})$/, "Must have 8, 12 or 13 digits")
  .meta({ id: "Barcode" });

export const portionSizeSchema = z
  .number()
  .min(1)
  .max(MAX_PORTION_SIZE)
  .meta({ id: "PortionSize", description: "Grams, or millilitres for a food whose basis is `100ml`." });

export const kcalPer100Schema = z.number().min(0).max(MAX_KCAL_PER_100).meta({ id: "KcalPer100" });
export const macroPer100Schema = z.number().min(0).max(100).meta({ id: "MacroPer100" });
export const kcalPerServingSchema = z.number().min(0).max(20_000).meta({ id: "KcalPerServing" });
export const macroPerServingSchema = z.number().min(0).max(2000).meta({ id: "MacroPerServing" });

const nutritionBasisSchema = z.enum(nutritionBasisEnum.enumValues).meta({ id: "NutritionBasis" });

export const macrosSchema = z
  .object({ kcal: z.number(), proteinG: z.number(), carbsG: z.number(), fatG: z.number() })
  .meta({ id: "Macros" });

export const nutritionSchema = z.object({ basis: nutritionBasisSchema, ...macrosSchema.shape }).meta({
  id: "Nutrition",
  description: "Values per 100 g, per 100 ml or, for a food without a weight, per serving.",
});

export const servingSchema = z
  .object({
    label: servingLabelSchema.meta({ examples: ["1 cup", "2 slices"] }),
    size: z.number().positive().max(MAX_PORTION_SIZE).nullable().meta({
      description: "Grams for the basis `100g`, millilitres for `100ml`, null for `serving`.",
    }),
  })
  .meta({ id: "Serving" });

export const amountSchema = z
  .object({
    quantity: z.number().positive(),
    unit: z.enum(["g", "oz", "ml", "serving"]).meta({ id: "AmountUnit" }),
    serving: z
      .union([servingSchema, z.null()])
      .optional()
      .meta({ description: "The chosen one of the food's `servings` when `unit` is `serving`." }),
  })
  .meta({
    id: "Amount",
    description:
      "The basis `100g` takes `g`, `oz` (28.349523125 g) or `serving`, and `100ml` takes `ml` or `serving`; " +
      "the total must be a PortionSize. The basis `serving` takes only `serving`, with a ServingCount.",
  });

export const foodSchema = z
  .object({
    id: z.uuid(),
    source: foodSourceSchema,
    publisher: z.enum(foodPublisherEnum.enumValues).meta({ id: "FoodPublisher" }),
    name: z.string(),
    brand: z.string().nullable(),
    barcode: z.string().nullable(),
    nutrition: nutritionSchema,
    servings: z.array(servingSchema).meta({
      description:
        "Household servings, the usual one first. A food with the basis `serving` has exactly one.",
    }),
    isPrivate: z.boolean(),
    isEditable: z.boolean(),
    lastAmount: z
      .union([amountSchema, z.null()])
      .meta({ description: "The amount of the caller's latest entry of this food." }),
  })
  .meta({ id: "Food" });

export const foodChangesSchema = z
  .object({
    name: foodNameSchema,
    brand: brandSchema.nullish(),
    basis: nutritionBasisSchema.meta({
      description:
        "What the four values describe. Values per `serving` with a `servingSize` are converted to 100 g. " +
        "Values per 100 g or 100 ml must be a KcalPer100 and a MacroPer100, also after that conversion.",
    }),
    servingSize: z.union([portionSizeSchema, z.null()]).optional(),
    servingLabel: servingLabelSchema.nullish(),
    kcal: kcalPerServingSchema,
    proteinG: macroPerServingSchema,
    carbsG: macroPerServingSchema,
    fatG: macroPerServingSchema,
  })
  .meta({ id: "FoodChanges" });

export const foodInputSchema = z
  .object({
    id: z.uuid(),
    barcode: z
      .union([barcodeSchema, z.null()])
      .optional()
      .meta({ description: "A food with a barcode is shared. A food without one is private." }),
    ...foodChangesSchema.shape,
  })
  .meta({ id: "FoodInput" });

export const duplicateBarcodeErrorSchema = z
  .object({ ...errorSchema.shape, existingFood: foodSchema })
  .meta({ id: "DuplicateBarcodeError" });

export type Amount = z.output<typeof amountSchema>;
export type Food = z.output<typeof foodSchema>;
export type FoodChanges = z.output<typeof foodChangesSchema>;
export type FoodInput = z.output<typeof foodInputSchema>;
export type FoodSource = z.output<typeof foodSourceSchema>;
export type Macros = z.output<typeof macrosSchema>;
export type Nutrition = z.output<typeof nutritionSchema>;
export type Serving = z.output<typeof servingSchema>;
