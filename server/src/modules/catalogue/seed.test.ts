import { eq } from "drizzle-orm";
import { describe, expect, test } from "vitest";
import { insertOtherUsers } from "../../../test/rankings/community.ts";
import { createResult, getItems, getJson } from "../../../test/requests.ts";
import { startTestServer } from "../../../test/testServer.ts";
import { workouts } from "../../db/schema/workouts.ts";
import { getBenchmarkId } from "./benchmarks.ts";
import { seedCatalogue } from "./seed.ts";

const server = await startTestServer();
const user = await server.createUser();
const franId = getBenchmarkId("Fran");

async function overwriteFran() {
  await server.db
    .update(workouts)
    .set({ name: "Outdated name", timeCapS: 600, prescription: null })
    .where(eq(workouts.id, franId));
}

test.each(["/benchmarks", "/movements"])("leaves %s unchanged when run again", async (path) => {
  const expectedBody = await getJson(user, path);

  await seedCatalogue(server.db);

  expect(await getJson(user, path)).toEqual(expectedBody);
});

test("updates a benchmark that differs from its seed file", async () => {
  const expectedBody = await getJson(user, `/workouts/${franId}`);
  await overwriteFran();

  await seedCatalogue(server.db);

  expect(await getJson(user, `/workouts/${franId}`)).toEqual(expectedBody);
});

test("keeps the results of a benchmark that it updates", async () => {
  const result = await createResult(user, franId, { timeS: 262 });
  await overwriteFran();

  await seedCatalogue(server.db);

  expect(await getItems(user, `/workouts/${franId}/results`)).toMatchObject([{ id: result.id, isPr: true }]);
});

describe("a changed ranked limit", () => {
  /** Saves a plausible and an implausible time while the benchmark has `maxRankedScoreNorm`. */
  async function createResultsWithLimit(benchmarkKey: string, maxRankedScoreNorm: number) {
    const workoutId = getBenchmarkId(benchmarkKey);
    await server.db.update(workouts).set({ maxRankedScoreNorm }).where(eq(workouts.id, workoutId));
    await createResult(user, workoutId, { timeS: 600 });
    await createResult(user, workoutId, { timeS: 5 });
    return workoutId;
  }

  test.each([
    ["a stricter", "Grace", -1],
    ["a looser", "Isabel", -1000],
  ])("moves the PR to the best result within %s limit", async (_, benchmarkKey, oldLimit) => {
    const workoutId = await createResultsWithLimit(benchmarkKey, oldLimit);

    await seedCatalogue(server.db);

    expect(await getItems(user, `/workouts/${workoutId}/results`)).toMatchObject([
      { timeS: 5, isRanked: false, isPr: false },
      { timeS: 600, isRanked: true, isPr: true },
    ]);
  });

  test("replaces the leaderboard row of a result that is no longer ranked", async () => {
    const workoutId = await createResultsWithLimit("Diane", -1);

    await seedCatalogue(server.db);

    expect(await getItems(user, `/leaderboard/${workoutId}`)).toMatchObject([{ rank: 1, timeS: 600 }]);
  });

  test("gives a percentile to a result that becomes ranked", async () => {
    const workoutId = await createResultsWithLimit("Karen", -1000);
    const workout = await getJson(user, `/workouts/${workoutId}`);
    await insertOtherUsers(
      server.db,
      workout,
      Array.from({ length: 20 }, () => ({ timeS: 1200 })),
    );

    await seedCatalogue(server.db);

    expect(await getItems(user, `/workouts/${workoutId}/results`)).toMatchObject([
      { timeS: 5, percentile: null },
      { timeS: 600, percentile: 100 },
    ]);
  });
});
