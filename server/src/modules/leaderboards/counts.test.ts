import { and, eq } from "drizzle-orm";
import { expect, test } from "vitest";
import { buildRepScores, insertOtherUsers } from "../../../test/rankings/community.ts";
import { createResult, createWorkout, getJson } from "../../../test/requests.ts";
import { startTestServer } from "../../../test/testServer.ts";
import { leaderboardCounts } from "../../db/schema/rankings.ts";
import { mergeLeaderboardChanges, summarizeLeaderboards } from "./counts.ts";

const server = await startTestServer();

/** Summarizes a leaderboard with the scores 1 to 10, then logs a result of `reps` on it. */
async function createResultAfterSummary(reps: number) {
  const user = await server.createUser();
  const workout = await createWorkout(user, { scoring: "reps" });
  await insertOtherUsers(server.db, workout, buildRepScores(10));
  await summarizeLeaderboards(server.db, { minUserCount: 1, rangeSize: 3 });
  await createResult(user, workout.id, { reps });
  return { user, workoutId: workout.id };
}

function countChanges(workoutId: string) {
  const isChange = and(eq(leaderboardCounts.workoutId, workoutId), eq(leaderboardCounts.isRange, false));
  return server.db.$count(leaderboardCounts, isChange);
}

test("merges a change into the range that holds it", async () => {
  const { workoutId } = await createResultAfterSummary(5);

  await mergeLeaderboardChanges(server.db);

  expect(await countChanges(workoutId)).toBe(0);
});

test.each([
  { reps: 20, rank: 1 },
  { reps: 0, rank: 11 },
])("keeps the rank $rank of $reps reps after a merge", async ({ reps, rank }) => {
  const { user, workoutId } = await createResultAfterSummary(reps);

  await mergeLeaderboardChanges(server.db);

  expect(await getJson(user, `/leaderboard/${workoutId}`)).toMatchObject({
    userCount: 11,
    currentUserRow: { rank },
  });
});
