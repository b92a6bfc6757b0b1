import { buildFood, OATS } from "@test/builders";
import { createFoodSchema, type FoodFormValues, getFoodFormValues, getNewFoodFormValues } from "./foodForm";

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
