import { buildResult, buildWorkout } from "@test/builders";
import type { Result, Workout } from "@/services/api/generated";
import { addCalendarDays } from "@/utils/dates";
import { buildProgressChart } from "./progressChart";

/** `record` is the newest result, and `earlierScores` go back from it a day at a time. */
function buildChart(fields: Partial<Workout>, record: Partial<Result>, ...earlierScores: Partial<Result>[]) {
  const workout = buildWorkout(fields);
  const recordResult = buildResult(workout, { performedOn: "2026-06-30", ...record });
  const earlierResults = earlierScores.map((score, index) =>
    buildResult(workout, { performedOn: addCalendarDays("2026-06-29", -index), ...score }),
  );
  const progress = buildProgressChart([recordResult, ...earlierResults], recordResult, workout, "imperial");
  return progress && { ...progress, values: progress.chart.points.map(({ value }) => value) };
}

test("puts faster times at the top", () => {
  expect(buildChart({}, { timeS: 262 }, { timeS: 298 })?.chart.isInverted).toBe(true);
});

test("leaves scaled results out of an Rx chart, and says so", () => {
  expect(buildChart({}, { timeS: 262 }, { timeS: 190, rx: false }, { timeS: 298 })).toMatchObject({
    values: [298, 262],
    caption: "Rx results only",
  });
});

test("leaves capped results out once there is a finish", () => {
  expect(buildChart({}, { timeS: 650 }, { timeS: 700 }, { isCapped: true, reps: 78 })).toMatchObject({
    values: [700, 650],
    caption: "Rx finishes only",
  });
});

test("plots the reps while the record is capped", () => {
  expect(buildChart({}, { isCapped: true, reps: 78 }, { isCapped: true, reps: 64 })?.values).toEqual([
    64, 78,
  ]);
});

test("plots loads in the user's unit", () => {
  expect(buildChart({ scoring: "load" }, { loadKg: 106.5942 }, { loadKg: 102.0583 })?.values).toEqual([
    225, 235,
  ]);
});

test("labels a point with its rounds and reps", () => {
  const progress = buildChart({ scoring: "rounds_reps" }, { rounds: 20, reps: 14 }, { rounds: 17, reps: 29 });

  expect(progress?.values.map((value) => progress.chart.formatValue(value))).toEqual(["17+29", "20+14"]);
});

test("has no chart for pass/fail", () => {
  expect(buildChart({ scoring: "pass_fail" }, { passed: true }, { passed: false })).toBeUndefined();
});

test("has no chart for a single result", () => {
  expect(buildChart({}, { timeS: 262 })).toBeUndefined();
});
