import type { MeasureInput } from "../src/modules/measures/schemas.ts";
import type { ProfileInput } from "../src/modules/profiles/schemas.ts";
import type { ResultInput } from "../src/modules/results/schemas.ts";
import type { SquadInput } from "../src/modules/squads/schemas.ts";
import type { WorkoutInput } from "../src/modules/workouts/schemas.ts";
import {
  buildMeasureInput,
  buildProfileInput,
  buildResultInput,
  buildSquadInput,
  buildWorkoutInput,
} from "./builders.ts";
import type { TestUser } from "./testServer.ts";

export async function getJson(user: TestUser, path: string, query: object = {}) {
  const response = await user.api.get(path).query(query).expect(200);
  return response.body;
}

/** Returns the items of the first page. */
export async function getItems(user: TestUser, path: string, query: object = {}) {
  return (await getJson(user, path, query)).items;
}

/** Follows `nextCursor` to the end, and returns the first page with the items of all pages. */
export async function getAllPages(user: TestUser, path: string, query: object = {}) {
  const firstPage = await getJson(user, path, query);
  const items = [...firstPage.items];
  for (let cursor = firstPage.nextCursor; cursor !== null;) {
    const page = await getJson(user, path, { ...query, cursor });
    items.push(...page.items);
    cursor = page.nextCursor;
  }
  return { ...firstPage, items };
}

export async function saveProfile(user: TestUser, overrides: Partial<ProfileInput>) {
  await user.api.put("/me").send(buildProfileInput(overrides)).expect(200);
}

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

export function joinSquad(user: TestUser, inviteCode: string) {
  return user.api.post("/squads/join").send({ inviteCode });
}

/** Creates a squad that `members` then join. Returns the response to its creation. */
export async function createSquad(
  owner: TestUser,
  members: TestUser[] = [],
  overrides: Partial<SquadInput> = {},
) {
  const { body: squad } = await owner.api.post("/squads").send(buildSquadInput(overrides)).expect(201);
  for (const member of members) {
    await joinSquad(member, squad.inviteCode).expect(200);
  }
  return squad;
}
