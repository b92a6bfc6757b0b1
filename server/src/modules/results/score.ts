import type { ResultRow } from "../../db/schema/results.ts";
import type { WorkoutRow } from "../../db/schema/workouts.ts";
import { createValidationError } from "../../http/errors.ts";
import { parseInput } from "../../http/validation.ts";
import { MAX_SECONDS } from "../workouts/schemas.ts";
import { extraRepCountSchema, type Score } from "./schemas.ts";

/** Exceeds the longest time (86,400 s) plus the most reps (10,000), which puts a capped result below every finisher. */
export const CAPPED_SCORE_OFFSET = 100_000;
export const SCORE_PER_ROUND = 1000;

const EMPTY_SCORE_FIELDS = {
  timeS: null,
  rounds: null,
  reps: null,
  loadKg: null,
  sets: null,
  passed: null,
  isCapped: false,
};

type ScoreFieldName = keyof typeof EMPTY_SCORE_FIELDS;
type ScoreInput = Partial<Pick<ResultRow, ScoreFieldName>>;
type ScoringRules = Pick<WorkoutRow, "scoring" | "timeCapS" | "maxRankedScoreNorm">;

export type ScoreColumns = Pick<ResultRow, ScoreFieldName | "scoreNorm" | "isRanked">;

function requireField<Value>(name: ScoreFieldName, value: Value | null | undefined): Value {
  if (value === null || value === undefined) {
    throw createValidationError({ [name]: ["Required for the scoring of this workout"] });
  }
  return value;
}

function readScoreFields(workout: ScoringRules, input: ScoreInput): ScoreInput & { scoreNorm: number } {
  switch (workout.scoring) {
    case "time": {
      if (input.isCapped) {
        const reps = requireField("reps", input.reps);
        return { isCapped: true, reps, scoreNorm: reps - CAPPED_SCORE_OFFSET };
      }
      const timeS = requireField("timeS", input.timeS);
      return { timeS, scoreNorm: -timeS };
    }
    case "rounds_reps": {
      const rounds = requireField("rounds", input.rounds);
      const reps = parseInput(extraRepCountSchema, input.reps ?? 0, "reps");
      return { rounds, reps, scoreNorm: rounds * SCORE_PER_ROUND + reps };
    }
    case "reps": {
      const reps = requireField("reps", input.reps);
      return { reps, scoreNorm: reps };
    }
    case "load": {
      const loadKg = input.sets
        ? Math.max(...input.sets.map((set) => set.loadKg))
        : requireField("loadKg", input.loadKg);
      return { loadKg, sets: input.sets ?? null, scoreNorm: loadKg };
    }
    case "pass_fail": {
      const passed = requireField("passed", input.passed);
      return { passed, scoreNorm: passed ? 1 : 0 };
    }
  }
}

/**
 * Validates `input` against the workout's scoring and returns every score column. A higher `scoreNorm` is better.
 * A result that `wasCapped` may stay capped, even if the workout's cap has been removed since.
 */
export function computeScore(
  workout: ScoringRules,
  input: ScoreInput,
  { wasCapped = false } = {},
): ScoreColumns {
  const fields = readScoreFields(workout, input);
  for (const name of Object.keys(EMPTY_SCORE_FIELDS) as ScoreFieldName[]) {
    const isSet = input[name] !== undefined && input[name] !== EMPTY_SCORE_FIELDS[name];
    if (isSet && !(name in fields)) {
      throw createValidationError({ [name]: ["Does not apply to the scoring of this result"] });
    }
  }
  if (fields.isCapped && !wasCapped && workout.timeCapS === null) {
    throw createValidationError({ isCapped: ["Requires a workout with timeCapS"] });
  }
  const isRanked = workout.maxRankedScoreNorm === null || fields.scoreNorm <= workout.maxRankedScoreNorm;
  return { ...EMPTY_SCORE_FIELDS, ...fields, isRanked };
}

/** The inverse of `computeScore`: the score fields that a `scoreNorm` stands for. */
export function decodeScoreNorm(scoring: WorkoutRow["scoring"], scoreNorm: number): Score {
  switch (scoring) {
    case "time":
      return scoreNorm >= -MAX_SECONDS
        ? { ...EMPTY_SCORE_FIELDS, timeS: -scoreNorm }
        : { ...EMPTY_SCORE_FIELDS, isCapped: true, reps: scoreNorm + CAPPED_SCORE_OFFSET };
    case "rounds_reps":
      return {
        ...EMPTY_SCORE_FIELDS,
        rounds: Math.floor(scoreNorm / SCORE_PER_ROUND),
        reps: scoreNorm % SCORE_PER_ROUND,
      };
    case "reps":
      return { ...EMPTY_SCORE_FIELDS, reps: scoreNorm };
    case "load":
      return { ...EMPTY_SCORE_FIELDS, loadKg: scoreNorm };
    case "pass_fail":
      return { ...EMPTY_SCORE_FIELDS, passed: scoreNorm === 1 };
  }
}
