import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { fillField, pressButton } from "@test/actions";
import { buildResult, buildWorkout, SAMPLE_BENCHMARKS, SAMPLE_USER_ID } from "@test/builders";
import { disconnectServer, getRequests, mockApi } from "@test/mockApi";
import { renderApp } from "@test/renderApp";
import { router } from "expo-router";
import type { Result, Workout } from "@/services/api/generated";

const [fran, cindy, backSquat] = SAMPLE_BENCHMARKS as [Workout, Workout, Workout];

function buildDecliningServices() {
  return { requestConfirmation: jest.fn(async () => false) };
}

async function renderEditor(overrides: Partial<Result>) {
  const result = mockApi.store.results.create(SAMPLE_USER_ID, buildResult(fran, overrides));
  await renderApp({ url: `/workout/${fran.id}` });
  await screen.findByText("Your results");
  router.push(`/result/${result.id}`);
  await screen.findByRole("heading", { name: "Edit result" });
}

async function findCreatedResult() {
  await waitFor(() => expect(getRequests("createResult")).toHaveLength(1));
  return getRequests("createResult")[0]?.body;
}

test("compares a typed time with a record that only the recent workouts hold", async () => {
  mockApi.store.results.create(SAMPLE_USER_ID, buildResult(fran, { timeS: 298, isPr: true }));
  mockApi.faults = [
    { operationId: "listResults", status: 503 },
    { operationId: "listWorkoutResults", status: 503 },
  ];
  await renderApp({ url: `/result/new?workoutId=${fran.id}` });

  await fillField("Time", "422");

  expect(await screen.findByText("0:36 faster than your record")).toBeVisible();
});

test("claims no record while the earlier results are unknown", async () => {
  mockApi.faults = [
    { operationId: "listResults", status: 503 },
    { operationId: "listWorkoutResults", status: 503 },
  ];
  await renderApp({ url: `/result/new?workoutId=${fran.id}` });

  await fillField("Time", "422");

  await screen.findByDisplayValue("4:22");
  expect(screen.queryAllByText(/record/i)).toHaveLength(0);
});

test("saves only the corrected time after an implausible one is declined", async () => {
  const deviceServices = buildDecliningServices();
  await renderApp({ url: `/result/new?workoutId=${fran.id}`, deviceServices });
  await fillField("Time", "0:42");
  await pressButton("Save");
  await waitFor(() =>
    expect(deviceServices.requestConfirmation).toHaveBeenCalledWith(
      expect.objectContaining({ title: "Is 0:42 right?" }),
    ),
  );

  await fillField("Time", "4:20");
  await pressButton("Save");

  expect(await findCreatedResult()).toMatchObject({ timeS: 260 });
});

test("saves the timer's score unchanged", async () => {
  await renderApp({ url: `/result/new?workoutId=${cindy.id}&rounds=20&reps=14&notes=Splits` });

  await pressButton("Save");

  expect(await findCreatedResult()).toMatchObject({ rounds: 20, reps: 14, notes: "Splits" });
});

test("focuses the extra reps when the timer has counted the rounds", async () => {
  await renderApp({ url: `/result/new?workoutId=${cindy.id}&rounds=20` });

  expect(await screen.findByLabelText("Extra reps")).toHaveProp("autoFocus", true);
});

test("saves the reps of a time past the cap once Capped is chosen", async () => {
  const workout = mockApi.store.workouts.create(SAMPLE_USER_ID, buildWorkout({ timeCapS: 720 }));
  await renderApp({ url: `/result/new?workoutId=${workout.id}` });
  await fillField("Time", "1320");
  await pressButton("Save");
  await screen.findByText(/^That's past the 12:00 cap/);

  fireEvent.press(screen.getByRole("checkbox", { name: "Capped" }));
  await fillField("Reps at the 12:00 cap", "78");
  await pressButton("Save");

  expect(await findCreatedResult()).toMatchObject({ isCapped: true, reps: 78, timeS: null });
});

test("leads back to Log from a workout that was opened in the picker and logged", async () => {
  await renderApp();
  await pressButton("Log a result");
  await pressButton("Fran");
  await pressButton("Log result");
  await fillField("Time", "422");
  await pressButton("Save");

  await pressButton("Back");

  expect(await screen.findByRole("heading", { name: "Log" })).toBeVisible();
});

test("asks before discarding the timer's score", async () => {
  const deviceServices = buildDecliningServices();
  await renderApp({ deviceServices });
  router.push({ pathname: "/result/new", params: { workoutId: fran.id, timeS: "262" } });
  await screen.findByDisplayValue("4:22");

  await pressButton("Close");

  await waitFor(() =>
    expect(deviceServices.requestConfirmation).toHaveBeenCalledWith(
      expect.objectContaining({ title: "Discard changes?" }),
    ),
  );
});

test("adds a set with the reps of the one before", async () => {
  await renderApp({ url: `/result/new?workoutId=${backSquat.id}` });
  await fillField("Load (kg)", "80");
  await fillField("Reps", "3");

  await pressButton("Add set");
  await fillField("Load (kg), row 2", "82,5");
  await pressButton("Save");

  expect(await findCreatedResult()).toMatchObject({
    sets: [
      { reps: 3, loadKg: 80 },
      { reps: 3, loadKg: 82.5 },
    ],
  });
});

test("drops the PR mark and the percentile of an edited result while it is pending", async () => {
  await renderEditor({ timeS: 262, isPr: true, percentile: 78 });
  disconnectServer();

  await fillField("Time", "14:22");
  await pressButton("Save");

  expect(await screen.findByRole("button", { name: "Pending" })).not.toHaveTextContent(/PR|beats/);
});

test("restores a deleted result on Undo", async () => {
  await renderEditor({ timeS: 262, notes: "Unbroken" });
  await pressButton("Delete result");
  await screen.findByText("No results yet");

  await pressButton("Undo");

  expect(await screen.findByText("Unbroken")).toBeVisible();
});
