import AsyncStorage from "@react-native-async-storage/async-storage";
import { onlineManager } from "@tanstack/react-query";
import { screen, waitFor } from "@testing-library/react-native";
import { router } from "expo-router";
import { fillField, pressButton } from "@test/actions";
import { buildResult, buildWorkout, SAMPLE_USER_ID } from "@test/builders";
import { disconnectServer, getRequests, mockApi, reconnectServer } from "@test/mockApi";
import { renderApp, startApp } from "@test/renderApp";

const readRealTime = Date.now;

afterEach(() => {
  Date.now = readRealTime;
});

function advanceClock(offsetMs: number) {
  Date.now = () => readRealTime() + offsetMs;
}

function readStoredCache() {
  return AsyncStorage.getItem(`cache/${SAMPLE_USER_ID}`);
}

async function renderLogWithResult() {
  const workout = mockApi.store.workouts.create(
    SAMPLE_USER_ID,
    buildWorkout({ name: "Heavy single", scoring: "load" }),
  );
  mockApi.store.results.create(SAMPLE_USER_ID, buildResult(workout, { loadKg: 102.0583 }));
  await renderApp({ profile: { units: "imperial" } });
  await screen.findByText("225");
  return workout;
}

async function logLoad(workoutId: string, load: string) {
  router.push({ pathname: "/result/new", params: { workoutId } });
  await fillField(/^Load/, load);
  await pressButton("Save");
  await pressButton("Back");
}

async function renderRejectedResult(fault: (typeof mockApi.faults)[number]) {
  const workout = await renderLogWithResult();
  mockApi.faults = [{ operationId: "createResult", count: 1, ...fault }];
  await logLoad(workout.id, "235");
  await pressButton("Review");
}

test("shows the cached Log in the user's units on an offline restart three days after a failed refetch", async () => {
  await renderLogWithResult();
  await waitFor(async () => expect(await readStoredCache()).toContain("102.0583"));
  mockApi.faults = [
    { operationId: "listResults", status: 404, code: "not_found" },
    { operationId: "getAccount", delayMs: 200 },
  ];
  advanceClock(60_000);
  onlineManager.setOnline(false);
  onlineManager.setOnline(true);
  await waitFor(async () => expect(await readStoredCache()).toContain('"errorUpdateCount":1'));
  screen.unmount();
  disconnectServer();
  advanceClock(3 * 24 * 3_600_000);

  startApp();

  expect(await screen.findByRole("button", { name: "Heavy single" })).toHaveTextContent(/225lb/);
});

test("marks a result as pending until the server is reachable again", async () => {
  const workout = await renderLogWithResult();
  disconnectServer();
  await logLoad(workout.id, "235");
  expect(await screen.findByRole("button", { name: "Pending" })).toHaveTextContent(/235/);

  reconnectServer();

  await waitFor(() => expect(screen.queryAllByText("Pending").length).toBe(0));
  expect(screen.getByText("235")).toBeVisible();
});

test("says that the phone is offline, with the number of pending changes", async () => {
  const workout = await renderLogWithResult();
  disconnectServer();

  await logLoad(workout.id, "235");

  expect(await screen.findByText("Offline. 1 change will sync later.")).toBeVisible();
});

test("gives the reason for a rejected result", async () => {
  await renderRejectedResult({
    status: 422,
    code: "validation_failed",
    fieldErrors: { performedOn: ["In the future"] },
  });

  expect(await screen.findByText(/Its date is in the future/)).toBeVisible();
});

test("syncs a rejected result after it is edited", async () => {
  await renderRejectedResult({ status: 422, code: "validation_failed" });

  await pressButton("Edit");
  await fillField(/^Load/, "220");
  await pressButton("Save");

  await waitFor(() => expect(getRequests("createResult").at(-1)?.body).toMatchObject({ loadKg: 99.7903 }));
});

test("removes a rejected result from Log when it is discarded", async () => {
  await renderRejectedResult({ status: 422, code: "validation_failed" });

  await pressButton("Discard");
  await screen.findByText("All caught up");
  await pressButton("Back");

  await screen.findByText("225");
  expect(screen.queryByText("235")).toBeNull();
});

test("saves a result whose workout is gone to a private copy", async () => {
  await renderRejectedResult({ status: 404, code: "not_found" });

  await pressButton("Save to a private copy");

  await waitFor(() =>
    expect(mockApi.store.results.listAll().at(-1)).toMatchObject({
      loadKg: 106.5942,
      workout: { name: "Heavy single", visibility: "private" },
    }),
  );
});
