import { beforeEach, describe, expect, test } from "vitest";
import { createWorkout } from "../../../../test/requests.ts";
import { startTestServer } from "../../../../test/testServer.ts";
import {
  createResultsByNewUsers,
  insertWorkout,
  insertWorkouts,
  refreshWorkoutSearch,
  searchWorkoutNames,
} from "../../../../test/workouts.ts";
import { workouts } from "../../../db/schema/workouts.ts";
import { seedDatabase } from "../../../seed.ts";

const server = await startTestServer();
const user = await server.createUser();
const otherUser = await server.createUser();

beforeEach(async () => {
  await server.db.delete(workouts);
  await refreshWorkoutSearch(server);
});

async function searchIdPages(q: string) {
  const pages: string[][] = [];
  for (let page = 1; page !== null;) {
    const { body } = await user.api.get("/workouts").query({ q, page }).expect(200);
    pages.push(body.items.map((workout: { id: string }) => workout.id));
    page = body.nextPage;
  }
  return pages;
}

describe("order", () => {
  test("ranks an exact name, benchmarks, own workouts, popular ones and the rest", async () => {
    await createWorkout(otherUser, { name: "Quartz" });
    await insertWorkout(server, { name: "Quartz benchmark", isBenchmark: true });
    await createWorkout(user, { name: "Quartz own" });
    await createResultsByNewUsers(
      server,
      (await createWorkout(otherUser, { name: "Quartz by three" })).id,
      3,
    );
    await createResultsByNewUsers(server, (await createWorkout(otherUser, { name: "Quartz by two" })).id, 2);
    await createWorkout(otherUser, { name: "Quartz unused" });
    await refreshWorkoutSearch(server);

    expect(await searchWorkoutNames(user, { q: "quartz" })).toEqual([
      "Quartz",
      "Quartz benchmark",
      "Quartz own",
      "Quartz by three",
      "Quartz by two",
      "Quartz unused",
    ]);
  });

  test("ranks a benchmark above a community workout of the same name", async () => {
    const benchmark = await insertWorkout(server, { name: "Basalt", isBenchmark: true });
    const copy = await createWorkout(user, { name: "Basalt" });
    await refreshWorkoutSearch(server);

    expect(await searchIdPages("basalt")).toEqual([[benchmark.id, copy.id]]);
  });

  test("ranks a match in the name above a match in the movements", async () => {
    await createWorkout(user, { name: "Zercher day" });
    await createWorkout(user, { name: "Leg day", movements: ["Zercher squat"] });

    expect(await searchWorkoutNames(user, { q: "zercher" })).toEqual(["Zercher day", "Leg day"]);
  });

  test("keeps a benchmark on the first page when many community workouts have the exact name", async () => {
    await insertWorkouts(server, [
      ...Array.from({ length: 30 }, () => ({ name: "Gneiss" })),
      { name: "Gneiss benchmark", isBenchmark: true },
    ]);
    await refreshWorkoutSearch(server);

    expect(await searchWorkoutNames(user, { q: "gneiss" })).toContain("Gneiss benchmark");
  });
});

describe("freshness and visibility", () => {
  test("finds a new public workout at once for its author and for others", async () => {
    await createWorkout(user, { name: "Sunday obsidian" });

    expect(await searchWorkoutNames(user, { q: "obsid" })).toEqual(["Sunday obsidian"]);
    expect(await searchWorkoutNames(otherUser, { q: "obsid" })).toEqual(["Sunday obsidian"]);
  });

  test("finds a private workout for its author alone", async () => {
    await createWorkout(user, { name: "Feldspar", visibility: "private" });
    await refreshWorkoutSearch(server);

    expect(await searchWorkoutNames(user, { q: "feldspar" })).toEqual(["Feldspar"]);
    expect(await searchWorkoutNames(otherUser, { q: "feldspar" })).toEqual([]);
  });

  test("finds a popular workout only by its new name after a rename", async () => {
    const workout = await createWorkout(user, { name: "Dolomite" });
    await createResultsByNewUsers(server, workout.id, 2);
    await refreshWorkoutSearch(server);

    await user.api.patch(`/workouts/${workout.id}`).send({ name: "Travertine" }).expect(200);

    expect(await searchWorkoutNames(otherUser, { q: "dolomite" })).toEqual([]);
    expect(await searchWorkoutNames(otherUser, { q: "travertine" })).toEqual(["Travertine"]);
  });

  test("does not find a deleted workout", async () => {
    const workout = await createWorkout(user, { name: "Pumice" });
    await refreshWorkoutSearch(server);

    await user.api.delete(`/workouts/${workout.id}`).expect(204);

    expect(await searchWorkoutNames(user, { q: "pumice" })).toEqual([]);
  });

  test("corrects a typo in a benchmark's name right after seeding", async () => {
    await insertWorkout(server, { name: "Malachite", isBenchmark: true });

    await seedDatabase(server.db);

    expect(await searchWorkoutNames(user, { q: "malakite" })).toEqual(["Malachite"]);
  });
});

describe("paging", () => {
  test("ends without an empty page", async () => {
    await insertWorkouts(
      server,
      Array.from({ length: 20 }, () => ({ name: "Marble run" })),
    );

    expect((await searchIdPages("marble")).map((ids) => ids.length)).toEqual([20]);
  });

  test.each(["granite", "granitte"])("returns each match of %j once across the ranks", async (q) => {
    const inserted = await insertWorkouts(
      server,
      [
        { name: "Granite" },
        { name: "Granite benchmark", isBenchmark: true },
        { name: "Granite own", authorId: user.userId },
        { name: "Granite other" },
      ].flatMap((row) => Array.from({ length: 17 }, () => row)),
    );
    await refreshWorkoutSearch(server);

    const pages = await searchIdPages(q);

    expect(pages.map((ids) => ids.length)).toEqual([20, 20, 20, 8]);
    expect(pages.flat().sort()).toEqual(inserted.map((workout) => workout.id).sort());
  });
});

test.each([{ q: "old serpen" }, { movement: "Sots press" }])(
  "%j finds a workout that is older than the 5,000 newest",
  async (query) => {
    await insertWorkout(server, {
      name: "Old serpentine",
      movements: ["Sots press"],
      createdAt: new Date(0),
    });
    await insertWorkouts(
      server,
      Array.from({ length: 5001 }, () => ({ name: "Newer" })),
    );
    await refreshWorkoutSearch(server);

    expect(await searchWorkoutNames(user, query)).toEqual(["Old serpentine"]);
  },
);

test("pages once through each match that is older than the 5,000 newest", async () => {
  const olderWorkouts = await insertWorkouts(
    server,
    Array.from({ length: 200 }, () => ({ name: "Old basalt", createdAt: new Date(0) })),
  );
  await insertWorkouts(
    server,
    Array.from({ length: 5001 }, () => ({ name: "Newer" })),
  );

  const pages = await searchIdPages("basalt");

  expect(pages.flat().sort()).toEqual(olderWorkouts.map((workout) => workout.id).sort());
});
