import { gzipSync } from "node:zlib";
import { describe, expect, test } from "vitest";
import { formatOpenFoodFacts, importFiles } from "../../../../test/foodDownloads.ts";
import {
  createFood,
  createFoodEntry,
  generateBarcode,
  getProduct,
  listFoodEntries,
} from "../../../../test/foodRequests.ts";
import { startTestServer } from "../../../../test/testServer.ts";

const server = await startTestServer();
const user = await server.createUser();

function importRows(...rows: Parameters<typeof formatOpenFoodFacts>) {
  return importFiles(server.db, "open-food-facts", { "products.csv": formatOpenFoodFacts(...rows) });
}

describe("reading a row", () => {
  test.each([
    ["kJ without kcal", { "energy-kcal_100g": "", energy_100g: 1628 }, { nutrition: { kcal: 389.1013 } }],
    ["HTML entities", { product_name: "Mac &amp; cheese" }, { name: "Mac & cheese" }],
    ["a lone quote", { product_name: '"Thin 12 inch crust' }, { name: '"Thin 12 inch crust' }],
    ["a line separator and NUL", { product_name: "Rye\u2028bread\0" }, { name: "Rye bread" }],
    ["a name in capitals", { product_name: "CRÈME FRAÎCHE" }, { name: "Crème Fraîche" }],
    ["an overlong name", { product_name: `a${"🍎".repeat(150)}` }, { name: `A${"🍎".repeat(99)}` }],
    ["several brands", { brands: "Alpha, Beta" }, { brand: "Alpha", publisher: "open_food_facts" }],
    ["a product sold by volume", { quantity: "1 L" }, { nutrition: { basis: "100ml" } }],
    [
      "a weighed serving of a product sold by volume",
      { quantity: "1 L", serving_size: "14g" },
      { nutrition: { basis: "100g" } },
    ],
    [
      "a household serving",
      { serving_size: "32 g (2 Tbsp)", serving_quantity: 32 },
      { servings: [{ label: "2 tbsp", size: 32 }] },
    ],
    ["a serving of 0 g", { serving_quantity: 0 }, { servings: [] }],
  ])("reads %s", async (_title, row, expectedFood) => {
    const code = generateBarcode();

    await importRows({ code, ...row });

    expect(await getProduct(user, code)).toMatchObject(expectedFood);
  });

  test.each([
    ["invalid barcode", { code: "8.0768E+12" }],
    ["missing name", { product_name: " " }],
    ["missing kcal or macros", { proteins_100g: "" }],
    ["kcal or macros not a number", { fat_100g: "4,5" }],
    ["implausible kcal or macros", { "energy-kcal_100g": 2389 }],
    ["implausible kcal or macros", { proteins_100g: 20, carbohydrates_100g: 95 }],
    ["implausible kcal or macros", { "energy-kcal_100g": 0, fat_100g: 50 }],
    ["malformed row", { product_name: "Split\tname" }],
  ])("skips a row for the reason %s: %j", async (reason, row) => {
    const report = await importRows({ code: generateBarcode(), ...row });

    expect(report).toEqual({
      importedCounts: { created: 0, updated: 0, unchanged: 0 },
      skippedCounts: { [reason]: 1 },
    });
  });
});

describe("reading a file", () => {
  test.each([
    ["gzipped", "products.csv.gz", (text: string) => gzipSync(text)],
    ["with a byte order mark", "products.csv", (text: string) => `\uFEFF${text}`],
    ["with CRLF and blank lines", "products.csv", (text: string) => text.replaceAll("\n", "\r\n\r\n")],
  ])("reads a file %s", async (_title, fileName, encodeFile) => {
    const content = encodeFile(formatOpenFoodFacts({ code: generateBarcode() }));

    const report = await importFiles(server.db, "open-food-facts", { [fileName]: content });

    expect(report.importedCounts.created).toBe(1);
  });

  test.each([
    [
      "a.csv",
      formatOpenFoodFacts({}).replace("proteins_100g", "protein"),
      /a\.csv has no column proteins_100g\./,
    ],
    ["b.csv", "", /b\.csv is empty/],
    ["c.csv.gz", gzipSync(formatOpenFoodFacts({})).subarray(0, 40), /c\.csv\.gz cannot be read/],
  ])("names the cause when %s is invalid", async (fileName, content, expectedMessage) => {
    await expect(importFiles(server.db, "open-food-facts", { [fileName]: content })).rejects.toThrow(
      expectedMessage,
    );
  });

  test("keeps the first of two spellings of a barcode, also across batches", async () => {
    const otherRows = Array.from({ length: 2100 }, (_, index) => ({ code: 4e12 + index }));

    const report = await importRows({ code: "0042563008123", product_name: "First" }, ...otherRows, {
      code: "042563008123",
    });

    expect(report.skippedCounts).toEqual({ "duplicate or older version": 1 });
    expect(await getProduct(user, "042563008123")).toMatchObject({ name: "First" });
  });
});

describe("importing again", () => {
  test("updates changed rows and adds no duplicates", async () => {
    const [sameRow, changedRow] = [{ code: generateBarcode() }, { code: generateBarcode() }];
    await importRows(sameRow, changedRow);

    const report = await importRows(sameRow, { ...changedRow, fat_100g: 5 });

    expect(report.importedCounts).toEqual({ created: 0, updated: 1, unchanged: 1 });
  });

  test("changes no saved entry", async () => {
    const code = generateBarcode();
    await importRows({ code });
    const food = await getProduct(user, code);
    const entry = await createFoodEntry(user, { foodId: food.id, amount: { quantity: 50, unit: "g" } });

    await importRows({ code, product_name: "Renamed", "energy-kcal_100g": 120 });

    expect(await listFoodEntries(user)).toEqual([entry]);
  });

  test("never replaces a contributed product", async () => {
    const food = await createFood(user, { barcode: generateBarcode() });

    const report = await importRows({ code: food.barcode });

    expect(report.skippedCounts).toEqual({ "barcode belongs to a contributed or USDA product": 1 });
    expect(await getProduct(user, food.barcode)).toEqual(food);
  });
});
