import { randomUUID } from "node:crypto";
import type { Squad, SquadRole } from "@/services/api/generated";
import { buildSquad, buildSquadMember, type MockSquad } from "../fixtures/squads";
import { type Handlers, MockError } from "../handler";
import { getPage } from "../paging";
import type { MockStore } from "../store";

interface UserRequest {
  store: MockStore;
  userId: string;
}

type SquadRequest = UserRequest & { path: { id: string } };

function getRole(squad: MockSquad, userId: string): SquadRole {
  return squad.ownerId === userId ? "owner" : "member";
}

function toResponse(squad: MockSquad, userId: string): Squad {
  const role = getRole(squad, userId);
  return {
    id: squad.id,
    name: squad.name,
    role,
    inviteCode: role === "owner" ? squad.inviteCode : null,
    members: squad.members.map((member) => ({ ...member, role: getRole(squad, member.userId) })),
    createdAt: squad.createdAt,
  };
}

function listJoinedSquads({ store, userId }: UserRequest): MockSquad[] {
  return store.squads.filter(({ members }) => members.some((member) => member.userId === userId));
}

function requireSquad(squad: MockSquad | undefined): MockSquad {
  if (!squad) {
    throw new MockError(404, "not_found");
  }
  return squad;
}

function getJoinedSquad(request: SquadRequest): MockSquad {
  return requireSquad(listJoinedSquads(request).find(({ id }) => id === request.path.id));
}

function changeSquad(request: SquadRequest, changes: Partial<MockSquad>): Squad {
  return toResponse(Object.assign(getJoinedSquad(request), changes), request.userId);
}

function createMember({ store, userId }: UserRequest): MockSquad["members"][number] {
  return buildSquadMember({ userId, displayName: store.profiles.get(userId)?.displayName ?? "" });
}

function removeMember(squad: MockSquad, userId: string): void {
  squad.members = squad.members.filter((member) => member.userId !== userId);
}

function generateInviteCode(): string {
  return randomUUID().slice(0, 8).toUpperCase();
}

export const squadHandlers: Handlers = {
  listSquads: (request) => ({
    items: listJoinedSquads(request).map((squad) => ({
      id: squad.id,
      name: squad.name,
      role: getRole(squad, request.userId),
      memberCount: squad.members.length,
      latestActivity: squad.feed[0] ?? null,
    })),
  }),
  createSquad(request) {
    const squad = buildSquad(createMember(request), { ...request.body, inviteCode: generateInviteCode() });
    request.store.squads.push(squad);
    return toResponse(squad, request.userId);
  },
  joinSquad(request) {
    const { store, userId, body } = request;
    const typedCode = body.inviteCode.replace(/\W/g, "").toUpperCase();
    const squad = requireSquad(store.squads.find(({ inviteCode }) => inviteCode === typedCode));
    if (!listJoinedSquads(request).includes(squad)) {
      squad.members.push(createMember(request));
    }
    return toResponse(squad, userId);
  },
  getSquad: (request) => toResponse(getJoinedSquad(request), request.userId),
  listSquadFeed: (request) => getPage(getJoinedSquad(request).feed, request.query.cursor),
  updateSquad: (request) => changeSquad(request, request.body),
  rotateSquadCode: (request) => changeSquad(request, { inviteCode: generateInviteCode() }),
  transferSquad: (request) => changeSquad(request, { ownerId: request.body.userId }),
  removeSquadMember: (request) => removeMember(getJoinedSquad(request), request.path.userId),
  deleteSquad(request) {
    const { squads } = request.store;
    squads.splice(squads.indexOf(getJoinedSquad(request)), 1);
  },
};
