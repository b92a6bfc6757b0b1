import { and, eq, getTableColumns } from "drizzle-orm";
import type { Queryable } from "../../db/connection.ts";
import { squadMembers, type SquadRow, squads } from "../../db/schema/squads.ts";
import { createNotFoundError } from "../../http/errors.ts";

/** Returns the squad, or throws a 404 error unless the user is one of its members. */
export async function getJoinedSquad(db: Queryable, userId: string, squadId: string): Promise<SquadRow> {
  const [squad] = await db
    .select(getTableColumns(squads))
    .from(squads)
    .innerJoin(squadMembers, eq(squadMembers.squadId, squads.id))
    .where(and(eq(squads.id, squadId), eq(squadMembers.userId, userId)));
  if (!squad) {
    throw createNotFoundError("squad", squadId);
  }
  return squad;
}
