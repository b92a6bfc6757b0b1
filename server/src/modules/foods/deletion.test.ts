import { expect, test } from "vitest";
import { createFood, createFoodEntry, generateBarcode } from "../../../test/foodRequests.ts";
import { getItems } from "../../../test/requests.ts";
import { startTestServer } from "../../../test/testServer.ts";

const server = await startTestServer();
const FIFTY_GRAMS = { quantity: 50, unit: "g" } as const;

async function createEatenAndDeletedFood() {
  const owner = await server.createUser();
  const food = await createFood(owner, { name: "Zzyzx stew" });
  const entry = await createFoodEntry(owner, { foodId: food.id, amount: FIFTY_GRAMS });
  await owner.api.delete(`/foods/${food.id}`).expect(204);
  return { owner, food, entry };
}

test.each(["/foods?q=zzyzx", "/foods/recent"])("removes a deleted food from %s", async (path) => {
  const { owner } = await createEatenAndDeletedFood();

  expect(await getItems(owner, path)).toEqual([]);
});

test("keeps the saved entries of a deleted food", async () => {
  const { owner, entry } = await createEatenAndDeletedFood();

  expect(await getItems(owner, `/food-entries?from=${entry.eatenOn}&to=${entry.eatenOn}`)).toEqual([entry]);
});

test("accepts an entry that a device queued before the deletion", async () => {
  const { owner, food } = await createEatenAndDeletedFood();

  const entry = await createFoodEntry(owner, { foodId: food.id, amount: FIFTY_GRAMS });

  expect(entry.name).toBe("Zzyzx stew");
});

test("rejects the deletion of a shared product", async () => {
  const user = await server.createUser();
  const food = await createFood(user, { barcode: generateBarcode() });

  const response = await user.api.delete(`/foods/${food.id}`).expect(403);

  expect(response.body.code).toBe("not_author");
});
