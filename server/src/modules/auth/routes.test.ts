import { createHash } from "node:crypto";
import { once } from "node:events";
import { createServer } from "node:http";
import type { AddressInfo } from "node:net";
import { addDays, addMinutes } from "date-fns";
import supertest from "supertest";
import { afterAll, afterEach, describe, expect, test, vi } from "vitest";
import { devConfig } from "../../../dev/config.ts";
import { createLocalIdentityProvider } from "../../../dev/identity-provider/provider.ts";
import { startTestServer } from "../../../test/testServer.ts";

const providerServer = createServer().listen(0);
await once(providerServer, "listening");
const issuer = `http://localhost:${(providerServer.address() as AddressInfo).port}`;
providerServer.on("request", createLocalIdentityProvider(issuer, devConfig.OIDC_CLIENT_ID));
const server = await startTestServer({ OIDC_ISSUER: issuer });

afterAll(() => void providerServer.close());
afterEach(() => void vi.useRealTimers());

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

async function signIn(username: string) {
  const response = await server.anonymousApi
    .post("/auth/session")
    .send(await requestAuthorizationCode(username))
    .expect(200);
  return response.body;
}

function refreshTokens(refreshToken: string) {
  return server.anonymousApi.post("/auth/refresh").send({ refreshToken });
}

describe("sign-in", () => {
  test("creates an account without a profile", async () => {
    const session = await signIn("first-time");

    const { body } = await server.createClient(session.accessToken).get("/me");

    expect(body).toEqual({ userId: session.userId, profile: null });
  });

  test("returns the same user for the same subject", async () => {
    const firstSession = await signIn("returning");

    expect((await signIn("returning")).userId).toBe(firstSession.userId);
  });

  test("rejects a wrong code verifier", async () => {
    const input = { ...(await requestAuthorizationCode("someone")), codeVerifier: "x".repeat(43) };

    const response = await server.anonymousApi.post("/auth/session").send(input);

    expect(response).toMatchObject({ status: 401, body: { code: "sign_in_failed" } });
  });
});

describe("access token", () => {
  test("expires after 15 minutes", async () => {
    const user = await server.createUser();

    vi.setSystemTime(addMinutes(new Date(), 16));

    expect(await user.api.get("/me")).toMatchObject({ status: 401, body: { code: "invalid_token" } });
  });

  test("stops working at sign-out", async () => {
    const user = await server.createUser();

    await user.api.delete("/auth/session").expect(204);

    expect((await user.api.get("/me")).status).toBe(401);
  });

  test("grants no access to results before onboarding", async () => {
    const user = await server.createUserWithoutProfile();

    expect(await user.api.get("/results")).toMatchObject({ status: 403, body: { code: "profile_required" } });
  });
});

describe("refresh token", () => {
  test("yields a working access token", async () => {
    const user = await server.createUser();

    const { body } = await refreshTokens(user.refreshToken);

    expect((await server.createClient(body.accessToken).get("/me")).status).toBe(200);
  });

  test("stays valid while no successor has been used", async () => {
    const user = await server.createUser();
    await refreshTokens(user.refreshToken).expect(200);

    expect((await refreshTokens(user.refreshToken)).status).toBe(200);
  });

  test("ends the session when it is used after its successor", async () => {
    const user = await server.createUser();
    const successor = await refreshTokens(user.refreshToken).expect(200);
    const latest = await refreshTokens(successor.body.refreshToken).expect(200);

    await refreshTokens(user.refreshToken).expect(401);

    expect((await refreshTokens(latest.body.refreshToken)).status).toBe(401);
  });

  test("expires after 90 unused days", async () => {
    const user = await server.createUser();

    vi.setSystemTime(addDays(new Date(), 91));

    expect((await refreshTokens(user.refreshToken)).status).toBe(401);
  });
});
