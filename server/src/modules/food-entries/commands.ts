import { and, eq, type SQL } from "drizzle-orm";
import type { Queryable } from "../../db/connection.ts";
import { getOnlyRow } from "../../db/rows.ts";
import { foodEntries, type FoodEntryRow } from "../../db/schema/foodEntries.ts";
import { createIdConflictError, createNotFoundError, createValidationError } from "../../http/errors.ts";
import { getVisibleFood } from "../foods/queries.ts";
import type { Amount } from "../foods/schemas.ts";
import { lockProfile } from "../profiles/queries.ts";
import { computePortion } from "./portion.ts";
import type { FoodEntryChanges, FoodEntryInput, QuickAdd } from "./schemas.ts";

type FoodSnapshot = Pick<FoodEntryRow, "name" | "brand" | "nutrition" | "servings">;

const ONE_SERVING: Amount = { quantity: 1, unit: "serving" };

function isOwnEntry(userId: string, entryId: string): SQL | undefined {
  return and(eq(foodEntries.id, entryId), eq(foodEntries.userId, userId));
}

function convertQuickAdd({ name = "", kcal, proteinG = 0, carbsG = 0, fatG = 0 }: QuickAdd): FoodSnapshot {
  return { name, brand: null, nutrition: { basis: "serving", kcal, proteinG, carbsG, fatG }, servings: [] };
}

async function createFoodSnapshot(
  db: Queryable,
  userId: string,
  input: FoodEntryInput,
): Promise<FoodSnapshot> {
  if (input.quickAdd && !input.foodId) {
    return convertQuickAdd(input.quickAdd);
  }
  if (input.quickAdd || !input.foodId) {
    throw createValidationError({ foodId: ["Exactly one of foodId and quickAdd is required"] });
  }
  if (!input.amount) {
    throw createValidationError({ amount: ["Required with foodId"] });
  }
  const { name, brand, nutrition, servings } = await getVisibleFood(db, userId, input.foodId);
  return { name, brand, nutrition, servings };
}

export function createFoodEntry(
  db: Queryable,
  userId: string,
  input: FoodEntryInput,
): Promise<{ entry: FoodEntryRow; isCreated: boolean }> {
  const { id, foodId, eatenOn, meal, amount = ONE_SERVING } = input;
  return db.transaction(async (tx) => {
    await lockProfile(tx, userId);
    const [existingEntry] = await tx.select().from(foodEntries).where(isOwnEntry(userId, id));
    if (existingEntry) {
      return { entry: existingEntry, isCreated: false };
    }
    const snapshot = await createFoodSnapshot(tx, userId, input);
    const portion = computePortion(snapshot.nutrition, amount);
    const [entry] = await tx
      .insert(foodEntries)
      .values({ id, userId, foodId, eatenOn, meal, amount, ...snapshot, ...portion })
      .onConflictDoNothing()
      .returning();
    if (!entry) {
      throw createIdConflictError(id);
    }
    return { entry, isCreated: true };
  });
}

export function updateFoodEntry(
  db: Queryable,
  userId: string,
  entryId: string,
  { quickAdd, ...changes }: FoodEntryChanges,
): Promise<FoodEntryRow> {
  return db.transaction(async (tx) => {
    await lockProfile(tx, userId);
    const [entry] = await tx.select().from(foodEntries).where(isOwnEntry(userId, entryId));
    if (!entry) {
      throw createNotFoundError("food entry", entryId);
    }
    if (quickAdd && entry.foodId !== null) {
      throw createValidationError({ quickAdd: ["Must be omitted for an entry with a foodId"] });
    }
    const snapshot = quickAdd && convertQuickAdd(quickAdd);
    const portion = computePortion((snapshot ?? entry).nutrition, changes.amount ?? entry.amount);
    return tx
      .update(foodEntries)
      .set({ ...changes, ...snapshot, ...portion })
      .where(eq(foodEntries.id, entryId))
      .returning()
      .then(getOnlyRow);
  });
}

export function deleteFoodEntry(db: Queryable, userId: string, entryId: string): Promise<void> {
  return db.transaction(async (tx) => {
    await lockProfile(tx, userId);
    const { rowCount } = await tx.delete(foodEntries).where(isOwnEntry(userId, entryId));
    if (rowCount === 0) {
      throw createNotFoundError("food entry", entryId);
    }
  });
}
