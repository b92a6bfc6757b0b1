import { subDays } from "date-fns";
import { describe, expect, test } from "vitest";
import { formatOpenFoodFacts, importFiles } from "../../../test/foodDownloads.ts";
import { createFood, createFoodEntry, generateBarcode, searchFoods } from "../../../test/foodRequests.ts";
import { startTestServer } from "../../../test/testServer.ts";
import { runTask } from "../../maintenance/runTask.ts";
import { updateFoodPopularityTask } from "./tasks.ts";

const server = await startTestServer();
const user = await server.createUser();

async function searchNames(q: string, source?: string) {
  return (await searchFoods(user, q, source)).map((food) => food.name);
}

function importProducts(names: string[]) {
  const rows = names.map((name, index) => ({
    code: generateBarcode(),
    product_name: name,
    brands: `Brand ${index}`,
  }));
  return importFiles(server.db, "open-food-facts", { "products.csv": formatOpenFoodFacts(...rows) });
}

describe("the starter library", () => {
  test("leads with Oats for oat", async () => {
    expect((await searchFoods(user, "oat"))[0]).toMatchObject({
      name: "Oats",
      nutrition: { kcal: 389 },
      servings: [{ label: "1 cup", size: 156 }],
    });
  });

  test("gives 194.5 kcal for 50 g of the first match for oat", async () => {
    const [food] = await searchFoods(user, "oat");

    const entry = await createFoodEntry(user, { foodId: food?.id, amount: { quantity: 50, unit: "g" } });

    expect(entry.kcal).toBe(194.5);
  });

  test.each([
    ["banana", /^Bananas, raw$/],
    ["eggs", /^Egg, whole, raw/],
    ["chicken breast", /^Chicken breast, meat only/],
    ["white rice", /^White rice, long-grain, regular/],
    ["milk", /^Milk, whole/],
    ["peanut butter", /^Peanut butter, smooth/],
    ["big mac", /^Big Mac$/],
    ["chiken brest", /^Chicken breast, meat only/],
    ["chick brea", /^Chicken breast, meat only/],
    ["hot dog", /^Frankfurter/],
    ["popcorn", /^Popcorn, air-popped$/],
    ["mayonnaise", /^Mayonnaise salad dressing, soybean oil, with salt$/],
    ["lamb", /^Ground lamb/],
    ["beef", /^Ground beef/],
    ["soy milk", /^Soy milk, original/],
    ["soymilk", /^Soy milk, original/],
  ])("has the plain food among the first three for %s", async (q, expectedName) => {
    expect((await searchNames(q)).slice(0, 3)).toContainEqual(expect.stringMatching(expectedName));
  });

  test("leads with a diet variant when the query asks for it", async () => {
    expect((await searchNames("low fat popcorn"))[0]).toBe("Popcorn, microwave, low fat");
  });

  test.each(["common", "restaurant", "grocery"])("filters by the source %s", async (source) => {
    const foods = await searchFoods(user, "chicken", source);

    expect(new Set(foods.map((food) => food.source))).toEqual(new Set([source]));
  });

  test("pages through the matches without repeats", async () => {
    const foodIds = [];
    for (let page = 1; page !== null;) {
      const { body } = await user.api.get("/foods").query({ q: "potato", page }).expect(200);
      foodIds.push(...body.items.map((food: { id: string }) => food.id));
      page = body.nextPage;
    }

    expect(foodIds.length).toBeGreaterThan(100);
    expect(new Set(foodIds).size).toBe(foodIds.length);
  });
});

