import { expect, test } from "vitest";
import { rebuildRankings } from "../../src/modules/results/rebuild.ts";
import { createResult, createWorkout, getItems, getJson, saveProfile } from "../requests.ts";
import { startTestServer, type TestUser } from "../testServer.ts";
import { buildRepScores } from "./community.ts";

const server = await startTestServer();

async function createUserAndWorkout() {
  const user = await server.createUser();
  return { user, workout: await createWorkout(user, { scoring: "reps", domains: ["power"] }) };
}

async function listRecordReps(user: TestUser) {
  const items = await getItems(user, "/results");
  return items
    .filter((result: { isPr: boolean }) => result.isPr)
    .map((result: { reps: number }) => result.reps);
}

test("ranks 32 users who create, edit and delete results on one workout at once", async () => {
  const { user: viewer, workout } = await createUserAndWorkout();
  const writers = await server.createUsers(32);

  await Promise.all(
    writers.map(async (writer, index) => {
      const keptResult = await createResult(writer, workout.id, { reps: index });
      const deletedResult = await createResult(writer, workout.id, { reps: 500 });
      await writer.api
        .patch(`/results/${keptResult.id}`)
        .send({ reps: 100 - index })
        .expect(200);
      await writer.api.delete(`/results/${deletedResult.id}`).expect(204);
    }),
  );

  const items = await getItems(viewer, `/leaderboard/${workout.id}`);
  expect(items).toMatchObject(
    writers.map(({ userId }, index) => ({ userId, rank: index + 1, reps: 100 - index })),
  );
});

test("keeps one PR when the devices of one user create and delete results at once", async () => {
  const { user, workout } = await createUserAndWorkout();
  const formerRecord = await createResult(user, workout.id, { reps: 500 });

  await Promise.all([
    ...buildRepScores(20).map((score) => createResult(user, workout.id, score)),
    user.api.delete(`/results/${formerRecord.id}`).expect(204),
  ]);

  expect(await listRecordReps(user)).toEqual([20]);
});

test("lists the best result under the new sex when results race a profile change, fitness reads and a rebuild", async () => {
  const { user, workout } = await createUserAndWorkout();

  await Promise.all([
    ...buildRepScores(10).flatMap((score) => [
      createResult(user, workout.id, score),
      getJson(user, "/me/fitness"),
    ]),
    saveProfile(user, { sex: "male" }),
    rebuildRankings(server.db),
  ]);

  const items = await getItems(user, `/leaderboard/${workout.id}`, { sex: "male" });
  expect(items).toMatchObject([{ userId: user.userId, reps: 10 }]);
});

test("completes rebuilds that start at once", async () => {
  const { user, workout } = await createUserAndWorkout();
  await createResult(user, workout.id, { reps: 7 });

  await Promise.all([rebuildRankings(server.db), rebuildRankings(server.db), rebuildRankings(server.db)]);

  expect(await listRecordReps(user)).toEqual([7]);
});
