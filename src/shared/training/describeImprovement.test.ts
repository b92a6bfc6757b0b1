import { buildResult, buildWorkout } from "@test/builders";
import type { Result, Workout } from "@/services/api/generated";
import { describeImprovement } from "./describeImprovement";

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
