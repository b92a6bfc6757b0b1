import { z } from "zod";
import type { Amount, FoodEntry, Nutrition, Serving } from "@/services/api/generated";
import { zMeal, zPortionSize, zServingCount } from "@/services/api/generated/zod.gen";
import type { MealParams } from "@/shared/food/meals";
import { getBaseUnit, getUnitSize, type PortionUnit } from "@/shared/food/portion";
import { createDecimalField, createPastDateField } from "@/shared/forms/fieldSchemas";
import { formatNumberInput, parseDecimal } from "@/utils/numbers";

const QUANTITY_STEPS: Record<Amount["unit"], number> = { g: 10, ml: 10, oz: 0.5, serving: 0.5 };

export interface PortionFormValues extends MealParams {
  quantity: string;
  portionUnit: PortionUnit;
}

export type PortionFields = Pick<FoodEntry, "amount" | "eatenOn" | "meal">;

export function isSameUnit(first: PortionUnit, second: PortionUnit): boolean {
  return (
    first.unit === second.unit &&
    first.serving?.label === second.serving?.label &&
    first.serving?.size === second.serving?.size
  );
}

/** Weights first, then the serving of `initialAmount`, which the food may no longer list, then its other servings. */
export function listPortionUnits(
  nutrition: Nutrition,
  servings: Serving[],
  initialAmount: Amount,
): PortionUnit[] {
  const { unit, serving } = initialAmount;
  if (nutrition.basis === "serving") {
    return [{ unit, serving }];
  }
  const units: PortionUnit[] = [
    { unit: getBaseUnit(nutrition) },
    ...(nutrition.basis === "100g" ? [{ unit: "oz" } as const] : []),
    { unit, serving },
    ...servings.map((otherServing) => ({ unit: "serving", serving: otherServing }) as const),
  ];
  return units.filter(
    (candidate, index) => units.findIndex((other) => isSameUnit(other, candidate)) === index,
  );
}

/** The server limits the total size, so the limits of the quantity depend on its unit. */
function createQuantityField(nutrition: Nutrition, portionUnit: PortionUnit): z.ZodType<number, string> {
  const { minValue, maxValue } = nutrition.basis === "serving" ? zServingCount : zPortionSize;
  const unitSize = getUnitSize(portionUnit);
  const limits = z
    .number()
    .min((minValue ?? 0) / unitSize)
    .max((maxValue ?? 0) / unitSize);
  return createDecimalField(limits, {
    symbol: portionUnit.unit === "serving" ? "" : portionUnit.unit,
    storedValue: 1,
  });
}

/** Returns undefined while the typed quantity is invalid. */
export function parseAmount(
  nutrition: Nutrition,
  text: string,
  portionUnit: PortionUnit,
): Amount | undefined {
  const quantity = createQuantityField(nutrition, portionUnit).safeParse(text).data;
  return quantity === undefined ? undefined : { quantity, ...portionUnit };
}

export function createPortionSchema(
  nutrition: Nutrition,
  selectedUnit: PortionUnit,
): z.ZodType<PortionFields, PortionFormValues> {
  return z
    .object({
      quantity: createQuantityField(nutrition, selectedUnit),
      portionUnit: z.custom<PortionUnit>(),
      eatenOn: createPastDateField(),
      meal: zMeal,
    })
    .transform(({ quantity, portionUnit, eatenOn, meal }) => ({
      amount: { quantity, ...portionUnit },
      eatenOn,
      meal,
    }));
}

/** Changing to a weight keeps the portion's size. Changing to a serving starts from one serving. */
export function convertQuantity(text: string, fromUnit: PortionUnit, toUnit: PortionUnit): string {
  const quantity = parseDecimal(text);
  if (isSameUnit(fromUnit, toUnit)) {
    return text;
  }
  if (toUnit.unit === "serving") {
    return "1";
  }
  if (quantity === null) {
    return text;
  }
  const convertedQuantity = (quantity * getUnitSize(fromUnit)) / getUnitSize(toUnit);
  return formatNumberInput(Math.round(convertedQuantity * 10) / 10);
}

/** Moves to the next multiple of the unit's step, and never to zero. */
export function stepQuantity(text: string, { unit }: PortionUnit, direction: 1 | -1): string {
  const step = QUANTITY_STEPS[unit];
  const stepCount = (parseDecimal(text) ?? 0) / step;
  const nextStepCount = direction === 1 ? Math.floor(stepCount) + 1 : Math.ceil(stepCount) - 1;
  return nextStepCount > 0 ? formatNumberInput(nextStepCount * step) : text;
}
