import { defineRoute } from "../../http/route.ts";
import { deleteAccount } from "./accountDeletion.ts";
import { saveProfile } from "./commands.ts";
import { findProfile } from "./queries.ts";
import { accountSchema, profileInputSchema } from "./schemas.ts";

export const profileRoutes = [
  defineRoute({
    operationId: "getAccount",
    summary: "Get the caller's account and profile",
    method: "get",
    path: "/me",
    access: "session",
    responses: { 200: accountSchema },
    async handle({ userId }, { db }) {
      return { status: 200, body: { userId, profile: await findProfile(db, userId) } };
    },
  }),
  defineRoute({
    operationId: "saveProfile",
    summary: "Create or replace the caller's profile",
    method: "put",
    path: "/me",
    access: "session",
    body: profileInputSchema,
    responses: { 200: accountSchema },
    async handle({ userId, body }, { db }) {
      return { status: 200, body: { userId, profile: await saveProfile(db, userId, body) } };
    },
  }),
  defineRoute({
    operationId: "deleteAccount",
    summary: "Delete the caller's account, data and owned squads",
    method: "delete",
    path: "/me",
    access: "session",
    responses: { 204: null },
    async handle({ userId }, { db }) {
      await deleteAccount(db, userId);
      return { status: 204 };
    },
  }),
];
