import type { Movement, RepUnit, Scoring } from "@/services/api/generated";
import { zSeconds } from "@/services/api/generated/zod.gen";
import { findIntervals, normalizeWorkoutText, parseSeconds } from "@/shared/training/workoutText";
import { findMovements } from "./findMovements";
import {
  DURATION_PATTERNS,
  FORMAT_TABLE,
  type PatternTable,
  REP_SCHEME_PATTERN,
  REP_UNIT_TABLE,
  REPEATED_BLOCK_PATTERN,
  SCORING_TABLES,
  SETS_PATTERN,
  TIME_CAP_PATTERNS,
} from "./workoutTextPatterns";

const MAX_HEAVY_REP_COUNT = 5;
const MAX_LIFTING_REP_COUNT = 15;
const TABATA_DURATION_S = 240;

/** A field is null, or empty, when the text does not state it or contradicts itself. */
export interface ParsedWorkout {
  scoring: Scoring | null;
  movements: string[];
  timeCapS: number | null;
  durationS: number | null;
  repUnit: RepUnit | null;
}

function getOnlyValue<Value>(values: Value[]): Value | null {
  return new Set(values).size === 1 ? (values[0] ?? null) : null;
}

function matchTable<Value extends string>(text: string, table: PatternTable<Value>): Value[] {
  return (Object.keys(table) as Value[]).filter((value) =>
    table[value]?.some((pattern) => pattern.test(text)),
  );
}

function matchTimes(text: string, patterns: RegExp[]): number[] {
  return patterns.flatMap((pattern) =>
    [...text.matchAll(pattern)].map(([, timeText = ""]) => parseSeconds(timeText)),
  );
}

function getOnlyValidTime(timesS: number[]): number | null {
  return zSeconds.safeParse(getOnlyValue(timesS)).data ?? null;
}

function isLift(movement: Movement): boolean {
  return movement.isBarbellLift || movement.domain === "strength" || movement.domain === "power";
}

/** Short or repeated sets of lifts are scored by load, and a ladder such as 21-15-9 by time. */
function inferScoringFromReps(text: string, movements: Movement[]): Scoring | null {
  const isLifting = movements.every(isLift);
  const repCounts = REP_SCHEME_PATTERN.exec(text)?.[0].split("-").map(Number);
  if (!repCounts) {
    return isLifting && SETS_PATTERN.test(text) ? "load" : null;
  }
  const maxRepCount = Math.max(...repCounts);
  if (maxRepCount <= MAX_HEAVY_REP_COUNT || new Set(repCounts).size < repCounts.length) {
    return isLifting ? "load" : null;
  }
  return isLifting && movements.length === 1 && maxRepCount <= MAX_LIFTING_REP_COUNT ? "load" : "time";
}

function findScoring(text: string, movements: Movement[]): Scoring | null {
  const scorings = [...SCORING_TABLES, FORMAT_TABLE]
    .map((table) => matchTable(text, table))
    .find((matches) => matches.length > 0);
  if (scorings) {
    return getOnlyValue(scorings);
  }
  const isEmom = findIntervals(text)?.restS === 0;
  return inferScoringFromReps(text, movements) ?? (isEmom ? "pass_fail" : null);
}

function findDuration(text: string, movementCount: number): number | null {
  const statedDurationsS = matchTimes(text.replace(REPEATED_BLOCK_PATTERN, ""), DURATION_PATTERNS);
  const intervals = findIntervals(text);
  if (statedDurationsS.length > 0 || !intervals) {
    return getOnlyValidTime(statedDurationsS);
  }
  if (intervals.roundCount !== null) {
    return getOnlyValidTime([intervals.roundCount * (intervals.workS + intervals.restS)]);
  }
  return text.includes("tabata") && movementCount === 1 ? TABATA_DURATION_S : null;
}

/** Reads a workout as athletes write it on a whiteboard. `movements` is the catalogue, whose names it returns. */
export function parseWorkoutText(text: string, movements: Movement[]): ParsedWorkout {
  const normalizedText = normalizeWorkoutText(text);
  const foundMovements = findMovements(normalizedText, movements);
  const scoring = findScoring(normalizedText, foundMovements);
  return {
    scoring,
    movements: foundMovements.map(({ name }) => name),
    timeCapS: getOnlyValidTime(matchTimes(normalizedText, TIME_CAP_PATTERNS)),
    durationS: scoring === "time" ? null : findDuration(normalizedText, foundMovements.length),
    repUnit: scoring === "reps" ? getOnlyValue(matchTable(normalizedText, REP_UNIT_TABLE)) : null,
  };
}
