import { randomUUID } from "node:crypto";
import { eq } from "drizzle-orm";
import { describe, expect, test } from "vitest";
import { buildWorkoutInput } from "../../../test/builders.ts";
import { sendDuringTransaction } from "../../../test/locks.ts";
import { createResult, createWorkout, getAllPages } from "../../../test/requests.ts";
import { startTestServer } from "../../../test/testServer.ts";
import { insertWorkout, insertWorkouts } from "../../../test/workouts.ts";
import { users } from "../../db/schema/auth.ts";

const server = await startTestServer();
const author = await server.createUser();
const otherUser = await server.createUser();

describe("creating", () => {
  test("makes the caller the author of a public workout by default", async () => {
    expect(await createWorkout(author)).toMatchObject({ visibility: "public", authorId: author.userId });
  });

  test("trims the name", async () => {
    expect(await createWorkout(author, { name: "  Test 5k " })).toMatchObject({ name: "Test 5k" });
  });

  test("reads back every field as sent", async () => {
    const input = buildWorkoutInput({
      name: "Zoë's 💪 <b>100%</b>",
      scoring: "reps",
      description: "Line one\nLine two",
      movements: ["Thruster", "Air bike"],
      domains: ["power", "conditioning"],
      timeCapS: 720,
      durationS: 600,
      repUnit: "calories",
      visibility: "private",
    });
    await author.api.post("/workouts").send(input).expect(201);

    const { body } = await author.api.get(`/workouts/${input.id}`).expect(200);

    expect(body).toMatchObject(input);
  });

  test("ignores fields that only the server sets", async () => {
    const input = { ...buildWorkoutInput(), isBenchmark: true, authorId: otherUser.userId };

    const { body } = await author.api.post("/workouts").send(input).expect(201);

    expect(body).toMatchObject({ isBenchmark: false, authorId: author.userId });
  });

  test("answers a replay with 200 and the stored workout", async () => {
    const workout = await createWorkout(author);

    const replay = author.api.post("/workouts").send(buildWorkoutInput({ id: workout.id, name: "Other" }));

    await replay.expect(200, workout);
  });

  test("creates one workout from concurrent requests with one id", async () => {
    const input = buildWorkoutInput();

    const responses = await Promise.all([1, 2, 3].map(() => author.api.post("/workouts").send(input)));

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 200, 201]);
  });

  test("changes and reveals nothing when the id is another user's", async () => {
    const workout = await createWorkout(author, { name: "Secret", visibility: "private" });

    const response = await otherUser.api
      .post("/workouts")
      .send(buildWorkoutInput({ id: workout.id }))
      .expect(409);

    expect(response.body).toEqual({ code: "id_conflict", message: expect.not.stringContaining("Secret") });
    await author.api.get(`/workouts/${workout.id}`).expect(200, workout);
  });

  test("answers account_deleted when the account is deleted during the request", async () => {
    const user = await server.createUser();

    const { body } = await sendDuringTransaction(
      server.db,
      (tx) => tx.delete(users).where(eq(users.id, user.userId)),
      user.api.post("/workouts").send(buildWorkoutInput()),
    );

    expect(body.code).toBe("account_deleted");
  });

  test.each([
    ["id", "1"],
    ["name", undefined],
    ["name", "   "],
    ["name", "x".repeat(81)],
    ["scoring", "distance"],
    ["description", "x".repeat(2001)],
    ["movements", ["Levitation"]],
    ["movements", ["Row", "Row"]],
    ["domains", ["strength", "power", "endurance"]],
    ["timeCapS", 0],
    ["durationS", 86_401],
    ["visibility", "friends"],
  ])("rejects an invalid %s (%#)", async (field, value) => {
    const { body } = await author.api
      .post("/workouts")
      .send({ ...buildWorkoutInput(), [field]: value })
      .expect(422);

    expect(Object.keys(body.fieldErrors)).toEqual([field]);
  });
});

describe("another user", () => {
  test.each(["patch", "delete"] as const)("cannot %s a public workout", async (method) => {
    const workout = await createWorkout(author);

    const { body } = await otherUser.api[method](`/workouts/${workout.id}`)
      .send({ name: "Mine" })
      .expect(403);

    expect(body.code).toBe("not_author");
    await otherUser.api.get(`/workouts/${workout.id}`).expect(200, workout);
  });

  test.each(["patch", "delete"] as const)("cannot %s a benchmark", async (method) => {
    const benchmark = await insertWorkout(server, { isBenchmark: true });

    await otherUser.api[method](`/workouts/${benchmark.id}`).send({ name: "Mine" }).expect(403);
  });
});

describe("reading", () => {
  test("answers 404 to an unknown id", async () => {
    await author.api.get(`/workouts/${randomUUID()}`).expect(404);
  });

  test("answers 422 to an id that is not a UUID", async () => {
    await author.api.get("/workouts/fran").expect(422);
  });

  test("reports the caller's result count and whether others have results", async () => {
    const workout = await createWorkout(author);
    await createResult(author, workout.id, { timeS: 300 });
    await createResult(author, workout.id, { timeS: 290 });
    await createResult(otherUser, workout.id, { timeS: 280 });

    await author.api
      .get(`/workouts/${workout.id}/usage`)
      .expect(200, { ownResultCount: 2, hasOtherUserResults: true });
  });

  test("pages through the caller's own workouts, each once", async () => {
    const user = await server.createUser();
    const inserted = await insertWorkouts(
      server,
      Array.from({ length: 101 }, () => ({ authorId: user.userId })),
    );

    const { items, nextCursor } = await getAllPages(user, "/me/workouts");

    expect(nextCursor).not.toBeNull();
    expect(items.map(({ id }: { id: string }) => id).sort()).toEqual(inserted.map(({ id }) => id).sort());
  });
});
