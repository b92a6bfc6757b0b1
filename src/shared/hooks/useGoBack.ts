import { useRouter } from "expo-router";
import { useCallback } from "react";
import { getSession } from "@/services/session/sessionStore";

/** Goes back, or to the first screen when a link opened this one directly. */
export function useGoBack(): () => void {
  const router = useRouter();
  return useCallback(
    () => (router.canGoBack() ? router.back() : router.replace(getSession() ? "/" : "/sign-in")),
    [router],
  );
}
