import { waitFor } from "@testing-library/react-native";
import { buildResult, buildWorkout, SAMPLE_USER_ID } from "@test/builders";
import { disconnectServer, getRequests, mockApi, reconnectServer } from "@test/mockApi";
import { createServerWorkout, getServerTimes, startUserData } from "@test/userData";
import { getRejectedItems } from "./queueItem";
import { MAX_SERVER_ERROR_COUNT } from "./replay";

async function startWithResult() {
  const userData = await startUserData();
  const workout = createServerWorkout();
  const getItems = () => userData.queue.store.getState().items;
  return { ...userData, getItems, workout, result: buildResult(workout, { timeS: 100 }) };
}

describe("a lost response", () => {
  test("to a create leaves one row", async () => {
    const { queue, replay, result, getItems } = await startWithResult();
    mockApi.faults = [{ operationId: "createResult", drop: "response", count: 1 }];
    await queue.createRow("result", result);
    await replay.run();

    await replay.run();

    expect(getRequests("createResult")).toHaveLength(2);
    expect(getServerTimes()).toEqual([100]);
    expect(getItems()).toEqual([]);
  });

  test("to a delete ends as a success", async () => {
    const { queue, replay, result, getItems } = await startWithResult();
    mockApi.store.results.create(SAMPLE_USER_ID, result);
    mockApi.faults = [{ operationId: "deleteResult", drop: "response", count: 1 }];
    await queue.deleteRow("result", result);
    await replay.run();

    await replay.run();

    expect(getRequests("deleteResult")).toHaveLength(2);
    expect(getItems()).toEqual([]);
  });
});

describe("order", () => {
  test("syncs a workout and its result that were both created offline", async () => {
    const { queue, replay } = await startUserData();
    const workout = buildWorkout();
    disconnectServer();
    await queue.createRow("workout", workout);
    await queue.createRow("result", buildResult(workout, { timeS: 100 }));
    await replay.run();

    reconnectServer();

    await waitFor(() => expect(getServerTimes()).toEqual([100]), { timeout: 20_000 });
  });

  test("applies an edit that was made while its create was in flight", async () => {
    const { queue, replay, result } = await startWithResult();
    mockApi.stubs.createResult = async ({ store, userId }) => {
      await queue.updateRow("result", { ...result, timeS: 90 });
      return store.results.create(userId, result);
    };

    await queue.createRow("result", result);
    await replay.run();

    expect(getServerTimes()).toEqual([90]);
  });

  test("retries with backoff after a 429", async () => {
    const { queue, result } = await startWithResult();
    mockApi.faults = [{ operationId: "createResult", status: 429, code: "rate_limited", count: 2 }];

    await queue.createRow("result", result);

    await waitFor(() => expect(getServerTimes()).toEqual([100]), { timeout: 20_000 });
  });
});

describe("a rejected item", () => {
  async function startWithRejectedResult() {
    const context = await startWithResult();
    mockApi.faults = [
      {
        rowId: context.result.id,
        status: 422,
        code: "validation_failed",
        fieldErrors: { performedOn: ["In the future"] },
        count: 1,
      },
    ];
    await context.queue.createRow("result", context.result);
    await context.replay.run();
    return context;
  }

  test("in the middle of the queue does not block the items after it", async () => {
    const { queue, replay, workout, result } = await startWithResult();
    disconnectServer();
    await queue.createRow("result", buildResult(workout, { timeS: 50 }));
    await queue.createRow("result", result);
    await queue.createRow("result", buildResult(workout, { timeS: 150 }));
    await replay.run();
    mockApi.faults = [{ rowId: result.id, status: 422, code: "validation_failed" }];

    await replay.run();

    expect(getServerTimes()).toEqual([50, 150]);
  });

  test("keeps the server's reason across a restart", async () => {
    await startWithRejectedResult();

    const { queue } = await startUserData();

    expect(getRejectedItems(queue.store.getState().items)).toMatchObject([
      { rejection: { code: "validation_failed", fieldNames: ["performedOn"] } },
    ]);
  });

  test("syncs with its new values after an edit", async () => {
    const { queue, replay, result } = await startWithRejectedResult();

    await queue.updateRow("result", { ...result, timeS: 90 });
    await replay.run();

    expect(getRequests("createResult").at(-1)?.body).toMatchObject({ timeS: 90 });
    expect(getServerTimes()).toEqual([90]);
  });

  test("leaves the queue when its row is deleted", async () => {
    const { queue, replay, result, getItems } = await startWithRejectedResult();

    await queue.deleteRow("result", result);
    await replay.run();

    expect(getItems()).toEqual([]);
  });

  test("leaves the queue when its workout is deleted", async () => {
    const { queue, replay, workout, getItems } = await startWithRejectedResult();

    await queue.deleteRow("workout", workout);
    await replay.run();

    expect(getItems()).toEqual([]);
  });

  test("holds back the results of a rejected workout", async () => {
    const { queue, replay } = await startUserData();
    const workout = buildWorkout();
    mockApi.faults = [{ operationId: "createWorkout", status: 422, code: "validation_failed" }];

    await queue.createRow("workout", workout);
    await queue.createRow("result", buildResult(workout, { timeS: 100 }));
    await replay.run();

    expect(getRequests("createResult")).toEqual([]);
  });
});

describe("repeated 5xx responses", () => {
  test("from a healthy server reject the item and let the next one through", async () => {
    const { queue, replay, workout, result, getItems } = await startWithResult();
    mockApi.faults = [{ rowId: result.id, status: 500 }];
    await queue.createRow("result", result);
    await queue.createRow("result", buildResult(workout, { timeS: 150 }));

    for (let runCount = 0; runCount < MAX_SERVER_ERROR_COUNT; runCount += 1) {
      await replay.run();
    }

    expect(getItems()).toMatchObject([{ row: { id: result.id }, rejection: { code: "internal_error" } }]);
    expect(getServerTimes()).toEqual([150]);
  });

  test("from an unhealthy server leave the item pending", async () => {
    const { queue, replay, result, getItems } = await startWithResult();
    mockApi.faults = [{ status: 503 }];
    await queue.createRow("result", result);

    for (let runCount = 0; runCount <= MAX_SERVER_ERROR_COUNT; runCount += 1) {
      await replay.run();
    }

    expect(getItems()).toMatchObject([{ rejection: null }]);
  });
});

describe("undo", () => {
  test("withdraws a delete before it is sent", async () => {
    const { queue, replay, result, getItems } = await startWithResult();
    mockApi.store.results.create(SAMPLE_USER_ID, result);
    await queue.deleteRowWithUndo("result", result);
    await replay.run();

    await queue.undoDelete();
    await replay.run();

    expect(getServerTimes()).toEqual([100]);
    expect(getItems()).toEqual([]);
  });

  test("ends when another change is queued", async () => {
    const { queue, replay, workout, result } = await startWithResult();
    mockApi.store.results.create(SAMPLE_USER_ID, result);
    await queue.deleteRowWithUndo("result", result);

    await queue.createRow("result", buildResult(workout, { timeS: 150 }));
    await replay.run();

    expect(getServerTimes()).toEqual([150]);
  });
});
