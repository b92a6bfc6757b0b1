import { randomUUID } from "node:crypto";
import type { ProfileInput } from "../src/modules/profiles/schemas.ts";
import type { ResultInput } from "../src/modules/results/schemas.ts";
import type { WorkoutInput } from "../src/modules/workouts/schemas.ts";

export function buildProfileInput(overrides: Partial<ProfileInput> = {}) {
  return { displayName: "Test athlete", sex: "female", birthYear: 1992, units: "metric", ...overrides };
}

export function buildWorkoutInput(overrides: Partial<WorkoutInput> = {}) {
  return { id: randomUUID(), name: "Test 5k", scoring: "time", ...overrides };
}

export function buildResultInput(workoutId: string, overrides: Partial<ResultInput> = {}) {
  return {
    id: randomUUID(),
    workoutId,
    performedOn: new Date().toISOString().slice(0, 10),
    rx: true,
    ...overrides,
  };
}
