import { randomUUID } from "node:crypto";
import { describe, expect, test, vi } from "vitest";
import { buildResultInput, getDateDaysAgo } from "../../../test/builders.ts";
import { createResult, createWorkout, getItems, getJson } from "../../../test/requests.ts";
import { startTestServer } from "../../../test/testServer.ts";

const server = await startTestServer();
const workout = await createWorkout(await server.createUser());

function encodeCursor(sortKey: unknown) {
  return Buffer.from(JSON.stringify(sortKey)).toString("base64url");
}

describe("repeated requests", () => {
  test("answers a replay with 200 and keeps one result", async () => {
    const user = await server.createUser();
    const result = await createResult(user, workout.id, { timeS: 262 });

    await user.api
      .post("/results")
      .send(buildResultInput(workout.id, { id: result.id, timeS: 100 }))
      .expect(200, result);

    expect(await getItems(user, "/results")).toEqual([result]);
  });

  test("creates one result from concurrent requests with one id", async () => {
    const user = await server.createUser();
    const input = buildResultInput(workout.id, { timeS: 262 });

    const responses = await Promise.all([1, 2, 3, 4].map(() => user.api.post("/results").send(input)));

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 200, 200, 201]);
    expect(await getItems(user, "/results")).toHaveLength(1);
  });

  test("answers a second delete with 404", async () => {
    const user = await server.createUser();
    const result = await createResult(user, workout.id, { timeS: 262 });
    await user.api.delete(`/results/${result.id}`).expect(204);

    await user.api.delete(`/results/${result.id}`).expect(404);
  });
});

describe("another user's result", () => {
  async function createUsersAndResult() {
    const [owner, otherUser] = await Promise.all([server.createUser(), server.createUser()]);
    return {
      owner,
      otherUser,
      result: await createResult(owner, workout.id, { timeS: 262, notes: "Secret" }),
    };
  }

  test.each(["patch", "delete"] as const)("answers %s with 404 and stays unchanged", async (method) => {
    const { owner, otherUser, result } = await createUsersAndResult();

    await otherUser.api[method](`/results/${result.id}`).send({ timeS: 100 }).expect(404);

    expect(await getItems(owner, "/results")).toEqual([result]);
  });

  test("is neither changed nor revealed by a create with its id", async () => {
    const { owner, otherUser, result } = await createUsersAndResult();
    const input = buildResultInput(workout.id, { id: result.id, timeS: 100 });

    const { body } = await otherUser.api.post("/results").send(input).expect(409);

    expect(body).toEqual({ code: "id_conflict", message: expect.not.stringContaining("Secret") });
    expect(await getItems(owner, "/results")).toEqual([result]);
  });

  test("is not listed in the workout's history", async () => {
    const { otherUser } = await createUsersAndResult();

    await otherUser.api.get(`/workouts/${workout.id}/results`).expect(200, { items: [], nextCursor: null });
  });
});

describe("dates", () => {
  async function sendResultAt(now: string, performedOn: string) {
    vi.setSystemTime(now);
    const user = await server.createUser();
    return user.api.post("/results").send(buildResultInput(workout.id, { timeS: 262, performedOn }));
  }

  test.each([
    ["2027-01-10T09:59:59Z", "2027-01-10"],
    ["2027-01-10T10:00:00Z", "2027-01-11"],
    ["2027-06-01T00:00:00Z", "2024-02-29"],
  ])("at %s, accepts the date %s", async (now, performedOn) => {
    expect(await sendResultAt(now, performedOn)).toMatchObject({ status: 201, body: { performedOn } });
  });

  test.each([
    ["2027-01-10T09:59:59Z", "2027-01-11"],
    ["2027-01-10T10:00:00Z", "2027-01-12"],
    ["2027-06-01T00:00:00Z", "2027-02-30"],
    ["2027-06-01T00:00:00Z", "2027-02-29"],
    ["2027-06-01T00:00:00Z", "0000-01-01"],
    ["2027-06-01T00:00:00Z", "2027-01-10T00:00:00Z"],
  ])("at %s, rejects the date %s", async (now, performedOn) => {
    expect(await sendResultAt(now, performedOn)).toMatchObject({
      status: 422,
      body: { fieldErrors: { performedOn: [expect.any(String)] } },
    });
  });

  test("rejects an edit to a future date", async () => {
    const user = await server.createUser();
    const result = await createResult(user, workout.id, { timeS: 262 });

    await user.api
      .patch(`/results/${result.id}`)
      .send({ performedOn: getDateDaysAgo(-1) })
      .expect(422);
  });
});

describe("paging", () => {
  test("lists each result once, newest first, when one is added between two pages", async () => {
    const user = await server.createUser();
    const expectedIds = [];
    for (let index = 0; index < 32; index += 1) {
      const performedOn = getDateDaysAgo(10 - Math.floor(index / 8));
      expectedIds.unshift((await createResult(user, workout.id, { timeS: 300, performedOn })).id);
    }

    const firstPage = await getJson(user, "/results");
    await createResult(user, workout.id, { timeS: 300 });
    const secondPage = await getJson(user, "/results", { cursor: firstPage.nextCursor });

    expect([...firstPage.items, ...secondPage.items].map(({ id }) => id)).toEqual(expectedIds);
    expect(secondPage.nextCursor).toBeNull();
  });

  test.each([
    "not a cursor",
    "x".repeat(501),
    encodeCursor({}),
    encodeCursor(["2027-02-30", "2027-01-01T00:00:00.000Z", randomUUID()]),
    encodeCursor(["2027-01-01", "0000-01-01T00:00:00.000Z", randomUUID()]),
    encodeCursor(["2027-01-01", "2027-01-01T00:00:00.000Z", "1"]),
  ])("rejects an invalid cursor (%#)", async (cursor) => {
    const user = await server.createUser();

    const { body } = await user.api.get("/results").query({ cursor }).expect(422);

    expect(Object.keys(body.fieldErrors)).toEqual(["cursor"]);
  });
});
