import { and, eq, sql } from "drizzle-orm";
import { definePreparedQuery } from "../../db/preparedStatements.ts";
import { sessions, users } from "../../db/schema/auth.ts";
import { profiles } from "../../db/schema/profiles.ts";
import type { Dependencies } from "../../dependencies.ts";
import { ApiError } from "../../http/errors.ts";
import type { Access, Caller } from "../../http/route.ts";
import { verifyAccessToken } from "./accessTokens.ts";

const getAccountQuery = definePreparedQuery((db) =>
  db
    .select({ sessionId: sessions.id, profileId: profiles.id })
    .from(users)
    .leftJoin(sessions, and(eq(sessions.id, sql.placeholder("sessionId")), eq(sessions.userId, users.id)))
    .leftJoin(profiles, eq(profiles.id, users.id))
    .where(eq(users.id, sql.placeholder("userId")))
    .prepare("find_account"),
);

export async function authenticateCaller(
  { db, accessTokenKey }: Dependencies,
  authorizationHeader: string | undefined,
  access: Access,
): Promise<Caller> {
  const token = /^Bearer (.+)$/i.exec(authorizationHeader ?? "")?.[1] ?? "";
  const { caller, isExpired } = await verifyAccessToken(accessTokenKey, token);
  const [account] = await getAccountQuery(db).execute({ ...caller });

  // Checked before the expiry, so that a device that was offline for days still learns of the deletion.
  if (!account) {
    throw new ApiError("account_deleted", "The account of this access token was deleted.");
  }
  if (isExpired || account.sessionId === null) {
    throw new ApiError("invalid_token", "The access token has expired or its session has ended.");
  }
  if (access === "profile" && account.profileId === null) {
    throw new ApiError("profile_required", "Create a profile with PUT /me first.");
  }
  return caller;
}
