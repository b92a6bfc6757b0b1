import { createFood, createFoodEntry, generateBarcode } from "../foodRequests.ts";
import { createMeasure, createResult, createSquad, createWorkout } from "../requests.ts";
import type { TestServer } from "../testServer.ts";

export type Fixture = Awaited<ReturnType<typeof createFixture>>;

/** Part of every text of the fixture that no other user may see. */
export const PRIVATE_TEXT = "Confidential";
export const BIRTH_YEAR = 1961;

/** Creates an `owner` with a row of every kind, and a `member` of the owner's squad. */
export async function createFixture(server: TestServer) {
  const owner = await server.createUser({ birthYear: BIRTH_YEAR });
  const member = await server.createUser();
  const publicWorkout = await createWorkout(owner, { timeCapS: 1200, domains: ["endurance"] });
  const privateWorkout = await createWorkout(owner, {
    name: `${PRIVATE_TEXT} lift`,
    scoring: "load",
    domains: ["strength"],
    visibility: "private",
  });
  const privateFood = await createFood(owner, { name: `${PRIVATE_TEXT} stew` });
  return {
    owner,
    member,
    publicWorkout,
    privateWorkout,
    privateFood,
    squad: await createSquad(owner, [member]),
    publicResult: await createResult(owner, publicWorkout.id, { timeS: 600, notes: PRIVATE_TEXT }),
    privateResult: await createResult(owner, privateWorkout.id, { loadKg: 100 }),
    measure: await createMeasure(owner),
    sharedFood: await createFood(owner, { barcode: generateBarcode() }),
    foodEntry: await createFoodEntry(owner, { foodId: privateFood.id, amount: { quantity: 50, unit: "g" } }),
  };
}
