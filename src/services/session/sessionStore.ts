import { create } from "zustand";
import type { Session } from "@/services/api/generated";
import { zSession } from "@/services/api/generated/zod.gen";
import type { SecureStorage } from "@/services/device/DeviceServices";

const STORAGE_KEY = "session";

export type SignOutReason = "requested" | "expired" | "accountDeleted";

interface SessionState {
  /** Null until `loadSession` has read it. */
  storage: SecureStorage | null;
  session: Session | null;
  signOutReason: SignOutReason | null;
}

export const useSessionStore = create<SessionState>(() => ({
  storage: null,
  session: null,
  signOutReason: null,
}));

export function getSession(): Session | null {
  return useSessionStore.getState().session;
}

/** An unreadable session, such as one whose Android keystore key was lost, counts as signed out. */
export async function loadSession(storage: SecureStorage): Promise<void> {
  const session = await storage
    .getItem(STORAGE_KEY)
    .then((json) => (json === null ? null : zSession.parse(JSON.parse(json))))
    .catch(() => null);
  useSessionStore.setState({ storage, session, signOutReason: null });
}

/** Stores the tokens before using them, so that a killed app never restarts with a superseded refresh token. */
export async function saveSession(session: Session): Promise<void> {
  await useSessionStore.getState().storage?.setItem(STORAGE_KEY, JSON.stringify(session));
  useSessionStore.setState({ session, signOutReason: null });
}

export async function endSession(signOutReason: SignOutReason): Promise<void> {
  useSessionStore.setState({ session: null, signOutReason });
  await useSessionStore.getState().storage?.removeItem(STORAGE_KEY);
}
