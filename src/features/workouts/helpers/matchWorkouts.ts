import type { Movement, Workout } from "@/services/api/generated";
import type { WorkoutSearch } from "@/services/api/workouts";
import { matchesWords, splitWords } from "@/utils/wordMatching";
import { getDurationBand } from "./durationBand";

export type WorkoutFilters = Omit<WorkoutSearch, "q">;

export function hasFilters(filters: WorkoutFilters): boolean {
  return Object.values(filters).some((value) => value !== undefined);
}

/** Also the joined words, so that "pullup" finds "Pull-up". */
function listTerms(text: string): string[] {
  const words = splitWords(text);
  return [...words, words.join("")];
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
  const aliasesByName = new Map(movements.map(({ name, aliases }) => [name, aliases]));

  function getMatchRank(workout: Workout): number | undefined {
    const nameTerms = listTerms(workout.name);
    if (matchesWords(nameTerms, q)) {
      return nameTerms.at(-1) === splitWords(q).join("") ? 0 : 1;
    }
    const movementNames = workout.movements.flatMap((name) => [name, ...(aliasesByName.get(name) ?? [])]);
    return matchesWords([...nameTerms, ...movementNames.flatMap(listTerms)], q) ? 2 : undefined;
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
