import { beforeEach, describe, expect, test } from "vitest";
import { getDateDaysAgo } from "../../../test/builders.ts";
import {
  createResult,
  createSquad,
  createWorkout,
  getAllPages,
  getItems,
  joinSquad,
} from "../../../test/requests.ts";
import { startTestServer, type TestUser } from "../../../test/testServer.ts";
import { insertWorkout } from "../../../test/workouts.ts";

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

function listFeedItems(user: TestUser) {
  return getItems(user, `/squads/${squad.id}/feed`);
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

    await joinSquad(newMember, squad.inviteCode).expect(200);

    expect(await listFeedItems(newMember)).toMatchObject([{ id: result.id }]);
  });

  test("exposes the name, workout, score, PR mark and rank, and no other field", async () => {
    const result = await createResult(owner, workoutId, { timeS: 262, notes: "Sore shoulder" });

    expect(await listFeedItems(member)).toEqual([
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

    expect([...(await listFeedItems(member)), ...(await listFeedItems(owner))]).toEqual([]);
  });

  test("omits results of users outside the squad", async () => {
    await createResult(await server.createUser(), workoutId, { timeS: 300 });

    expect(await listFeedItems(member)).toEqual([]);
  });

  test("includes a result from 30 days ago and none older", async () => {
    await createResult(owner, workoutId, { timeS: 300, performedOn: getDateDaysAgo(30) });
    await createResult(owner, workoutId, { timeS: 300, performedOn: getDateDaysAgo(31) });

    expect(await listFeedItems(member)).toMatchObject([{ performedOn: getDateDaysAgo(30) }]);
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

    const { items, nextCursor } = await getAllPages(member, `/squads/${squad.id}/feed`);

    expect(nextCursor).not.toBeNull();
    expect(items).toMatchObject(expectedItems);
  });
});

describe("squadRank", () => {
  test("is the member's rank on the squad leaderboard", async () => {
    const thirdUser = await server.createUser();
    await joinSquad(thirdUser, squad.inviteCode).expect(200);
    await createResult(await server.createUser(), workoutId, { timeS: 100 });
    await createResult(owner, workoutId, { timeS: 190, rx: false, performedOn: getDateDaysAgo(0) });
    await createResult(member, workoutId, { timeS: 272, performedOn: getDateDaysAgo(1) });
    await createResult(thirdUser, workoutId, { timeS: 272, performedOn: getDateDaysAgo(2) });

    const items = await listFeedItems(member);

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

    expect(await listFeedItems(member)).toMatchObject([
      { timeS: 300, squadRank: 1 },
      { timeS: 250, squadRank: 2 },
    ]);
  });

  test("is counted for each workout separately", async () => {
    await createResult(owner, workoutId, { timeS: 200 });
    await createResult(member, (await createWorkout(member)).id, { timeS: 300 });

    expect(await listFeedItems(member)).toMatchObject([{ squadRank: 1 }, { squadRank: 1 }]);
  });

  test("is null for a member whose only result is not ranked", async () => {
    const workout = await insertWorkout(server, { maxRankedScoreNorm: -100 });
    await createResult(owner, workout.id, { timeS: 42 });

    expect(await listFeedItems(member)).toMatchObject([{ timeS: 42, squadRank: null }]);
  });
});

describe("a removed member", () => {
  beforeEach(async () => {
    await createResult(member, workoutId, { timeS: 300 });
    await owner.api.delete(`/squads/${squad.id}/members/${member.userId}`).expect(204);
  });

  test("gets 404 from the feed", async () => {
    await member.api.get(`/squads/${squad.id}/feed`).expect(404);
  });

  test("gets 404 from the squad leaderboard", async () => {
    await getSquadLeaderboard(member).expect(404);
  });

  test("has no results in the feed", async () => {
    expect(await listFeedItems(owner)).toEqual([]);
  });
});

describe("the latest activity in GET /squads", () => {
  test("is the newest public result of each squad", async () => {
    await createSquad(member, [], { name: "1 member" });
    const memberResult = await createResult(member, workoutId, {
      timeS: 300,
      performedOn: getDateDaysAgo(2),
    });
    const ownerResult = await createResult(owner, workoutId, { timeS: 262, performedOn: getDateDaysAgo(1) });
    await createPrivateResult(owner);

    const items = await getItems(member, "/squads");

    expect(items).toMatchObject([
      { latestActivity: { id: memberResult.id, displayName: "Member", timeS: 300 } },
      { latestActivity: { id: ownerResult.id, displayName: "Owner", timeS: 262 } },
    ]);
  });
});
