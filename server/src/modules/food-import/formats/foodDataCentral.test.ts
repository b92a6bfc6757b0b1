import { describe, expect, test } from "vitest";
import { formatOpenFoodFacts, formatTable, importFiles } from "../../../../test/foodDownloads.ts";
import { createFood, generateBarcode, getProduct, searchFoods } from "../../../../test/foodRequests.ts";
import { startTestServer } from "../../../../test/testServer.ts";

const server = await startTestServer();
const user = await server.createUser();

const FOOD_ROW = {
  fdc_id: 1,
  data_type: "branded_food",
  description: "TEST BAR",
  publication_date: "2024-01-01",
};
const PRODUCT_ROW = {
  fdc_id: 1,
  gtin_upc: "",
  brand_owner: "Test Foods, Inc.",
  brand_name: "",
  serving_size: "28.0",
  serving_size_unit: "GRM",
  household_serving_fulltext: "1 ONZ",
};
const PORTION_ROW = {
  fdc_id: 1,
  seq_num: 1,
  amount: "",
  measure_unit_id: 9999,
  portion_description: "",
  modifier: "",
  gram_weight: 240,
};
const AMOUNTS = { 1008: 400, 1003: 10, 1004: 20, 1005: 45 };

function formatNutrients(...amountsByFood: Record<number, number>[]) {
  return formatTable(
    amountsByFood.flatMap((amounts, index) =>
      Object.entries(amounts).map(([id, amount]) => ({ fdc_id: index + 1, nutrient_id: id, amount })),
    ),
  );
}

function importProduct(product: object, amounts: Record<number, number> = AMOUNTS, food: object = {}) {
  return importFiles(server.db, "usda-fdc", {
    "food.csv": formatTable([{ ...FOOD_ROW, ...food }]),
    "branded_food.csv": formatTable([{ ...PRODUCT_ROW, ...product }]),
    "food_nutrient.csv": formatNutrients(amounts),
  });
}

function importGenericFood(food: object, amounts: Record<number, number>, portions: object[]) {
  return importFiles(server.db, "usda-fdc", {
    "food.csv": formatTable([{ ...FOOD_ROW, ...food }]),
    "food_nutrient.csv": formatNutrients(amounts),
    "food_portion.csv": formatTable(portions.map((portion) => ({ ...PORTION_ROW, ...portion }))),
    "measure_unit.csv": "id,name\n1000,cup\n9999,undetermined",
  });
}

function importOpenFoodFacts(code: string) {
  return importFiles(server.db, "open-food-facts", { "products.csv": formatOpenFoodFacts({ code }) });
}

describe("branded foods", () => {
  test.each([
    [
      {},
      { name: "Test Bar", brand: "Test Foods", source: "grocery", servings: [{ label: "1 oz", size: 28 }] },
    ],
    [{ brand_name: "ACME" }, { brand: "Acme" }],
    [{ serving_size_unit: "MLT" }, { nutrition: { basis: "100ml" } }],
    [{ serving_size_unit: "IU" }, { servings: [] }],
    [{ household_serving_fulltext: "Amount per serving" }, { servings: [{ label: "1 serving", size: 28 }] }],
  ])("reads a product with %j", async (product, expectedFood) => {
    const barcode = generateBarcode();

    await importProduct({ gtin_upc: barcode, ...product });

    expect(await getProduct(user, barcode)).toMatchObject(expectedFood);
  });

  test("removes a flavour that the description repeats", async () => {
    const barcode = generateBarcode();

    await importProduct({ gtin_upc: barcode }, AMOUNTS, { description: "SEA SALT CHIPS, SEA SALT" });

    expect(await getProduct(user, barcode)).toMatchObject({ name: "Sea Salt Chips" });
  });

  test.each([
    [{ 2047: 3, 2048: 2, 1008: 1 }, 1],
    [{ 2047: 3, 2048: 2, 1062: 9 }, 2],
    [{ 1062: 418.4 }, 100],
  ])("takes the energy of %j as %d kcal", async (energyAmounts, kcal) => {
    const barcode = generateBarcode();

    await importProduct({ gtin_upc: barcode }, { 1003: 0, 1004: 0, 1005: 0, ...energyAmounts });

    expect(await getProduct(user, barcode)).toMatchObject({ nutrition: { kcal } });
  });

  test.each(["2020-01-01", "4/1/2020"])(
    "keeps the latest publication of a barcode over one of %s",
    async (date) => {
      const barcode = generateBarcode();
      await importFiles(server.db, "usda-fdc", {
        "food.csv": formatTable([FOOD_ROW, { ...FOOD_ROW, fdc_id: 2, publication_date: date }]),
        "branded_food.csv": formatTable([
          { ...PRODUCT_ROW, gtin_upc: `0${barcode}` },
          { ...PRODUCT_ROW, fdc_id: 2, gtin_upc: barcode },
        ]),
        "food_nutrient.csv": formatNutrients(AMOUNTS, { ...AMOUNTS, 1008: 410 }),
      });

      expect(await getProduct(user, barcode)).toMatchObject({ nutrition: { kcal: 400 } });
    },
  );

  test("names a missing file", async () => {
    const files = { "food.csv": formatTable([FOOD_ROW]), "food_nutrient.csv": formatNutrients(AMOUNTS) };

    await expect(importFiles(server.db, "usda-fdc", files)).rejects.toThrow("has no file branded_food.csv");
  });
});

