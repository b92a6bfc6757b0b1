import { describe, expect, test } from "vitest";
import { buildResultInput, getDateDaysAgo } from "../../../test/builders.ts";
import { createResult, createWorkout, getAllPages, getItems } from "../../../test/requests.ts";
import { startTestServer } from "../../../test/testServer.ts";
import { insertWorkout } from "../../../test/workouts.ts";
import { results } from "../../db/schema/results.ts";
import type { WorkoutInput } from "../workouts/schemas.ts";
import { resultChangesSchema, type ResultInput } from "./schemas.ts";
import { computeScore } from "./score.ts";

const KG_PER_LB = 0.45359237;

const server = await startTestServer();
const user = await server.createUser();

function listResults(workoutId: string) {
  return getItems(user, `/workouts/${workoutId}/results`);
}

describe("reading back", () => {
  const fiveByFive = Array.from({ length: 5 }, () => ({ reps: 5, loadKg: 102.0583 }));

  test.each<[string, Partial<WorkoutInput>, Partial<ResultInput>, number]>([
    ["Fran in 4:22", { scoring: "time" }, { timeS: 262 }, -262],
    ["Murph in 1:02:30", { scoring: "time" }, { timeS: 3750, notes: "Vest 🦺\nHot" }, -3750],
    ["78 reps at a 12:00 cap", { timeCapS: 720 }, { isCapped: true, reps: 78 }, -99_922],
    ["Cindy 20+14", { scoring: "rounds_reps" }, { rounds: 20, reps: 14 }, 20_014],
    ["20 rounds without extra reps", { scoring: "rounds_reps" }, { rounds: 20 }, 20_000],
    ["5×5 at 225 lb", { scoring: "load" }, { sets: fiveByFive }, 102.0583],
    ["142 cal", { scoring: "reps", repUnit: "calories" }, { reps: 142 }, 142],
    ["a passed EMOM", { scoring: "pass_fail" }, { passed: true }, 1],
    ["yesterday's class", {}, { timeS: 600, rx: false, performedOn: getDateDaysAgo(1) }, -600],
    ["the longest time", {}, { timeS: 86_400 }, -86_400],
    ["the most rounds", { scoring: "rounds_reps" }, { rounds: 10_000, reps: 999 }, 10_000_999],
    ["zero reps", { scoring: "reps" }, { reps: 0 }, 0],
    ["the heaviest load", { scoring: "load" }, { loadKg: 500 }, 500],
  ])("stores %s as sent, with its scoreNorm", async (_name, workoutFields, score, scoreNorm) => {
    const workout = await createWorkout(user, workoutFields);

    await createResult(user, workout.id, score);

    expect(await listResults(workout.id)).toMatchObject([{ ...score, scoreNorm, workout }]);
  });

  test("scores sets by the heaviest one", async () => {
    const workout = await createWorkout(user, { scoring: "load" });

    const result = await createResult(user, workout.id, {
      sets: [100, 110, 90].map((loadKg) => ({ reps: 3, loadKg })),
    });

    expect(result).toMatchObject({ loadKg: 110, scoreNorm: 110 });
  });

  test("keeps every half pound from 0.5 to 1,102 lb", async () => {
    const newUser = await server.createUser();
    const workout = await createWorkout(newUser, { scoring: "load" });
    const expectedPounds = Array.from({ length: 2204 }, (_, index) => (index + 1) / 2);
    // One insert of the columns that a request would write, since 2,204 requests are slow.
    await server.db.insert(results).values(
      expectedPounds.map((pounds) => ({
        ...buildResultInput(workout.id),
        ...computeScore(workout, resultChangesSchema.parse({ loadKg: pounds * KG_PER_LB })),
        userId: newUser.userId,
      })),
    );

    const { items } = await getAllPages(newUser, `/workouts/${workout.id}/results`);
    const actualPounds: number[] = items.map(({ loadKg }: { loadKg: number }) =>
      Number((loadKg / KG_PER_LB).toFixed(2)),
    );

    expect(actualPounds.sort((first, second) => first - second)).toEqual(expectedPounds);
  });
});

