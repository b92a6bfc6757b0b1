import type { Athlete } from "./athletes.ts";
import type { Random } from "./random.ts";
import { buildResult, type ModelledWorkout, modelScore, needsScaling, type NewResult } from "./scoreModel.ts";

/** A little over a year, so that some results have expired. */
const HISTORY_DAY_COUNT = 400;
const RETEST_PROBABILITY = 0.1;

/** Scaling makes a workout easier by this many standard deviations. */
const SCALING_ADVANTAGE = 1.3;

function generateAttempts(random: Random, athlete: Athlete, model: ModelledWorkout): NewResult[] {
  const rx = !needsScaling(athlete, model.workout);
  const form = 0.35 * random.drawNormal() + (rx ? 0 : SCALING_ADVANTAGE);
  const daysAgo = random.drawInteger(0, HISTORY_DAY_COUNT);
  const attempts = [{ daysAgo, form }];
  if (random.drawBoolean(RETEST_PROBABILITY)) {
    attempts.push({ daysAgo: daysAgo + random.drawInteger(60, 200), form: form - 0.3 });
  }
  return attempts.map((attempt) =>
    buildResult(athlete, model.workout, attempt.daysAgo, { ...modelScore(athlete, model, attempt.form), rx }),
  );
}

export function generateCommunityResults(
  random: Random,
  athletes: Athlete[],
  models: ModelledWorkout[],
): NewResult[] {
  return athletes.flatMap((athlete) =>
    models
      .filter((model) => random.drawBoolean(model.popularity))
      .flatMap((model) => generateAttempts(random, athlete, model)),
  );
}
