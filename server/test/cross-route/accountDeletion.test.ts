import { addDays } from "date-fns";
import { eq } from "drizzle-orm";
import { beforeEach, describe, expect, test, vi } from "vitest";
import { importedUsers } from "../../src/db/schema/importedUsers.ts";
import { domainScores } from "../../src/db/schema/rankings.ts";
import { workouts } from "../../src/db/schema/workouts.ts";
import * as resultCommands from "../../src/modules/results/commands.ts";
import { buildResultInput } from "../builders.ts";
import { sendDuringTransaction, waitForBlockedStatements } from "../locks.ts";
import { createResult, createSquad, getItems } from "../requests.ts";
import { startTestIdentityProvider } from "../testIdentityProvider.ts";
import { startTestServer, type TestUser } from "../testServer.ts";
import { listColumnsContaining, listUserForeignKeys } from "./database.ts";
import { createFixture, type Fixture } from "./fixture.ts";
import { sendRequest } from "./operations.ts";
import { CREATE_REQUESTS, VALID_REQUESTS } from "./validRequests.ts";

const provider = await startTestIdentityProvider();
const server = await startTestServer({ OIDC_ISSUER: provider.issuer });
let fixture: Fixture;
let owner: TestUser;
let member: TestUser;

beforeEach(async () => {
  fixture = await createFixture(server);
  ({ owner, member } = fixture);
});

async function deleteAccount(user: TestUser) {
  await user.api.delete("/me").expect(204);
}

describe("DELETE /me", () => {
  test("leaves no row that refers to the user", async () => {
    await createResult(member, fixture.publicWorkout.id, { timeS: 700 });
    await createSquad(member, [owner]);
    await server.db.insert(domainScores).values({ userId: owner.userId, domain: "power", score: 50 });
    await server.db.insert(importedUsers).values({ sourceId: owner.userId, userId: owner.userId });
    // Fails when a new table has a foreign key to a user and the fixture has no row in it.
    expect(await listColumnsContaining(server.db, owner.userId)).toEqual(
      expect.arrayContaining(await listUserForeignKeys(server.db)),
    );

    await deleteAccount(owner);

    expect(await listColumnsContaining(server.db, owner.userId)).toEqual([]);
  });

  test.each(["privateWorkout", "publicWorkout", "privateFood", "squad"] as const)(
    "deletes the user's %s",
    async (rowName) => {
      await deleteAccount(owner);

      expect(await listColumnsContaining(server.db, fixture[rowName].id)).toEqual([]);
    },
  );

  test("keeps another user's result, on a workout without an author", async () => {
    const result = await createResult(member, fixture.publicWorkout.id, { timeS: 700 });

    await deleteAccount(owner);

    const items = await getItems(member, "/results");
    expect(items).toMatchObject([{ id: result.id, workout: { authorId: null } }]);
  });

  test("removes the user from leaderboards", async () => {
    await createResult(member, fixture.publicWorkout.id, { timeS: 700 });

    await deleteAccount(owner);

    const { body } = await member.api.get(`/leaderboard/${fixture.publicWorkout.id}`).expect(200);
    expect(body).toMatchObject({ userCount: 1, items: [{ userId: member.userId, rank: 1 }] });
  });

  test("keeps a shared product", async () => {
    await deleteAccount(owner);

    await member.api.get(`/foods/barcode/${fixture.sharedFood.barcode}`).expect(200);
  });

  test("keeps a squad that the user only joined", async () => {
    await deleteAccount(member);

    const items = await getItems(owner, "/squads");
    expect(items).toMatchObject([{ id: fixture.squad.id, memberCount: 1 }]);
  });

  test("makes the access token answer account_deleted", async () => {
    await deleteAccount(owner);

    expect(await owner.api.get("/me")).toMatchObject({ status: 401, body: { code: "account_deleted" } });
  });

  test("makes an expired access token answer account_deleted", async () => {
    await deleteAccount(owner);
    vi.setSystemTime(addDays(new Date(), 7));

    expect(await owner.api.get("/me")).toMatchObject({ status: 401, body: { code: "account_deleted" } });
  });

  test("deletes an account without a profile", async () => {
    const user = await server.createUserWithoutProfile();

    await deleteAccount(user);

    expect(await listColumnsContaining(server.db, user.userId)).toEqual([]);
  });

  test("revokes the refresh token", async () => {
    await deleteAccount(owner);

    await server.anonymousApi.post("/auth/refresh").send({ refreshToken: owner.refreshToken }).expect(401);
  });

  test("gives the next sign-in a new user id", async () => {
    const firstSession = await provider.signIn(server, "returning");

    await server.createClient(firstSession.accessToken).delete("/me").expect(204);

    expect((await provider.signIn(server, "returning")).userId).not.toBe(firstSession.userId);
  });
});

describe("DELETE /me with concurrent requests", () => {
  test("keeps a workout on which another user's first result is being saved", async () => {
    const input = buildResultInput(fixture.publicWorkout.id, { timeS: 700 });

    await sendDuringTransaction(
      server.db,
      (tx) => resultCommands.createResult(tx, member.userId, input),
      owner.api.delete("/me").expect(204),
    );

    expect(await getItems(member, "/results")).toMatchObject([{ id: input.id }]);
  });

  const insertRequests = [
    ...CREATE_REQUESTS,
    ...VALID_REQUESTS.filter(({ title }) => title === "saveProfile"),
  ];

  test.each(insertRequests)("rejects the user's own $title", async ({ operation, buildInput }) => {
    const input = await buildInput(fixture, provider);

    const { responses } = await server.db.transaction(async (tx) => {
      // This lock pauses the deletion after it has started.
      await tx.select().from(workouts).where(eq(workouts.id, fixture.publicWorkout.id)).for("key share");
      const deletion = deleteAccount(owner);
      await waitForBlockedStatements(server.db, 1);
      const pendingResponses = Promise.all([sendRequest(owner.api, operation, input), deletion]);
      await waitForBlockedStatements(server.db, 2);
      return { responses: pendingResponses };
    });

    expect((await responses)[0]).toMatchObject({ status: 401, body: { code: "account_deleted" } });
  });

  test("deletes two users who are members of each other's squads", async () => {
    await createSquad(member, [owner]);

    const responses = await Promise.all([owner.api.delete("/me"), member.api.delete("/me")]);

    expect(responses).toMatchObject([{ status: 204 }, { status: 204 }]);
  });
});
