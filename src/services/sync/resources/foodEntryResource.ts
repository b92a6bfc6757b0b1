import {
  createFoodEntry,
  deleteFoodEntry,
  type FoodEntry,
  type FoodEntryInput,
  listFoodEntries,
  updateFoodEntry,
} from "@/services/api/generated";
import { readBody } from "@/services/api/readBody";
import type { Page, Resource } from "../resource";

/** Both dates are included. */
export interface DateRange {
  from: string;
  to: string;
}

function getEditableFields(entry: FoodEntry): Omit<FoodEntryInput, "id" | "foodId"> {
  const { foodId, eatenOn, meal, amount, name, kcal, proteinG, carbsG, fatG } = entry;
  return foodId === null
    ? { eatenOn, meal, quickAdd: { name, kcal, proteinG, carbsG, fatG } }
    : { eatenOn, meal, amount };
}

/** Follows every cursor, because a day's totals need all of its entries. */
async function fetchAllEntries(
  range: DateRange,
  cursor: string | undefined,
  signal: AbortSignal,
): Promise<Page<FoodEntry>> {
  const { items, nextCursor } = await readBody(listFoodEntries({ query: { ...range, cursor }, signal }));
  const laterItems = nextCursor === null ? [] : (await fetchAllEntries(range, nextCursor, signal)).items;
  return { items: [...items, ...laterItems], nextCursor: null };
}

export const foodEntryResource: Resource<FoodEntry, DateRange> = {
  fetchPage: fetchAllEntries,
  createRow: (entry) =>
    readBody(createFoodEntry({ body: { id: entry.id, foodId: entry.foodId, ...getEditableFields(entry) } })),
  updateRow: (entry) => readBody(updateFoodEntry({ path: { id: entry.id }, body: getEditableFields(entry) })),
  deleteRow: (id) => deleteFoodEntry({ path: { id } }),
  matchesFilter: ({ eatenOn }, { from, to }) => from <= eatenOn && eatenOn <= to,
  getSortKey: (entry) => `${entry.eatenOn} ${entry.createdAt}`,
  affectedRoots: ["foodEntry"],
};
