import { randomInt, randomUUID } from "node:crypto";
import type { FoodEntryInput } from "../src/modules/food-entries/schemas.ts";
import type { Food, FoodInput } from "../src/modules/foods/schemas.ts";
import { getItems, getJson } from "./requests.ts";
import type { TestUser } from "./testServer.ts";

export const EATEN_ON = "2025-03-10";

export function generateBarcode() {
  return String(randomInt(2e12, 3e12));
}

export function buildFoodInput(overrides: Partial<FoodInput> = {}) {
  const values = { basis: "100g", kcal: 389, proteinG: 16.9, carbsG: 66.3, fatG: 6.9 };
  return { id: randomUUID(), name: "Test oats", ...values, ...overrides };
}

export function buildFoodEntryInput(overrides: Partial<FoodEntryInput>) {
  return { id: randomUUID(), eatenOn: EATEN_ON, meal: "breakfast", ...overrides };
}

export async function createFood(user: TestUser, overrides: Partial<FoodInput> = {}) {
  const response = await user.api.post("/foods").send(buildFoodInput(overrides)).expect(201);
  return response.body;
}

export async function createFoodEntry(user: TestUser, overrides: Partial<FoodEntryInput>) {
  const response = await user.api.post("/food-entries").send(buildFoodEntryInput(overrides)).expect(201);
  return response.body;
}

export function listFoodEntries(user: TestUser) {
  return getItems(user, "/food-entries", { from: EATEN_ON, to: EATEN_ON });
}

export function searchFoods(user: TestUser, q: string, source?: string): Promise<Food[]> {
  return getItems(user, "/foods", { q, source });
}

export function getProduct(user: TestUser, barcode: string): Promise<Food> {
  return getJson(user, `/foods/barcode/${barcode}`);
}
