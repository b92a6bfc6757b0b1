import { getDurationBand } from "@/features/workouts/helpers/durationBand";
import type { Result, Workout } from "@/services/api/generated";
import { uniqueBy } from "@/utils/uniqueBy";
import { buildResult, buildWorkout } from "../fixtures/workouts";
import type { Handlers } from "../handler";
import type { MockStore } from "../store";

function getWorkout(store: MockStore, id: string): Workout {
  const fixtures = [...store.benchmarks, ...store.popularWorkouts];
  return fixtures.find((workout) => workout.id === id) ?? store.workouts.get(id);
}

export const workoutHandlers: Handlers = {
  listMovements: ({ store }) => ({ items: store.movements }),
  listBenchmarks: ({ store }) => ({ items: store.benchmarks }),
  searchWorkouts: ({ store, userId, query: { q = "", benchmark, type, movement, duration } }) => ({
    items: [...store.benchmarks, ...store.workouts.list(userId)].filter(
      (workout) =>
        workout.name.toLowerCase().includes(q.toLowerCase()) &&
        (benchmark === undefined || workout.isBenchmark) &&
        (type === undefined || workout.scoring === type) &&
        (movement === undefined || workout.movements.includes(movement)) &&
        (duration === undefined || getDurationBand(workout) === duration),
    ),
    nextPage: null,
  }),
  listPopularWorkouts: ({ store }) => ({ items: store.popularWorkouts }),
  listRecentWorkouts({ store, userId }) {
    const results = store.results.list(userId).reverse();
    return {
      items: uniqueBy(results, (result) => result.workoutId).map(({ workout, performedOn }) => ({
        workout,
        lastPerformedOn: performedOn,
        personalRecord: results.find((result) => result.workoutId === workout.id && result.isPr) ?? null,
      })),
    };
  },
  listOwnWorkouts: ({ store, userId }) => ({ items: store.workouts.list(userId), nextCursor: null }),
  getWorkout: ({ store, path }) => getWorkout(store, path.id),
  getWorkoutUsage({ store, userId, path }) {
    const countResults = (results: Result[]): number =>
      results.filter(({ workoutId }) => workoutId === path.id).length;
    const ownResultCount = countResults(store.results.list(userId));
    return { ownResultCount, hasOtherUserResults: countResults(store.results.listAll()) > ownResultCount };
  },
  createWorkout: ({ store, userId, body }) =>
    store.workouts.create(userId, buildWorkout({ ...body, authorId: userId })),
  updateWorkout: ({ store, path, body }) => store.workouts.update(path.id, body),
  deleteWorkout({ store, userId, path }) {
    store.workouts.delete(path.id);
    for (const result of store.results.list(userId).filter(({ workoutId }) => workoutId === path.id)) {
      store.results.delete(result.id);
    }
  },

  listResults: ({ store, userId }) => ({ items: store.results.list(userId), nextCursor: null }),
  listWorkoutResults: ({ store, userId, path }) => ({
    items: store.results.list(userId).filter(({ workoutId }) => workoutId === path.id),
    nextCursor: null,
  }),
  createResult: ({ store, userId, body }) =>
    store.results.create(
      userId,
      buildResult(getWorkout(store, body.workoutId), { ...body, ...store.derivedResultFields }),
    ),
  updateResult: ({ store, path, body }) =>
    store.results.update(path.id, { ...body, ...store.derivedResultFields }),
  deleteResult: ({ store, path }) => store.results.delete(path.id),
};
