import { randomUUID } from "node:crypto";
import { mkdtemp, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { eq } from "drizzle-orm";
import { expect, onTestFinished, test } from "vitest";
import { getItems, getJson } from "../../../test/requests.ts";
import { startTestServer } from "../../../test/testServer.ts";
import { users } from "../../db/schema/auth.ts";
import { importCommunity, type RejectedRow } from "./importCommunity.ts";

const server = await startTestServer();

const RESULT_HEADER = "id,athlete_id,workout_id,benchmark,performed_on,time_s,reps,rx,notes";

/** `$` in a file stands for a prefix that no other test uses. The id `$a` is linked to the returned user. */
async function createCommunity() {
  const user = await server.createUserWithoutProfile();
  const [identity] = await server.db.select().from(users).where(eq(users.id, user.userId));
  const prefix = randomUUID();
  const directory = await mkdtemp(path.join(tmpdir(), "community-"));
  onTestFinished(() => rm(directory, { recursive: true }));
  const defaultFiles = {
    athletes: `id,display_name,sex,birth_year,issuer,subject\n$a,Swift Otter,female,1990,${identity?.issuer},${identity?.subject}\n$b,Calm Heron,F,1985,,`,
    workouts:
      "id,name,scoring,movements,visibility,author_id\n$w,Hill sprints,time,run|T2B,,\n$p,Secret,time,,private,$b",
    results: `${RESULT_HEADER}\n$1,$a,$w,,2025-03-01,300,,true,\n$2,$a,$w,,2025-03-08,320,,true,\n$3,$b,$w,,2025-03-01,280,,true,`,
  };

  async function runImport(files: Partial<typeof defaultFiles> = {}, encoding: BufferEncoding = "utf8") {
    for (const [name, text] of Object.entries({ ...defaultFiles, ...files })) {
      await writeFile(path.join(directory, `${name}.csv`), text.replaceAll("$", prefix), encoding);
    }
    const rejectedRows: RejectedRow[] = [];
    const summaries = await importCommunity(server.db, directory, {
      reportProgress: () => undefined,
      reportRejectedRows: async (rows) => void rejectedRows.push(...rows),
    });
    return { summaries, rejectedRows };
  }

  return { user, runImport, listResults: () => getItems(user, "/results") };
}

test("lists the results in the log of the account with the same identity", async () => {
  const { runImport, listResults } = await createCommunity();

  await runImport();

  expect(await listResults()).toMatchObject([
    { timeS: 320, workout: { name: "Hill sprints" } },
    { timeS: 300, workout: { name: "Hill sprints" } },
  ]);
});

test("marks the best imported result as the PR", async () => {
  const { runImport, listResults } = await createCommunity();

  await runImport();

  expect(await listResults()).toMatchObject([
    { timeS: 320, isPr: false },
    { timeS: 300, isPr: true },
  ]);
});

test("resolves movements by name or alias in any case", async () => {
  const { runImport, listResults } = await createCommunity();

  await runImport();

  const [{ workout }] = await listResults();
  expect(workout.movements).toEqual(["Run", "Toes-to-bar"]);
});

test("builds the leaderboard of an imported workout", async () => {
  const { user, runImport, listResults } = await createCommunity();

  await runImport();

  const [{ workoutId }] = await listResults();
  expect(await getItems(user, `/leaderboard/${workoutId}`)).toMatchObject([
    { rank: 1, displayName: "Calm Heron", timeS: 280 },
    { rank: 2, displayName: "Swift Otter", timeS: 300 },
  ]);
});

test("logs a result against the catalogue's benchmark of that name", async () => {
  const { runImport, listResults } = await createCommunity();

  await runImport({ results: `${RESULT_HEADER}\n$1,$a,,fran,2025-03-01,300,,yes,` });

  expect(await listResults()).toMatchObject([{ workout: { name: "Fran", isBenchmark: true } }]);
});

test("creates nothing on a second run", async () => {
  const { runImport } = await createCommunity();
  await runImport();

  const { summaries } = await runImport();

  expect(summaries).toMatchObject(
    [2, 2, 3].map((unchangedCount) => ({ createdCount: 0, unchangedCount, rejectedCount: 0 })),
  );
});

test("keeps a user's edit on a second run", async () => {
  const { user, runImport, listResults } = await createCommunity();
  await runImport();
  const [{ id }] = await listResults();
  await user.api.patch(`/results/${id}`).send({ timeS: 290 }).expect(200);

  await runImport();

  expect(await listResults()).toMatchObject([{ timeS: 290 }, { timeS: 300 }]);
});

test("does not restore a deleted account on a second run", async () => {
  const { user, runImport } = await createCommunity();
  await runImport();
  await user.api.delete("/me").expect(204);

  const { summaries } = await runImport();

  expect(summaries.map((summary) => summary.createdCount)).toEqual([0, 0, 0]);
});

test.each([
  ["$9,$a,$w,,2025-03-01,5:00,,true,", 'time_s "5:00": Must be a whole number'],
  ["$9,$a,$w,,2025-03-01,0,,true,", 'time_s "0": Too small'],
  ["$9,$a,$w,,2025-03-01,,50,true,", "time_s: Required for the scoring of this workout"],
  ["$9,$a,$w,,2999-01-01,300,,true,", "Must not be in the future"],
  ["$9,$a,$w,,03/01/2025,300,,true,", 'performed_on "03/01/2025": Invalid ISO date'],
  ["$9,$x,$w,,2025-03-01,300,,true,", "Is not an imported athlete"],
  ["$9,$a,$x,,2025-03-01,300,,true,", "Is not an imported workout"],
  ["$9,$a,$p,,2025-03-01,300,,true,", "Is another athlete's private workout"],
  ["$9,$a,$w,,2025-03-01,300,,true,tired, slow", "Has 10 cells, but the header has 9"],
  ["$1,$a,$w,,2025-03-01,301,,true,", "Is already stored with other values"],
])("reports the row %s and imports the others", async (row, expectedReason) => {
  const { runImport } = await createCommunity();

  const { summaries, rejectedRows } = await runImport({
    results: `${RESULT_HEADER}\n$1,$a,$w,,2025-03-01,300,,true,\n\n${row}`,
  });

  expect(summaries.at(-1)).toMatchObject({ createdCount: 1, rejectedCount: 1 });
  expect(rejectedRows).toMatchObject([
    { file: "results.csv", line: 4, reason: expect.stringContaining(expectedReason) },
  ]);
});

test("reports text that is not UTF-8 instead of storing it damaged", async () => {
  const { runImport } = await createCommunity();

  const { rejectedRows } = await runImport(
    { results: `${RESULT_HEADER}\n$1,$a,$w,,2025-03-01,300,,true,müde` },
    "latin1",
  );

  expect(rejectedRows).toMatchObject([{ reason: expect.stringContaining("Save the file as UTF-8") }]);
});

test("reads a file as a spreadsheet saves it", async () => {
  const { runImport, listResults } = await createCommunity();

  await runImport({
    results: `\uFEFFID,Athlete ID,Workout ID,Performed On,Time S,Rx,Notes,\r\n$1, $a ,$w,2025-03-01,300.0,TRUE,"Hot, ""fun""\r\nday",\r\n,,,,,,,\r\n`,
  });

  expect(await listResults()).toMatchObject([{ timeS: 300, rx: true, notes: 'Hot, "fun"\nday' }]);
});

test("stores nothing when a header has an unknown column", async () => {
  const { user, runImport } = await createCommunity();

  await expect(runImport({ workouts: "id,name,scoring,visiblity" })).rejects.toThrow(
    'unknown column "visiblity"',
  );

  expect((await getJson(user, "/me")).profile).toBeNull();
});
