import { eq, getTableColumns } from "drizzle-orm";
import { beforeAll, expect, test, vi } from "vitest";
import { runWithDatabase } from "../../src/cli/runCommand.ts";
import { getOnlyRow } from "../../src/db/rows.ts";
import { users } from "../../src/db/schema/auth.ts";
import { profiles } from "../../src/db/schema/profiles.ts";
import { results } from "../../src/db/schema/results.ts";
import * as tasks from "../../src/maintenance/tasks.ts";
import { getItems } from "../../test/requests.ts";
import { startTestServer } from "../../test/testServer.ts";
import { seedTestLogins } from "../testLogins.ts";
import { loadDemo } from "./loadDemo.ts";

const server = await startTestServer();
const { db, databaseUrl } = server;
const seededUserCount = await db.$count(users);

beforeAll(async () => {
  await seedTestLogins(db);
  // The first run fails at its last step, and the second completes it.
  vi.spyOn(tasks, "runAllTasks").mockRejectedValueOnce(new Error("Interrupted"));
  await expect(runWithDatabase(databaseUrl, loadDemo)).rejects.toThrow("Interrupted");
  await runWithDatabase(databaseUrl, loadDemo);
}, 300_000);

function getProfile(username: string) {
  return db
    .select(getTableColumns(profiles))
    .from(profiles)
    .innerJoin(users, eq(users.id, profiles.id))
    .where(eq(users.subject, username))
    .then(getOnlyRow);
}

test("the production seeds create no user", () => {
  expect(seededUserCount).toBe(0);
});

test("gives the demo login a fitness level within 5 of 70", async () => {
  const profile = await getProfile("demo");

  expect(profile.fitnessLevel).toBeCloseTo(70, -1);
});

test("leaves the empty login without results", async () => {
  const profile = await getProfile("empty");

  expect(await db.$count(results, eq(results.userId, profile.id))).toBe(0);
});

test("generates no unranked score", async () => {
  expect(await db.$count(results, eq(results.isRanked, false))).toBe(0);
});

test("completes an interrupted run, so that popular workouts are listed", async () => {
  expect(await getItems(await server.createUser(), "/workouts/popular")).toHaveLength(20);
});

test("adds nothing after a completed run", async () => {
  const resultCount = await db.$count(results);

  await loadDemo(db);

  expect(await db.$count(results)).toBe(resultCount);
});
