import { randomInt, randomUUID } from "node:crypto";
import type { Page } from "@playwright/test";
import { createFoodEntry, type FoodEntryInput, searchFoods } from "@/services/api/generated";
import { getToday } from "@/utils/dates";
import type { TestUser } from "./users";

export const DEMO_BARCODE = "2000000000015";

/** In the range for in-store use, which no imported product has. */
export function createUnknownBarcode() {
  return `29${randomInt(1e10, 1e11)}`;
}

/** Logs 50 g of the first search result for `query` to today's breakfast. */
export async function addFoodEntry(
  { client }: TestUser,
  query: string,
  overrides: Partial<FoodEntryInput> = {},
) {
  const { data: foods } = await searchFoods({ client, query: { q: query } });
  const { data } = await createFoodEntry({
    client,
    body: {
      id: randomUUID(),
      foodId: foods.items[0]?.id,
      eatenOn: getToday(),
      meal: "breakfast",
      amount: { quantity: 50, unit: "g" },
      ...overrides,
    },
  });
  return data;
}

export async function scanBarcode(page: Page, code: string) {
  const camera = page.getByRole("textbox", { name: "Simulated barcode" });
  await camera.fill(code);
  await camera.press("Enter");
}

/** Call it before `openApp`. The preview's "Open settings" then grants the permission. */
export async function denyCamera(page: Page) {
  await page.goto("/metadata.json");
  await page.evaluate(() => localStorage.setItem("cameraPermission", "denied"));
}

export async function searchFor(page: Page, text: string) {
  await page.getByRole("searchbox", { name: "Search foods" }).fill(text);
}

/** A figure of the totals card or of the portion preview, by its spoken label. */
export function getSummary(page: Page, label: string | RegExp) {
  return page.getByLabel(label, { exact: true }).filter({ visible: true });
}
