import { getRequests, mockApi } from "@test/mockApi";
import { signIn } from "@test/session";
import { getSession, useSessionStore } from "@/services/session/sessionStore";
import { getAccount } from "./generated";
import { client } from "./generated/client.gen";
import { REQUEST_TIMEOUT_MS } from "./networkPolicy";

beforeEach(async () => {
  await signIn();
  mockApi.store.tokenGeneration += 1;
});

afterEach(() => client.setConfig({ timeout: REQUEST_TIMEOUT_MS }));

test("five concurrent 401 responses cause one refresh", async () => {
  const responses = await Promise.all(Array.from({ length: 5 }, () => getAccount()));

  expect(responses.map((response) => response.status)).toEqual([200, 200, 200, 200, 200]);
  expect(getRequests("refreshSession")).toHaveLength(1);
});

test("a refresh that times out does not sign out", async () => {
  client.setConfig({ timeout: 200 });
  mockApi.faults = [{ operationId: "refreshSession", delayMs: 60_000 }];

  await expect(getAccount({ timeout: REQUEST_TIMEOUT_MS })).rejects.toMatchObject({ code: "ECONNABORTED" });

  expect(getSession()).not.toBeNull();
});

test("a refresh whose response is lost does not sign out", async () => {
  mockApi.faults = [{ operationId: "refreshSession", drop: "response", count: 1 }];
  await expect(getAccount()).rejects.toThrow();

  expect((await getAccount()).status).toBe(200);
});

test("a rejected refresh signs out", async () => {
  mockApi.faults = [{ operationId: "refreshSession", status: 401, code: "invalid_token" }];

  await expect(getAccount()).rejects.toThrow();

  expect(useSessionStore.getState()).toMatchObject({ session: null, signOutReason: "expired" });
});

test("a second 401 on the retry signs out", async () => {
  mockApi.faults = [{ operationId: "getAccount", status: 401, code: "invalid_token" }];

  await expect(getAccount()).rejects.toThrow();

  expect(getRequests("getAccount")).toHaveLength(2);
  expect(getSession()).toBeNull();
});

test("a deleted account signs out without a refresh", async () => {
  mockApi.faults = [{ operationId: "getAccount", status: 401, code: "account_deleted" }];

  await expect(getAccount()).rejects.toThrow();

  expect(getRequests("refreshSession")).toEqual([]);
  expect(useSessionStore.getState().signOutReason).toBe("accountDeleted");
});

test("a request is not retried as the user who signed in during its refresh", async () => {
  mockApi.stubs.refreshSession = async () => {
    await signIn("00000000-0000-4000-8000-000000000002");
    return { userId: "stale", accessToken: "stale", refreshToken: "stale" };
  };

  await expect(getAccount()).rejects.toThrow();

  expect(getRequests("getAccount")).toHaveLength(1);
});
