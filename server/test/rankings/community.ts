import { randomUUID } from "node:crypto";
import type { Database } from "../../src/db/connection.ts";
import { users } from "../../src/db/schema/auth.ts";
import { profiles } from "../../src/db/schema/profiles.ts";
import { results } from "../../src/db/schema/results.ts";
import type { ProfileInput } from "../../src/modules/profiles/schemas.ts";
import { updateRankings } from "../../src/modules/results/rankings.ts";
import type { ResultChanges } from "../../src/modules/results/schemas.ts";
import { computeScore } from "../../src/modules/results/score.ts";
import { getJson } from "../requests.ts";
import type { TestUser } from "../testServer.ts";

/** Scores of 1, 2, ... `count` reps. */
export function buildRepScores(count: number) {
  return Array.from({ length: count }, (_, index) => ({ reps: index + 1 }));
}

/** Adds one user for each score, without the requests that so many users would take. */
export async function insertOtherUsers(
  db: Database,
  workout: Parameters<typeof computeScore>[0] & { id: string },
  scores: ResultChanges[],
  profile: Partial<ProfileInput> = {},
) {
  const rows = scores.map((score) => ({
    id: randomUUID(),
    userId: randomUUID(),
    workoutId: workout.id,
    performedOn: "2026-01-01",
    rx: true,
    ...score,
    ...computeScore(workout, score),
  }));
  const userIds = rows.map((row) => row.userId);
  const defaultProfile = {
    displayName: "Other athlete",
    sex: "female",
    birthYear: 1992,
    units: "metric",
  } as const;
  await db.insert(users).values(userIds.map((id) => ({ id, issuer: "https://issuer.test", subject: id })));
  await db.insert(profiles).values(userIds.map((id) => ({ id, ...defaultProfile, ...profile })));
  await db.insert(results).values(rows);
  await updateRankings(db, { userIds });
  return userIds;
}

export async function getStoredFitnessLevel(user: TestUser) {
  const account = await getJson(user, "/me");
  return account.profile.fitnessLevel;
}
