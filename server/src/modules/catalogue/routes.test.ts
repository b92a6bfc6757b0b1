import { describe, expect, test } from "vitest";
import type { z } from "zod";
import { createResult, createWorkout, getItems } from "../../../test/requests.ts";
import { startTestServer } from "../../../test/testServer.ts";
import { domainEnum } from "../../db/schema/workouts.ts";
import type { workoutSchema } from "../workouts/schemas.ts";
import { getBenchmarkId } from "./benchmarks.ts";
import type { movementSchema } from "./schemas.ts";

const server = await startTestServer();
const reader = await server.createUser();

function listMovements(): Promise<z.output<typeof movementSchema>[]> {
  return getItems(reader, "/movements");
}

function listBenchmarks(): Promise<z.output<typeof workoutSchema>[]> {
  return getItems(reader, "/benchmarks");
}

async function findBenchmark(name: string) {
  return (await listBenchmarks()).find((benchmark) => benchmark.name === name);
}

function findDuplicates(values: string[]) {
  return values.filter((value, index) => values.indexOf(value) !== index);
}

describe("GET /movements", () => {
  test("lists at least 120 movements", async () => {
    expect((await listMovements()).length).toBeGreaterThanOrEqual(120);
  });

  test("gives no name or alias to two movements, ignoring case and hyphens", async () => {
    const terms = (await listMovements())
      .flatMap(({ name, aliases }) => [name, ...aliases])
      .map((term) => term.toLowerCase().replaceAll("-", " "));

    expect(findDuplicates(terms)).toEqual([]);
  });

  test.each([
    ["T2B", "Toes-to-bar"],
    ["HSPU", "Handstand push-up"],
    ["DU", "Double-under"],
    ["C2B", "Chest-to-bar pull-up"],
    ["KBS", "Kettlebell swing"],
  ])("lists %s as an alias of %s", async (alias, expectedName) => {
    const movement = (await listMovements()).find(({ aliases }) => aliases.includes(alias));

    expect(movement?.name).toBe(expectedName);
  });
});

describe("GET /benchmarks", () => {
  test("lists at least 120 benchmarks", async () => {
    expect((await listBenchmarks()).length).toBeGreaterThanOrEqual(120);
  });

  test("lists each name once", async () => {
    expect(findDuplicates((await listBenchmarks()).map(({ name }) => name))).toEqual([]);
  });

  test("omits users' workouts", async () => {
    const workout = await createWorkout(reader);

    expect((await listBenchmarks()).map(({ id }) => id)).not.toContain(workout.id);
  });

  test("orders the families from the Girls to the Open", async () => {
    const expectedNames = ["Fran", "Murph", "Back squat 1RM", "5K run", "Max pull-ups", "Open 24.1"];

    const names = (await listBenchmarks()).map(({ name }) => name);

    expect(names.filter((name) => expectedNames.includes(name))).toEqual(expectedNames);
  });

  test.each(domainEnum.enumValues)("lists at least ten benchmarks in the domain %s", async (domain) => {
    const benchmarks = (await listBenchmarks()).filter(({ domains }) => domains.includes(domain));

    expect(benchmarks.length).toBeGreaterThanOrEqual(10);
  });

  test("refers only to listed movements", async () => {
    const movementNames = new Set((await listMovements()).map(({ name }) => name));

    const referencedNames = (await listBenchmarks()).flatMap(({ movements }) => movements);

    expect(referencedNames.filter((name) => !movementNames.has(name))).toEqual([]);
  });

  test("keeps the id that installed apps have stored for Fran", async () => {
    expect((await findBenchmark("Fran"))?.id).toBe("8860f755-d0eb-50a2-a2e8-43e017cea7a9");
  });

  test("prescribes Fran for both sexes in both unit systems", async () => {
    expect((await findBenchmark("Fran"))?.prescription).toEqual({
      scheme: "21-15-9",
      lines: [
        {
          text: "Thrusters",
          rx: {
            female: { metric: "29 kg", imperial: "65 lb" },
            male: { metric: "43 kg", imperial: "95 lb" },
          },
        },
        { text: "Pull-ups" },
      ],
    });
  });

  test("uses the time cap as the duration of a capped benchmark", async () => {
    expect(await findBenchmark("Open 24.1")).toMatchObject({ timeCapS: 900, durationS: 900 });
  });

  test("expands a lift into a load benchmark for each rep count", async () => {
    expect(await findBenchmark("Deadlift 3RM")).toMatchObject({
      scoring: "load",
      description: "Heaviest set of 3",
      movements: ["Deadlift"],
    });
  });
});

describe("a benchmark's ranked limit", () => {
  test.each([
    ["Fran", { timeS: 42 }],
    ["Cindy", { rounds: 200, reps: 14 }],
    ["Snatch 1RM", { loadKg: 315 }],
    ["Fight Gone Bad", { reps: 3100 }],
  ])("saves %s with %o as unranked and not a PR", async (key, score) => {
    const result = await createResult(await server.createUser(), getBenchmarkId(key), score);

    expect(result).toMatchObject({ isRanked: false, isPr: false });
  });

  test.each([
    ["Fran", { timeS: 130 }],
    ["Cindy", { rounds: 35, reps: 14 }],
    ["Snatch 1RM", { loadKg: 225 }],
    ["Fight Gone Bad", { reps: 500 }],
  ])("saves %s with %o as a ranked PR", async (key, score) => {
    const result = await createResult(await server.createUser(), getBenchmarkId(key), score);

    expect(result).toMatchObject({ isRanked: true, isPr: true });
  });
});
