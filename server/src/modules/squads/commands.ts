import { and, eq } from "drizzle-orm";
import type { Queryable } from "../../db/connection.ts";
import { getOnlyRow } from "../../db/rows.ts";
import { squadMembers, type SquadRow, squads } from "../../db/schema/squads.ts";
import { ApiError, createIdConflictError } from "../../http/errors.ts";
import { lockProfile } from "../profiles/queries.ts";
import { generateInviteCode, normalizeInviteCode } from "./inviteCodes.ts";
import { getJoinedSquad, getMember } from "./membership.ts";
import { getSquadDetail } from "./queries.ts";
import { MAX_MEMBER_COUNT, type Squad, type SquadInput } from "./schemas.ts";

/** Bounds the squad list, which is not paged. */
const MAX_SQUAD_COUNT_PER_USER = 100;

/** Every change to a squad or its members holds the lock on the squad's row. */
async function lockJoinedSquad(tx: Queryable, userId: string, squadId: string): Promise<SquadRow> {
  await lockProfile(tx, userId);
  return getJoinedSquad(tx, userId, squadId, "update");
}

function assertOwner(squad: SquadRow, userId: string): void {
  if (squad.ownerId !== userId) {
    throw new ApiError("not_owner", `Only the owner can change squad ${squad.id}.`);
  }
}

/** Requires the locks on the user's profile and on the squad. Does nothing if the user is already a member. */
async function addMember(tx: Queryable, squadId: string, userId: string): Promise<void> {
  await tx.insert(squadMembers).values({ squadId, userId }).onConflictDoNothing();
  if ((await tx.$count(squadMembers, eq(squadMembers.squadId, squadId))) > MAX_MEMBER_COUNT) {
    throw new ApiError("squad_full", `A squad holds at most ${MAX_MEMBER_COUNT} members.`);
  }
  if ((await tx.$count(squadMembers, eq(squadMembers.userId, userId))) > MAX_SQUAD_COUNT_PER_USER) {
    throw new ApiError("too_many_squads", `A user can be in at most ${MAX_SQUAD_COUNT_PER_USER} squads.`);
  }
}

export function createSquad(
  db: Queryable,
  userId: string,
  input: SquadInput,
): Promise<{ squad: Squad; isCreated: boolean }> {
  return db.transaction(async (tx) => {
    await lockProfile(tx, userId);
    const [existingSquad] = await tx
      .select()
      .from(squads)
      .where(and(eq(squads.id, input.id), eq(squads.ownerId, userId)));
    if (existingSquad) {
      return { squad: await getSquadDetail(tx, userId, existingSquad), isCreated: false };
    }
    const [createdSquad] = await tx
      .insert(squads)
      .values({ ...input, ownerId: userId, inviteCode: await generateInviteCode(tx) })
      .onConflictDoNothing({ target: squads.id })
      .returning();
    if (!createdSquad) {
      throw createIdConflictError(input.id);
    }
    await addMember(tx, createdSquad.id, userId);
    return { squad: await getSquadDetail(tx, userId, createdSquad), isCreated: true };
  });
}

export function joinSquad(db: Queryable, userId: string, inviteCode: string): Promise<Squad> {
  return db.transaction(async (tx) => {
    await lockProfile(tx, userId);
    const [squad] = await tx
      .select()
      .from(squads)
      .where(eq(squads.inviteCode, normalizeInviteCode(inviteCode)))
      .for("update");
    if (!squad) {
      throw new ApiError("not_found", "No squad has this inviteCode.");
    }
    await addMember(tx, squad.id, userId);
    return getSquadDetail(tx, userId, squad);
  });
}

type SquadColumnChanges = Partial<Pick<SquadRow, "name" | "inviteCode" | "ownerId">>;

/** Calls `getChanges` while the squad is locked, and stores what it returns. */
function updateOwnSquad(
  db: Queryable,
  userId: string,
  squadId: string,
  getChanges: (tx: Queryable) => SquadColumnChanges | Promise<SquadColumnChanges>,
): Promise<Squad> {
  return db.transaction(async (tx) => {
    assertOwner(await lockJoinedSquad(tx, userId, squadId), userId);
    const changes = await getChanges(tx);
    const squad = await tx
      .update(squads)
      .set(changes)
      .where(eq(squads.id, squadId))
      .returning()
      .then(getOnlyRow);
    return getSquadDetail(tx, userId, squad);
  });
}

export function renameSquad(db: Queryable, userId: string, squadId: string, name: string): Promise<Squad> {
  return updateOwnSquad(db, userId, squadId, () => ({ name }));
}

export function rotateInviteCode(db: Queryable, userId: string, squadId: string): Promise<Squad> {
  return updateOwnSquad(db, userId, squadId, async (tx) => ({ inviteCode: await generateInviteCode(tx) }));
}

export function transferSquad(
  db: Queryable,
  userId: string,
  squadId: string,
  newOwnerId: string,
): Promise<Squad> {
  return updateOwnSquad(db, userId, squadId, async (tx) => {
    const member = await getMember(tx, squadId, newOwnerId);
    return { ownerId: member.userId };
  });
}

/** A member can remove themselves, and the owner can remove anyone else. */
export function removeMember(
  db: Queryable,
  userId: string,
  squadId: string,
  memberId: string,
): Promise<void> {
  return db.transaction(async (tx) => {
    const squad = await lockJoinedSquad(tx, userId, squadId);
    const member = await getMember(tx, squadId, memberId);
    if (member.userId !== userId) {
      assertOwner(squad, userId);
    }
    if (member.userId === squad.ownerId) {
      throw new ApiError(
        "owner_cannot_leave",
        "The owner must transfer or delete the squad instead of leaving.",
      );
    }
    await tx
      .delete(squadMembers)
      .where(and(eq(squadMembers.squadId, squadId), eq(squadMembers.userId, memberId)));
  });
}

export function deleteSquad(db: Queryable, userId: string, squadId: string): Promise<void> {
  return db.transaction(async (tx) => {
    assertOwner(await lockJoinedSquad(tx, userId, squadId), userId);
    await tx.delete(squads).where(eq(squads.id, squadId));
  });
}
