import { and, desc, eq, inArray, isNull, or, type SQL, sql } from "drizzle-orm";
import type { Queryable } from "../../db/connection.ts";
import { foodEntries } from "../../db/schema/foodEntries.ts";
import { foods } from "../../db/schema/foods.ts";
import { createNotFoundError } from "../../http/errors.ts";
import { listBarcodeForms } from "./barcode.ts";
import type { Amount, Food } from "./schemas.ts";

const RECENT_FOOD_COUNT = 100;
const RECENT_ENTRY_COUNT = 500;

/** Lists the foods that match `condition` and that `userId` may see. */
function listVisibleFoods(db: Queryable, userId: string, condition: SQL | undefined): Promise<Food[]> {
  // An amount that was saved before a correction of the food's basis no longer fits the food.
  const hasSameBasis = sql`${foodEntries.nutrition} ->> 'basis' = ${foods.basis}::text`;
  const lastAmount = db
    .select({ amount: foodEntries.amount })
    .from(foodEntries)
    .where(and(eq(foodEntries.foodId, foods.id), eq(foodEntries.userId, userId), hasSameBasis))
    .orderBy(desc(foodEntries.eatenOn), desc(foodEntries.createdAt))
    .limit(1);
  const { id, source, publisher, name, brand, barcode, servings, basis, kcal, proteinG, carbsG, fatG } =
    foods;
  return db
    .select({
      id,
      source,
      publisher,
      name,
      brand,
      barcode,
      servings,
      nutrition: { basis, kcal, proteinG, carbsG, fatG },
      isPrivate: sql<boolean>`${foods.ownerId} is not null`,
      isEditable: sql<boolean>`${foods.contributedBy} is not distinct from ${userId}`,
      lastAmount: sql<Amount | null>`${lastAmount}`,
    })
    .from(foods)
    .where(and(condition, or(isNull(foods.ownerId), eq(foods.ownerId, userId))));
}

/** Returns the visible foods that are not deleted, in the order of `foodIds`. */
export async function listFoodsByIds(db: Queryable, userId: string, foodIds: string[]): Promise<Food[]> {
  const rows = await listVisibleFoods(
    db,
    userId,
    and(inArray(foods.id, foodIds), eq(foods.isDeleted, false)),
  );
  return rows.sort((left, right) => foodIds.indexOf(left.id) - foodIds.indexOf(right.id));
}

export async function findVisibleFood(
  db: Queryable,
  userId: string,
  foodId: string,
): Promise<Food | undefined> {
  const [food] = await listVisibleFoods(db, userId, eq(foods.id, foodId));
  return food;
}

export async function getVisibleFood(db: Queryable, userId: string, foodId: string): Promise<Food> {
  const food = await findVisibleFood(db, userId, foodId);
  if (!food) {
    throw createNotFoundError("food", foodId);
  }
  return food;
}

export async function findFoodByBarcode(
  db: Queryable,
  userId: string,
  code: string,
): Promise<Food | undefined> {
  const barcodeForms = listBarcodeForms(code);
  const rows = await listVisibleFoods(db, userId, inArray(foods.barcode, barcodeForms));
  return rows.find((food) => food.barcode === barcodeForms[0]) ?? rows[0];
}

export async function listRecentFoods(db: Queryable, userId: string): Promise<Food[]> {
  const entries = await db
    .select({ foodId: foodEntries.foodId })
    .from(foodEntries)
    .where(eq(foodEntries.userId, userId))
    .orderBy(desc(foodEntries.eatenOn), desc(foodEntries.createdAt))
    .limit(RECENT_ENTRY_COUNT);
  const foodIds = new Set(entries.flatMap((entry) => entry.foodId ?? []));
  return listFoodsByIds(db, userId, [...foodIds].slice(0, RECENT_FOOD_COUNT));
}
