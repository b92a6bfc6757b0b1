import {
  buildMeasureInput,
  buildProfileInput,
  buildResultInput,
  buildSquadInput,
  buildWorkoutInput,
} from "../builders.ts";
import { buildFoodEntryInput, buildFoodInput, EATEN_ON, generateBarcode } from "../foodRequests.ts";
import type { TestIdentityProvider } from "../testIdentityProvider.ts";
import { type Fixture, PRIVATE_TEXT } from "./fixture.ts";
import { getOperation, type RequestInput } from "./operations.ts";

// Every operation of openapi.json needs an entry in one of these tables: a request that succeeds for the fixture's owner.
// A key is an operationId, optionally followed by a description that distinguishes several requests.

type RequestTable = Record<
  string,
  (fixture: Fixture, provider: TestIdentityProvider) => RequestInput | Promise<RequestInput>
>;

const DATE_RANGE = { from: EATEN_ON, to: EATEN_ON };
const SERVING = { label: "1 cup", size: 120 };

function listRequests(table: RequestTable) {
  return Object.entries(table).map(([title, buildInput]) => ({
    title,
    operation: getOperation(title.replace(/ .*/, "")),
    buildInput,
  }));
}

function buildSquadLeaderboardInput({ publicWorkout, squad }: Fixture) {
  return { params: { workoutId: publicWorkout.id }, query: { scope: "squad", squadId: squad.id } };
}

/** Need no access token. */
const PUBLIC_REQUESTS = listRequests({
  createSession: async (_, provider) => ({ body: await provider.requestAuthorizationCode("someone") }),
  refreshSession: ({ owner }) => ({ body: { refreshToken: owner.refreshToken } }),
  getHealth: () => ({}),
});

/** Refer only to shared rows and to the caller's own, so they succeed for any user. */
const UNRESTRICTED_REQUESTS = listRequests({
  deleteSession: () => ({}),
  getAccount: () => ({}),
  saveProfile: () => ({ body: buildProfileInput() }),
  deleteAccount: () => ({}),
  listMovements: () => ({}),
  listBenchmarks: () => ({}),
  searchWorkouts: () => ({ query: { q: PRIVATE_TEXT } }),
  "searchWorkouts without text": () => ({}),
  listPopularWorkouts: () => ({}),
  listRecentWorkouts: () => ({}),
  listOwnWorkouts: () => ({}),
  listResults: () => ({}),
  "listWorkoutResults of a public workout": ({ publicWorkout }) => ({ params: { id: publicWorkout.id } }),
  getFitness: () => ({}),
  listRecords: () => ({}),
  getLeaderboard: ({ publicWorkout }) => ({ params: { workoutId: publicWorkout.id } }),
  getDistribution: ({ publicWorkout }) => ({ params: { workoutId: publicWorkout.id } }),
  getStanding: ({ publicWorkout }) => ({ params: { workoutId: publicWorkout.id } }),
  searchFoods: () => ({ query: { q: PRIVATE_TEXT } }),
  listRecentFoods: () => ({}),
  getFoodByBarcode: ({ sharedFood }) => ({ params: { code: sharedFood.barcode } }),
  listFoodEntries: () => ({ query: DATE_RANGE }),
  listDailyTotals: () => ({ query: DATE_RANGE }),
  listMeasures: () => ({}),
  getMeasureSeries: () => ({ query: { metric: "weightKg" } }),
  listSquads: () => ({}),
  joinSquad: ({ squad }) => ({ body: { inviteCode: squad.inviteCode } }),
});

