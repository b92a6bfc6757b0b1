import { and, eq, type SQL, sql } from "drizzle-orm";
import type { LockStrength } from "drizzle-orm/pg-core";
import type { Queryable } from "../../db/connection.ts";
import { type SquadMemberRow, squadMembers, type SquadRow, squads } from "../../db/schema/squads.ts";
import { createNotFoundError } from "../../http/errors.ts";

/** A condition on `squads` that holds for the squads of which the user is a member. */
export function isJoinedBy(userId: string): SQL {
  return sql`${squads.id} in (select ${squadMembers.squadId} from ${squadMembers} where ${squadMembers.userId} = ${userId})`;
}

/** Returns the squad, or throws a 404 error unless the user is one of its members. */
export async function getJoinedSquad(
  db: Queryable,
  userId: string,
  squadId: string,
  lockStrength?: LockStrength,
): Promise<SquadRow> {
  const query = db
    .select()
    .from(squads)
    .where(and(eq(squads.id, squadId), isJoinedBy(userId)));
  const [squad] = await (lockStrength ? query.for(lockStrength) : query);
  if (!squad) {
    throw createNotFoundError("squad", squadId);
  }
  return squad;
}

export async function getMember(db: Queryable, squadId: string, userId: string): Promise<SquadMemberRow> {
  const [member] = await db
    .select()
    .from(squadMembers)
    .where(and(eq(squadMembers.squadId, squadId), eq(squadMembers.userId, userId)));
  if (!member) {
    throw createNotFoundError("squad member", userId);
  }
  return member;
}
