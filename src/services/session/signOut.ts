import { deleteSession } from "@/services/api/generated";
import { endSession } from "./sessionStore";

/** Short, because the user is waiting and the tokens leave the device either way. */
const SIGN_OUT_TIMEOUT_MS = 3000;

export async function signOut(): Promise<void> {
  await deleteSession({ timeout: SIGN_OUT_TIMEOUT_MS }).catch(() => undefined);
  await endSession("requested");
}
