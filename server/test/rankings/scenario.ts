import { randomUUID } from "node:crypto";
import { eq } from "drizzle-orm";
import fc from "fast-check";
import { results as resultsTable } from "../../src/db/schema/results.ts";
import { squadMembers, squads } from "../../src/db/schema/squads.ts";
import { workouts as workoutsTable } from "../../src/db/schema/workouts.ts";
import { mergeLeaderboardChanges, summarizeLeaderboards } from "../../src/modules/leaderboards/counts.ts";
import { getCurrentYear } from "../../src/modules/profiles/schemas.ts";
import { rebuildRankings } from "../../src/modules/results/rebuild.ts";
import { computeScore } from "../../src/modules/results/score.ts";
import type { WorkoutInput } from "../../src/modules/workouts/schemas.ts";
import { getDateDaysAgo } from "../builders.ts";
import { createResult, createWorkout, saveProfile } from "../requests.ts";
import type { TestServer, TestUser } from "../testServer.ts";
import { MIN_RANKED_TIME_S, type ModelResult, type ModelScore, type ModelUser } from "./model.ts";

/** More than a page on most leaderboards, and about 20 for the smaller sex. */
const USER_COUNT = 64;
const INITIAL_RESULT_COUNT = 600;
const OPERATION_COUNT = 150;

const NO_SCORE = { timeS: null, rounds: null, reps: null, loadKg: null, passed: null, isCapped: false };

const fewReps = fc.constantFrom(0, 1, 2, 999);

/** Few distinct scores and dates make many ties. Four workouts share a domain, so its top three leave one out. */
const WORKOUT_CASES: [Partial<WorkoutInput>, fc.Arbitrary<ModelScore>][] = [
  [
    { scoring: "time", timeCapS: 600, domains: ["conditioning", "gymnastics"] },
    fc.oneof(
      fc.record({ timeS: fc.constantFrom(MIN_RANKED_TIME_S - 1, MIN_RANKED_TIME_S, 300, 600) }),
      fc.record({ isCapped: fc.constant(true), reps: fewReps }),
    ),
  ],
  [{ scoring: "rounds_reps", domains: ["conditioning"] }, fc.record({ rounds: fc.nat(2), reps: fewReps })],
  [{ scoring: "reps", domains: ["conditioning", "endurance"] }, fc.record({ reps: fc.nat(12) })],
  [
    { scoring: "load", domains: ["strength", "power"] },
    fc.record({ loadKg: fc.constantFrom(0, 102.058, 102.5, 500) }),
  ],
  [{ scoring: "pass_fail", domains: ["conditioning"] }, fc.record({ passed: fc.boolean() })],
];

const profileArbitrary = fc.record({
  sex: fc.constantFrom("female", "female", "female", "male", "male"),
  age: fc.constantFrom(14, 17, 18, 34, 35, 39, 40, 44, 45, 49, 50, 54, 55, 59, 60, 64, 65, 110),
});

export type Scenario = Awaited<ReturnType<typeof runScenario>>;
type ScenarioUser = ModelUser & TestUser;

function getProfileFields({ sex, age }: Pick<ModelUser, "sex" | "age">) {
  return { sex, birthYear: getCurrentYear() - age };
}

function getResultFields({ score, rx, daysAgo }: ModelResult) {
  return { ...NO_SCORE, ...score, rx, performedOn: getDateDaysAgo(daysAgo) };
}

/**
 * Loads random results in bulk, then sends random writes through the API, and applies both to the model.
 * With a `rangeSize`, the leaderboards are ranked as large ones are, from ranges that precede the writes.
 */
export async function runScenario(server: TestServer, seed: number, rangeSize?: number) {
  let drawCount = 0;

  function draw<Value>(arbitrary: fc.Arbitrary<Value>) {
    return fc.sample(arbitrary, { seed: seed * 1e6 + drawCount++, numRuns: 1, unbiased: true })[0] as Value;
  }

  const users: ScenarioUser[] = [];
  while (users.length < USER_COUNT) {
    const profile = draw(profileArbitrary);
    const user = await server.createUser(getProfileFields(profile));
    users.push({ ...user, ...profile, id: user.userId, isSquadMember: users.length % 2 === 0 });
  }

  const author = await server.createUser();
  const squadId = randomUUID();
  await server.db
    .insert(squads)
    .values({ id: squadId, name: "Squad", ownerId: author.userId, inviteCode: squadId });
  await server.db
    .insert(squadMembers)
    .values(users.filter((user) => user.isSquadMember).map(({ userId }) => ({ squadId, userId })));

  const workouts = await Promise.all(
    WORKOUT_CASES.map(async ([input, scoreArbitrary]) => {
      const workout = await createWorkout(author, input);
      const maxRankedScoreNorm = workout.scoring === "time" ? -MIN_RANKED_TIME_S : null;
      await server.db
        .update(workoutsTable)
        .set({ maxRankedScoreNorm })
        .where(eq(workoutsTable.id, workout.id));
      return { ...workout, maxRankedScoreNorm, scoreArbitrary };
    }),
  );

  function drawResult(workout = draw(fc.constantFrom(...workouts))) {
    return {
      id: randomUUID(),
      user: draw(fc.constantFrom(...users)),
      workout,
      score: draw<ModelScore>(workout.scoreArbitrary),
      rx: draw(fc.constantFrom(true, true, false)),
      daysAgo: draw(fc.constantFrom(1, 2, 30, 365, 366)),
    };
  }

  const results = Array.from({ length: INITIAL_RESULT_COUNT }, () => drawResult());
  await server.db.insert(resultsTable).values(
    results.map((result, index) => ({
      id: result.id,
      userId: result.user.id,
      workoutId: result.workout.id,
      createdAt: new Date(index),
      ...getResultFields(result),
      ...computeScore(result.workout, result.score),
    })),
  );
  await rebuildRankings(server.db);
  if (rangeSize !== undefined) {
    await summarizeLeaderboards(server.db, { minUserCount: 1, rangeSize });
  }

  const operations = {
    async createResult() {
      const result = drawResult();
      await createResult(result.user, result.workout.id, { id: result.id, ...getResultFields(result) });
      results.push(result);
    },
    async updateResult() {
      const result = draw(fc.constantFrom(...results));
      const { score, rx, daysAgo } = drawResult(result.workout);
      Object.assign(result, { score, rx, daysAgo });
      await result.user.api.patch(`/results/${result.id}`).send(getResultFields(result)).expect(200);
    },
    async deleteResult() {
      const result = draw(fc.constantFrom(...results));
      await result.user.api.delete(`/results/${result.id}`).expect(204);
      results.splice(results.indexOf(result), 1);
    },
    async updateProfile() {
      const user = Object.assign(draw(fc.constantFrom(...users)), draw(profileArbitrary));
      await saveProfile(user, getProfileFields(user));
    },
  };
  for (let index = 0; index < OPERATION_COUNT; index++) {
    await draw(fc.constantFrom(...Object.values(operations)))();
    // The reads then meet both merged changes and later ones.
    if (index === OPERATION_COUNT / 2) {
      await mergeLeaderboardChanges(server.db);
    }
  }

  return { users, workouts, results, squadId };
}
