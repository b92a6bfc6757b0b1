import type { movements, WorkoutRow } from "../../src/db/schema/workouts.ts";
import type { Random } from "../demo/random.ts";
import { getHistoryDate, HISTORY_DAY_COUNT } from "./dates.ts";
import { getId, hashInteger } from "./ids.ts";
import type { Row } from "./jobs.ts";
import type { Sizes } from "./sizes.ts";
import { drawZipfIndex, drawZipfItem, getItem, getProperName } from "./words.ts";

export type Movement = typeof movements.$inferSelect;
export type ScoredWorkout = Pick<WorkoutRow, "id" | "scoring" | "timeCapS" | "maxRankedScoreNorm">;

/** The most popular community workout, whose leaderboard is almost all ties. */
export const PASS_FAIL_WORKOUT_INDEX = 0;

const PROPER_NAME_COUNT = 300_000;

const SCORINGS = ["time", "rounds_reps", "time", "load", "time", "reps", "rounds_reps"] as const;

const HEADINGS_BY_SCORING = {
  time: ["For time", "Chipper", "Triplet", "Couplet", "Ladder", "Sprint"],
  rounds_reps: ["AMRAP", "Grinder"],
  reps: ["Tabata", "Max reps", "Intervals"],
  load: ["Heavy", "Complex", "Strength"],
  pass_fail: ["EMOM", "Challenge"],
};

/** From most to least frequent. */
export const NAME_WORDS =
  `WOD Monday Tuesday Wednesday Thursday Friday Saturday Sunday partner team day morning metcon home garage engine
  open prep hero birthday lunch benchmark test burner death hotel travel quick long heavy light leg core grip summer winter
  holiday christmas thanksgiving memorial throwdown qualifier final comp masters teen beginner sweat fire iron steel beast
  savage storm thunder hell pain fun dirty nasty filthy little big triple double midnight sunrise beach park track hill
  mountain river bear wolf tiger dragon viking spartan warrior ninja zombie turkey pumpkin rocket hammer anvil`.split(
    /\s+/,
  );

/** The attributes that results depend on follow from the index, so that generating a result needs no lookup. */
export function getScoredWorkout(workoutIndex: number): ScoredWorkout {
  const hash = hashInteger(workoutIndex);
  const isPassFail = workoutIndex === PASS_FAIL_WORKOUT_INDEX || hash % 31 === 0;
  const scoring = isPassFail ? "pass_fail" : getItem(SCORINGS, hash);
  return { id: getId("workout", workoutIndex), scoring, timeCapS: null, maxRankedScoreNorm: null };
}

export function isPrivate(workoutIndex: number): boolean {
  return workoutIndex % 23 === 22;
}

function getAuthorIndex(sizes: Sizes, workoutIndex: number): number {
  return workoutIndex % sizes.userCount;
}

/** The most common movements first, then the others in a fixed arbitrary order. */
export function sortByPopularity(allMovements: Movement[]): Movement[] {
  const commonNames = ["Burpee", "Pull-up", "Run", "Row", "Deadlift", "Thruster", "Wall ball", "Box jump"];
  return allMovements
    .map((movement, index) => ({
      movement,
      rank: commonNames.includes(movement.name) ? commonNames.indexOf(movement.name) : hashInteger(index + 1),
    }))
    .sort((first, second) => first.rank - second.rank)
    .map(({ movement }) => movement);
}

export function drawProperName(random: Random): string {
  return getProperName(drawZipfIndex(random, PROPER_NAME_COUNT, 50));
}

function drawName(random: Random, heading: string, movementNames: string[], createdOn: string): string {
  const drawWord = (): string => drawZipfItem(random, NAME_WORDS, 8);
  return random.drawItem([
    () => `${heading} ${random.drawInteger(3, 30)}: ${movementNames.slice(0, 2).join(", ")}`,
    () => `${drawWord()} ${heading.toLowerCase()}`,
    () => `${drawWord()} ${drawWord()}`,
    () => `${drawProperName(random)} ${drawWord()}`,
    () => `${drawProperName(random)} ${createdOn}`,
    () => drawProperName(random),
  ])();
}

function formatArray(values: string[]): string {
  return `{${values.map((value) => `"${value}"`).join(",")}}`;
}

export function generateWorkout(
  random: Random,
  sizes: Sizes,
  allMovements: Movement[],
  workoutIndex: number,
): Row {
  const { id, scoring } = getScoredWorkout(workoutIndex);
  const movementCount = scoring === "load" ? 1 : random.drawInteger(2, 4);
  const chosen = [
    ...new Set(Array.from({ length: movementCount }, () => drawZipfItem(random, allMovements, 5))),
  ];
  const movementNames = chosen.map((movement) => movement.name);
  const heading = random.drawItem(HEADINGS_BY_SCORING[scoring]);
  const createdOn = getHistoryDate(
    Math.floor((HISTORY_DAY_COUNT - 2) * (1 - workoutIndex / sizes.workoutCount)) + 1,
  );
  return {
    id,
    name: drawName(random, heading, movementNames, createdOn),
    scoring,
    description: [heading, ...movementNames.map((name) => `${random.drawInteger(3, 30)} ${name}`)].join("\n"),
    movements: formatArray(movementNames),
    domains: formatArray([...new Set(chosen.map((movement) => movement.domain))].slice(0, 2)),
    duration_s: random.drawBoolean(0.8) ? 60 * random.drawInteger(3, 30) : null,
    visibility: isPrivate(workoutIndex) ? "private" : "public",
    author_id: getId("user", getAuthorIndex(sizes, workoutIndex)),
    created_at: `${createdOn} ${random.drawInteger(0, 23)}:${random.drawInteger(0, 59)}Z`,
  };
}
