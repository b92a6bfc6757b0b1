import { randomUUID } from "node:crypto";
import { expect, test } from "vitest";
import { formatTable, importFiles } from "../../../../test/foodDownloads.ts";
import { searchFoods } from "../../../../test/foodRequests.ts";
import { startTestServer } from "../../../../test/testServer.ts";

const server = await startTestServer();
const user = await server.createUser();

function buildRow(overrides: object = {}) {
  const id = randomUUID().slice(0, 8);
  return {
    menu_item_id: id,
    restaurant: "Test Cantina",
    item_name: `Burrito ${id}`,
    serving_size: "",
    serving_size_unit: "",
    calories: 1070,
    total_fat: 40,
    carbohydrates: 120,
    protein: 55,
    ...overrides,
  };
}

function importContent(content: string | Buffer) {
  return importFiles(server.db, "menustat", { "menu.csv": content });
}

test.each([
  [{}, { basis: "serving", kcal: 1070 }, { label: "1 serving", size: null }],
  [{ calories: "1,070" }, { basis: "serving", kcal: 1070 }, { label: "1 serving", size: null }],
  [
    { serving_size: 16, serving_size_unit: "oz" },
    { basis: "serving", kcal: 1070 },
    { label: "16 oz", size: null },
  ],
  [
    { serving_size: 500, serving_size_unit: "g" },
    { basis: "100g", kcal: 214 },
    { label: "1 serving", size: 500 },
  ],
])("reads an item with %j", async (overrides, nutrition, serving) => {
  const row = buildRow(overrides);

  await importContent(formatTable([row]));

  const [food] = await searchFoods(user, row.item_name, "restaurant");
  expect(food).toMatchObject({ name: row.item_name, brand: "Test Cantina", nutrition, servings: [serving] });
});

test.each(["230-480", "–"])("skips an item with %s calories", async (calories) => {
  const report = await importContent(formatTable([buildRow({ calories })]));

  expect(report.skippedCounts).toEqual({ "kcal or macros not a number": 1 });
});

test("skips a name that was not saved as UTF-8", async () => {
  const report = await importContent(
    Buffer.from(formatTable([buildRow({ item_name: "Jalapeño" })]), "latin1"),
  );

  expect(report.skippedCounts).toEqual({ "text is not UTF-8": 1 });
});

test("updates the item with the same menu_item_id", async () => {
  const row = buildRow();
  await importContent(formatTable([row]));

  const report = await importContent(formatTable([{ ...row, item_name: "Renamed" }]));

  expect(report.importedCounts).toEqual({ created: 0, updated: 1, unchanged: 0 });
});

test("names the expected delimiter for a file with semicolons", async () => {
  await expect(importContent(formatTable([buildRow()], ";", ""))).rejects.toThrow(
    /no column menu_item_id.*delimiter/,
  );
});