describe("order", () => {
  test.each<[string, Partial<WorkoutInput>, Partial<ResultInput>, Partial<ResultInput>]>([
    ["Rx 4:22 above a scaled 3:10", {}, { timeS: 190, rx: false }, { timeS: 262 }],
    [
      "the slowest finish above a capped result",
      { timeCapS: 86_400 },
      { isCapped: true, reps: 10_000 },
      { timeS: 86_400 },
    ],
    [
      "more reps at the cap above fewer",
      { timeCapS: 720 },
      { isCapped: true, reps: 77 },
      { isCapped: true, reps: 78 },
    ],
    ["21+0 above 20+999", { scoring: "rounds_reps" }, { rounds: 20, reps: 999 }, { rounds: 21 }],
    ["more reps above fewer", { scoring: "reps" }, { reps: 141 }, { reps: 142 }],
    ["225 lb above 102 kg", { scoring: "load" }, { loadKg: 102 }, { loadKg: 225 * KG_PER_LB }],
    ["a passed EMOM above a failed one", { scoring: "pass_fail" }, { passed: false }, { passed: true }],
  ])("ranks %s", async (_name, workoutFields, worseScore, betterScore) => {
    const workout = await createWorkout(user, workoutFields);
    const worse = await createResult(user, workout.id, { ...worseScore, performedOn: getDateDaysAgo(1) });

    const better = await createResult(user, workout.id, betterScore);

    expect(await listResults(workout.id)).toMatchObject([
      { id: better.id, isPr: true },
      { id: worse.id, isPr: false },
    ]);
  });

  test.each([
    [42, false],
    [90, true],
  ])("with a limit of 1:30, a time of %i s is ranked and a PR: %s", async (timeS, isRanked) => {
    const { id } = await insertWorkout(server, { isBenchmark: true, maxRankedScoreNorm: -90 });

    expect(await createResult(user, id, { timeS })).toMatchObject({ isRanked, isPr: isRanked });
  });
});

describe("editing", () => {
  test("moves the PR to last week's result when its typo is corrected", async () => {
    const workout = await createWorkout(user);
    const lastWeek = await createResult(user, workout.id, { timeS: 862, performedOn: getDateDaysAgo(7) });
    await createResult(user, workout.id, { timeS: 272 });

    await user.api.patch(`/results/${lastWeek.id}`).send({ timeS: 262 }).expect(200);

    expect(await listResults(workout.id)).toMatchObject([
      { timeS: 272, isPr: false },
      { timeS: 262, isPr: true },
    ]);
  });

  test("turns a finished result into a capped one", async () => {
    const workout = await createWorkout(user, { timeCapS: 720 });
    const result = await createResult(user, workout.id, { timeS: 700 });
    const changes = { timeS: null, isCapped: true, reps: 78 };

    const { body } = await user.api.patch(`/results/${result.id}`).send(changes).expect(200);

    expect(body).toMatchObject({ ...changes, scoreNorm: -99_922 });
  });

  test("rejects a new load that the stored sets would override", async () => {
    const workout = await createWorkout(user, { scoring: "load" });
    const result = await createResult(user, workout.id, { sets: [{ reps: 3, loadKg: 100 }] });

    const response = await user.api.patch(`/results/${result.id}`).send({ loadKg: 120 }).expect(422);

    expect(Object.keys(response.body.fieldErrors)).toEqual(["loadKg"]);
  });

  test("keeps a capped result editable after the workout's cap was removed", async () => {
    const workout = await createWorkout(user, { timeCapS: 720 });
    const result = await createResult(user, workout.id, { isCapped: true, reps: 78 });
    await user.api.patch(`/workouts/${workout.id}`).send({ timeCapS: null }).expect(200);

    const { body } = await user.api.patch(`/results/${result.id}`).send({ notes: "Grip" }).expect(200);

    expect(body).toMatchObject({ isCapped: true, reps: 78, notes: "Grip" });
  });

  test("rejects an edit that caps a result on a workout without a cap", async () => {
    const result = await createResult(user, (await createWorkout(user)).id, { timeS: 700 });
    const changes = { timeS: null, isCapped: true, reps: 78 };

    const { body } = await user.api.patch(`/results/${result.id}`).send(changes).expect(422);

    expect(Object.keys(body.fieldErrors)).toEqual(["isCapped"]);
  });
});

test.each<[WorkoutInput["scoring"], object, string]>([
  ["time", {}, "timeS"],
  ["time", { timeS: 0 }, "timeS"],
  ["time", { timeS: 86_401 }, "timeS"],
  ["time", { timeS: 262.5 }, "timeS"],
  ["time", { timeS: "4:22" }, "timeS"],
  ["time", { timeS: 262, loadKg: 40 }, "loadKg"],
  ["time", { isCapped: true }, "reps"],
  ["time", { isCapped: true, reps: 78 }, "isCapped"],
  ["time", { timeS: 262, notes: "x".repeat(501) }, "notes"],
  ["time", { timeS: 262, rx: undefined }, "rx"],
  ["rounds_reps", { reps: 14 }, "rounds"],
  ["rounds_reps", { rounds: 20, reps: 1000 }, "reps"],
  ["reps", { reps: -1 }, "reps"],
  ["reps", { reps: 10_001 }, "reps"],
  ["load", { loadKg: -0.5 }, "loadKg"],
  ["load", { loadKg: 1102.5 * KG_PER_LB }, "loadKg"],
  ["load", { sets: [] }, "sets"],
  ["load", { sets: [{ reps: 0, loadKg: 100 }] }, "sets.0.reps"],
  ["pass_fail", {}, "passed"],
])("rejects an invalid %s result (%#) and saves nothing", async (scoring, score, field) => {
  const workout = await createWorkout(user, { scoring });

  const { body } = await user.api.post("/results").send(buildResultInput(workout.id, score)).expect(422);

  expect(Object.keys(body.fieldErrors)).toEqual([field]);
  expect(await listResults(workout.id)).toEqual([]);
});
