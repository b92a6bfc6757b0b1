import { randomUUID } from "node:crypto";
import { getLatestCurrentDate } from "../src/http/fields.ts";
import type { MeasureInput } from "../src/modules/measures/schemas.ts";
import type { ProfileInput } from "../src/modules/profiles/schemas.ts";
import type { ResultInput } from "../src/modules/results/schemas.ts";
import type { SquadInput } from "../src/modules/squads/schemas.ts";
import type { WorkoutInput } from "../src/modules/workouts/schemas.ts";

export function buildProfileInput(overrides: Partial<ProfileInput> = {}) {
  return { displayName: "Test athlete", sex: "female", birthYear: 1992, units: "metric", ...overrides };
}

export function buildWorkoutInput(overrides: Partial<WorkoutInput> = {}) {
  return { id: randomUUID(), name: "Test 5k", scoring: "time", ...overrides };
}

export function buildResultInput(workoutId: string, overrides: Partial<ResultInput> = {}) {
  return { id: randomUUID(), workoutId, performedOn: getDateDaysAgo(0), rx: true, ...overrides };
}

export function buildMeasureInput(overrides: Partial<MeasureInput> = {}) {
  return { id: randomUUID(), measuredOn: getDateDaysAgo(0), weightKg: 70, ...overrides };
}

export function buildSquadInput(overrides: Partial<SquadInput> = {}) {
  return { id: randomUUID(), name: "6 AM crew", ...overrides };
}

/** Counts back from the server's current date, which is that of UTC+14. */
export function getDateDaysAgo(dayCount: number) {
  return new Date(Date.parse(getLatestCurrentDate()) - dayCount * 86_400_000).toISOString().slice(0, 10);
}
