import { randomUUID } from "node:crypto";
import { eq, sql } from "drizzle-orm";
import { pino } from "pino";
import { expect, onTestFinished, test, vi } from "vitest";
import { startTestServer } from "../../test/testServer.ts";
import { taskRuns } from "../db/schema/maintenance.ts";
import { type PeriodicTask, runTask, runTaskIfDue } from "./runTask.ts";
import { startScheduler } from "./scheduler.ts";

const { db, databaseUrl } = await startTestServer();
const logger = pino({ level: "silent" });

function buildTask(run: PeriodicTask["run"] = async () => {}) {
  return { name: randomUUID(), intervalMinutes: 60, run: vi.fn(run) };
}

test("runs a task once when several instances poll at the same time", async () => {
  const task = buildTask();

  await Promise.all(Array.from({ length: 5 }, () => runTaskIfDue(db, task)));

  expect(task.run).toHaveBeenCalledOnce();
});

test.each([
  [55, false],
  [60, true],
])("%i minutes after its last run, an hourly task is due: %s", async (minuteCount, isDue) => {
  const task = buildTask();
  await db
    .insert(taskRuns)
    .values({ name: task.name, startedAt: sql`now() - make_interval(mins => ${minuteCount})` });

  expect(await runTaskIfDue(db, task)).toBe(isDue);
});

test("runs a task on demand within its interval", async () => {
  const task = buildTask();
  await runTaskIfDue(db, task);

  await runTask(db, task);

  expect(task.run).toHaveBeenCalledTimes(2);
});

test("runs the next task after one has failed", async () => {
  const nextTask = buildTask();

  const scheduler = startScheduler(databaseUrl, logger, [
    buildTask((tx) => tx.execute(sql`select 1 / 0`)),
    nextTask,
  ]);
  onTestFinished(scheduler.stop);

  await expect.poll(() => nextTask.run, { timeout: 30_000 }).toHaveBeenCalledOnce();
});

test("cancels a running task on stop and leaves it due", async () => {
  const task = buildTask((tx) => tx.execute(sql`select pg_sleep(600)`));
  const scheduler = startScheduler(databaseUrl, logger, [task]);
  const isSleeping = sql`datname = current_database() and wait_event = 'PgSleep'`;
  await expect.poll(() => db.$count(sql`pg_stat_activity`, isSleeping), { timeout: 30_000 }).toBe(1);

  await scheduler.stop();

  expect(await db.$count(taskRuns, eq(taskRuns.name, task.name))).toBe(0);
});
