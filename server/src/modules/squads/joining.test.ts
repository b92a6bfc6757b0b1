import { randomInt } from "node:crypto";
import { beforeEach, describe, expect, test, vi } from "vitest";
import { createSquad, joinSquad } from "../../../test/requests.ts";
import { startTestServer, type TestUser } from "../../../test/testServer.ts";
import { INVITE_CODE_ALPHABET } from "./inviteCodes.ts";

vi.mock("node:crypto", async (importOriginal) => {
  const crypto = await importOriginal<typeof import("node:crypto")>();
  return { ...crypto, randomInt: vi.fn(crypto.randomInt) };
});

const server = await startTestServer();
let owner: TestUser;
let user: TestUser;

beforeEach(async () => {
  [owner, user] = await Promise.all([server.createUser(), server.createUser()]);
});

/** Makes the next generated code consist of `character` alone. */
function stubNextCode(character: string) {
  for (let index = 0; index < 8; index += 1) {
    vi.mocked(randomInt).mockImplementationOnce(() => INVITE_CODE_ALPHABET.indexOf(character));
  }
}

describe("invite codes", () => {
  test("have eight characters and omit 0, O, 1 and I", async () => {
    const squads = await Promise.all(Array.from({ length: 30 }, () => createSquad(owner)));

    expect(squads.filter((squad) => !/^[2-9A-HJ-NP-Z]{8}$/.test(squad.inviteCode))).toEqual([]);
  });

  test("are never ZZZZZZZZ", async () => {
    stubNextCode("Z");
    stubNextCode("Y");

    expect((await createSquad(owner)).inviteCode).toBe("YYYYYYYY");
  });

  test("are generated again when another squad has the code", async () => {
    stubNextCode("2");
    await createSquad(owner);
    stubNextCode("2");
    stubNextCode("3");

    expect((await createSquad(user)).inviteCode).toBe("33333333");
  });

  test("stop working after a rotation", async () => {
    const squad = await createSquad(owner);

    await owner.api.post(`/squads/${squad.id}/rotate-code`).expect(200);

    await joinSquad(user, squad.inviteCode).expect(404);
  });

  test("work as returned by a rotation", async () => {
    const squad = await createSquad(owner);

    const { body } = await owner.api.post(`/squads/${squad.id}/rotate-code`).expect(200);

    await joinSquad(user, body.inviteCode).expect(200);
  });
});

describe("POST /squads/join", () => {
  test.each([
    ["in lower case", (code: string) => code.toLowerCase()],
    ["with spaces and a line break", (code: string) => ` ${code.slice(0, 4)}\u00a0${code.slice(4)}\n`],
    ["with a hyphen", (code: string) => `${code.slice(0, 4)}-${code.slice(4)}`],
    ["with an en dash", (code: string) => `${code.slice(0, 4)} – ${code.slice(4)}`],
  ])("accepts the code %s", async (_, formatCode) => {
    const squad = await createSquad(owner);

    const { body } = await joinSquad(user, formatCode(squad.inviteCode)).expect(200);

    expect(body).toMatchObject({ id: squad.id, role: "member" });
  });

  test.each(["ZZZZZZZZ", "", "ABC", "%", "🏋️", "A\0B"])("answers 404 to the code %j", async (inviteCode) => {
    await createSquad(owner);

    const { body } = await joinSquad(user, inviteCode).expect(404);

    expect(body.code).toBe("not_found");
  });

  test("changes nothing when repeated", async () => {
    const squad = await createSquad(owner);
    const { body } = await joinSquad(user, squad.inviteCode).expect(200);

    await joinSquad(user, squad.inviteCode).expect(200, body);
  });

  test("keeps the role of an owner who enters their own code", async () => {
    const squad = await createSquad(owner);

    await joinSquad(owner, squad.inviteCode).expect(200, squad);
  });

  test("leaves exactly 50 members after 60 concurrent joins", async () => {
    const squad = await createSquad(owner);
    const users = await server.createUsers(60);

    const responses = await Promise.all(users.map((joiningUser) => joinSquad(joiningUser, squad.inviteCode)));

    const { body } = await owner.api.get(`/squads/${squad.id}`).expect(200);
    expect(body.members).toHaveLength(50);
    expect(responses.filter((response) => response.body.code === "squad_full")).toHaveLength(11);
  });

  test("lets a member of a full squad repeat the join", async () => {
    const squad = await createSquad(owner, [user, ...(await server.createUsers(48))]);

    await joinSquad(user, squad.inviteCode).expect(200);
  });

  test("rejects the eleventh attempt within a minute", async () => {
    const squad = await createSquad(owner);
    await Promise.all(Array.from({ length: 10 }, () => joinSquad(user, "ZZZZZZZZ").expect(404)));

    await joinSquad(user, squad.inviteCode).expect(429);
  });

  test("rejects a user's 101st squad", async () => {
    const squad = await createSquad(owner);
    for (let index = 0; index < 100; index += 1) {
      await createSquad(user);
    }

    const { body } = await joinSquad(user, squad.inviteCode).expect(409);

    expect(body.code).toBe("too_many_squads");
  });
});
