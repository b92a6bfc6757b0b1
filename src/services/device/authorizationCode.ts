import { AuthRequest, fetchDiscoveryAsync, makeRedirectUri, Prompt } from "expo-auth-session";
import type { SignInInput } from "@/services/api/generated";

/** Runs the OAuth code flow with PKCE in the system browser. Resolves to null when the user closes the browser. */
export async function runAuthorizationCodeFlow(
  issuer: string,
  clientId: string,
): Promise<SignInInput | null> {
  const redirectUri = makeRedirectUri({ scheme: "app.repmark", path: "auth-callback" });
  // Prompt.Login lets a user who signed out choose another account.
  const request = new AuthRequest({ clientId, redirectUri, scopes: ["openid"], prompt: Prompt.Login });
  const result = await request.promptAsync(await fetchDiscoveryAsync(issuer.replace(/\/$/, "")));

  if (result.type === "error") {
    throw new Error(`The authorization request failed: ${result.error?.message ?? "no description"}.`);
  }
  if (result.type !== "success") {
    return null;
  }
  const { code } = result.params;
  if (!code || !request.codeVerifier) {
    throw new Error("The authorization response has no code.");
  }
  return { code, codeVerifier: request.codeVerifier, redirectUri };
}
