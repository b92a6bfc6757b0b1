import { eq } from "drizzle-orm";
import { beforeEach, describe, expect, test } from "vitest";
import { buildSquadInput } from "../../../test/builders.ts";
import { sendDuringTransaction } from "../../../test/locks.ts";
import { createSquad, getItems, getJson } from "../../../test/requests.ts";
import { startTestServer, type TestUser } from "../../../test/testServer.ts";
import { profiles } from "../../db/schema/profiles.ts";
import { removeMember, transferSquad } from "./commands.ts";

const server = await startTestServer();
let owner: TestUser;
let member: TestUser;
let squad: { id: string; inviteCode: string };
let squadPath: string;

beforeEach(async () => {
  owner = await server.createUser({ displayName: "Owner" });
  member = await server.createUser({ displayName: "Member" });
  squad = await createSquad(owner, [member]);
  squadPath = `/squads/${squad.id}`;
});

function getSquad(user: TestUser) {
  return getJson(user, squadPath);
}

function listSquads(user: TestUser) {
  return getItems(user, "/squads");
}

describe("POST /squads", () => {
  test("makes the caller the owner and only member", async () => {
    expect(await createSquad(member)).toMatchObject({
      role: "owner",
      members: [{ userId: member.userId, role: "owner" }],
    });
  });

  test("trims the name", async () => {
    expect(await createSquad(member, [], { name: " Rowers " })).toMatchObject({ name: "Rowers" });
  });

  test("answers a replay with the stored squad", async () => {
    const storedSquad = await getSquad(owner);

    await owner.api
      .post("/squads")
      .send(buildSquadInput({ id: squad.id, name: "Other" }))
      .expect(200, storedSquad);
  });

  test.each(["A", "   ", "x".repeat(41)])("rejects the name %j", async (name) => {
    const { body } = await owner.api.post("/squads").send(buildSquadInput({ name })).expect(422);

    expect(body.fieldErrors).toHaveProperty("name");
  });
});

describe("GET /squads", () => {
  test("is empty for a user without a squad", async () => {
    expect(await listSquads(await server.createUser())).toEqual([]);
  });

  test("lists the caller's squads by name, with role and member count", async () => {
    await createSquad(member, [], { name: "Rowers" });

    expect(await listSquads(member)).toMatchObject([
      { name: "6 AM crew", role: "member", memberCount: 2, latestActivity: null },
      { name: "Rowers", role: "owner", memberCount: 1, latestActivity: null },
    ]);
  });
});

describe("GET /squads/{id}", () => {
  test("shows the invite code to the owner only", async () => {
    expect((await getSquad(owner)).inviteCode).toBe(squad.inviteCode);
    expect((await getSquad(member)).inviteCode).toBeNull();
  });

  test("lists the members by fitness level, without their other profile fields", async () => {
    await server.db.update(profiles).set({ fitnessLevel: 70 }).where(eq(profiles.id, member.userId));

    const joinedAt = expect.any(String);
    expect((await getSquad(owner)).members).toEqual([
      { userId: member.userId, displayName: "Member", role: "member", fitnessLevel: 70, joinedAt },
      { userId: owner.userId, displayName: "Owner", role: "owner", fitnessLevel: null, joinedAt },
    ]);
  });
});

describe("the owner", () => {
  test("renames the squad", async () => {
    await owner.api.patch(squadPath).send({ name: "7 AM crew" }).expect(200);

    expect((await getSquad(member)).name).toBe("7 AM crew");
  });

  test("removes a member", async () => {
    await owner.api.delete(`${squadPath}/members/${member.userId}`).expect(204);

    expect(await listSquads(member)).toEqual([]);
  });

  test("deletes the squad for every member", async () => {
    await owner.api.delete(squadPath).expect(204);

    expect([...(await listSquads(owner)), ...(await listSquads(member))]).toEqual([]);
  });

  test("exchanges roles with a member by a transfer", async () => {
    const { body } = await owner.api
      .post(`${squadPath}/transfer`)
      .send({ userId: member.userId })
      .expect(200);

    expect(body).toMatchObject({ role: "member", inviteCode: null });
    expect(await getSquad(member)).toMatchObject({ role: "owner", inviteCode: squad.inviteCode });
  });

  test("cannot transfer the squad to a user who is not a member", async () => {
    const { userId } = await server.createUser();

    await owner.api.post(`${squadPath}/transfer`).send({ userId }).expect(404);
  });

  test.each(["toLowerCase", "toUpperCase"] as const)(
    "cannot leave, with the id after %s",
    async (convertCase) => {
      const { body } = await owner.api
        .delete(`${squadPath}/members/${owner.userId[convertCase]()}`)
        .expect(409);

      expect(body.code).toBe("owner_cannot_leave");
    },
  );

  test("can leave after a transfer", async () => {
    await owner.api.post(`${squadPath}/transfer`).send({ userId: member.userId }).expect(200);

    await owner.api.delete(`${squadPath}/members/${owner.userId}`).expect(204);
  });

  test("cannot transfer the squad to a member whose leave commits first", async () => {
    const { status } = await sendDuringTransaction(
      server.db,
      (tx) => removeMember(tx, member.userId, squad.id, member.userId),
      owner.api.post(`${squadPath}/transfer`).send({ userId: member.userId }),
    );

    expect(status).toBe(404);
  });
});

describe("a member", () => {
  test("leaves the squad", async () => {
    await member.api.delete(`${squadPath}/members/${member.userId}`).expect(204);

    expect((await getSquad(owner)).members).toMatchObject([{ userId: owner.userId }]);
  });

  test("cannot leave when a transfer to them commits first", async () => {
    const { body } = await sendDuringTransaction(
      server.db,
      (tx) => transferSquad(tx, owner.userId, squad.id, member.userId),
      member.api.delete(`${squadPath}/members/${member.userId}`),
    );

    expect(body.code).toBe("owner_cannot_leave");
  });

  test.each([
    ["rename the squad", () => member.api.patch(squadPath).send({ name: "Renamed" })],
    ["rotate the code", () => member.api.post(`${squadPath}/rotate-code`)],
    ["transfer the squad", () => member.api.post(`${squadPath}/transfer`).send({ userId: member.userId })],
    ["remove another user", () => member.api.delete(`${squadPath}/members/${owner.userId}`)],
    ["delete the squad", () => member.api.delete(squadPath)],
  ])("cannot %s", async (_, sendRequest) => {
    const { body } = await sendRequest().expect(403);

    expect(body.code).toBe("not_owner");
  });
});
