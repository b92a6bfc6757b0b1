import { expect, test } from "vitest";
import { startTestServer } from "../../../../test/testServer.ts";
import { searchWorkoutNames } from "../../../../test/workouts.ts";

const server = await startTestServer();
const user = await server.createUser();

test.each([
  ["murf", /^Murph$/],
  ["fr", /^Fran$/],
  ["cindi", /^Cindy$/],
  ["fight gone bda", /^Fight Gone Bad$/i],
  ["17.1", /^Open 17\.1/],
  ["5k", /^5K /],
  ["back sqaut", /^Back squat/],
  ["pullu", /^Max pull-ups$/],
  ["pull ups", /^Max pull-ups$/],
  ["t2b", /toes-to-bar/],
])("the first match of %j in the seeded catalogue is %s", async (q, expectedName) => {
  expect((await searchWorkoutNames(user, { q }))[0]).toMatch(expectedName);
});

test("lists unlogged benchmarks in the catalogue's order without a query", async () => {
  const { body } = await user.api.get("/benchmarks").expect(200);

  expect(await searchWorkoutNames(user, { benchmark: true })).toEqual(
    body.items.slice(0, 20).map((benchmark: { name: string }) => benchmark.name),
  );
});
