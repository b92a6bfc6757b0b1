import { defineRoute } from "../../http/route.ts";
import { refreshInputSchema, sessionSchema, signInInputSchema } from "./schemas.ts";
import { createSession, deleteSession, refreshSession } from "./sessions.ts";

/** High enough for a full gym behind one IP address. */
const REQUESTS_PER_MINUTE = 300;

export const authRoutes = [
  defineRoute({
    operationId: "createSession",
    summary: "Exchange an authorization code for tokens",
    method: "post",
    path: "/auth/session",
    access: "public",
    requestsPerMinute: REQUESTS_PER_MINUTE,
    body: signInInputSchema,
    responses: { 200: sessionSchema },
    async handle({ body }, dependencies) {
      const identity = await dependencies.identityProvider.exchangeCode(body);
      return { status: 200, body: await createSession(dependencies, identity) };
    },
  }),
  defineRoute({
    operationId: "refreshSession",
    summary: "Exchange a refresh token for new tokens",
    method: "post",
    path: "/auth/refresh",
    access: "public",
    requestsPerMinute: REQUESTS_PER_MINUTE,
    body: refreshInputSchema,
    responses: { 200: sessionSchema },
    async handle({ body }, dependencies) {
      return { status: 200, body: await refreshSession(dependencies, body.refreshToken) };
    },
  }),
  defineRoute({
    operationId: "deleteSession",
    summary: "End the caller's session",
    method: "delete",
    path: "/auth/session",
    access: "session",
    responses: { 204: null },
    async handle({ sessionId }, { db }) {
      await deleteSession(db, sessionId);
      return { status: 204 };
    },
  }),
];
