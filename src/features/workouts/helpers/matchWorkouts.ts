import type { Movement, Workout } from "@/services/api/generated";
import type { WorkoutSearch } from "@/services/api/workouts";
import { getDurationBand } from "./durationBand";

export type WorkoutFilters = Omit<WorkoutSearch, "q">;

export function hasFilters(filters: WorkoutFilters): boolean {
  return Object.values(filters).some((value) => value !== undefined);
}

function splitWords(text: string): string[] {
  return text
    .normalize("NFD")
    .toLowerCase()
    .replace(/[\u0300-\u036f'’]/g, "")
    .replace(/×/g, "x")
    .split(/[^\p{L}\p{N}]+/u)
    .filter(Boolean);
}

/** Also the joined words, so that "pullup" finds "Pull-up". */
function listTerms(text: string): string[] {
  const words = splitWords(text);
  return [...words, words.join("")];
}

function matchesWords(terms: string[], words: string[]): boolean {
  return words.every((word) => terms.some((term) => term.startsWith(word.replace(/(..)s$/, "$1"))));
}

function matchesFilters(workout: Workout, { benchmark, type, movement, duration }: WorkoutFilters): boolean {
  return (
    (benchmark === undefined || workout.isBenchmark === benchmark) &&
    (type === undefined || workout.scoring === type) &&
    (movement === undefined || workout.movements.includes(movement)) &&
    (duration === undefined || getDurationBand(workout) === duration)
  );
}

/** Searches the workouts on the device: exact names, then other names, then movements and their aliases. */
export function matchWorkouts<Item extends Workout>(
  workouts: Item[],
  { q = "", ...filters }: WorkoutSearch,
  movements: Movement[],
): Item[] {
  const words = splitWords(q);
  if (words.length === 0 && q !== "") {
    return [];
  }
  const aliasesByName = new Map(movements.map(({ name, aliases }) => [name, aliases]));

  function getMatchRank(workout: Workout): number | undefined {
    const nameTerms = listTerms(workout.name);
    if (matchesWords(nameTerms, words)) {
      return nameTerms.at(-1) === words.join("") ? 0 : 1;
    }
    const movementNames = workout.movements.flatMap((name) => [name, ...(aliasesByName.get(name) ?? [])]);
    return matchesWords([...nameTerms, ...movementNames.flatMap(listTerms)], words) ? 2 : undefined;
  }

  return workouts
    .filter((workout) => matchesFilters(workout, filters))
    .flatMap((workout) => {
      const rank = getMatchRank(workout);
      return rank === undefined ? [] : [{ workout, rank }];
    })
    .sort((first, second) => first.rank - second.rank)
    .map(({ workout }) => workout);
}
