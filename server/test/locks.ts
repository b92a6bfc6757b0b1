import { sql } from "drizzle-orm";
import { expect } from "vitest";
import type { Database, Queryable } from "../src/db/connection.ts";

export async function waitForBlockedStatements(db: Database, statementCount: number) {
  const isBlocked = sql`datname = current_database() and wait_event_type = 'Lock'`;
  await expect
    .poll(() => db.$count(sql`pg_stat_activity`, isBlocked), { timeout: 30_000 })
    .toBe(statementCount);
}

/**
 * Runs `operation` in a transaction, sends `request`, and commits once the request waits for one of the
 * transaction's locks and `whileBlocked` has finished. Returns the response.
 */
export async function sendDuringTransaction<Response>(
  db: Database,
  operation: (tx: Queryable) => Promise<unknown>,
  request: PromiseLike<Response>,
  whileBlocked?: () => unknown,
) {
  const { response } = await db.transaction(async (tx) => {
    await operation(tx);
    const pendingResponse = Promise.resolve(request);
    await waitForBlockedStatements(db, 1);
    await whileBlocked?.();
    return { response: pendingResponse };
  });
  return response;
}
