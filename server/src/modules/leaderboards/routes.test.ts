import { describe, expect, test } from "vitest";
import { buildRepScores, insertOtherUsers } from "../../../test/rankings/community.ts";
import {
  createResult,
  createSquad,
  createWorkout,
  getAllPages,
  getItems,
  getJson,
  saveProfile,
} from "../../../test/requests.ts";
import { startTestServer } from "../../../test/testServer.ts";
import { getCurrentYear } from "../profiles/schemas.ts";

const server = await startTestServer();
const { db } = server;

async function createUserAndWorkout(workoutInput: Parameters<typeof createWorkout>[1] = {}) {
  const user = await server.createUser();
  const workout = await createWorkout(user, { scoring: "reps", ...workoutInput });
  return { user, workout, path: `/leaderboard/${workout.id}` };
}

describe("leaderboard", () => {
  test("is empty before the first result", async () => {
    const { user, path } = await createUserAndWorkout();

    expect(await getJson(user, path)).toEqual({
      items: [],
      currentUserRow: null,
      userCount: 0,
      nextCursor: null,
    });
  });

  test("lists only a user's best result", async () => {
    const { user, workout, path } = await createUserAndWorkout();
    await createResult(user, workout.id, { reps: 30 });
    await createResult(user, workout.id, { reps: 20 });

    expect(await getItems(user, path)).toMatchObject([{ userId: user.userId, reps: 30 }]);
  });

  test("exposes the name, score, Rx and date, and no other field", async () => {
    const { user, workout, path } = await createUserAndWorkout();
    await createResult(user, workout.id, { reps: 30, notes: "Sore knee", performedOn: "2026-03-02" });

    const score = { timeS: null, rounds: null, reps: 30, loadKg: null, passed: null, isCapped: false };
    expect(await getItems(user, path)).toEqual([
      {
        rank: 1,
        userId: user.userId,
        displayName: "Test athlete",
        ...score,
        rx: true,
        performedOn: "2026-03-02",
      },
    ]);
  });

  test("orders finishers, then capped results, then scaled ones, and ties by date", async () => {
    const { user, workout, path } = await createUserAndWorkout({ scoring: "time", timeCapS: 600 });
    const userIds = await insertOtherUsers(db, workout, [
      { timeS: 300, performedOn: "2026-01-01" },
      { timeS: 300, performedOn: "2026-01-02" },
      { timeS: 599 },
      { isCapped: true, reps: 80 },
      { isCapped: true, reps: 70 },
      { timeS: 100, rx: false },
    ]);

    const items = await getItems(user, path);

    expect(items).toMatchObject(userIds.map((userId, index) => ({ userId, rank: index + 1 })));
  });

  test("pages through ties without skipping or repeating a user", async () => {
    const { user, workout, path } = await createUserAndWorkout({ scoring: "pass_fail" });
    const userIds = await insertOtherUsers(db, workout, Array(120).fill({ passed: true }));

    const { items } = await getAllPages(user, path);

    expect(items).toMatchObject(userIds.toSorted().map((userId, index) => ({ userId, rank: index + 1 })));
  });

  test("pins the caller's exact rank on every page", async () => {
    const { user, workout, path } = await createUserAndWorkout();
    await insertOtherUsers(db, workout, buildRepScores(120));
    await createResult(user, workout.id, { reps: 10 });

    const firstPage = await getJson(user, path);
    const secondPage = await getJson(user, path, { cursor: firstPage.nextCursor });

    const expected = { userCount: 121, currentUserRow: { rank: 112, reps: 10 } };
    expect([firstPage, secondPage]).toMatchObject([expected, expected]);
  });

  test.each([{ sex: "male" }, { age: "65-plus" }, { rx: true }])(
    "pins the caller's score without a rank outside the filter %o",
    async (filter) => {
      const { user, workout, path } = await createUserAndWorkout();
      await createResult(user, workout.id, { reps: 10, rx: false });

      expect(await getJson(user, path, filter)).toMatchObject({
        items: [],
        currentUserRow: { rank: null, reps: 10 },
      });
    },
  );

  test.each([
    [17, "14-17"],
    [18, "18-34"],
    [34, "18-34"],
    [35, "35-39"],
    [64, "60-64"],
    [65, "65-plus"],
  ])("follows a change of age to %i into the bracket %s", async (age, ageBracket) => {
    const { user, workout, path } = await createUserAndWorkout();
    await createResult(user, workout.id, { reps: 10 });

    await saveProfile(user, { birthYear: getCurrentYear() - age });

    expect(await getJson(user, path, { age: ageBracket })).toMatchObject({ userCount: 1 });
  });

  test.each([
    ["cursor", { cursor: "not-a-cursor" }],
    ["age", { age: "30-39" }],
    ["squadId", { scope: "squad" }],
  ])("rejects an invalid %s", async (field, query) => {
    const { user, path } = await createUserAndWorkout();

    const { body } = await user.api.get(path).query(query).expect(422);

    expect(body.fieldErrors).toHaveProperty(field);
  });
});

describe("access", () => {
  test.each(["", "/distribution", "/standing"])(
    "has no leaderboard%s for a private workout",
    async (suffix) => {
      const { user, path } = await createUserAndWorkout({ visibility: "private" });

      await user.api.get(`${path}${suffix}`).expect(404);
    },
  );

  test.each(["", "/distribution"])("hides a squad's leaderboard%s from a non-member", async (suffix) => {
    const { user, path } = await createUserAndWorkout();
    const squad = await createSquad(await server.createUser());

    await user.api.get(`${path}${suffix}`).query({ scope: "squad", squadId: squad.id }).expect(404);
  });
});

describe("standing", () => {
  test("ranks the caller among users of the same sex", async () => {
    const { user, workout, path } = await createUserAndWorkout();
    await insertOtherUsers(db, workout, buildRepScores(20));
    await insertOtherUsers(db, workout, buildRepScores(30), { sex: "male" });
    await createResult(user, workout.id, { reps: 13 });

    expect(await getJson(user, `${path}/standing`)).toEqual({
      sex: "female",
      rank: 9,
      userCount: 21,
      percentile: 60,
      missingUserCount: 0,
    });
  });

  test("reports the number of users that a percentile still needs", async () => {
    const { user, workout, path } = await createUserAndWorkout();
    await insertOtherUsers(db, workout, buildRepScores(13));
    await createResult(user, workout.id, { reps: 5 });

    expect(await getJson(user, `${path}/standing`)).toMatchObject({ percentile: null, missingUserCount: 7 });
  });

  test("has neither rank nor percentile without a result", async () => {
    const { user, workout, path } = await createUserAndWorkout();
    await insertOtherUsers(db, workout, buildRepScores(25));

    expect(await getJson(user, `${path}/standing`)).toMatchObject({
      rank: null,
      percentile: null,
      userCount: 25,
    });
  });
});

describe("distribution", () => {
  test("has no bucket before the first result", async () => {
    const { user, path } = await createUserAndWorkout();

    expect(await getJson(user, `${path}/distribution`)).toEqual({
      buckets: [],
      currentUserBucketIndex: null,
      beatenPercent: null,
    });
  });

  test("marks the bucket of the caller's score", async () => {
    const { user, workout, path } = await createUserAndWorkout();
    await insertOtherUsers(db, workout, buildRepScores(90));
    await createResult(user, workout.id, { reps: 73 });

    const { buckets, currentUserBucketIndex } = await getJson(user, `${path}/distribution`);

    expect(buckets[currentUserBucketIndex]).toMatchObject({
      worstScore: { reps: 71 },
      bestScore: { reps: 75 },
    });
  });
});
