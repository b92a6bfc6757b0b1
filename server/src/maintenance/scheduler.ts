import { randomUUID } from "node:crypto";
import { sql } from "drizzle-orm";
import type { Logger } from "pino";
import { connectDatabase } from "../db/connection.ts";
import { type PeriodicTask, runTaskIfDue } from "./runTask.ts";

const POLL_INTERVAL_MS = 60_000;

export interface Scheduler {
  /** Cancels a running task, which rolls back and stays due, then closes the scheduler's pool. */
  stop: () => Promise<void>;
}

/** Runs the due `tasks` now and then every minute, on a pool of its own that has no statement timeout. */
export function startScheduler(databaseUrl: string, logger: Logger, tasks: PeriodicTask[]): Scheduler {
  const applicationName = `repmark-scheduler-${randomUUID()}`;
  const db = connectDatabase(databaseUrl, logger, { application_name: applicationName });
  let isStopped = false;
  let timer: NodeJS.Timeout | undefined;
  let currentPoll = runDueTasks();

  async function runDueTasks(): Promise<void> {
    for (const task of tasks) {
      try {
        if (!isStopped && (await runTaskIfDue(db, task))) {
          logger.info({ task: task.name }, "Periodic task has finished");
        }
      } catch (error) {
        logger.error({ task: task.name, err: error }, "Periodic task did not finish and stays due");
      }
    }
    timer = setTimeout(() => {
      currentPoll = runDueTasks();
    }, POLL_INTERVAL_MS);
  }

  async function stop(): Promise<void> {
    isStopped = true;
    await db
      .execute(
        sql`select pg_cancel_backend(pid) from pg_stat_activity
            where application_name = ${applicationName} and pid <> pg_backend_pid()`,
      )
      .catch((error: unknown) => logger.warn({ err: error }, "Cancelling the running task failed"));
    await currentPoll;
    clearTimeout(timer);
    await db.$client.end();
  }

  return { stop };
}
