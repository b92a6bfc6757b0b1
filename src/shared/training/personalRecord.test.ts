import { buildResult, buildWorkout } from "@test/builders";
import type { Result } from "@/services/api/generated";
import { findBestAttempt } from "./personalRecord";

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
