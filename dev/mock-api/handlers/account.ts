import { randomUUID } from "node:crypto";
import type { Session } from "@/services/api/generated";
import { buildProfile } from "../fixtures/profiles";
import type { Handlers } from "../handler";
import type { MockStore } from "../store";

/** A token is the user's id, a dot, and a suffix. */
export function issueSession(store: MockStore, userId: string): Session {
  return {
    userId,
    accessToken: `${userId}.${store.tokenGeneration}.${randomUUID()}`,
    refreshToken: `${userId}.${randomUUID()}`,
  };
}

export const accountHandlers: Handlers = {
  getHealth: () => ({ status: "ok" }),
  // The authorization code is the id of the user to sign in.
  createSession: ({ store, body }) => issueSession(store, body.code),
  refreshSession: ({ store, body }) => issueSession(store, body.refreshToken.split(".")[0] ?? ""),
  deleteSession: () => undefined,
  getAccount: ({ store, userId }) => ({ userId, profile: store.profiles.get(userId) ?? null }),
  saveProfile({ store, userId, body }) {
    const profile = buildProfile({ ...body, id: userId });
    store.profiles.set(userId, profile);
    return { userId, profile };
  },
  deleteAccount: ({ store, userId }) => void store.profiles.delete(userId),
};
