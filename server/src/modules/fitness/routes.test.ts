import { inArray } from "drizzle-orm";
import { describe, expect, test, vi } from "vitest";
import { getDateDaysAgo } from "../../../test/builders.ts";
import { buildRepScores, getStoredFitnessLevel, insertOtherUsers } from "../../../test/rankings/community.ts";
import { createResult, createWorkout, getJson } from "../../../test/requests.ts";
import { startTestServer, type TestUser } from "../../../test/testServer.ts";
import { users } from "../../db/schema/auth.ts";
import * as fields from "../../http/fields.ts";
import type { Domain, DomainFitness } from "./schemas.ts";

const server = await startTestServer();
const { db } = server;

/** Logs a result that beats `beatenCount` of 20 other users, on a new workout of the domain. */
async function createRankedResult(user: TestUser, domain: Domain, beatenCount: number, daysAgo = 1) {
  const workout = await createWorkout(user, { scoring: "reps", domains: [domain] });
  const otherUserIds = await insertOtherUsers(db, workout, buildRepScores(20));
  const result = await createResult(user, workout.id, {
    reps: beatenCount + 1,
    performedOn: getDateDaysAgo(daysAgo),
  });
  return { workout, result, otherUserIds };
}

async function createUserAtLevel70() {
  const user = await server.createUser();
  await createRankedResult(user, "strength", 12);
  await createRankedResult(user, "power", 14);
  return { user, ...(await createRankedResult(user, "endurance", 16)) };
}

async function getDomain(user: TestUser, domain: Domain): Promise<DomainFitness> {
  const { domains } = await getJson(user, "/me/fitness");
  return domains.find((row: DomainFitness) => row.domain === domain);
}

describe("fitness level", () => {
  test("is 70 with the percentiles 60, 70 and 80 in three domains", async () => {
    const { user } = await createUserAtLevel70();

    expect(await getJson(user, "/me/fitness")).toMatchObject({
      fitnessLevel: 70,
      missingDomainCount: 0,
      domains: [60, 70, 80, null, null].map((score) => ({ score })),
      strengths: ["endurance"],
      weaknesses: ["strength"],
    });
  });

  test("is stored by the result write", async () => {
    const { user } = await createUserAtLevel70();

    expect(await getStoredFitnessLevel(user)).toBe(70);
  });

  test("needs one more domain after a result is deleted", async () => {
    const { user, result } = await createUserAtLevel70();

    await user.api.delete(`/results/${result.id}`).expect(204);

    expect(await getJson(user, "/me/fitness")).toMatchObject({ fitnessLevel: null, missingDomainCount: 1 });
  });

  test("follows the community without a write by the user", async () => {
    const { user, workout } = await createUserAtLevel70();

    await insertOtherUsers(db, workout, Array(20).fill({ reps: 100 }));

    expect(await getJson(user, "/me/fitness")).toMatchObject({ fitnessLevel: 57 });
  });

  test("follows the calendar without a write by the user", async () => {
    const { user } = await createUserAtLevel70();
    const dateNextYear = getDateDaysAgo(-365);

    // Advancing the clock instead would expire the access token.
    vi.spyOn(fields, "getLatestCurrentDate").mockReturnValue(dateNextYear);

    expect(await getJson(user, "/me/fitness")).toMatchObject({ fitnessLevel: null, missingDomainCount: 3 });
  });

  test.each([
    ["deleted", (user: TestUser, path: string) => user.api.delete(path).expect(204)],
    [
      "given other domains",
      (user: TestUser, path: string) => user.api.patch(path).send({ domains: [] }).expect(200),
    ],
    [
      "made private",
      (user: TestUser, path: string) => user.api.patch(path).send({ visibility: "private" }).expect(200),
    ],
  ])("is cleared when the only workout of a third domain is %s", async (_name, changeWorkout) => {
    const { user, workout, otherUserIds } = await createUserAtLevel70();
    // A workout that other users have logged cannot be changed.
    await db.delete(users).where(inArray(users.id, otherUserIds));

    await changeWorkout(user, `/workouts/${workout.id}`);

    expect(await getStoredFitnessLevel(user)).toBeNull();
  });
});

describe("domain score", () => {
  test.each([
    ["the mean of the top three percentiles", [4, 10, 12, 17], 65],
    ["rounded half up", [12, 13], 63],
    ["capped at 99", [20], 99],
  ])("is %s", async (_name, beatenCounts, expected) => {
    const user = await server.createUser();
    for (const beatenCount of beatenCounts) {
      await createRankedResult(user, "power", beatenCount);
    }

    expect(await getDomain(user, "power")).toMatchObject({ score: expected });
  });

  test("takes one percentile from a repeated workout", async () => {
    const user = await server.createUser();
    const { workout } = await createRankedResult(user, "power", 16);

    await createResult(user, workout.id, { reps: 3 });

    expect(await getDomain(user, "power")).toMatchObject({ score: 80 });
  });

  test.each([
    [365, 80],
    [366, 10],
  ])("with a PR from %i days ago and a recent worse result is %i", async (daysAgo, expected) => {
    const user = await server.createUser();
    const { workout } = await createRankedResult(user, "power", 16, daysAgo);

    await createResult(user, workout.id, { reps: 3 });

    expect(await getDomain(user, "power")).toMatchObject({ score: expected });
  });

  test("lists its results, highest first, with the last date on which each counts", async () => {
    const user = await server.createUser();
    const lower = await createRankedResult(user, "power", 10, 5);
    const higher = await createRankedResult(user, "power", 16, 300);

    const { results } = await getDomain(user, "power");

    expect(results).toMatchObject([
      { result: { id: higher.result.id, percentile: 80 }, expiresOn: getDateDaysAgo(-65) },
      { result: { id: lower.result.id, percentile: 50 }, expiresOn: getDateDaysAgo(-360) },
    ]);
  });
});
