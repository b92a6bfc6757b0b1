import { describe, expect, test } from "vitest";
import { buildRepScores, insertOtherUsers } from "../../../test/rankings/community.ts";
import { createResult, createWorkout, getJson, saveProfile } from "../../../test/requests.ts";
import { startTestServer } from "../../../test/testServer.ts";
import { runTask } from "../../maintenance/runTask.ts";
import { sumUserCounts } from "./buckets.ts";
import { scoreDistributionTask } from "./percentiles.ts";

const server = await startTestServer();
const { db } = server;

async function createPool(otherUserCount: number) {
  const user = await server.createUser();
  const workout = await createWorkout(user, { scoring: "reps" });
  await insertOtherUsers(db, workout, buildRepScores(otherUserCount));
  await runTask(db, scoreDistributionTask);
  return { user, workout };
}

test.each([
  ["60 for beating 12 of 20 and equalling one", 20, { reps: 13, performedOn: "2020-01-01" }, 60],
  ["100 for beating everyone", 20, { reps: 21 }, 100],
  ["0 for a scaled score among Rx ones", 20, { reps: 21, rx: false }, 0],
  ["null with 19 other users", 19, { reps: 13 }, null],
])("a percentile is %s", async (_name, otherUserCount, score, expected) => {
  const { user, workout } = await createPool(otherUserCount);

  expect(await createResult(user, workout.id, score)).toMatchObject({ percentile: expected });
});

test("leaves the user's own best result out of the pool", async () => {
  const { user, workout } = await createPool(20);
  await createResult(user, workout.id, { reps: 21 });

  expect(await createResult(user, workout.id, { reps: 13 })).toMatchObject({ percentile: 60 });
});

test("follows a change of sex into the other pool", async () => {
  const { user, workout } = await createPool(20);
  await insertOtherUsers(db, workout, buildRepScores(40), { sex: "male" });
  await createResult(user, workout.id, { reps: 13 });

  await saveProfile(user, { sex: "male" });

  expect(await getJson(user, "/results")).toMatchObject({ items: [{ percentile: 30 }] });
});

test("follows the community in the log, without another request by the user", async () => {
  const { user, workout } = await createPool(20);
  await createResult(user, workout.id, { reps: 13 });

  await insertOtherUsers(db, workout, Array(20).fill({ reps: 5000 }));

  expect(await getJson(user, "/results")).toMatchObject({ items: [{ percentile: 30 }] });
});

test("is exact without a refresh in a pool of under 1,000", async () => {
  const { user, workout } = await createPool(900);
  await insertOtherUsers(db, workout, Array(90).fill({ reps: 5000 }));

  expect(await createResult(user, workout.id, { reps: 496 })).toMatchObject({ percentile: 50 });
});

describe("in a pool of 1,000 or more", () => {
  test("lags behind new users until the next refresh", async () => {
    const { user, workout } = await createPool(1000);
    await insertOtherUsers(db, workout, Array(1000).fill({ reps: 5000 }));

    const { percentile } = await createResult(user, workout.id, { reps: 601 });

    expect(percentile).toBeCloseTo(60, 0);
  });

  test("is exact after a refresh", async () => {
    const { user, workout } = await createPool(1000);
    await insertOtherUsers(db, workout, Array(1000).fill({ reps: 5000 }));
    await createResult(user, workout.id, { reps: 601 });

    await runTask(db, scoreDistributionTask);

    expect(await getJson(user, "/results")).toMatchObject({ items: [{ percentile: 30 }] });
  });

  test.each([
    [5000, 100],
    [0, 0],
  ])("is bounded for %i reps, outside every stored score", async (reps, expected) => {
    const { user, workout } = await createPool(1000);

    expect(await createResult(user, workout.id, { reps })).toMatchObject({ percentile: expected });
  });

  test("charts the stored pool together with a small pool of the other sex", async () => {
    const { user, workout } = await createPool(1000);
    await insertOtherUsers(db, workout, buildRepScores(30), { sex: "male" });

    const { buckets } = await getJson(user, `/leaderboard/${workout.id}/distribution`);

    expect(sumUserCounts(buckets)).toBe(1030);
  });

  test("charts the caller's score before the next refresh", async () => {
    const { user, workout } = await createPool(1000);
    await createResult(user, workout.id, { reps: 500, rx: false });

    const { buckets, currentUserBucketIndex } = await getJson(
      user,
      `/leaderboard/${workout.id}/distribution`,
    );

    expect(buckets[currentUserBucketIndex]).toMatchObject({ rx: false, userCount: 1 });
  });
});
