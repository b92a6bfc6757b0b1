import type { Food, FoodChanges, FoodEntry, QuickAdd } from "@/services/api/generated";
import { computePortion } from "@/shared/food/portion";
import { addCalendarDays, countCalendarDays } from "@/utils/dates";
import { mapMacros, sumMacros } from "@/utils/macros";
import { buildFood, buildFoodEntry } from "../fixtures/foods";
import { type Handlers, MockError } from "../handler";
import { getPage } from "../paging";
import type { MockStore } from "../store";

const SEARCH_PAGE_SIZE = 30;

function findFood(store: MockStore, isMatch: (food: Food) => boolean): Food {
  const food = store.foods.find(isMatch);
  if (!food) {
    throw new MockError(404, "not_found");
  }
  return food;
}

/** Values per serving are not converted to 100 g, so such a food has no weight here. */
function convertFoodChanges(changes: FoodChanges): Partial<Food> {
  const { name, brand = null, basis, servingSize, servingLabel } = changes;
  const size = basis === "serving" ? null : servingSize;
  return {
    name,
    brand,
    nutrition: { basis, ...mapMacros((macroName) => changes[macroName]) },
    servings: basis === "serving" || size ? [{ label: servingLabel ?? "1 serving", size: size ?? null }] : [],
  };
}

function convertQuickAdd(quickAdd: QuickAdd): Pick<FoodEntry, "name" | "nutrition" | "servings"> {
  const macros = mapMacros((name) => quickAdd[name] ?? 0);
  return { name: quickAdd.name ?? "", nutrition: { basis: "serving", ...macros }, servings: [] };
}

export const foodHandlers: Handlers = {
  searchFoods({ store, query: { q = "", source, page = "1" } }) {
    const matches = store.foods.filter(
      (food) => food.name.toLowerCase().includes(q.toLowerCase()) && (source ?? food.source) === food.source,
    );
    const endIndex = Number(page) * SEARCH_PAGE_SIZE;
    return {
      items: matches.slice(endIndex - SEARCH_PAGE_SIZE, endIndex),
      nextPage: endIndex < matches.length ? Number(page) + 1 : null,
    };
  },
  listRecentFoods({ store, userId }) {
    const entries = store.foodEntries.list(userId).reverse();
    const foodIds = new Set(entries.flatMap((entry) => entry.foodId ?? []));
    return {
      items: [...foodIds]
        .flatMap((foodId) => store.foods.filter(({ id }) => id === foodId))
        .map((food) => ({
          ...food,
          lastAmount: entries.find((entry) => entry.foodId === food.id)?.amount ?? null,
        })),
    };
  },
  getFood: ({ store, path }) => findFood(store, ({ id }) => id === path.id),
  getFoodByBarcode: ({ store, path }) => findFood(store, ({ barcode }) => barcode === path.code),
  createFood({ store, body }) {
    const { id, barcode = null } = body;
    const existingFood = store.foods.find((food) => barcode !== null && food.barcode === barcode);
    if (existingFood) {
      throw new MockError(409, "duplicate_barcode", { existingFood });
    }
    const origin = { publisher: "user", isEditable: true, isPrivate: barcode === null } as const;
    const food = buildFood({ id, barcode, ...origin, ...convertFoodChanges(body) });
    store.foods = [...store.foods, food];
    return food;
  },
  updateFood({ store, path, body }) {
    store.foods = store.foods.map((food) =>
      food.id === path.id ? { ...food, ...convertFoodChanges(body) } : food,
    );
    return findFood(store, ({ id }) => id === path.id);
  },
  deleteFood({ store, path }) {
    store.foods = store.foods.filter(({ id }) => id !== path.id);
  },

  listFoodEntries: ({ store, userId, query: { from = "", to = "", cursor } }) =>
    getPage(
      store.foodEntries.list(userId).filter(({ eatenOn }) => from <= eatenOn && eatenOn <= to),
      cursor,
    ),
  listDailyTotals: ({ store, userId, query: { from = "", to = "" } }) => ({
    items: Array.from({ length: countCalendarDays(from, to) + 1 }, (_value, dayIndex) => {
      const date = addCalendarDays(from, dayIndex);
      const entries = store.foodEntries.list(userId).filter(({ eatenOn }) => eatenOn === date);
      const isTrainingDay = store.results.list(userId).some(({ performedOn }) => performedOn === date);
      return { date, entryCount: entries.length, isTrainingDay, ...sumMacros(entries) };
    }),
  }),
  createFoodEntry({
    store,
    userId,
    body: { quickAdd, amount = { quantity: 1, unit: "serving" }, ...fields },
  }) {
    const food = quickAdd
      ? buildFood(convertQuickAdd(quickAdd))
      : findFood(store, ({ id }) => id === fields.foodId);
    return store.foodEntries.create(userId, buildFoodEntry(food, { ...fields, amount }));
  },
  updateFoodEntry({ store, path, body: { quickAdd, ...changes } }) {
    const entry = store.foodEntries.update(path.id, {
      ...changes,
      ...(quickAdd && convertQuickAdd(quickAdd)),
    });
    return store.foodEntries.update(path.id, computePortion(entry.nutrition, entry.amount));
  },
  deleteFoodEntry: ({ store, path }) => store.foodEntries.delete(path.id),
};
