import { eq } from "drizzle-orm";
import type { Queryable } from "../../db/connection.ts";
import { foods } from "../../db/schema/foods.ts";
import { ApiError, createIdConflictError } from "../../http/errors.ts";
import { parseInput } from "../../http/validation.ts";
import { lockProfile } from "../profiles/queries.ts";
import { normalizeBarcode } from "./barcode.ts";
import { convertToPer100g, DEFAULT_SERVING_LABEL, macrosPer100Schema } from "./nutrition.ts";
import { findFoodByBarcode, findVisibleFood, getVisibleFood } from "./queries.ts";
import type { Food, FoodChanges, FoodInput, Nutrition } from "./schemas.ts";

type FoodColumns = Nutrition & Pick<Food, "source" | "name" | "brand" | "servings">;

interface FoodCreation {
  food: Food;
  outcome: "created" | "replayed" | "duplicate_barcode";
}

function convertToColumns(changes: FoodChanges, hasBarcode: boolean): FoodColumns {
  const { name, brand, basis, servingSize, servingLabel, kcal, proteinG, carbsG, fatG } = changes;
  const macros = { kcal, proteinG, carbsG, fatG };
  const nutrition =
    basis === "serving" && servingSize ? convertToPer100g(macros, servingSize) : { basis, ...macros };
  if (nutrition.basis !== "serving") {
    parseInput(macrosPer100Schema, nutrition, "body");
  }
  const serving = { label: servingLabel ?? DEFAULT_SERVING_LABEL, size: servingSize ?? null };
  const servings = basis === "serving" || servingSize ? [serving] : [];
  return {
    source: hasBarcode || brand ? "grocery" : "common",
    name,
    brand: brand || null,
    servings,
    ...nutrition,
  };
}

async function findExistingFood(
  db: Queryable,
  userId: string,
  input: FoodInput,
): Promise<FoodCreation | undefined> {
  // The barcode is read first, so that a concurrent replay is never reported as a duplicate of itself.
  const barcodeFood = input.barcode ? await findFoodByBarcode(db, userId, input.barcode) : undefined;
  const replayedFood = await findVisibleFood(db, userId, input.id);
  if (replayedFood?.isEditable) {
    return { food: replayedFood, outcome: "replayed" };
  }
  return barcodeFood && { food: barcodeFood, outcome: "duplicate_barcode" };
}

export function createFood(db: Queryable, userId: string, input: FoodInput): Promise<FoodCreation> {
  return db.transaction(async (tx) => {
    await lockProfile(tx, userId);
    const existingFood = await findExistingFood(tx, userId, input);
    if (existingFood) {
      return existingFood;
    }
    const { rowCount } = await tx
      .insert(foods)
      .values({
        ...convertToColumns(input, Boolean(input.barcode)),
        id: input.id,
        publisher: "user",
        barcode: input.barcode ? normalizeBarcode(input.barcode) : null,
        contributedBy: userId,
        ownerId: input.barcode ? null : userId,
      })
      .onConflictDoNothing();
    if (rowCount === 1) {
      return { food: await getVisibleFood(tx, userId, input.id), outcome: "created" };
    }
    const concurrentFood = await findExistingFood(tx, userId, input);
    if (!concurrentFood) {
      throw createIdConflictError(input.id);
    }
    return concurrentFood;
  });
}

export async function updateFood(
  db: Queryable,
  userId: string,
  foodId: string,
  changes: FoodChanges,
): Promise<Food> {
  const food = await getVisibleFood(db, userId, foodId);
  if (!food.isEditable) {
    throw new ApiError("not_author", "Only the user who added a food can change it.");
  }
  await db
    .update(foods)
    .set(convertToColumns(changes, food.barcode !== null))
    .where(eq(foods.id, foodId));
  return getVisibleFood(db, userId, foodId);
}

/** Removes a private food from searches and recent foods. A shared product belongs to the library. */
export async function deleteFood(db: Queryable, userId: string, foodId: string): Promise<void> {
  const food = await getVisibleFood(db, userId, foodId);
  if (!food.isPrivate) {
    throw new ApiError("not_author", "Only a private food can be deleted.");
  }
  await db.update(foods).set({ isDeleted: true }).where(eq(foods.id, foodId));
}
