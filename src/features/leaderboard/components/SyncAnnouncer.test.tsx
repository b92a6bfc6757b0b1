import { screen, waitFor } from "@testing-library/react-native";
import { fillField, pressButton } from "@test/actions";
import { buildFitness, buildResult, buildWorkout, SAMPLE_USER_ID } from "@test/builders";
import { mockApi, reconnectServer } from "@test/mockApi";
import { renderApp } from "@test/renderApp";
import * as Haptics from "expo-haptics";
import { openQueue } from "@/services/sync/queue";

const workout = buildWorkout();

beforeEach(() => void mockApi.store.workouts.create(SAMPLE_USER_ID, workout));

async function logResult() {
  await renderApp({ url: `/result/new?workoutId=${workout.id}` });
  await fillField("Time", "422");
  await pressButton("Save");
}

test("names the PR, the percentile and the level change", async () => {
  mockApi.store.derivedResultFields = { isPr: true, percentile: 78 };
  mockApi.stubs.getFitness = ({ store }) => ({
    fitnessLevel: 69 + store.results.listAll().length,
    missingDomainCount: 0,
    domains: [],
    strengths: [],
    weaknesses: [],
  });

  await logResult();

  expect(await screen.findByLabelText("New PR. You beat 78% of women. Level 69 → 70")).toBeOnTheScreen();
});

test("plays a haptic for a PR", async () => {
  const playImpact = jest.spyOn(Haptics, "impactAsync").mockClear();
  mockApi.store.derivedResultFields = { isPr: true };

  await logResult();

  await waitFor(() => expect(playImpact).toHaveBeenCalledTimes(1));
});

test("ends the celebration when its result is corrected", async () => {
  mockApi.store.derivedResultFields = { isPr: true };
  await logResult();
  await screen.findByText("New PR");
  mockApi.stubs.getFitness = () => buildFitness({}, { fitnessLevel: 50 });

  await pressButton("Today");
  await fillField("Time", "1422");
  await pressButton("Save");

  await screen.findByText("Level 50 unlocked");
  expect(screen.queryByText("New PR")).toBeNull();
});

test("shows a plain toast for a result that is no PR", async () => {
  mockApi.store.derivedResultFields = { percentile: 41 };

  await logResult();

  expect(await screen.findByText("You beat 41% of women.")).toBeOnTheScreen();
  expect(screen.queryByText("New PR")).toBeNull();
});

test("combines the results of one queue into one message", async () => {
  const queue = await openQueue(SAMPLE_USER_ID);
  for (const timeS of [300, 310, 320]) {
    await queue.createRow("result", buildResult(workout, { timeS }));
  }
  mockApi.faults = [{ operationId: "createResult", drop: "request" }];
  await renderApp();

  reconnectServer();

  expect(await screen.findByText("3 results synced.")).toBeOnTheScreen();
});
