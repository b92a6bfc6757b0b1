import { addDays, addMinutes } from "date-fns";
import { afterEach, describe, expect, test, vi } from "vitest";
import { startTestIdentityProvider } from "../../../test/testIdentityProvider.ts";
import { startTestServer } from "../../../test/testServer.ts";

const { issuer, requestAuthorizationCode } = await startTestIdentityProvider();
const server = await startTestServer({ OIDC_ISSUER: issuer });

afterEach(() => void vi.useRealTimers());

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
