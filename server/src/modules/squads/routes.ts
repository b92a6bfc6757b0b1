import { idParamsSchema } from "../../http/fields.ts";
import { createPageSchema, cursorQuerySchema } from "../../http/pagination.ts";
import { defineRoute } from "../../http/route.ts";
import {
  createSquad,
  deleteSquad,
  joinSquad,
  removeMember,
  renameSquad,
  rotateInviteCode,
  transferSquad,
} from "./commands.ts";
import { listFeed } from "./feed.ts";
import { getJoinedSquad } from "./membership.ts";
import { getSquadDetail, listJoinedSquads } from "./queries.ts";
import {
  squadChangesSchema,
  squadFeedItemSchema,
  squadInputSchema,
  squadJoinInputSchema,
  squadListSchema,
  squadMemberParamsSchema,
  squadSchema,
  squadTransferInputSchema,
} from "./schemas.ts";

/** Allows for typing errors, and makes guessing an invite code impractical. */
const JOIN_REQUESTS_PER_MINUTE = 10;

export const squadRoutes = [
  defineRoute({
    operationId: "listSquads",
    summary: "List the caller's squads by name",
    method: "get",
    path: "/squads",
    responses: { 200: squadListSchema },
    async handle({ userId }, { db }) {
      return { status: 200, body: { items: await listJoinedSquads(db, userId) } };
    },
  }),
  defineRoute({
    operationId: "createSquad",
    summary: "Create a squad that the caller owns; a repeated id returns the stored squad",
    method: "post",
    path: "/squads",
    body: squadInputSchema,
    responses: { 200: squadSchema, 201: squadSchema },
    async handle({ userId, body }, { db }) {
      const { squad, isCreated } = await createSquad(db, userId, body);
      return { status: isCreated ? 201 : 200, body: squad };
    },
  }),
  defineRoute({
    operationId: "joinSquad",
    summary: "Join the squad of an invite code; joining again changes nothing",
    method: "post",
    path: "/squads/join",
    requestsPerMinute: JOIN_REQUESTS_PER_MINUTE,
    body: squadJoinInputSchema,
    responses: { 200: squadSchema },
    async handle({ userId, body }, { db }) {
      return { status: 200, body: await joinSquad(db, userId, body.inviteCode) };
    },
  }),
  defineRoute({
    operationId: "getSquad",
    summary: "Get one of the caller's squads with its members",
    method: "get",
    path: "/squads/{id}",
    params: idParamsSchema,
    responses: { 200: squadSchema },
    async handle({ userId, params }, { db }) {
      const squad = await getJoinedSquad(db, userId, params.id);
      return { status: 200, body: await getSquadDetail(db, userId, squad) };
    },
  }),
  defineRoute({
    operationId: "listSquadFeed",
    summary: "List the members' results on public workouts in the last 30 days, newest first",
    method: "get",
    path: "/squads/{id}/feed",
    params: idParamsSchema,
    query: cursorQuerySchema,
    responses: { 200: createPageSchema(squadFeedItemSchema) },
    async handle({ userId, params, query }, { db }) {
      const squad = await getJoinedSquad(db, userId, params.id);
      return { status: 200, body: await listFeed(db, squad.id, query.cursor) };
    },
  }),
  defineRoute({
    operationId: "updateSquad",
    summary: "Rename a squad that the caller owns",
    method: "patch",
    path: "/squads/{id}",
    params: idParamsSchema,
    body: squadChangesSchema,
    responses: { 200: squadSchema },
    async handle({ userId, params, body }, { db }) {
      return { status: 200, body: await renameSquad(db, userId, params.id, body.name) };
    },
  }),
  defineRoute({
    operationId: "rotateSquadCode",
    summary: "Replace the invite code of a squad that the caller owns",
    method: "post",
    path: "/squads/{id}/rotate-code",
    params: idParamsSchema,
    responses: { 200: squadSchema },
    async handle({ userId, params }, { db }) {
      return { status: 200, body: await rotateInviteCode(db, userId, params.id) };
    },
  }),
  defineRoute({
    operationId: "transferSquad",
    summary: "Make another member the owner; the caller stays a member",
    method: "post",
    path: "/squads/{id}/transfer",
    params: idParamsSchema,
    body: squadTransferInputSchema,
    responses: { 200: squadSchema },
    async handle({ userId, params, body }, { db }) {
      return { status: 200, body: await transferSquad(db, userId, params.id, body.userId) };
    },
  }),
  defineRoute({
    operationId: "removeSquadMember",
    summary: "Remove a member as the owner, or leave the squad with the caller's own userId",
    method: "delete",
    path: "/squads/{id}/members/{userId}",
    params: squadMemberParamsSchema,
    responses: { 204: null },
    async handle({ userId, params }, { db }) {
      await removeMember(db, userId, params.id, params.userId);
      return { status: 204 };
    },
  }),
  defineRoute({
    operationId: "deleteSquad",
    summary: "Delete a squad that the caller owns",
    method: "delete",
    path: "/squads/{id}",
    params: idParamsSchema,
    responses: { 204: null },
    async handle({ userId, params }, { db }) {
      await deleteSquad(db, userId, params.id);
      return { status: 204 };
    },
  }),
];
