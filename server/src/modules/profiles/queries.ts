import { eq } from "drizzle-orm";
import type { Queryable } from "../../db/connection.ts";
import { getOnlyRow } from "../../db/rows.ts";
import { type ProfileRow, profiles } from "../../db/schema/profiles.ts";
import { ApiError } from "../../http/errors.ts";
import { updateRankings } from "../results/rankings.ts";
import type { ProfileInput } from "./schemas.ts";

export async function findProfile(db: Queryable, userId: string): Promise<ProfileRow | null> {
  const [profile] = await db.select().from(profiles).where(eq(profiles.id, userId));
  return profile ?? null;
}

/** Serializes the transactions of one user. Take this lock before any other, so that locks have one order. */
export async function lockProfile(tx: Queryable, userId: string): Promise<ProfileRow> {
  const [profile] = await tx.select().from(profiles).where(eq(profiles.id, userId)).for("no key update");
  if (!profile) {
    throw new ApiError("account_deleted", "The account was deleted during the request.");
  }
  return profile;
}

/** Leaderboards filter by sex and birth year, and percentiles depend on sex. The upsert takes the profile lock. */
export function saveProfile(db: Queryable, userId: string, input: ProfileInput): Promise<ProfileRow> {
  return db.transaction(async (tx) => {
    await tx
      .insert(profiles)
      .values({ id: userId, ...input })
      .onConflictDoUpdate({ target: profiles.id, set: input });
    await updateRankings(tx, { userIds: [userId] });
    return tx.select().from(profiles).where(eq(profiles.id, userId)).then(getOnlyRow);
  });
}
