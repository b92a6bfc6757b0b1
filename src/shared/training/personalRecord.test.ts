import { buildResult, buildWorkout } from "@test/builders";
import type { Result, Workout } from "@/services/api/generated";
import { describeImprovement } from "./describeImprovement";
import { findBestAttempt } from "./personalRecord";
import { describeSets } from "./setGroups";

const workout = buildWorkout({ maxRankedScoreNorm: -80 });

test.each<[string, Partial<Result>, Partial<Result>]>([
  ["a faster time beats a slower one", { timeS: 262 }, { timeS: 298 }],
  ["Rx beats a faster scaled time", { timeS: 272 }, { timeS: 190, rx: false }],
  ["the slowest finish beats the most capped reps", { timeS: 86_400 }, { isCapped: true, reps: 10_000 }],
  ["the earlier day wins a tie", { timeS: 262, performedOn: "2026-01-01" }, { timeS: 262 }],
  ["a ranked time beats an implausible one", { timeS: 80 }, { timeS: 79 }],
])("%s", (_title, better, worse) => {
  const attempts = [buildResult(workout, worse), buildResult(workout, better)];

  expect(findBestAttempt(attempts, workout)).toBe(attempts[1]);
});

test("a failed attempt is never the best", () => {
  const emom = buildWorkout({ scoring: "pass_fail" });

  expect(findBestAttempt([buildResult(emom, { passed: false })], emom)).toBeUndefined();
});

test("a rejected result is never the best", () => {
  const attempt = { ...buildResult(workout, { timeS: 262 }), syncStatus: "rejected" as const };

  expect(findBestAttempt([attempt], workout)).toBeUndefined();
});

const ROUNDS = { scoring: "rounds_reps" } as const;

test.each<[string, Partial<Workout>, Partial<Result>, Partial<Result>]>([
  ["0:36 faster", {}, { timeS: 262 }, { timeS: 298 }],
  ["14 reps more", {}, { isCapped: true, reps: 78 }, { isCapped: true, reps: 64 }],
  ["First finish inside the cap", {}, { timeS: 700 }, { isCapped: true, reps: 64 }],
  ["First time Rx", {}, { timeS: 300 }, { timeS: 190, rx: false }],
  ["10 lb heavier", { scoring: "load" }, { loadKg: 106.5942 }, { loadKg: 102.0583 }],
  ["12 cal more", { scoring: "reps", repUnit: "calories" }, { reps: 142 }, { reps: 130 }],
  ["1 rep more", ROUNDS, { rounds: 20, reps: 15 }, { rounds: 20, reps: 14 }],
  ["3 rounds more", ROUNDS, { rounds: 20, reps: 14 }, { rounds: 17, reps: 14 }],
  ["Over 2 rounds more", ROUNDS, { rounds: 20, reps: 2 }, { rounds: 17, reps: 14 }],
  ["Further", ROUNDS, { rounds: 18, reps: 2 }, { rounds: 17, reps: 14 }],
])("describes an improvement as %j", (expectedText, overrides, score, previousScore) => {
  const scoredWorkout = buildWorkout(overrides);
  const attempt = buildResult(scoredWorkout, score);
  const previous = buildResult(scoredWorkout, previousScore);

  expect(describeImprovement(attempt, previous, scoredWorkout, "imperial")?.text).toBe(expectedText);
});

test("describes consecutive equal sets as one group", () => {
  const sets = [
    { reps: 5, loadKg: 80 },
    { reps: 3, loadKg: 92.5 },
    { reps: 3, loadKg: 92.5 },
  ];

  expect(describeSets(sets, "metric")).toBe("1×5 at 80 kg, 2×3 at 92.5 kg");
});
