import type { MeasureInput } from "../src/modules/measures/schemas.ts";
import type { ResultInput } from "../src/modules/results/schemas.ts";
import type { WorkoutInput } from "../src/modules/workouts/schemas.ts";
import { buildMeasureInput, buildResultInput, buildSquadInput, buildWorkoutInput } from "./builders.ts";
import type { TestUser } from "./testServer.ts";

export async function createWorkout(user: TestUser, overrides: Partial<WorkoutInput> = {}) {
  const response = await user.api.post("/workouts").send(buildWorkoutInput(overrides)).expect(201);
  return response.body;
}

export async function createResult(user: TestUser, workoutId: string, overrides: Partial<ResultInput>) {
  const response = await user.api.post("/results").send(buildResultInput(workoutId, overrides)).expect(201);
  return response.body;
}

export async function createMeasure(user: TestUser, overrides: Partial<MeasureInput> = {}) {
  const response = await user.api.post("/measures").send(buildMeasureInput(overrides)).expect(201);
  return response.body;
}

/** Creates a squad that `members` then join. Returns the response to its creation. */
export async function createSquad(owner: TestUser, members: TestUser[] = []) {
  const { body: squad } = await owner.api.post("/squads").send(buildSquadInput()).expect(201);
  for (const member of members) {
    await member.api.post("/squads/join").send({ inviteCode: squad.inviteCode }).expect(200);
  }
  return squad;
}
