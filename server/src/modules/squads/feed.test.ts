import { eq } from "drizzle-orm";
import { beforeEach, describe, expect, test } from "vitest";
import { buildSquadInput, getDateDaysAgo } from "../../../test/builders.ts";
import { createResult, createSquad, createWorkout } from "../../../test/requests.ts";
import { startTestServer, type TestUser } from "../../../test/testServer.ts";
import { workouts } from "../../db/schema/workouts.ts";

const server = await startTestServer();
let owner: TestUser;
let member: TestUser;
let squad: { id: string; inviteCode: string };
let workoutId: string;

beforeEach(async () => {
  owner = await server.createUser({ displayName: "Owner" });
  member = await server.createUser({ displayName: "Member" });
  squad = await createSquad(owner, [member]);
  workoutId = (await createWorkout(owner)).id;
});

async function getFeed(user: TestUser, query = {}) {
  return (await user.api.get(`/squads/${squad.id}/feed`).query(query).expect(200)).body;
}

function getSquadLeaderboard(user: TestUser) {
  return user.api.get(`/leaderboard/${workoutId}`).query({ scope: "squad", squadId: squad.id });
}

async function createPrivateResult(user: TestUser) {
  const workout = await createWorkout(user, { visibility: "private" });
  await createResult(user, workout.id, { timeS: 300 });
}

describe("GET /squads/{id}/feed", () => {
  test("shows a new member the public results from before they joined", async () => {
    const result = await createResult(owner, workoutId, { timeS: 262 });
    const newMember = await server.createUser();

    await newMember.api.post("/squads/join").send({ inviteCode: squad.inviteCode }).expect(200);

    expect((await getFeed(newMember)).items).toMatchObject([{ id: result.id }]);
  });

  test("exposes the name, workout, score, PR mark and rank, and no other field", async () => {
    const result = await createResult(owner, workoutId, { timeS: 262, notes: "Sore shoulder" });

    expect((await getFeed(member)).items).toEqual([
      {
        id: result.id,
        userId: owner.userId,
        displayName: "Owner",
        workout: { id: workoutId, name: "Test 5k", scoring: "time", repUnit: "reps", timeCapS: null },
        performedOn: result.performedOn,
        timeS: 262,
        rounds: null,
        reps: null,
        loadKg: null,
        passed: null,
        isCapped: false,
        rx: true,
        isPr: true,
        squadRank: 1,
      },
    ]);
  });

  test("omits results on private workouts, even for their author", async () => {
    await createPrivateResult(owner);

    expect([...(await getFeed(member)).items, ...(await getFeed(owner)).items]).toEqual([]);
  });

  test("omits results of users outside the squad", async () => {
    await createResult(await server.createUser(), workoutId, { timeS: 300 });

    expect((await getFeed(member)).items).toEqual([]);
  });

  test("ends 30 days ago", async () => {
    await createResult(owner, workoutId, { timeS: 300, performedOn: getDateDaysAgo(30) });
    await createResult(owner, workoutId, { timeS: 300, performedOn: getDateDaysAgo(31) });

    expect((await getFeed(member)).items).toMatchObject([{ performedOn: getDateDaysAgo(30) }]);
  });

  test("pages through the results of all members, newest first", async () => {
    const expectedItems = [];
    for (let dayCount = 19; dayCount >= 0; dayCount -= 1) {
      for (const user of [owner, member]) {
        const { id } = await createResult(user, workoutId, {
          timeS: 300,
          performedOn: getDateDaysAgo(dayCount),
        });
        expectedItems.unshift({ id });
      }
    }

    const firstPage = await getFeed(member);
    const secondPage = await getFeed(member, { cursor: firstPage.nextCursor });

    expect([...firstPage.items, ...secondPage.items]).toMatchObject(expectedItems);
    expect(secondPage.nextCursor).toBeNull();
  });
});

describe("squadRank", () => {
  test("is the member's rank on the squad leaderboard", async () => {
    const thirdUser = await server.createUser();
    await thirdUser.api.post("/squads/join").send({ inviteCode: squad.inviteCode }).expect(200);
    await createResult(await server.createUser(), workoutId, { timeS: 100 });
    await createResult(owner, workoutId, { timeS: 190, rx: false, performedOn: getDateDaysAgo(0) });
    await createResult(member, workoutId, { timeS: 272, performedOn: getDateDaysAgo(1) });
    await createResult(thirdUser, workoutId, { timeS: 272, performedOn: getDateDaysAgo(2) });

    const { items } = await getFeed(member);

    const { body: leaderboard } = await getSquadLeaderboard(member).expect(200);
    expect(items).toMatchObject(
      [owner, member, thirdUser].map(({ userId }, index) => ({ userId, squadRank: 3 - index })),
    );
    expect(leaderboard.items).toMatchObject(items.toReversed().map(({ userId }: TestUser) => ({ userId })));
  });

  test("follows the member's best result, even one that is older than the feed", async () => {
    await createResult(owner, workoutId, { timeS: 200, performedOn: getDateDaysAgo(100) });
    await createResult(member, workoutId, { timeS: 250, performedOn: getDateDaysAgo(1) });
    await createResult(owner, workoutId, { timeS: 300 });

    expect((await getFeed(member)).items).toMatchObject([
      { timeS: 300, squadRank: 1 },
      { timeS: 250, squadRank: 2 },
    ]);
  });

  test("is counted for each workout separately", async () => {
    await createResult(owner, workoutId, { timeS: 200 });
    await createResult(member, (await createWorkout(member)).id, { timeS: 300 });

    expect((await getFeed(member)).items).toMatchObject([{ squadRank: 1 }, { squadRank: 1 }]);
  });

  test("is null for a member whose only result is not ranked", async () => {
    await server.db.update(workouts).set({ maxRankedScoreNorm: -100 }).where(eq(workouts.id, workoutId));
    await createResult(owner, workoutId, { timeS: 42 });

    expect((await getFeed(member)).items).toMatchObject([{ timeS: 42, squadRank: null }]);
  });
});

describe("a removed member", () => {
  beforeEach(async () => {
    await createResult(member, workoutId, { timeS: 300 });
    await owner.api.delete(`/squads/${squad.id}/members/${member.userId}`).expect(204);
  });

  test("loses the feed at once", async () => {
    await member.api.get(`/squads/${squad.id}/feed`).expect(404);
  });

  test("loses the squad leaderboard at once", async () => {
    await getSquadLeaderboard(member).expect(404);
  });

  test("disappears from the feed", async () => {
    expect((await getFeed(owner)).items).toEqual([]);
  });
});

describe("the latest activity in GET /squads", () => {
  test("is the newest public result of each squad", async () => {
    await member.api
      .post("/squads")
      .send(buildSquadInput({ name: "1 member" }))
      .expect(201);
    const memberResult = await createResult(member, workoutId, {
      timeS: 300,
      performedOn: getDateDaysAgo(2),
    });
    const ownerResult = await createResult(owner, workoutId, { timeS: 262, performedOn: getDateDaysAgo(1) });
    await createPrivateResult(owner);

    const { body } = await member.api.get("/squads").expect(200);

    expect(body.items).toMatchObject([
      { latestActivity: { id: memberResult.id, displayName: "Member", timeS: 300 } },
      { latestActivity: { id: ownerResult.id, displayName: "Owner", timeS: 262 } },
    ]);
  });
});
