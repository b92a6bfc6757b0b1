import { eq, getTableColumns, sql } from "drizzle-orm";
import type { Queryable } from "../../db/connection.ts";
import { profiles } from "../../db/schema/profiles.ts";
import { squadMembers, type SquadRow, squads } from "../../db/schema/squads.ts";
import { getLatestActivityBySquadId } from "./feed.ts";
import { isJoinedBy } from "./membership.ts";
import type { Squad, SquadRole, SquadSummary } from "./schemas.ts";

function getRole(squad: SquadRow, userId: string): SquadRole {
  return squad.ownerId === userId ? "owner" : "member";
}

/** Returns the squad as the member `userId` may see it. */
export async function getSquadDetail(db: Queryable, userId: string, squad: SquadRow): Promise<Squad> {
  const members = await db
    .select({
      userId: squadMembers.userId,
      joinedAt: squadMembers.joinedAt,
      displayName: profiles.displayName,
      fitnessLevel: profiles.fitnessLevel,
    })
    .from(squadMembers)
    .innerJoin(profiles, eq(profiles.id, squadMembers.userId))
    .where(eq(squadMembers.squadId, squad.id))
    .orderBy(sql`${profiles.fitnessLevel} desc nulls last`, squadMembers.joinedAt, squadMembers.userId);
  const role = getRole(squad, userId);
  return {
    ...squad,
    role,
    inviteCode: role === "owner" ? squad.inviteCode : null,
    members: members.map((member) => ({ ...member, role: getRole(squad, member.userId) })),
  };
}

export async function listJoinedSquads(db: Queryable, userId: string): Promise<SquadSummary[]> {
  const joinedSquads = await db
    .select({
      ...getTableColumns(squads),
      memberCount: db.$count(squadMembers, eq(squadMembers.squadId, squads.id)),
    })
    .from(squads)
    .where(isJoinedBy(userId))
    .orderBy(sql`lower(${squads.name})`, squads.id);
  const latestActivityBySquadId = await getLatestActivityBySquadId(
    db,
    joinedSquads.map((squad) => squad.id),
  );
  return joinedSquads.map((squad) => ({
    ...squad,
    role: getRole(squad, userId),
    latestActivity: latestActivityBySquadId.get(squad.id) ?? null,
  }));
}
