import type { ResultChanges } from "../../src/modules/results/schemas.ts";
import { computeScore } from "../../src/modules/results/score.ts";
import type { Random } from "../demo/random.ts";
import { getHistoryDate, HISTORY_DAY_COUNT } from "./dates.ts";
import { getId } from "./ids.ts";
import type { Row } from "./jobs.ts";
import { RESULTS_PER_USER, type Sizes, LONGEST_HISTORY_USER_INDEX, WORKOUTS_PER_USER } from "./sizes.ts";
import { isFemale } from "./users.ts";
import { drawZipfIndex, drawZipfItem, getItem } from "./words.ts";
import { getScoredWorkout, isPrivate, PASS_FAIL_WORKOUT_INDEX, type ScoredWorkout } from "./workouts.ts";

const LONGEST_HISTORY_RESULT_COUNT = 5000;
const ACTIVE_USER_SHARE = 0.4;

/** `performance` is the distance from the average in standard deviations. */
export function createScore({ scoring }: Pick<ScoredWorkout, "scoring">, performance: number): ResultChanges {
  const ratio = Math.exp(0.9 * Math.tanh(performance / 3));
  switch (scoring) {
    case "time":
      return { timeS: Math.round(480 / ratio) };
    case "rounds_reps":
      return { rounds: Math.floor(9 * ratio), reps: Math.floor(((9 * ratio) % 1) * 30) };
    case "reps":
      return { reps: Math.round(90 * ratio) };
    case "load":
      return { loadKg: 2.5 * Math.round(32 * ratio) };
    case "pass_fail":
      return { passed: performance > -0.5 };
  }
}

export function drawPublicWorkout(random: Random, sizes: Sizes): ScoredWorkout {
  const workoutIndex = drawZipfIndex(random, sizes.workoutCount, 50);
  return getScoredWorkout(isPrivate(workoutIndex) ? workoutIndex - 1 : workoutIndex);
}

/** A fifth are benchmarks, a fifth are the user's own, and the rest follow Zipf's law over all community workouts. */
function drawWorkout(
  random: Random,
  sizes: Sizes,
  benchmarks: ScoredWorkout[],
  userIndex: number,
): ScoredWorkout {
  if (random.drawBoolean(0.2)) {
    return drawZipfItem(random, benchmarks, 20);
  }
  if (random.drawBoolean(0.25)) {
    return getScoredWorkout(userIndex + sizes.userCount * random.drawInteger(0, WORKOUTS_PER_USER - 1));
  }
  return drawPublicWorkout(random, sizes);
}

/** Every second user is on the leaderboard of `benchmarks[0]`, and every fifth on the pass/fail one. */
function drawWorkouts(
  random: Random,
  sizes: Sizes,
  [largestBenchmark, ...otherBenchmarks]: ScoredWorkout[],
  userIndex: number,
): ScoredWorkout[] {
  // The mean of this log-normal distribution is RESULTS_PER_USER.
  const drawnCount = Math.min(1000, Math.ceil(RESULTS_PER_USER * Math.exp(random.drawNormal() - 0.5)));
  const resultCount = userIndex === LONGEST_HISTORY_USER_INDEX ? LONGEST_HISTORY_RESULT_COUNT : drawnCount;
  const workouts: ScoredWorkout[] = [];
  if (largestBenchmark && userIndex % 2 === 0) {
    workouts.push(...Array<ScoredWorkout>(Math.ceil(resultCount / 20)).fill(largestBenchmark));
  }
  if (userIndex % 5 === 0) {
    workouts.push(getScoredWorkout(PASS_FAIL_WORKOUT_INDEX));
  }
  while (workouts.length < resultCount) {
    workouts.push(drawWorkout(random, sizes, otherBenchmarks, userIndex));
  }
  return workouts;
}

export function generateResults(
  random: Random,
  sizes: Sizes,
  benchmarks: ScoredWorkout[],
  userIndex: number,
): Row[] {
  const userId = getId("user", userIndex);
  const ability = 0.85 * random.drawNormal() + (isFemale(userIndex) ? -0.3 : 0.3);
  const workouts = drawWorkouts(random, sizes, benchmarks, userIndex);
  const activeDayCount = Math.min(HISTORY_DAY_COUNT, 30 + 5 * workouts.length);
  const lastDaysAgo = random.drawBoolean(ACTIVE_USER_SHARE)
    ? 0
    : random.drawInteger(0, HISTORY_DAY_COUNT - activeDayCount);
  return workouts.map((workout, index) => {
    const score = computeScore(workout, createScore(workout, ability + 0.5 * random.drawNormal()));
    const performedOn = getHistoryDate(lastDaysAgo + random.drawInteger(0, activeDayCount - 1));
    return {
      id: getId("result", userIndex * LONGEST_HISTORY_RESULT_COUNT + index),
      user_id: userId,
      workout_id: workout.id,
      performed_on: performedOn,
      time_s: score.timeS,
      rounds: score.rounds,
      reps: score.reps,
      load_kg: score.loadKg,
      passed: score.passed,
      rx: random.drawBoolean(0.75),
      notes: random.drawBoolean(0.1) ? getItem(["Unbroken", "Paced the first round badly"], index) : "",
      score_norm: score.scoreNorm,
      is_ranked: score.isRanked,
      created_at: performedOn,
    };
  });
}
