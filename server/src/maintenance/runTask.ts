import { and, eq, gt, sql } from "drizzle-orm";
import type { Queryable } from "../db/connection.ts";
import { getOnlyRow } from "../db/rows.ts";
import { taskRuns } from "../db/schema/maintenance.ts";

export interface PeriodicTask {
  /** Identifies the task's advisory lock and its row in `task_runs`. */
  name: string;
  intervalMinutes: number;
  /** Runs inside a transaction, without a statement timeout. */
  run: (tx: Queryable) => Promise<unknown>;
}

async function runAndRecordTask(tx: Queryable, task: PeriodicTask): Promise<void> {
  await task.run(tx);
  const startedAt = sql`now()`;
  await tx
    .insert(taskRuns)
    .values({ name: task.name, startedAt })
    .onConflictDoUpdate({ target: taskRuns.name, set: { startedAt } });
}

/** Runs `task` whatever its interval, after any run that another process has started. */
export function runTask(db: Queryable, task: PeriodicTask): Promise<void> {
  return db.transaction(async (tx) => {
    await tx.execute(sql`select pg_advisory_xact_lock(hashtext(${task.name}))`);
    await runAndRecordTask(tx, task);
  });
}

/** Runs `task` unless another process is running it or has run it within its interval. Returns whether it ran. */
export function runTaskIfDue(db: Queryable, task: PeriodicTask): Promise<boolean> {
  return db.transaction(async (tx) => {
    const { rows } = await tx.execute<{ hasLock: boolean }>(
      sql`select pg_try_advisory_xact_lock(hashtext(${task.name})) as "hasLock"`,
    );
    if (!getOnlyRow(rows).hasLock) {
      return false;
    }
    const intervalStart = sql`now() - make_interval(mins => ${task.intervalMinutes})`;
    const isRecentRun = and(eq(taskRuns.name, task.name), gt(taskRuns.startedAt, intervalStart));
    if ((await tx.$count(taskRuns, isRecentRun)) > 0) {
      return false;
    }
    await runAndRecordTask(tx, task);
    return true;
  });
}