describe("query text", () => {
  test.each([
    ["BIG MAC", "big mac"],
    ["mcdonald’s fries", "mcdonalds fries"],
    ["rice white", "white rice"],
    ["strawberry raw", "strawberries raw"],
    ["egg & !white", "egg white"],
  ])("finds the same best food for %s and %s", async (q, equivalentQuery) => {
    const [food] = await searchFoods(user, q);

    expect(food).toBeDefined();
    expect((await searchFoods(user, equivalentQuery))[0]).toEqual(food);
  });

  test.each(["", "%", "_", "'", "\\", "*", "qqqqqqqq"])("finds nothing for %j", async (q) => {
    expect(await searchNames(q)).toEqual([]);
  });

  test.each([
    ["aubergines", "Eggplant, raw"],
    ["prawns", "Shrimp, raw"],
  ])("finds the regional word %s under the name %s", async (q, expectedName) => {
    expect((await searchNames(q))[0]).toBe(expectedName);
  });

  test.each([
    ["black coffee", "coffee"],
    ["large banana", "banana"],
    ["100g oats", "oats"],
    ["grilled chiken breast", "chicken breast"],
  ])("omits the qualifier that no name has in %s", async (q, simplifiedQuery) => {
    const [name] = await searchNames(q);

    expect(name).toBeDefined();
    expect(name).toBe((await searchNames(simplifiedQuery))[0]);
  });

  test("keeps a qualifier that a name has", async () => {
    expect((await searchNames("black beans"))[0]).toMatch(/^Black beans/);
  });

  test("splits words that were typed without a space", async () => {
    expect((await searchNames("peanutbutter"))[0]).toMatch(/^Peanut butter/);
  });

  test("does not correct a short word by two edits", async () => {
    expect(await searchNames("whey flour")).toEqual([]);
  });

  test("ignores accents", async () => {
    await createFood(user, { name: "Crème fraîche", barcode: generateBarcode() });

    expect(await searchNames("creme fraiche")).toEqual(["Crème fraîche"]);
  });
});

describe("among packaged products", () => {
  test("keeps the common food ahead of products with the exact name", async () => {
    await importProducts(Array.from({ length: 250 }, () => "Mango"));

    expect((await searchNames("mango"))[0]).toMatch(/^Mangos, raw/);
  });

  test("finds the shortest name behind more matches than it ranks", async () => {
    await importProducts([...Array.from({ length: 250 }, () => "Kombucha with ginger and lime"), "Kombucha"]);

    expect((await searchNames("kombu", "grocery"))[0]).toBe("Kombucha");
  });

  test("corrects a typo that product names also contain", async () => {
    await importProducts(["Paris-Brest", "Paris-Brest", "Turky wrap", "Turky salad"]);

    expect((await searchNames("turky brest"))[0]).toMatch(/^Turkey breast/);
  });

  test("shows the plain food although a misspelled product matches", async () => {
    await importProducts(["Chiken nuggets"]);

    expect((await searchNames("chiken"))[0]).toMatch(/^Chicken, /);
  });

  test("does not correct a rare word to a frequent one that differs in two letters", async () => {
    await importProducts(["Quark"]);

    expect(await searchNames("quark")).toEqual(["Quark"]);
  });

  test("lists foods with the same name, brand and kcal once", async () => {
    await createFood(user, { name: "Halloumi", barcode: generateBarcode() });
    await createFood(user, { name: "Halloumi", barcode: generateBarcode() });

    expect(await searchNames("halloumi")).toEqual(["Halloumi"]);
  });

  test("lists the caller's own food first", async () => {
    const food = await createFood(user, { name: "Papaya smoothie" });

    expect((await searchFoods(user, "papaya"))[0]?.id).toBe(food.id);
  });

  test("moves up a food that users log", async () => {
    await importProducts(["Skyr", "Skyr"]);
    const [, secondFood] = await searchFoods(user, "skyr");
    const eatenOn = subDays(new Date(), 1).toISOString().slice(0, 10);
    await createFoodEntry(user, { foodId: secondFood?.id, eatenOn, amount: { quantity: 100, unit: "g" } });

    await runTask(server.db, updateFoodPopularityTask);

    expect((await searchFoods(user, "skyr"))[0]?.id).toBe(secondFood?.id);
  });
});