describe("a product with a shared barcode", () => {
  test("is replaced by USDA under the id that it had from Open Food Facts", async () => {
    const barcode = generateBarcode();
    await importOpenFoodFacts(barcode);
    const { id } = await getProduct(user, barcode);

    await importProduct({ gtin_upc: barcode });

    expect(await getProduct(user, barcode)).toMatchObject({ id, publisher: "usda", name: "Test Bar" });
  });

  test("keeps USDA's values when Open Food Facts is imported later", async () => {
    const barcode = generateBarcode();
    await importProduct({ gtin_upc: barcode });

    await importOpenFoodFacts(barcode);

    expect(await getProduct(user, barcode)).toMatchObject({ publisher: "usda" });
  });

  test("keeps its contributor's values when USDA is imported later", async () => {
    const food = await createFood(user, { barcode: generateBarcode() });

    await importProduct({ gtin_upc: food.barcode });

    expect(await getProduct(user, food.barcode)).toEqual(food);
  });
});

describe("generic foods", () => {
  test("reads a survey food with old nutrient numbers and described portions", async () => {
    await importGenericFood(
      { data_type: "survey_fndds_food", description: "Bibimbap, NFS" },
      { 208: 90, 203: 6, 204: 3, 205: 10 },
      [
        { seq_num: 10, portion_description: "1 bowl", modifier: "60243", gram_weight: 500 },
        { seq_num: 2, portion_description: "1 cup", modifier: "10205" },
        { seq_num: 3, portion_description: "Quantity not specified", modifier: "90000" },
      ],
    );

    const servings = [
      { label: "1 cup", size: 240 },
      { label: "1 bowl", size: 500 },
    ];
    expect(await searchFoods(user, "bibimbap")).toMatchObject([
      { name: "Bibimbap", source: "common", servings },
    ]);
  });

  test("reads a foundation food with slightly negative carbs and a measured portion", async () => {
    await importGenericFood(
      { data_type: "foundation_food", description: "Fish, barramundi, raw" },
      { ...AMOUNTS, 1005: -0.4 },
      [{ amount: 0.5, measure_unit_id: 1000, modifier: "flaked" }],
    );

    expect(await searchFoods(user, "barramundi")).toMatchObject([
      { name: "Barramundi, raw", nutrition: { carbsG: 0 }, servings: [{ label: "1/2 cup, flaked" }] },
    ]);
  });

  test("counts the data types that it does not load", async () => {
    const report = await importGenericFood({ data_type: "sample_food" }, AMOUNTS, [{}]);

    expect(report.skippedCounts).toEqual({ "unsupported data type": 1 });
  });
});
