import { randomUUID } from "node:crypto";
import {
  createResult,
  createWorkout,
  listBenchmarks,
  type ResultInput,
  type WorkoutInput,
} from "@/services/api/generated";
import { getToday } from "@/utils/dates";
import type { TestUser } from "./users";

export async function addWorkout({ client }: TestUser, overrides: Partial<WorkoutInput> = {}) {
  const { data } = await createWorkout({
    client,
    body: { id: randomUUID(), name: "Test 5k", scoring: "time", ...overrides },
  });
  return data;
}

export async function addResult({ client }: TestUser, workoutId: string, overrides: Partial<ResultInput>) {
  const { data } = await createResult({
    client,
    body: { id: randomUUID(), workoutId, performedOn: getToday(), rx: true, ...overrides },
  });
  return data;
}

export async function getBenchmark({ client }: TestUser, name: string) {
  const { data } = await listBenchmarks({ client });
  const benchmark = data.items.find((workout) => workout.name === name);
  if (!benchmark) {
    throw new Error(`No benchmark is named "${name}".`);
  }
  return benchmark;
}
