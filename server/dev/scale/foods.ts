import { mealEnum } from "../../src/db/schema/foodEntries.ts";
import type { foods } from "../../src/db/schema/foods.ts";
import { computePortion } from "../../src/modules/food-entries/portion.ts";
import { capitalizeText } from "../../src/modules/food-import/text.ts";
import type { Random } from "../demo/random.ts";
import { getHistoryDate } from "./dates.ts";
import { getId } from "./ids.ts";
import type { Row } from "./jobs.ts";
import { TRACKING_USER_INTERVAL } from "./sizes.ts";
import { drawZipfIndex, drawZipfItem, getProperName } from "./words.ts";

export type FoodTemplate = Pick<
  typeof foods.$inferSelect,
  "id" | "name" | "brand" | "basis" | "kcal" | "proteinG" | "carbsG" | "fatG" | "servings"
>;

export const TRACKED_DAY_COUNT = 10;
const MEALS = mealEnum.enumValues;

const BRAND_SUFFIXES = ["", "", "", "'s", " Farms", " Foods", " Market", " Kitchen", " Valley", " Bakery"];
const RESTAURANT_SUFFIXES = ["'s", " Grill", " Burger", " Pizza", " Cafe", " Diner", " Chicken", " Coffee"];
const RESTAURANT_SIZES = ["", "", "", ", small", ", medium", ", large", ", kids", " combo"];

const DESCRIPTORS =
  `chocolate organic cheese original chicken natural sweet vanilla classic spicy strawberry roasted whole cream honey
  crunchy garlic mini dark peanut smoked light premium lemon caramel crispy apple cinnamon salted coconut almond italian
  ranch bacon cheddar mango protein greek blueberry barbecue grilled maple mint sesame teriyaki jalapeño`.split(
    /\s+/,
  );

/** "Cheese, cheddar, sharp" gives "cheddar Cheese", in the word order of a product name. */
function drawProductName(random: Random, template: FoodTemplate): string {
  const [head = "", ...details] = template.name.replaceAll(/ ?\(.*?\)/g, "").split(", ");
  const descriptors = Array.from({ length: random.drawInteger(0, 3) }, () =>
    drawZipfItem(random, DESCRIPTORS, 6),
  );
  const detail = details.length > 0 ? [random.drawItem(details)] : [];
  return capitalizeText([...new Set(descriptors), ...detail, head].join(" ").toLowerCase()).slice(0, 120);
}

function drawBrand(random: Random, brandCount: number, suffixes: string[]): string {
  const brandIndex = drawZipfIndex(random, brandCount, 10);
  return getProperName(brandCount + brandIndex) + (suffixes[brandIndex % suffixes.length] ?? "");
}

/** Only a grocery item has its barcode, so that of any other index is unknown. */
export function getBarcode(foodIndex: number): string {
  return String(4_000_000_000_000 + foodIndex * 7919);
}

/** Of 143 foods, 110 are grocery items, 28 are restaurant items and 5 are common foods, as 550, 140 and 25 thousand are. */
function drawIdentity(random: Random, template: FoodTemplate, foodIndex: number): Row {
  const position = foodIndex % 143;
  if (position < 110) {
    return {
      source: "grocery",
      name: drawProductName(random, template),
      brand: drawBrand(random, 30_000, BRAND_SUFFIXES),
      barcode: getBarcode(foodIndex),
    };
  }
  if (position < 138) {
    const name = drawProductName(random, template) + random.drawItem(RESTAURANT_SIZES);
    return { source: "restaurant", name, brand: drawBrand(random, 800, RESTAURANT_SUFFIXES), barcode: null };
  }
  const name = `${template.name}, ${drawZipfItem(random, DESCRIPTORS, 6)}`;
  return { source: "common", name, brand: null, barcode: null };
}

export function generateFood(random: Random, templates: FoodTemplate[], foodIndex: number): Row {
  const template = random.drawItem(templates);
  return {
    id: getId("food", foodIndex),
    publisher: "usda",
    ext_code: `generated:${foodIndex}`,
    ...drawIdentity(random, template, foodIndex),
    basis: template.basis,
    kcal: template.kcal,
    protein_g: template.proteinG,
    carbs_g: template.carbsG,
    fat_g: template.fatG,
    servings: JSON.stringify(template.servings),
  };
}

export function generateFoodEntries(random: Random, popularFoods: FoodTemplate[], userIndex: number): Row[] {
  if (userIndex % TRACKING_USER_INTERVAL !== 0) {
    return [];
  }
  const entryCount = TRACKED_DAY_COUNT * MEALS.length;
  return Array.from({ length: entryCount }, (_, index) => {
    const { id, name, brand, servings, ...nutrition } = drawZipfItem(random, popularFoods, 20);
    const amount = { quantity: random.drawInteger(20, 300), unit: "g" } as const;
    const portion = computePortion(nutrition, amount);
    return {
      id: getId("foodEntry", userIndex * entryCount + index),
      user_id: getId("user", userIndex),
      food_id: id,
      eaten_on: getHistoryDate(Math.floor(index / MEALS.length)),
      meal: random.drawItem(MEALS),
      name,
      brand,
      nutrition: JSON.stringify(nutrition),
      servings: JSON.stringify(servings),
      amount: JSON.stringify(amount),
      grams: portion.grams,
      kcal: portion.kcal,
      protein_g: portion.proteinG,
      carbs_g: portion.carbsG,
      fat_g: portion.fatG,
    };
  });
}
