import { buildResult, buildWorkout, SAMPLE_USER_ID } from "@test/builders";
import { mockApi } from "@test/mockApi";
import { startUserData } from "@test/userData";
import * as fc from "fast-check";
import type { Result, Workout } from "@/services/api/generated";
import { getRejectedItems } from "./queueItem";
import type { UserData } from "./userData";

const FAULTS = [
  { drop: "request" },
  { drop: "response" },
  { status: 500 },
  { status: 429, code: "rate_limited" },
  { status: 422, code: "validation_failed" },
  { delayMs: 5 },
] as const;

const stepArbitrary = fc.record({
  type: fc.constantFrom(
    "createWorkout",
    "renameWorkout",
    "deleteWorkout",
    "createResult",
    "createResult",
    "editResult",
    "editResult",
    "deleteResult",
    "deleteResultAndUndo",
    "addFault",
    "addFault",
    "expireToken",
    "waitForReplay",
    "restart",
  ),
  index: fc.nat(100),
  value: fc.integer({ min: 1, max: 9999 }),
});

type Step = typeof stepArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

interface Model {
  userData: UserData;
  workouts: Map<string, Workout>;
  results: Map<string, Result>;
}

function pickItem<Item>(items: Iterable<Item>, index: number) {
  const list = [...items];
  return list[index % list.length];
}

async function runStep(model: Model, { type, index, value }: Step) {
  const { queue, replay } = model.userData;
  const workout = pickItem(model.workouts.values(), index);
  const result = pickItem(model.results.values(), index);

  if (type === "createWorkout" || (type === "renameWorkout" && workout)) {
    const row = {
      ...(type === "renameWorkout" && workout ? workout : buildWorkout()),
      name: `Workout ${value}`,
    };
    model.workouts.set(row.id, row);
    await (type === "createWorkout" ? queue.createRow : queue.updateRow)("workout", row);
  } else if (type === "deleteWorkout" && workout) {
    model.workouts.delete(workout.id);
    model.results = new Map([...model.results].filter(([, row]) => row.workoutId !== workout.id));
    await queue.deleteRow("workout", workout);
  } else if (type === "createResult" && workout) {
    const row = buildResult(workout, { timeS: value });
    model.results.set(row.id, row);
    await queue.createRow("result", row);
  } else if (type === "editResult" && result) {
    model.results.set(result.id, { ...result, timeS: value });
    await queue.updateRow("result", { ...result, timeS: value });
  } else if (type === "deleteResult" && result) {
    model.results.delete(result.id);
    await queue.deleteRowWithUndo("result", result);
  } else if (type === "deleteResultAndUndo" && result) {
    await queue.deleteRowWithUndo("result", result);
    await queue.undoDelete();
  } else if (type === "addFault") {
    mockApi.faults.push({ ...pickItem(FAULTS, index), count: (value % 3) + 1 });
  } else if (type === "expireToken") {
    mockApi.store.tokenGeneration += 1;
  } else if (type === "waitForReplay") {
    await replay.run();
  } else if (type === "restart") {
    model.userData = await startUserData();
  }
}

/** Restarts on a healthy network, and presses Retry on whatever needs attention. */
async function drainQueue() {
  mockApi.faults = [];
  const { queue, replay } = await startUserData();
  await replay.run();
  for (const item of getRejectedItems(queue.store.getState().items)) {
    await queue.retryRow(item.row.id);
  }
  await replay.run();
  return queue.store.getState().items;
}

function summarizeRows(workouts: Iterable<Workout>, results: Iterable<Result>) {
  return [
    ...[...workouts].map(({ id, name }) => `${id} ${name}`),
    ...[...results].map(({ id, timeS }) => `${id} ${timeS}`),
  ].sort();
}

test("the server ends with exactly the expected rows after any mix of changes, faults and restarts", async () => {
  const property = fc.asyncProperty(
    fc.array(stepArbitrary, { minLength: 10, maxLength: 50, size: "max" }),
    async (steps) => {
      mockApi.reset();
      const model: Model = { userData: await startUserData(), workouts: new Map(), results: new Map() };

      for (const step of steps) {
        await runStep(model, step);
      }
      const remainingItems = await drainQueue();

      const { workouts, results } = mockApi.store;
      expect(remainingItems).toEqual([]);
      expect(summarizeRows(workouts.list(SAMPLE_USER_ID), results.list(SAMPLE_USER_ID))).toEqual(
        summarizeRows(model.workouts.values(), model.results.values()),
      );
    },
  );

  await fc.assert(property, { seed: 20270110, numRuns: 150, endOnFailure: true });
});
