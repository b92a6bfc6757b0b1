import { useFocusEffect } from "expo-router";
import { useGoBack } from "@/shared/hooks/useGoBack";

/**
 * Returns to the previous screen. It answers a link that matches no screen, and the provider's sign-in redirect,
 * which on Android reaches the router as well as the sign-in request that handles it.
 */
export function RedirectBack(): null {
  useFocusEffect(useGoBack());
  return null;
}
