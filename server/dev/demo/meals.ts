import { and, eq } from "drizzle-orm";
import type { Queryable } from "../../src/db/connection.ts";
import { getOnlyRow } from "../../src/db/rows.ts";
import { type foodEntries, type FoodEntryRow, mealEnum } from "../../src/db/schema/foodEntries.ts";
import { foods } from "../../src/db/schema/foods.ts";
import { computePortion } from "../../src/modules/food-entries/portion.ts";
import { getVisibleFood } from "../../src/modules/foods/queries.ts";
import type { Amount, Food } from "../../src/modules/foods/schemas.ts";
import { DISHES_BY_MEAL, USDA_CODES } from "./menu.ts";
import { createDemoId, getDateDaysAgo, type Random } from "./random.ts";

const DAY_COUNT = 365;
const GRAM_INCREMENT = 5;

/** Days before the last two weeks are sometimes not logged. */
const COMPLETE_DAY_COUNT = 14;
const LOGGING_PROBABILITY = 0.92;

type NewFoodEntry = typeof foodEntries.$inferInsert;

async function getMenuFoods(db: Queryable, userId: string): Promise<Map<string, Food>> {
  const foodsByKey = new Map<string, Food>();
  for (const [key, code] of Object.entries(USDA_CODES)) {
    const { id } = await db
      .select({ id: foods.id })
      .from(foods)
      .where(and(eq(foods.publisher, "usda"), eq(foods.extCode, code)))
      .then(getOnlyRow);
    foodsByKey.set(key, await getVisibleFood(db, userId, id));
  }
  return foodsByKey;
}

function listLoggedMeals(random: Random, daysAgo: number): FoodEntryRow["meal"][] {
  if (daysAgo === 0) {
    return ["breakfast", "lunch"];
  }
  return daysAgo < COMPLETE_DAY_COUNT || random.drawBoolean(LOGGING_PROBABILITY) ? mealEnum.enumValues : [];
}

function drawAmount(random: Random, usualGrams: number): Amount {
  const grams = usualGrams * (1 + 0.1 * random.drawNormal());
  return { quantity: Math.max(1, Math.round(grams / GRAM_INCREMENT)) * GRAM_INCREMENT, unit: "g" };
}

/** Returns a year of entries. Today has breakfast and lunch only. */
export async function generateMeals(db: Queryable, random: Random, userId: string): Promise<NewFoodEntry[]> {
  const foodsByKey = await getMenuFoods(db, userId);
  const entries: NewFoodEntry[] = [];
  for (let daysAgo = DAY_COUNT; daysAgo >= 0; daysAgo--) {
    for (const meal of listLoggedMeals(random, daysAgo)) {
      const dish: Record<string, number | undefined> = random.drawItem(DISHES_BY_MEAL[meal]);
      for (const [key, { id: foodId, name, brand, nutrition, servings }] of foodsByKey) {
        const usualGrams = dish[key];
        if (usualGrams === undefined) {
          continue;
        }
        const amount = drawAmount(random, usualGrams);
        entries.push({
          id: createDemoId(`food entry ${entries.length}`),
          userId,
          foodId,
          eatenOn: getDateDaysAgo(daysAgo),
          meal,
          name,
          brand,
          nutrition,
          servings,
          amount,
          ...computePortion(nutrition, amount),
        });
      }
    }
  }
  return entries;
}
