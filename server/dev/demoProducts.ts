import type { Queryable } from "../src/db/connection.ts";
import { foods, type NewFoodRow } from "../src/db/schema/foods.ts";

/** Invented products for trying the scanner. Barcodes that start with 20 are for in-store use, so no real product has them. */
const DEMO_PRODUCTS: Omit<NewFoodRow, "source" | "publisher" | "brand">[] = [
  {
    barcode: "2000000000015",
    name: "Protein bar, chocolate peanut",
    basis: "100g",
    kcal: 360,
    proteinG: 35,
    carbsG: 32,
    fatG: 12,
    servings: [{ label: "1 bar", size: 60 }],
  },
  {
    barcode: "2000000000022",
    name: "Greek yogurt, plain",
    basis: "100g",
    kcal: 59,
    proteinG: 10.2,
    carbsG: 3.6,
    fatG: 0.4,
    servings: [{ label: "1 container", size: 170 }],
  },
  {
    barcode: "2000000000039",
    name: "Oat milk, unsweetened",
    basis: "100ml",
    kcal: 48,
    proteinG: 1,
    carbsG: 5,
    fatG: 2.7,
    servings: [{ label: "1 cup", size: 240 }],
  },
  {
    barcode: "2000000000046",
    name: "Whey protein, vanilla",
    basis: "100g",
    kcal: 390,
    proteinG: 78,
    carbsG: 8,
    fatG: 5,
    servings: [{ label: "1 scoop", size: 31 }],
  },
];

export async function loadDemoProducts(db: Queryable): Promise<void> {
  const origin = { source: "grocery", publisher: "user", brand: "Demo Pantry" } as const;
  await db
    .insert(foods)
    .values(DEMO_PRODUCTS.map((product) => ({ ...product, ...origin })))
    .onConflictDoNothing();
}
