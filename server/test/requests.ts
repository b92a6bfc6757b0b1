import type { ResultInput } from "../src/modules/results/schemas.ts";
import type { WorkoutInput } from "../src/modules/workouts/schemas.ts";
import { buildResultInput, buildWorkoutInput } from "./builders.ts";
import type { TestUser } from "./testServer.ts";

export async function createWorkout(user: TestUser, overrides: Partial<WorkoutInput> = {}) {
  const response = await user.api.post("/workouts").send(buildWorkoutInput(overrides)).expect(201);
  return response.body;
}

export async function createResult(user: TestUser, workoutId: string, overrides: Partial<ResultInput>) {
  const response = await user.api.post("/results").send(buildResultInput(workoutId, overrides)).expect(201);
  return response.body;
}
