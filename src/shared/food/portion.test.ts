import { BURRITO, buildFood, OATS } from "@test/builders";
import type { Amount } from "@/services/api/generated";
import { computePortion, formatAmount, getDefaultAmount } from "./portion";

const CUP = { label: "1 cup", size: 156 };

describe("computePortion", () => {
  test("rounds half up in decimal", () => {
    expect(computePortion(OATS.nutrition, { quantity: 50, unit: "g" })).toEqual({
      grams: 50,
      kcal: 194.5,
      proteinG: 8.5,
      carbsG: 33.2,
      fatG: 3.5,
    });
  });

  test.each<[Amount, number]>([
    [{ quantity: 2, unit: "oz" }, 56.7],
    [{ quantity: 0.5, unit: "serving", serving: CUP }, 78],
  ])("converts %j to %d g", (amount, grams) => {
    expect(computePortion(OATS.nutrition, amount).grams).toBe(grams);
  });

  test("gives a food without a weight no grams", () => {
    expect(computePortion(BURRITO.nutrition, { quantity: 1.5, unit: "serving" })).toMatchObject({
      grams: null,
      kcal: 1605,
    });
  });
});

describe("getDefaultAmount", () => {
  test("prefers the last amount", () => {
    const lastAmount = { quantity: 80, unit: "g" } as const;

    expect(getDefaultAmount(buildFood({ lastAmount }))).toEqual(lastAmount);
  });

  test("takes the corrected size of the last amount's serving", () => {
    const lastAmount = { quantity: 2, unit: "serving", serving: { ...CUP, size: 15.6 } } as const;

    expect(getDefaultAmount(buildFood({ lastAmount }))).toEqual({ ...lastAmount, serving: CUP });
  });

  test("takes the usual serving of a new food", () => {
    expect(getDefaultAmount(OATS)).toEqual({ quantity: 1, unit: "serving", serving: CUP });
  });

  test("takes 100 ml of a drink without servings", () => {
    const drink = buildFood({ servings: [], nutrition: { ...OATS.nutrition, basis: "100ml" } });

    expect(getDefaultAmount(drink)).toEqual({ quantity: 100, unit: "ml" });
  });
});

test.each<[Amount, string]>([
  [{ quantity: 1.75, unit: "oz" }, "1.75 oz"],
  [{ quantity: 1, unit: "serving", serving: CUP }, "1 cup (156 g)"],
  [{ quantity: 2, unit: "serving", serving: CUP }, "2 × cup (312 g)"],
  [{ quantity: 2, unit: "serving", serving: { label: "1 1/2 cups", size: 10 } }, "2 × 1 1/2 cups (20 g)"],
  [{ quantity: 1, unit: "serving", serving: { label: "1 burrito", size: null } }, "1 burrito"],
])("formats %j as %s", (amount, expectedText) => {
  expect(formatAmount(amount, OATS.nutrition)).toBe(expectedText);
});
