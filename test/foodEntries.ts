import type { Food, FoodEntry } from "@/services/api/generated";
import { addCalendarDays, getToday } from "@/utils/dates";
import { buildFoodEntry, SAMPLE_USER_ID } from "./builders";
import { mockApi } from "./mockApi";

export function getYesterday() {
  return addCalendarDays(getToday(), -1);
}

/** Stores 50 g at today's breakfast on the mock API. */
export function storeEntry(food: Food, overrides: Partial<FoodEntry> = {}) {
  return mockApi.store.foodEntries.create(SAMPLE_USER_ID, buildFoodEntry(food, overrides));
}

export function listTodaysEntries() {
  return mockApi.store.foodEntries.listAll().filter((entry) => entry.eatenOn === getToday());
}
