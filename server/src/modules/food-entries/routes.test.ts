import { randomUUID } from "node:crypto";
import { describe, expect, test } from "vitest";
import {
  buildFoodEntryInput,
  buildFoodInput,
  createFood,
  createFoodEntry,
  EATEN_ON,
  listFoodEntries,
} from "../../../test/foodRequests.ts";
import { createResult, createWorkout, getAllPages, getItems } from "../../../test/requests.ts";
import { startTestServer } from "../../../test/testServer.ts";
import { foodEntries } from "../../db/schema/foodEntries.ts";

const server = await startTestServer();
const user = await server.createUser();
const oats = await createFood(user, { barcode: "4000000000006", brand: "Test mill", servingSize: 156 });
const burrito = await createFood(user, { basis: "serving", kcal: 1070 });
const milk = await createFood(user, { basis: "100ml", kcal: 48 });
const oatsPortion = { foodId: oats.id, amount: { quantity: 50, unit: "g" } } as const;

describe("portions", () => {
  test("rounds half up in decimal", async () => {
    const entry = await createFoodEntry(user, oatsPortion);

    expect(entry).toMatchObject({ grams: 50, kcal: 194.5, proteinG: 8.5, carbsG: 33.2, fatG: 3.5 });
  });

  test.each([
    ["ounces", oats, { quantity: 2, unit: "oz" }, 56.7, 220.6],
    ["household servings", oats, { quantity: 1.5, unit: "serving", serving: oats.servings[0] }, 234, 910.3],
    ["servings without a weight", burrito, { quantity: 1.5, unit: "serving" }, null, 1605],
    ["millilitres", milk, { quantity: 250, unit: "ml" }, null, 120],
  ] as const)("keeps an amount in %s as it was chosen", async (_title, food, amount, grams, kcal) => {
    const entry = await createFoodEntry(user, { foodId: food.id, amount });

    expect(entry).toMatchObject({ amount, grams, kcal });
  });

  test("returns a label's values for one serving", async () => {
    const values = { kcal: 170, proteinG: 5, carbsG: 7, fatG: 13 };
    const food = await createFood(user, { basis: "serving", servingSize: 30, ...values });
    const amount = { quantity: 1, unit: "serving", serving: food.servings[0] } as const;

    expect(await createFoodEntry(user, { foodId: food.id, amount })).toMatchObject(values);
  });

  test.each([
    ["less than 1 g", oats, { quantity: 0.5, unit: "g" }],
    ["more than 5,000 g", oats, { quantity: 177, unit: "oz" }],
    ["a serving without a size of a weighed food", oats, { quantity: 1, unit: "serving" }],
    ["grams of a food without a weight", burrito, { quantity: 100, unit: "g" }],
    ["more than 100 servings", burrito, { quantity: 101, unit: "serving" }],
    ["no amount", oats, undefined],
  ] as const)("rejects %s", async (_title, food, amount) => {
    const response = await user.api
      .post("/food-entries")
      .send(buildFoodEntryInput({ foodId: food.id, amount }))
      .expect(422);

    expect(Object.keys(response.body.fieldErrors)).toEqual(["amount"]);
  });
});

describe("creating an entry", () => {
  test("copies the food", async () => {
    const { name, brand, nutrition, servings } = oats;

    expect(await createFoodEntry(user, oatsPortion)).toMatchObject({ name, brand, nutrition, servings });
  });

  test("saves a quick add with only kcal", async () => {
    const entry = await createFoodEntry(user, { quickAdd: { kcal: 1250 } });

    expect(entry).toMatchObject({ foodId: null, name: "", grams: null, kcal: 1250, proteinG: 0 });
  });

  test.each([
    ["foodId", {}],
    ["foodId", { ...oatsPortion, quickAdd: { kcal: 1 } }],
    ["eatenOn", { ...oatsPortion, eatenOn: "2999-01-01" }],
    ["quickAdd.kcal", { quickAdd: { kcal: -1 } }],
  ])("reports an invalid %s", async (fieldName, overrides) => {
    const response = await user.api.post("/food-entries").send(buildFoodEntryInput(overrides)).expect(422);

    expect(Object.keys(response.body.fieldErrors)).toEqual([fieldName]);
  });

  test("answers a replay with the stored entry", async () => {
    const entry = await createFoodEntry(user, oatsPortion);

    const response = await user.api
      .post("/food-entries")
      .send(buildFoodEntryInput({ ...oatsPortion, id: entry.id }));

    expect(response).toMatchObject({ status: 200, body: entry });
  });
});

