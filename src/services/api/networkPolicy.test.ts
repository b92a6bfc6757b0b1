import { onlineManager } from "@tanstack/react-query";
import { getRequests, mockApi } from "@test/mockApi";
import { signIn } from "@test/session";
import { getAccount } from "./generated";
import { isOfflineError } from "./networkPolicy";
import { createQueryClient } from "./queryClient";

async function fetchAccount() {
  await signIn();
  const queryClient = createQueryClient();
  await queryClient.prefetchQuery({ queryKey: ["account"], queryFn: () => getAccount(), gcTime: Infinity });
  return queryClient.getQueryState(["account"]);
}

test("a request times out after 15 seconds", async () => {
  await signIn();

  expect((await getAccount()).config.timeout).toBe(15_000);
});

test.each([500, 503, 429])("a read that gets %i once succeeds on its retry", async (status) => {
  mockApi.faults = [{ status, count: 1 }];

  expect((await fetchAccount())?.status).toBe("success");
});

test("a read that keeps getting 500 counts as offline after two retries", async () => {
  mockApi.faults = [{ status: 500 }];

  const state = await fetchAccount();

  expect(getRequests("getAccount")).toHaveLength(3);
  expect(isOfflineError(state?.error)).toBe(true);
});

test("a read that gets 404 is not retried", async () => {
  mockApi.faults = [{ status: 404, code: "not_found" }];

  await fetchAccount();

  expect(getRequests("getAccount")).toHaveLength(1);
});

test("a request without a response marks a connected phone as offline", async () => {
  await signIn();
  mockApi.faults = [{ drop: "request" }];

  await expect(getAccount()).rejects.toThrow();

  expect(onlineManager.isOnline()).toBe(false);
});
