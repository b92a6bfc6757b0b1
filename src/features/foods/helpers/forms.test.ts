import { BURRITO, buildFood, OATS } from "@test/builders";
import type { PortionUnit } from "@/shared/food/portion";
import { createFoodSchema, type FoodFormValues, getFoodFormValues, getNewFoodFormValues } from "./foodForm";
import { getKcalAfterChange, getMacroFormValues } from "./macroForm";
import { convertQuantity, listPortionUnits, parseAmount, stepQuantity } from "./portionForm";

const GRAMS: PortionUnit = { unit: "g" };
const OUNCES: PortionUnit = { unit: "oz" };
const CUPS: PortionUnit = { unit: "serving", serving: { label: "1 cup", size: 156 } };

describe("the portion form", () => {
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
});

describe("prefilled calories", () => {
  test("follow the macros at 4, 4 and 9 kcal per gram", () => {
    const values = { kcal: "120", proteinG: "10", carbsG: "20", fatG: "" };

    expect(getKcalAfterChange(values, "fatG", "5")).toBe("165");
  });

  test("keep a value that the user typed", () => {
    expect(getKcalAfterChange({ ...getMacroFormValues(), kcal: "190" }, "fatG", "16")).toBe("190");
  });

  test("clear with the last macro", () => {
    expect(getKcalAfterChange({ ...getMacroFormValues(), kcal: "9", fatG: "1" }, "fatG", "")).toBe("");
  });
});

describe("the food form", () => {
  function parseFoodForm(overrides: Partial<FoodFormValues>) {
    const values = { ...getNewFoodFormValues("Spread", "100g"), kcal: "190", ...overrides };
    return createFoodSchema(values).safeParse(values);
  }

  test("reads empty macros as 0 and empty text as null", () => {
    expect(parseFoodForm({}).data).toMatchObject({
      brand: null,
      servingSize: null,
      servingLabel: null,
      fatG: 0,
    });
  });

  test.each<[Partial<FoodFormValues>, string]>([
    [{ kcal: "901" }, "Must be between 0 and 900 kcal."],
    [{ basis: "serving", servingSize: "32", kcal: "300" }, "Must be between 0 and 288 kcal."],
    [{ basis: "serving", servingSize: "32", fatG: "33" }, "Must be between 0 and 32 g."],
    [{ servingLabel: "1 scoop" }, "Enter the size of this serving."],
  ])("rejects %j", (overrides, expectedMessage) => {
    expect(parseFoodForm(overrides).error?.issues).toMatchObject([{ message: expectedMessage }]);
  });

  test("accepts a serving without a weight above 900 kcal", () => {
    expect(parseFoodForm({ basis: "serving", kcal: "1070" }).data).toMatchObject({ kcal: 1070 });
  });

  test("accepts the prefilled values of a stored food", () => {
    const food = buildFood({ nutrition: { ...OATS.nutrition, kcal: 593.75, proteinG: 21.875 } });

    expect(parseFoodForm(getFoodFormValues(food)).data).toMatchObject({ kcal: 593.75, servingSize: 156 });
  });
});
