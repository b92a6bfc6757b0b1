import { expect, test } from "vitest";
import { importFiles } from "../../../../test/foodDownloads.ts";
import { searchFoods } from "../../../../test/foodRequests.ts";
import { startTestServer } from "../../../../test/testServer.ts";
import { seedFoods } from "../seed.ts";

const server = await startTestServer();
const user = await server.createUser();

const SEEDED_QUINOA_CODE = "20035";

function buildDownload(code: string, description: string, kcal: number) {
  const amounts = Object.entries({ 208: kcal, 203: 1, 204: 2, 205: 3, 307: 5 });
  return {
    "FOOD_DES.txt": Buffer.from(`~${code}~^~2000~^~${description}~^~SHORT~^^^~Y~^^0\r\n`, "latin1"),
    "NUT_DATA.txt": amounts.map(([nutrient, amount]) => `~${code}~^~${nutrient}~^${amount}^0\r\n`).join(""),
    "WEIGHT.txt": [`1^0^~cup~^10`, `2^1^~grain~^0.02`, `3^.5^~cup~^85`]
      .map((row) => `~${code}~^${row}\r\n`)
      .join(""),
  };
}

test("reads ISO 8859-1 text", async () => {
  await importFiles(server.db, "usda-sr-legacy", buildDownload("99001", "Socca, Niçoise", 200));

  expect(await searchFoods(user, "socca nicoise")).toMatchObject([{ name: "Socca, Niçoise" }]);
});

test("reads the values per 100 g", async () => {
  await importFiles(server.db, "usda-sr-legacy", buildDownload("99004", "Farinata", 200));

  expect(await searchFoods(user, "farinata")).toMatchObject([
    { nutrition: { basis: "100g", kcal: 200, proteinG: 1, fatG: 2, carbsG: 3 } },
  ]);
});

test("omits portions with an amount of 0 or a weight under 1 g", async () => {
  await importFiles(server.db, "usda-sr-legacy", buildDownload("99005", "Panisse", 200));

  expect(await searchFoods(user, "panisse")).toMatchObject([{ servings: [{ label: "1/2 cup", size: 85 }] }]);
});

test("imports a fat with 902 kcal at the limit of 900", async () => {
  await importFiles(server.db, "usda-sr-legacy", buildDownload("99002", "Schmaltz", 902));

  expect(await searchFoods(user, "schmaltz")).toMatchObject([{ nutrition: { kcal: 900 } }]);
});

test("updates a seeded food instead of adding another", async () => {
  const download = buildDownload(SEEDED_QUINOA_CODE, "Quinoa, uncooked", 222);

  const report = await importFiles(server.db, "usda-sr-legacy", download);

  expect(report.importedCounts).toEqual({ created: 0, updated: 1, unchanged: 0 });
});

test("keeps its update of a seeded food through a later seed", async () => {
  await importFiles(server.db, "usda-sr-legacy", buildDownload(SEEDED_QUINOA_CODE, "Quinoa, uncooked", 333));

  await seedFoods(server.db);

  expect(await searchFoods(user, "quinoa uncooked")).toMatchObject([{ nutrition: { kcal: 333 } }]);
});

test("names the columns that a short row lacks", async () => {
  const download = { ...buildDownload("99003", "Test", 100), "NUT_DATA.txt": "~99003~^~208~" };

  await expect(importFiles(server.db, "usda-sr-legacy", download)).rejects.toThrow("has no column nutr_val");
});
