import { describe, expect, test } from "vitest";
import { buildResultInput } from "../../../test/builders.ts";
import { sendDuringTransaction } from "../../../test/locks.ts";
import { createResult, createWorkout } from "../../../test/requests.ts";
import { startTestServer, type TestUser } from "../../../test/testServer.ts";
import * as resultCommands from "../results/commands.ts";
import { deleteWorkout, updateWorkout } from "./commands.ts";

const server = await startTestServer();
const author = await server.createUser();
const otherUser = await server.createUser();

async function createWorkoutLoggedBy(user: TestUser) {
  const workout = await createWorkout(author, { movements: ["Row"] });
  const result = await createResult(user, workout.id, { timeS: 300 });
  return { workout, result, path: `/workouts/${workout.id}` };
}

describe("editing", () => {
  test("changes only the fields that are sent", async () => {
    const workout = await createWorkout(author, { description: "Kept", timeCapS: 600 });
    const changes = { scoring: "reps", timeCapS: null, visibility: "private" };

    await author.api
      .patch(`/workouts/${workout.id}`)
      .send(changes)
      .expect(200, { ...workout, ...changes });
  });

  test("accepts an edit without changes", async () => {
    const workout = await createWorkout(author);

    await author.api.patch(`/workouts/${workout.id}`).send({}).expect(200, workout);
  });

  test("rejects an unknown movement", async () => {
    const workout = await createWorkout(author);

    await author.api
      .patch(`/workouts/${workout.id}`)
      .send({ movements: ["Levitation"] })
      .expect(422);
  });

  test("locks the scoring at the author's first result", async () => {
    const { path } = await createWorkoutLoggedBy(author);

    const { body } = await author.api.patch(path).send({ scoring: "reps" }).expect(409);

    expect(body.code).toBe("scoring_locked");
  });

  test("allows other edits while only the author has results", async () => {
    const { workout, path } = await createWorkoutLoggedBy(author);
    const changes = { movements: ["Run"], visibility: "private" };

    await author.api
      .patch(path)
      .send(changes)
      .expect(200, { ...workout, ...changes });
  });

  test.each([
    { scoring: "reps" },
    { description: "New" },
    { movements: ["Run"] },
    { domains: ["power"] },
    { timeCapS: 600 },
    { visibility: "private" },
  ])("rejects %j once another user has a result", async (changes) => {
    const { workout, path } = await createWorkoutLoggedBy(otherUser);

    const { body } = await author.api
      .patch(path)
      .send({ name: "Renamed", ...changes })
      .expect(409);

    expect(body.code).toBe("workout_in_use");
    await author.api.get(path).expect(200, workout);
  });

  test("allows a rename that repeats the locked fields unchanged", async () => {
    const { workout, path } = await createWorkoutLoggedBy(otherUser);
    const renamedWorkout = { ...workout, name: "Renamed" };

    await author.api.patch(path).send(renamedWorkout).expect(200, renamedWorkout);
  });
});

describe("deleting", () => {
  test("deletes the author's results with the workout", async () => {
    const user = await server.createUser();
    const workout = await createWorkout(user);
    await createResult(user, workout.id, { timeS: 300 });

    await user.api.delete(`/workouts/${workout.id}`).expect(204);

    await user.api.get(`/workouts/${workout.id}`).expect(404);
    await user.api.get("/results").expect(200, { items: [], nextCursor: null });
  });

  test("is rejected while another user has a result", async () => {
    const { path } = await createWorkoutLoggedBy(otherUser);

    const { body } = await author.api.delete(path).expect(409);

    expect(body.code).toBe("workout_in_use");
  });

  test("is allowed after the other user has deleted their result", async () => {
    const { result, path } = await createWorkoutLoggedBy(otherUser);
    await otherUser.api.delete(`/results/${result.id}`).expect(204);

    await author.api.delete(path).expect(204);
  });
});

describe("a race with another user's first result", () => {
  test.each(["delete", "patch"] as const)(
    "rejects a %s that arrives before the result commits",
    async (method) => {
      const workout = await createWorkout(author);

      const { body } = await sendDuringTransaction(
        server.db,
        (tx) =>
          resultCommands.createResult(tx, otherUser.userId, buildResultInput(workout.id, { timeS: 300 })),
        author.api[method](`/workouts/${workout.id}`).send({ scoring: "load" }),
      );

      expect(body.code).toBe("workout_in_use");
    },
  );

  test("rejects a result that arrives before the delete commits", async () => {
    const workout = await createWorkout(author);

    const { body } = await sendDuringTransaction(
      server.db,
      (tx) => deleteWorkout(tx, author.userId, workout.id),
      otherUser.api.post("/results").send(buildResultInput(workout.id, { timeS: 300 })),
    );

    expect(body.code).toBe("not_found");
  });

  test.each([
    [{ visibility: "private" }, "not_found"],
    [{ scoring: "load" }, "validation_failed"],
  ] as const)("rejects a result that arrives before the edit %j commits", async (changes, code) => {
    const workout = await createWorkout(author);

    const { body } = await sendDuringTransaction(
      server.db,
      (tx) => updateWorkout(tx, author.userId, workout.id, changes),
      otherUser.api.post("/results").send(buildResultInput(workout.id, { timeS: 300 })),
    );

    expect(body.code).toBe(code);
  });
});
