import { createHash, randomBytes } from "node:crypto";
import { addDays } from "date-fns";
import { and, eq, gt, lte } from "drizzle-orm";
import type { CryptoKey } from "jose";
import type { Queryable } from "../../db/connection.ts";
import { getOnlyRow } from "../../db/rows.ts";
import { refreshTokens, sessions, users } from "../../db/schema/auth.ts";
import type { Dependencies } from "../../dependencies.ts";
import { ApiError } from "../../http/errors.ts";
import type { Caller } from "../../http/route.ts";
import { signAccessToken } from "./accessTokens.ts";
import type { Identity } from "./identityProvider.ts";
import type { Session } from "./schemas.ts";

const REFRESH_TOKEN_LIFETIME_DAYS = 90;

function hashToken(token: string): string {
  return createHash("sha256").update(token).digest("base64url");
}

async function issueTokens(
  tx: Queryable,
  accessTokenKey: CryptoKey,
  caller: Caller,
  parentHash: string | null,
): Promise<Session> {
  const refreshToken = randomBytes(32).toString("base64url");
  await tx.insert(refreshTokens).values({
    hash: hashToken(refreshToken),
    sessionId: caller.sessionId,
    parentHash,
    expiresAt: addDays(new Date(), REFRESH_TOKEN_LIFETIME_DAYS),
  });
  return { userId: caller.userId, accessToken: await signAccessToken(accessTokenKey, caller), refreshToken };
}

/** Starts a session, and creates the user on the identity's first sign-in. */
export function createSession({ db, accessTokenKey }: Dependencies, identity: Identity): Promise<Session> {
  return db.transaction(async (tx) => {
    const user = await tx
      .insert(users)
      .values(identity)
      .onConflictDoUpdate({ target: [users.issuer, users.subject], set: identity })
      .returning()
      .then(getOnlyRow);
    const session = await tx.insert(sessions).values({ userId: user.id }).returning().then(getOnlyRow);
    return issueTokens(tx, accessTokenKey, { userId: user.id, sessionId: session.id }, null);
  });
}

export async function deleteSession(db: Queryable, sessionId: string): Promise<void> {
  await db.delete(sessions).where(eq(sessions.id, sessionId));
}

/**
 * Exchanges a refresh token for new tokens. The token that was used last stays valid until one of its successors is used,
 * so a lost response ends no session. Any older token indicates theft and ends the session.
 */
export async function refreshSession(
  { db, accessTokenKey }: Dependencies,
  refreshToken: string,
): Promise<Session> {
  const hash = hashToken(refreshToken);
  const now = new Date();
  const tokens = await db.transaction(async (tx) => {
    const [match] = await tx
      .select({ session: sessions, parentHash: refreshTokens.parentHash })
      .from(refreshTokens)
      .innerJoin(sessions, eq(sessions.id, refreshTokens.sessionId))
      .where(and(eq(refreshTokens.hash, hash), gt(refreshTokens.expiresAt, now)))
      .for("update", { of: sessions });
    if (!match) {
      return null;
    }
    const { session, parentHash } = match;
    if (session.lastUsedTokenHash !== hash && session.lastUsedTokenHash !== parentHash) {
      await deleteSession(tx, session.id);
      return null;
    }
    await tx.update(sessions).set({ lastUsedTokenHash: hash }).where(eq(sessions.id, session.id));
    await tx
      .delete(refreshTokens)
      .where(and(eq(refreshTokens.sessionId, session.id), lte(refreshTokens.expiresAt, now)));
    return issueTokens(tx, accessTokenKey, { userId: session.userId, sessionId: session.id }, hash);
  });
  if (!tokens) {
    throw new ApiError("invalid_token", "The refreshToken is unknown, expired or superseded.");
  }
  return tokens;
}
