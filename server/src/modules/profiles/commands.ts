import { eq } from "drizzle-orm";
import type { Queryable } from "../../db/connection.ts";
import { getOnlyRow } from "../../db/rows.ts";
import { type ProfileRow, profiles } from "../../db/schema/profiles.ts";
import { updateRankings } from "../results/rankings.ts";
import { lockUser } from "./queries.ts";
import type { ProfileInput } from "./schemas.ts";

/** Leaderboards filter by sex and birth year, and percentiles depend on sex. The upsert takes the profile lock. */
export function saveProfile(db: Queryable, userId: string, input: ProfileInput): Promise<ProfileRow> {
  return db.transaction(async (tx) => {
    await lockUser(tx, userId);
    await tx
      .insert(profiles)
      .values({ id: userId, ...input })
      .onConflictDoUpdate({ target: profiles.id, set: input });
    await updateRankings(tx, { userIds: [userId] });
    return tx.select().from(profiles).where(eq(profiles.id, userId)).then(getOnlyRow);
  });
}
