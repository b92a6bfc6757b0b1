import type { Fitness, RecentWorkout, Result, Workout } from "@/services/api/generated";
import type { SyncedRow } from "@/services/sync/rows";
import { findBestAttempt, isRecordKnown } from "@/shared/training/personalRecord";
import { compareIsoDates } from "@/utils/compareIsoDates";
import { uniqueBy } from "@/utils/uniqueBy";

const MAX_RECENT_COUNT = 20;

/** A workout in a list, with what its row shows about it. */
export type ListedWorkout = SyncedRow<Workout> & {
  record?: SyncedRow<Result>;
  userCount?: number;
  /** Distinguishes a benchmark from users' workouts of the same name. */
  hasBenchmarkLabel?: boolean;
};

export type DiscoveryKey = "recent" | "weakness" | "own" | "benchmarks" | "popular";

export interface DiscoverySection {
  key: DiscoveryKey;
  title: string;
  workouts: ListedWorkout[];
}

const PREVIEW_SIZES: Record<DiscoveryKey, number> = {
  recent: 4,
  weakness: 2,
  own: 3,
  benchmarks: 3,
  popular: 3,
};

/**
 * The server's recent workouts and those of `results`, last performed first, each with its best result.
 * `results` are newest first and include the pending ones, and `isLogComplete` says that they are all there is.
 */
export function listRecentWorkouts(
  serverItems: RecentWorkout[],
  results: SyncedRow<Result>[],
  isLogComplete: boolean,
): ListedWorkout[] {
  const performances = [
    ...results.map(({ workout, performedOn }) => ({ workout, lastPerformedOn: performedOn })),
    ...(isLogComplete ? [] : serverItems),
  ].sort((first, second) => compareIsoDates(second.lastPerformedOn, first.lastPerformedOn));
  return uniqueBy(performances, ({ workout }) => workout.id)
    .slice(0, MAX_RECENT_COUNT)
    .map(({ workout }) => {
      const workoutResults = results.filter((result) => result.workoutId === workout.id);
      const isKnown = isRecordKnown(workoutResults, isLogComplete);
      return { ...workout, record: isKnown ? findBestAttempt(workoutResults, workout) : undefined };
    });
}

/** The benchmarks of the user's weakest domain, starting with those that the server suggests. */
export function listWeaknessWorkouts(fitness: Fitness | undefined, benchmarks: Workout[]): Workout[] {
  const weakest = fitness?.domains.find(({ domain }) => domain === fitness.weaknesses[0]);
  if (!weakest) {
    return [];
  }
  const domainBenchmarks = benchmarks.filter(({ domains }) => domains.includes(weakest.domain));
  return uniqueBy([...weakest.suggestedWorkouts, ...domainBenchmarks], ({ id }) => id);
}

/** Shortens each section to its first workouts that no section above shows, or repeats them if it has no others. */
export function buildPreviews(sections: DiscoverySection[]): (DiscoverySection & { hasMore: boolean })[] {
  const shownIds = new Set<string>();
  return sections.map((section) => {
    const unshownWorkouts = section.workouts.filter(({ id }) => !shownIds.has(id));
    const candidates = unshownWorkouts.length > 0 ? unshownWorkouts : section.workouts;
    const workouts = candidates.slice(0, PREVIEW_SIZES[section.key]);
    workouts.forEach(({ id }) => shownIds.add(id));
    return { ...section, workouts, hasMore: workouts.length < section.workouts.length };
  });
}
