import AsyncStorage from "@react-native-async-storage/async-storage";
import { buildResult, SAMPLE_USER_ID } from "@test/builders";
import { disconnectServer, mockApi, reconnectServer } from "@test/mockApi";
import { closeUserData, createServerWorkout, getServerTimes, startUserData } from "@test/userData";
import { getSession } from "@/services/session/sessionStore";

const OTHER_USER_ID = "00000000-0000-4000-8000-000000000002";
const CACHE_KEY = `cache/${SAMPLE_USER_ID}`;

async function queueTwoResultsOffline() {
  const userData = await startUserData();
  const workout = createServerWorkout();
  disconnectServer();
  await userData.queue.createRow("result", buildResult(workout, { timeS: 100 }));
  await userData.queue.createRow("result", buildResult(workout, { timeS: 200 }));
  await userData.replay.run();
  return userData;
}

describe("the queue", () => {
  test("keeps two results through a rejected refresh, and syncs them after the next sign-in", async () => {
    const { replay } = await queueTwoResultsOffline();
    mockApi.faults = [{ status: 401, code: "invalid_token" }];
    await replay.run();
    expect(getSession()).toBeNull();
    await closeUserData("expired");
    reconnectServer();

    await (await startUserData()).replay.run();

    expect(getServerTimes()).toEqual([100, 200]);
  });

  test("is neither seen nor sent by another account on the same phone", async () => {
    await queueTwoResultsOffline();
    await closeUserData("expired");
    reconnectServer();

    const { queue, replay } = await startUserData(OTHER_USER_ID);
    await replay.run();

    expect(queue.store.getState().items).toEqual([]);
    expect(mockApi.store.results.listAll()).toEqual([]);
  });

  test("is erased with a deleted account", async () => {
    await queueTwoResultsOffline();

    await closeUserData("accountDeleted");

    expect((await AsyncStorage.getAllKeys()).filter((key) => key.includes(SAMPLE_USER_ID))).toEqual([]);
  });

  test("keeps its order beyond nine items across a restart", async () => {
    const { queue } = await startUserData();
    const workout = createServerWorkout();
    const times = Array.from({ length: 12 }, (_value, index) => index + 1);
    disconnectServer();
    await Promise.all(times.map((timeS) => queue.createRow("result", buildResult(workout, { timeS }))));
    await closeUserData();
    reconnectServer();

    await (await startUserData()).replay.run();

    expect(getServerTimes()).toEqual(times);
  });

  test("deletes the cache to make room when the store is full", async () => {
    const { queue } = await startUserData();
    disconnectServer();
    await AsyncStorage.setItem(CACHE_KEY, "{}");
    jest.mocked(AsyncStorage.multiSet).mockRejectedValueOnce(new Error("database or disk is full"));

    await queue.createRow("result", buildResult(createServerWorkout(), { timeS: 100 }));

    expect(await AsyncStorage.getItem(CACHE_KEY)).toBeNull();
    expect((await startUserData()).queue.store.getState().items).toHaveLength(1);
  });

  test("replays an item that was stored in format version 1", async () => {
    const row = buildResult(createServerWorkout(), { timeS: 100 });
    const item = { sequence: 1, resource: "result", action: "create", row, rejection: null };
    await AsyncStorage.setItem(`queue/${SAMPLE_USER_ID}/1`, JSON.stringify({ version: 1, item }));

    await (await startUserData()).replay.run();

    expect(getServerTimes()).toEqual([100]);
  });
});
