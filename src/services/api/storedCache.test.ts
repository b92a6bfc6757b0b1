import AsyncStorage from "@react-native-async-storage/async-storage";
import type { QueryClient } from "@tanstack/react-query";
import { createQueryClient, ESSENTIAL_QUERY, STORED_QUERY } from "./queryClient";
import { openStoredCache } from "./storedCache";

const USER_ID = "user";

beforeEach(() => AsyncStorage.clear());

/** Stores the cache of `queryClient`, and returns a new client that was restored from the device. */
async function restartWithCache(queryClient: QueryClient) {
  const cache = await openStoredCache(USER_ID, queryClient);
  await cache.save();
  cache.close();
  queryClient.clear();
  const restoredClient = createQueryClient();
  (await openStoredCache(USER_ID, restoredClient)).close();
  return restoredClient;
}

test("omits a query that is not marked as stored", async () => {
  const queryClient = createQueryClient();
  await queryClient.prefetchQuery({ queryKey: ["leaderboard"], queryFn: () => "rows" });

  const restoredClient = await restartWithCache(queryClient);

  expect(restoredClient.getQueryData(["leaderboard"])).toBeUndefined();
});

test("fetches a restored query again, however recent its data is", async () => {
  const queryClient = createQueryClient();
  await queryClient.prefetchQuery({ ...STORED_QUERY, queryKey: ["fitness"], queryFn: () => 69 });
  const restoredClient = await restartWithCache(queryClient);

  const fitnessLevel = await restoredClient.fetchQuery({
    ...STORED_QUERY,
    queryKey: ["fitness"],
    queryFn: () => 70,
  });

  expect(fitnessLevel).toBe(70);
});

test("omits the error of a failed refetch", async () => {
  const queryClient = createQueryClient();
  await queryClient.prefetchQuery({ ...STORED_QUERY, queryKey: ["result"], queryFn: () => "rows" });
  await queryClient.prefetchQuery({
    ...STORED_QUERY,
    queryKey: ["result"],
    queryFn: () => Promise.reject({ token: "secret" }),
    staleTime: 0,
  });

  await restartWithCache(queryClient);

  expect(await AsyncStorage.getItem(`cache/${USER_ID}`)).not.toContain("secret");
});

describe("beyond its size limit", () => {
  async function restartWithOversizedCache() {
    const queryClient = createQueryClient();
    const largeText = "€".repeat(200_000);
    await queryClient.prefetchQuery({ ...ESSENTIAL_QUERY, queryKey: ["account"], queryFn: () => largeText });
    queryClient.setQueryData(["account"], largeText, { updatedAt: 1 });
    for (const day of [1, 2, 3, 4]) {
      await queryClient.prefetchQuery({
        ...STORED_QUERY,
        queryKey: ["foodEntry", day],
        queryFn: () => largeText,
      });
      queryClient.setQueryData(["foodEntry", day], largeText, { updatedAt: 1 + day });
    }
    return restartWithCache(queryClient);
  }

  test("keeps the essential queries, then the most recent", async () => {
    const restoredClient = await restartWithOversizedCache();

    expect(
      restoredClient
        .getQueryCache()
        .getAll()
        .map((query) => query.queryKey),
    ).toEqual([["account"], ["foodEntry", 4]]);
  });

  test("stays below Android's 2 MB for one value", async () => {
    await restartWithOversizedCache();

    expect(Buffer.byteLength((await AsyncStorage.getItem(`cache/${USER_ID}`)) ?? "")).toBeLessThan(2_000_000);
  });
});

test("starts empty when the stored value is corrupt", async () => {
  await AsyncStorage.setItem(`cache/${USER_ID}`, "{not json");
  const queryClient = createQueryClient();

  (await openStoredCache(USER_ID, queryClient)).close();

  expect(queryClient.getQueryCache().getAll()).toEqual([]);
});
