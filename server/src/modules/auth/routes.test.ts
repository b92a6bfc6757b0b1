import { addDays, addMinutes } from "date-fns";
import { describe, expect, test, vi } from "vitest";
import { startTestIdentityProvider } from "../../../test/testIdentityProvider.ts";
import { startTestServer } from "../../../test/testServer.ts";

const { issuer, requestAuthorizationCode, signIn } = await startTestIdentityProvider();
const server = await startTestServer({ OIDC_ISSUER: issuer });

function refreshTokens(refreshToken: string) {
  return server.anonymousApi.post("/auth/refresh").send({ refreshToken });
}

describe("sign-in", () => {
  test("creates an account without a profile", async () => {
    const session = await signIn(server, "first-time");

    const { body } = await server.createClient(session.accessToken).get("/me");

    expect(body).toEqual({ userId: session.userId, profile: null });
  });

  test("returns the same user for the same subject", async () => {
    const firstSession = await signIn(server, "returning");

    expect((await signIn(server, "returning")).userId).toBe(firstSession.userId);
  });

  test("returns different users for different subjects", async () => {
    const firstSession = await signIn(server, "first");

    expect((await signIn(server, "second")).userId).not.toBe(firstSession.userId);
  });

  test("rejects a wrong code verifier", async () => {
    const input = { ...(await requestAuthorizationCode("someone")), codeVerifier: "x".repeat(43) };

    const response = await server.anonymousApi.post("/auth/session").send(input);

    expect(response).toMatchObject({ status: 401, body: { code: "sign_in_failed" } });
  });
});

describe("access token", () => {
  test("is valid after 14 minutes", async () => {
    const user = await server.createUser();
    vi.setSystemTime(addMinutes(new Date(), 14));

    await user.api.get("/me").expect(200);
  });

  test("expires after 15 minutes", async () => {
    const user = await server.createUser();

    vi.setSystemTime(addMinutes(new Date(), 15));

    expect(await user.api.get("/me")).toMatchObject({ status: 401, body: { code: "invalid_token" } });
  });

  test("stops working at sign-out", async () => {
    const user = await server.createUser();

    await user.api.delete("/auth/session").expect(204);

    await user.api.get("/me").expect(401);
  });
});

describe("refresh token", () => {
  test("yields a working access token", async () => {
    const user = await server.createUser();

    const { body } = await refreshTokens(user.refreshToken);

    await server.createClient(body.accessToken).get("/me").expect(200);
  });

  test("stays valid while no successor has been used", async () => {
    const user = await server.createUser();
    await refreshTokens(user.refreshToken).expect(200);

    await refreshTokens(user.refreshToken).expect(200);
  });

  test("ends the session when it is used after its successor", async () => {
    const user = await server.createUser();
    const successor = await refreshTokens(user.refreshToken).expect(200);
    const latest = await refreshTokens(successor.body.refreshToken).expect(200);

    await refreshTokens(user.refreshToken).expect(401);

    await refreshTokens(latest.body.refreshToken).expect(401);
  });

  test("is valid after 89 unused days", async () => {
    const user = await server.createUser();
    vi.setSystemTime(addDays(new Date(), 89));

    await refreshTokens(user.refreshToken).expect(200);
  });

  test("stops working at sign-out", async () => {
    const user = await server.createUser();

    await user.api.delete("/auth/session").expect(204);

    await refreshTokens(user.refreshToken).expect(401);
  });

  test("expires after 90 unused days", async () => {
    const user = await server.createUser();

    vi.setSystemTime(addDays(new Date(), 90));

    await refreshTokens(user.refreshToken).expect(401);
  });
});
