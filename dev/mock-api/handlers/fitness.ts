import type { Handlers } from "../handler";

export const fitnessHandlers: Handlers = {
  getFitness: ({ store }) => store.fitness,
  listRecords: ({ store, userId }) => ({
    items: store.results.list(userId).filter((result) => result.isPr && result.workout.isBenchmark),
  }),
};
