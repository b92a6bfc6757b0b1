import { BURRITO, OATS } from "@test/builders";
import type { PortionUnit } from "@/shared/food/portion";
import { convertQuantity, listPortionUnits, parseAmount, stepQuantity } from "./portionForm";

const GRAMS: PortionUnit = { unit: "g" };
const OUNCES: PortionUnit = { unit: "oz" };
const CUPS: PortionUnit = { unit: "serving", serving: { label: "1 cup", size: 156 } };

test("offers grams, ounces and each serving once", () => {
  expect(listPortionUnits(OATS.nutrition, OATS.servings, { quantity: 1, ...CUPS })).toEqual([
    GRAMS,
    OUNCES,
    CUPS,
  ]);
});

test("offers only servings for a food without a weight", () => {
  const unit = { unit: "serving", serving: BURRITO.servings[0] } as const;

  expect(listPortionUnits(BURRITO.nutrition, BURRITO.servings, { quantity: 1, ...unit })).toEqual([unit]);
});

test.each([
  ["82,5", GRAMS, 82.5],
  ["5000", GRAMS, 5000],
  ["0.5", GRAMS, undefined],
  ["5001", GRAMS, undefined],
  ["177", OUNCES, undefined],
  ["33", CUPS, undefined],
  ["", GRAMS, undefined],
])("reads %j in %j as %s", (text, unit, expectedQuantity) => {
  expect(parseAmount(OATS.nutrition, text, unit)?.quantity).toBe(expectedQuantity);
});

test.each([
  ["2", CUPS, GRAMS, "312"],
  ["100", GRAMS, OUNCES, "3.5"],
  ["50", GRAMS, CUPS, "1"],
  ["2", CUPS, CUPS, "2"],
])("converts %s from %j to %j as %s", (text, fromUnit, toUnit, expectedText) => {
  expect(convertQuantity(text, fromUnit, toUnit)).toBe(expectedText);
});

test.each([
  ["156", GRAMS, 1, "160"],
  ["156", GRAMS, -1, "150"],
  ["1", CUPS, 1, "1.5"],
  ["0.5", CUPS, -1, "0.5"],
  ["", GRAMS, 1, "10"],
] as const)("steps %j in %j by %d to %s", (text, unit, direction, expectedText) => {
  expect(stepQuantity(text, unit, direction)).toBe(expectedText);
});
