import { createHash } from "node:crypto";
import { once } from "node:events";
import { createServer } from "node:http";
import type { AddressInfo } from "node:net";
import supertest from "supertest";
import { afterAll } from "vitest";
import { devConfig } from "../dev/config.ts";
import { createLocalIdentityProvider } from "../dev/identity-provider/provider.ts";
import type { TestServer } from "./testServer.ts";

export type TestIdentityProvider = Awaited<ReturnType<typeof startTestIdentityProvider>>;

/** Starts the local OpenID provider for the duration of the test file. */
export async function startTestIdentityProvider() {
  const providerServer = createServer().listen(0);
  await once(providerServer, "listening");
  const issuer = `http://localhost:${(providerServer.address() as AddressInfo).port}`;
  providerServer.on("request", createLocalIdentityProvider(issuer, devConfig.OIDC_CLIENT_ID));
  afterAll(() => void providerServer.close());

  async function requestAuthorizationCode(username: string) {
    const codeVerifier = "v".repeat(43);
    const redirectUri = "app.repmark://auth-callback";
    const browser = supertest.agent(issuer);
    const authorization = await browser.get("/auth").query({
      client_id: devConfig.OIDC_CLIENT_ID,
      redirect_uri: redirectUri,
      response_type: "code",
      scope: "openid",
      code_challenge: createHash("sha256").update(codeVerifier).digest("base64url"),
      code_challenge_method: "S256",
    });
    const login = await browser
      .post(authorization.get("Location") ?? "")
      .type("form")
      .send({ username });
    const callback = await browser.get(new URL(login.get("Location") ?? "").pathname);
    return {
      code: new URL(callback.get("Location") ?? "").searchParams.get("code"),
      codeVerifier,
      redirectUri,
    };
  }

  async function signIn(server: TestServer, username: string) {
    const input = await requestAuthorizationCode(username);
    const response = await server.anonymousApi.post("/auth/session").send(input).expect(200);
    return response.body;
  }

  return { issuer, requestAuthorizationCode, signIn };
}
