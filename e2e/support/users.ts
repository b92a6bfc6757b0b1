import { createHash, randomUUID } from "node:crypto";
import { request } from "@playwright/test";
import { createSession, type ProfileInput, saveProfile, type Session } from "@/services/api/generated";
import { type Client, createClient } from "@/services/api/generated/client";
import { apiUrl, issuerUrl, previewUrl } from "./environment";

/** Pass `client` to a generated API function to call it as this user. */
export interface TestUser {
  username: string;
  session: Session;
  client: Client;
}

async function requestAuthorizationCode(username: string, codeVerifier: string, redirectUri: string) {
  const browser = await request.newContext({ baseURL: issuerUrl, maxRedirects: 0 });
  const params = {
    client_id: "repmark-app",
    redirect_uri: redirectUri,
    response_type: "code",
    scope: "openid",
    code_challenge: createHash("sha256").update(codeVerifier).digest("base64url"),
    code_challenge_method: "S256",
  };
  const authorization = await browser.get("/auth", { params });
  const login = await browser.post(authorization.headers().location ?? "", { form: { username } });
  const callback = await browser.get(login.headers().location ?? "");
  const code = new URL(callback.headers().location ?? "").searchParams.get("code") ?? "";
  await browser.dispose();
  return code;
}

/** Runs the real code flow without a browser page. */
export async function signInThroughApi(username: string): Promise<TestUser> {
  const codeVerifier = randomUUID() + randomUUID();
  const redirectUri = `${previewUrl}/auth-callback`;
  const code = await requestAuthorizationCode(username, codeVerifier, redirectUri);
  const client = createClient({ baseURL: apiUrl, throwOnError: true });
  const { data: session } = await createSession({ client, body: { code, codeVerifier, redirectUri } });
  client.setConfig({ auth: session.accessToken });
  return { username, session, client };
}

export async function createUser(profile: Partial<ProfileInput> = {}): Promise<TestUser> {
  const user = await signInThroughApi(randomUUID());
  await saveProfile({
    client: user.client,
    body: { displayName: "Test athlete", sex: "female", birthYear: 1992, units: "metric", ...profile },
  });
  return user;
}