describe("changing an entry", () => {
  test("rescales the saved values after the food has changed", async () => {
    const food = await createFood(user);
    const entry = await createFoodEntry(user, { ...oatsPortion, foodId: food.id });
    await user.api
      .patch(`/foods/${food.id}`)
      .send(buildFoodInput({ name: "Renamed", kcal: 10 }))
      .expect(200);

    const response = await user.api
      .patch(`/food-entries/${entry.id}`)
      .send({ amount: { quantity: 100, unit: "g" } });

    expect(response.body).toMatchObject({ name: food.name, kcal: 389, carbsG: 66.3 });
  });

  test("moves an entry to another day and meal", async () => {
    const entry = await createFoodEntry(user, oatsPortion);
    const changes = { eatenOn: "2025-03-09", meal: "dinner" };

    const response = await user.api.patch(`/food-entries/${entry.id}`).send(changes).expect(200);

    expect(response.body).toEqual({ ...entry, ...changes });
  });

  test("replaces the name and values of a quick add", async () => {
    const entry = await createFoodEntry(user, { quickAdd: { kcal: 300, fatG: 9 } });

    const response = await user.api
      .patch(`/food-entries/${entry.id}`)
      .send({ quickAdd: { name: "Shake", kcal: 250 } });

    expect(response.body).toMatchObject({ name: "Shake", kcal: 250, fatG: 0 });
  });

  test("rejects quick-add values for an entry of a food", async () => {
    const entry = await createFoodEntry(user, oatsPortion);

    const response = await user.api
      .patch(`/food-entries/${entry.id}`)
      .send({ quickAdd: { kcal: 1 } })
      .expect(422);

    expect(Object.keys(response.body.fieldErrors)).toEqual(["quickAdd"]);
  });

  test("deletes only that entry", async () => {
    const newUser = await server.createUser();
    const keptEntry = await createFoodEntry(newUser, oatsPortion);
    const deletedEntry = await createFoodEntry(newUser, oatsPortion);

    await newUser.api.delete(`/food-entries/${deletedEntry.id}`).expect(204);

    expect(await listFoodEntries(newUser)).toEqual([keptEntry]);
  });
});

describe("listing", () => {
  test("lists only the caller's entries within the range", async () => {
    const newUser = await server.createUser();
    const entry = await createFoodEntry(newUser, oatsPortion);
    await createFoodEntry(newUser, { ...oatsPortion, eatenOn: "2025-03-11" });
    await createFoodEntry(user, oatsPortion);

    expect(await listFoodEntries(newUser)).toEqual([entry]);
  });

  test("continues after a full page without gaps or repeats", async () => {
    const newUser = await server.createUser();
    const entry = await createFoodEntry(newUser, oatsPortion);
    const copy = { ...entry, userId: newUser.userId, createdAt: new Date(entry.createdAt) };
    const copies = Array.from({ length: 300 }, () => ({ ...copy, id: randomUUID() }));
    await server.db.insert(foodEntries).values(copies);

    const { items, nextCursor } = await getAllPages(newUser, "/food-entries", {
      from: EATEN_ON,
      to: EATEN_ON,
    });

    const expectedIds = [entry, ...copies].map(({ id }) => id).sort();
    expect(nextCursor).not.toBeNull();
    expect(items).toMatchObject(expectedIds.map((id) => ({ id })));
  });

  test("totals the rounded entries of each day", async () => {
    const newUser = await server.createUser();
    await createFoodEntry(newUser, oatsPortion);
    await createFoodEntry(newUser, oatsPortion);

    const days = await getItems(newUser, "/food-entries/daily-totals", { from: EATEN_ON, to: "2025-03-11" });

    expect(days).toMatchObject([
      { date: EATEN_ON, entryCount: 2, kcal: 389, proteinG: 17, carbsG: 66.4, fatG: 7 },
      { date: "2025-03-11", entryCount: 0, kcal: 0, proteinG: 0, carbsG: 0, fatG: 0 },
    ]);
  });

  test("marks a day with a result as a training day", async () => {
    const newUser = await server.createUser();
    const workout = await createWorkout(newUser);
    await createResult(newUser, workout.id, { timeS: 600, performedOn: "2025-03-11" });

    const days = await getItems(newUser, "/food-entries/daily-totals", { from: EATEN_ON, to: "2025-03-11" });

    expect(days).toMatchObject([{ isTrainingDay: false }, { isTrainingDay: true }]);
  });

  test.each([
    ["/food-entries", "2025-03-11", "2025-03-10"],
    ["/food-entries", "2025-02-01", "2025-02-30"],
    ["/food-entries/daily-totals", "2024-01-01", "2025-01-01"],
  ])("%s rejects the range from %s to %s", async (path, from, to) => {
    const response = await user.api.get(path).query({ from, to }).expect(422);

    expect(Object.keys(response.body.fieldErrors)).toEqual(["to"]);
  });
});
