import type { Result, Workout } from "@/services/api/generated";
import { buildResult, buildWorkout, SAMPLE_USER_ID } from "./builders";
import { mockApi } from "./mockApi";

export function storeWorkout(overrides: Partial<Workout> = {}) {
  return mockApi.store.workouts.create(SAMPLE_USER_ID, buildWorkout(overrides));
}

export function storeResult(workout: Workout, overrides: Partial<Result>, userId = SAMPLE_USER_ID) {
  return mockApi.store.results.create(userId, buildResult(workout, overrides));
}
