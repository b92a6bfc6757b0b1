import type { results } from "../../src/db/schema/results.ts";
import type { WorkoutRow } from "../../src/db/schema/workouts.ts";
import type { ResultChanges } from "../../src/modules/results/schemas.ts";
import { computeScore } from "../../src/modules/results/score.ts";
import type { ModelledUser } from "./modelledUsers.ts";
import { createDemoId, getDateDaysAgo } from "./random.ts";

export const KG_PER_POUND = 0.45359237;

const DEFAULT_ROUND_REP_COUNT = 20;
const DEFAULT_TOTAL_REP_COUNT = 150;

export type NewResult = typeof results.$inferInsert;

export interface ScoreModel {
  /** The median score of women and of men, in seconds, rounds, reps or kilograms. For pass/fail, 1 passes. */
  medians: [female: number, male: number];
  /** The standard deviation as a share of the median. */
  spread: number;
  /** The share of all users who have logged the workout. */
  popularity: number;
  /** The reps in one round, or in the whole of a workout with a time cap. */
  repCount?: number;
}

export interface ModelledWorkout extends ScoreModel {
  workout: WorkoutRow;
}

/** Rounds to what the user's plates allow. */
export function roundLoad(loadKg: number, units: ModelledUser["units"]): number {
  const incrementKg = units === "imperial" ? 5 * KG_PER_POUND : 2.5;
  return Math.max(1, Math.round(loadKg / incrementKg)) * incrementKg;
}

function getAbility({ abilities }: ModelledUser, { domains }: WorkoutRow): number {
  return domains.reduce((sum, domain) => sum + abilities[domain] / domains.length, 0);
}

/** Users far below the average scale a workout that has prescribed loads or skills. */
export function needsScaling(user: ModelledUser, workout: WorkoutRow): boolean {
  return workout.movements.length > 1 && getAbility(user, workout) < -1.4;
}

/** Returns the user's score on a day when they are `abilityOffset` standard deviations above their ability. */
export function modelScore(user: ModelledUser, model: ModelledWorkout, abilityOffset: number): ResultChanges {
  const {
    workout,
    medians,
    spread,
    repCount = workout.timeCapS === null ? DEFAULT_ROUND_REP_COUNT : DEFAULT_TOTAL_REP_COUNT,
  } = model;
  const median = medians[user.sex === "female" ? 0 : 1];
  // The limit keeps the best generated scores within human reach.
  const performance = 3.5 * Math.tanh((1.1 * getAbility(user, workout) + abilityOffset) / 3.5);
  const amount = median * Math.max(0.05, 1 + spread * performance);
  switch (workout.scoring) {
    case "time": {
      const timeS = Math.round(median * Math.exp(-spread * performance));
      return workout.timeCapS !== null && timeS > workout.timeCapS
        ? { isCapped: true, reps: Math.floor((repCount * workout.timeCapS) / timeS) }
        : { timeS };
    }
    case "rounds_reps":
      return { rounds: Math.floor(amount), reps: Math.floor((amount % 1) * repCount) };
    case "reps":
      return { reps: Math.round(amount) };
    case "load":
      return { loadKg: roundLoad(amount, user.units) };
    case "pass_fail":
      return { passed: amount >= 1 };
  }
}

export function buildResult(
  user: ModelledUser,
  workout: WorkoutRow,
  daysAgo: number,
  fields: ResultChanges,
): NewResult {
  return {
    id: createDemoId(`${user.id} ${workout.id} ${daysAgo}`),
    userId: user.id,
    workoutId: workout.id,
    performedOn: getDateDaysAgo(daysAgo),
    rx: true,
    ...fields,
    ...computeScore(workout, fields),
  };
}
