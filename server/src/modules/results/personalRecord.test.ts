import { expect, test } from "vitest";
import { createResult, createWorkout, getItems } from "../../../test/requests.ts";
import { startTestServer, type TestUser } from "../../../test/testServer.ts";

const server = await startTestServer();

async function listRecordIds(user: TestUser, workoutId: string) {
  const items = await getItems(user, `/workouts/${workoutId}/results`);
  return items.filter((result: { isPr: boolean }) => result.isPr).map((result: { id: string }) => result.id);
}

async function createUserWithRecord() {
  const user = await server.createUser();
  const workout = await createWorkout(user);
  const record = await createResult(user, workout.id, { timeS: 272, performedOn: "2026-06-01" });
  return { user, workout, record };
}

test("marks a first result as the PR", async () => {
  const { record } = await createUserWithRecord();

  expect(record.isPr).toBe(true);
});

test.each([
  ["a slower time", { timeS: 300 }],
  ["a later equal time", { timeS: 272 }],
  ["a faster scaled time", { timeS: 190, rx: false }],
])("keeps the PR when %s is logged", async (_name, score) => {
  const { user, workout, record } = await createUserWithRecord();

  await createResult(user, workout.id, score);

  expect(await listRecordIds(user, workout.id)).toEqual([record.id]);
});

test.each([
  ["a faster time", { timeS: 262 }],
  ["an earlier equal time", { timeS: 272, performedOn: "2026-05-01" }],
])("moves the PR to %s", async (_name, score) => {
  const { user, workout } = await createUserWithRecord();

  const result = await createResult(user, workout.id, score);

  expect(await listRecordIds(user, workout.id)).toEqual([result.id]);
});

test("moves the PR when an edit makes it slower", async () => {
  const { user, workout, record } = await createUserWithRecord();
  const secondBest = await createResult(user, workout.id, { timeS: 300 });

  await user.api.patch(`/results/${record.id}`).send({ timeS: 372 }).expect(200);

  expect(await listRecordIds(user, workout.id)).toEqual([secondBest.id]);
});

test("moves the PR when it is deleted", async () => {
  const { user, workout, record } = await createUserWithRecord();
  const secondBest = await createResult(user, workout.id, { timeS: 300 });

  await user.api.delete(`/results/${record.id}`).expect(204);

  expect(await listRecordIds(user, workout.id)).toEqual([secondBest.id]);
});

test("does not mark a failed attempt as the PR", async () => {
  const user = await server.createUser();
  const workout = await createWorkout(user, { scoring: "pass_fail" });

  const result = await createResult(user, workout.id, { passed: false });

  expect(result.isPr).toBe(false);
});