/** Create a row with the `id` in the body. */
export const CREATE_REQUESTS = listRequests({
  createWorkout: () => ({ body: buildWorkoutInput({ movements: ["Thruster"], domains: ["power"] }) }),
  createResult: ({ publicWorkout }) => ({ body: buildResultInput(publicWorkout.id, { timeS: 540 }) }),
  "createResult with a capped score": ({ publicWorkout }) => ({
    body: buildResultInput(publicWorkout.id, { isCapped: true, reps: 80 }),
  }),
  "createFood with a barcode": () => ({ body: buildFoodInput({ barcode: generateBarcode() }) }),
  "createFood per serving": () => ({
    body: buildFoodInput({ basis: "serving", servingSize: 120, servingLabel: "1 cup" }),
  }),
  "createFoodEntry of a quick add": () => ({
    body: buildFoodEntryInput({
      quickAdd: { name: "Snack", kcal: 200, proteinG: 5 },
      amount: { quantity: 1, unit: "serving" },
    }),
  }),
  createMeasure: () => ({ body: buildMeasureInput() }),
  createSquad: () => ({ body: buildSquadInput() }),
});

/** Refer to a row that only the owner or their squad may see. */
export const OWNED_ROW_REQUESTS = listRequests({
  getWorkout: ({ privateWorkout }) => ({ params: { id: privateWorkout.id } }),
  getWorkoutUsage: ({ privateWorkout }) => ({ params: { id: privateWorkout.id } }),
  updateWorkout: ({ privateWorkout }) => ({ params: { id: privateWorkout.id }, body: { name: "Renamed" } }),
  deleteWorkout: ({ privateWorkout }) => ({ params: { id: privateWorkout.id } }),
  listWorkoutResults: ({ privateWorkout }) => ({ params: { id: privateWorkout.id } }),
  "createResult on a private workout": ({ privateWorkout }) => ({
    body: buildResultInput(privateWorkout.id, { sets: [{ reps: 3, loadKg: 90 }] }),
  }),
  updateResult: ({ publicResult }) => ({ params: { id: publicResult.id }, body: { timeS: 500 } }),
  deleteResult: ({ publicResult }) => ({ params: { id: publicResult.id } }),
  "getLeaderboard of a squad": buildSquadLeaderboardInput,
  "getDistribution of a squad": buildSquadLeaderboardInput,
  getFood: ({ privateFood }) => ({ params: { id: privateFood.id } }),
  updateFood: ({ privateFood }) => ({ params: { id: privateFood.id }, body: buildFoodInput() }),
  deleteFood: ({ privateFood }) => ({ params: { id: privateFood.id } }),
  "createFoodEntry of a private food": ({ privateFood }) => ({
    body: buildFoodEntryInput({
      foodId: privateFood.id,
      amount: { quantity: 2, unit: "serving", serving: SERVING },
    }),
  }),
  updateFoodEntry: ({ foodEntry }) => ({
    params: { id: foodEntry.id },
    body: { amount: { quantity: 3, unit: "oz" } },
  }),
  deleteFoodEntry: ({ foodEntry }) => ({ params: { id: foodEntry.id } }),
  updateMeasure: ({ measure }) => ({ params: { id: measure.id }, body: { weightKg: 71 } }),
  deleteMeasure: ({ measure }) => ({ params: { id: measure.id } }),
  getSquad: ({ squad }) => ({ params: { id: squad.id } }),
  listSquadFeed: ({ squad }) => ({ params: { id: squad.id } }),
  updateSquad: ({ squad }) => ({ params: { id: squad.id }, body: { name: "Renamed" } }),
  rotateSquadCode: ({ squad }) => ({ params: { id: squad.id } }),
  transferSquad: ({ squad, member }) => ({ params: { id: squad.id }, body: { userId: member.userId } }),
  removeSquadMember: ({ squad, member }) => ({ params: { id: squad.id, userId: member.userId } }),
  deleteSquad: ({ squad }) => ({ params: { id: squad.id } }),
});

export const AUTHENTICATED_REQUESTS = [...UNRESTRICTED_REQUESTS, ...CREATE_REQUESTS, ...OWNED_ROW_REQUESTS];
export const VALID_REQUESTS = [...PUBLIC_REQUESTS, ...AUTHENTICATED_REQUESTS];
