import { eq, sql } from "drizzle-orm";
import type { Queryable } from "../../db/connection.ts";
import { definePreparedQuery } from "../../db/preparedStatements.ts";
import { users } from "../../db/schema/auth.ts";
import { type ProfileRow, profiles } from "../../db/schema/profiles.ts";
import { ApiError } from "../../http/errors.ts";
import { isAnyUser } from "../results/scope.ts";

export async function findProfile(db: Queryable, userId: string): Promise<ProfileRow | null> {
  const [profile] = await db.select().from(profiles).where(eq(profiles.id, userId));
  return profile ?? null;
}

function createAccountDeletedError(): ApiError {
  return new ApiError("account_deleted", "The account was deleted during the request.");
}

/** For a transaction that creates or deletes the profile, which may not exist. Take this lock before the profile's. */
export async function lockUser(tx: Queryable, userId: string): Promise<void> {
  const [user] = await tx.select().from(users).where(eq(users.id, userId)).for("no key update");
  if (!user) {
    throw createAccountDeletedError();
  }
}

const getProfileLockQuery = definePreparedQuery((db) =>
  db
    .select()
    .from(profiles)
    .where(eq(profiles.id, sql.placeholder("userId")))
    .for("no key update")
    .prepare("lock_profile"),
);

/** Serializes the transactions of one user. Take this lock before any other, so that locks have one order. */
export async function lockProfile(tx: Queryable, userId: string): Promise<ProfileRow> {
  const [profile] = await getProfileLockQuery(tx).execute({ userId });
  if (!profile) {
    throw createAccountDeletedError();
  }
  return profile;
}

/** Locks in id order, so that two batches cannot deadlock. */
export async function lockProfiles(tx: Queryable, userIds: string[]): Promise<void> {
  await tx
    .select({ id: profiles.id })
    .from(profiles)
    .where(isAnyUser(profiles.id, userIds))
    .orderBy(profiles.id)
    .for("no key update");
}
