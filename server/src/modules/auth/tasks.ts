import { and, eq, gt, notExists } from "drizzle-orm";
import { refreshTokens, sessions } from "../../db/schema/auth.ts";
import type { PeriodicTask } from "../../maintenance/runTask.ts";

/** A device that was lost or reset never signs out, so its session ends only by expiry. */
export const deleteExpiredSessionsTask: PeriodicTask = {
  name: "delete_expired_sessions",
  intervalMinutes: 24 * 60,
  run(tx) {
    const validTokens = tx
      .select({ hash: refreshTokens.hash })
      .from(refreshTokens)
      .where(and(eq(refreshTokens.sessionId, sessions.id), gt(refreshTokens.expiresAt, new Date())));
    return tx.delete(sessions).where(notExists(validTokens));
  },
};
