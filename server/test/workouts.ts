import { workouts } from "../src/db/schema/workouts.ts";
import { runTask } from "../src/maintenance/runTask.ts";
import { refreshWorkoutSearchTask } from "../src/modules/workouts/discovery/refreshTask.ts";
import { createResult } from "./requests.ts";
import { buildWorkoutInput } from "./builders.ts";
import type { TestServer, TestUser } from "./testServer.ts";

type WorkoutColumns = typeof workouts.$inferInsert;

/** Inserts workouts without an author, with columns that the API does not let a user set. */
export async function insertWorkouts(server: TestServer, rows: Partial<WorkoutColumns>[]) {
  const values = rows.map((row) => ({ ...buildWorkoutInput(), ...row }) as WorkoutColumns);
  return server.db.insert(workouts).values(values).returning();
}

export async function logByNewUsers(server: TestServer, workoutId: string, userCount: number) {
  const users = await Promise.all(Array.from({ length: userCount }, () => server.createUser()));
  await Promise.all(users.map((user) => createResult(user, workoutId, { timeS: 300 })));
}

export function refreshWorkoutSearch(server: TestServer) {
  return runTask(server.db, refreshWorkoutSearchTask);
}

export async function searchNames(user: TestUser, query: Record<string, unknown>): Promise<string[]> {
  const { body } = await user.api.get("/workouts").query(query).expect(200);
  return body.items.map((workout: { name: string }) => workout.name);
}
