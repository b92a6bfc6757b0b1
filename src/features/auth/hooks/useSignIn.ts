import { useState } from "react";
import { createSession } from "@/services/api/generated";
import { isOfflineError } from "@/services/api/networkPolicy";
import { readBody } from "@/services/api/readBody";
import { useDeviceServices } from "@/services/device/DeviceServices";
import { saveSession, type SignOutReason, useSessionStore } from "@/services/session/sessionStore";
import { getErrorCodeText, getErrorText } from "@/shared/errorText";

interface SignIn {
  signIn: () => Promise<void>;
  isSigningIn: boolean;
  /** Why the last attempt failed, or why the user was signed out. */
  errorText: string | undefined;
}

function getSignOutText(reason: SignOutReason | null): string | undefined {
  return reason === "expired" ? getErrorCodeText("invalid_token") : undefined;
}

export function useSignIn(): SignIn {
  const { requestAuthorizationCode } = useDeviceServices();
  const [isSigningIn, setIsSigningIn] = useState(false);
  const [errorText, setErrorText] = useState(() => getSignOutText(useSessionStore.getState().signOutReason));

  async function signIn(): Promise<void> {
    setIsSigningIn(true);
    setErrorText(undefined);
    try {
      const body = await requestAuthorizationCode();
      if (body) {
        await saveSession(await readBody(createSession({ body })));
      }
    } catch (error) {
      setErrorText(isOfflineError(error) ? getErrorText(error) : getErrorCodeText("sign_in_failed"));
    }
    setIsSigningIn(false);
  }

  return { signIn, isSigningIn, errorText };
}
