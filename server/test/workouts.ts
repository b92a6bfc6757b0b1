import { getOnlyRow } from "../src/db/rows.ts";
import { workouts } from "../src/db/schema/workouts.ts";
import { runTask } from "../src/maintenance/runTask.ts";
import { refreshWorkoutSearchTask } from "../src/modules/workouts/discovery/refreshTask.ts";
import { buildWorkoutInput } from "./builders.ts";
import { createResult, getItems } from "./requests.ts";
import type { TestServer, TestUser } from "./testServer.ts";

type WorkoutColumns = typeof workouts.$inferInsert;

/** Inserts workouts without an author, with columns that the API does not let a user set. */
export async function insertWorkouts(server: TestServer, rows: Partial<WorkoutColumns>[]) {
  const values = rows.map((row) => ({ ...buildWorkoutInput(), ...row }) as WorkoutColumns);
  return server.db.insert(workouts).values(values).returning();
}

export async function insertWorkout(server: TestServer, row: Partial<WorkoutColumns>) {
  return getOnlyRow(await insertWorkouts(server, [row]));
}

export async function createResultsByNewUsers(server: TestServer, workoutId: string, userCount: number) {
  const users = await server.createUsers(userCount);
  await Promise.all(users.map((user) => createResult(user, workoutId, { timeS: 300 })));
}

export function refreshWorkoutSearch(server: TestServer) {
  return runTask(server.db, refreshWorkoutSearchTask);
}

export async function searchWorkoutNames(user: TestUser, query: Record<string, unknown>): Promise<string[]> {
  const items = await getItems(user, "/workouts", query);
  return items.map((workout: { name: string }) => workout.name);
}
