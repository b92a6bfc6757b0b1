import { eq } from "drizzle-orm";
import { beforeEach, describe, expect, test } from "vitest";
import { createResult, createWorkout, getItems } from "../../../../test/requests.ts";
import { startTestServer } from "../../../../test/testServer.ts";
import {
  createResultsByNewUsers,
  insertWorkout,
  insertWorkouts,
  refreshWorkoutSearch,
} from "../../../../test/workouts.ts";
import { results } from "../../../db/schema/results.ts";
import { workouts } from "../../../db/schema/workouts.ts";

const server = await startTestServer();

describe("popular workouts", () => {
  beforeEach(async () => {
    await server.db.delete(workouts);
  });

  test("lists the workouts of at least two users, most users first", async () => {
    const user = await server.createUser();
    for (const userCount of [2, 1, 3]) {
      const workout = await createWorkout(user, { name: `By ${userCount}` });
      await createResultsByNewUsers(server, workout.id, userCount);
    }
    await refreshWorkoutSearch(server);

    expect(await getItems(user, "/workouts/popular")).toMatchObject([
      { name: "By 3", userCount: 3 },
      { name: "By 2", userCount: 2 },
    ]);
  });

  test("counts a user with several results once", async () => {
    const user = await server.createUser();
    const workout = await createWorkout(user);
    await createResult(user, workout.id, { timeS: 300 });
    await createResult(user, workout.id, { timeS: 290 });
    await createResultsByNewUsers(server, workout.id, 1);
    await refreshWorkoutSearch(server);

    expect(await getItems(user, "/workouts/popular")).toMatchObject([{ userCount: 2 }]);
  });

  test("leaves out benchmarks", async () => {
    const benchmark = await insertWorkout(server, { isBenchmark: true });
    await createResultsByNewUsers(server, benchmark.id, 2);
    await refreshWorkoutSearch(server);

    expect(await getItems(await server.createUser(), "/workouts/popular")).toEqual([]);
  });

  test.each(["/workouts/popular", "/workouts?q=once+popular"])(
    "omits from %s a workout that became private after the last refresh",
    async (path) => {
      const [author, otherUser] = await Promise.all([server.createUser(), server.createUser()]);
      const workout = await createWorkout(author, { name: "Once popular" });
      await createResultsByNewUsers(server, workout.id, 2);
      await refreshWorkoutSearch(server);
      await server.db.delete(results).where(eq(results.workoutId, workout.id));

      await author.api.patch(`/workouts/${workout.id}`).send({ visibility: "private" }).expect(200);

      expect(await getItems(otherUser, path)).toEqual([]);
    },
  );
});

describe("recent workouts", () => {
  test("lists each workout once, by the date on which it was last performed", async () => {
    const user = await server.createUser();
    const first = await createWorkout(user);
    const second = await createWorkout(user);
    await createResult(user, first.id, { timeS: 300, performedOn: "2026-06-03" });
    await createResult(user, second.id, { timeS: 300, performedOn: "2026-06-02" });
    await createResult(user, first.id, { timeS: 300, performedOn: "2026-06-01" });

    expect(await getItems(user, "/me/recent-workouts")).toMatchObject([
      { workout: { id: first.id }, lastPerformedOn: "2026-06-03" },
      { workout: { id: second.id }, lastPerformedOn: "2026-06-02" },
    ]);
  });

  test("gives the caller's PR, not the last score or another user's", async () => {
    const user = await server.createUser();
    const workout = await createWorkout(user);
    const fastest = await createResult(user, workout.id, { timeS: 362, performedOn: "2026-06-01" });
    await createResult(user, workout.id, { timeS: 400, performedOn: "2026-06-02" });
    await createResultsByNewUsers(server, workout.id, 1);

    const items = await getItems(user, "/me/recent-workouts");

    expect(items).toMatchObject([
      { personalRecord: { id: fastest.id, performedOn: "2026-06-01", timeS: 362, rx: true, isPr: true } },
    ]);
  });

  test("gives no PR for a workout that was only failed", async () => {
    const user = await server.createUser();
    const workout = await createWorkout(user, { scoring: "pass_fail" });
    await createResult(user, workout.id, { passed: false });

    expect(await getItems(user, "/me/recent-workouts")).toMatchObject([{ personalRecord: null }]);
  });

  test("keeps the last 20 workouts", async () => {
    const user = await server.createUser();
    const loggedWorkouts = await insertWorkouts(
      server,
      Array.from({ length: 21 }, () => ({})),
    );
    for (const workout of loggedWorkouts) {
      await createResult(user, workout.id, { timeS: 300 });
    }

    const items = await getItems(user, "/me/recent-workouts");

    expect(items).toMatchObject(
      loggedWorkouts
        .slice(1)
        .reverse()
        .map(({ id }) => ({ workout: { id } })),
    );
  });

  test("is empty for a user without results", async () => {
    expect(await getItems(await server.createUser(), "/me/recent-workouts")).toEqual([]);
  });
});
