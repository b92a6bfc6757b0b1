import { eq } from "drizzle-orm";
import { beforeAll, expect, test } from "vitest";
import { users } from "../../src/db/schema/auth.ts";
import { profiles } from "../../src/db/schema/profiles.ts";
import { results } from "../../src/db/schema/results.ts";
import { runWithDatabase } from "../../src/cli/runCommand.ts";
import { startTestServer } from "../../test/testServer.ts";
import { seedTestLogins } from "../testLogins.ts";
import { loadDemo } from "./loadDemo.ts";

const { db, databaseUrl } = await startTestServer();
const seededUserCount = await db.$count(users);

beforeAll(async () => {
  await seedTestLogins(db);
  await runWithDatabase(databaseUrl, loadDemo);
}, 300_000);

async function getProfile(username: string) {
  const [row] = await db
    .select()
    .from(profiles)
    .innerJoin(users, eq(users.id, profiles.id))
    .where(eq(users.subject, username));
  return row?.profiles;
}

test("has no counterpart in the production seeds", () => {
  expect(seededUserCount).toBe(0);
});

test("gives the demo login a level near 70", async () => {
  const profile = await getProfile("demo");

  expect(profile?.fitnessLevel).toBeCloseTo(70, -1);
});

test("leaves the empty login without results", async () => {
  const profile = await getProfile("empty");

  expect(await db.$count(results, eq(results.userId, String(profile?.id)))).toBe(0);
});

test("generates no implausible score", async () => {
  expect(await db.$count(results, eq(results.isRanked, false))).toBe(0);
});

test("adds nothing on a second run", async () => {
  const resultCount = await db.$count(results);

  await loadDemo(db);

  expect(await db.$count(results)).toBe(resultCount);
});
