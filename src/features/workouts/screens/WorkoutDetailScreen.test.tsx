import { screen, waitFor } from "@testing-library/react-native";
import { chooseOption, pressButton } from "@test/actions";
import { buildResult, SAMPLE_BENCHMARKS } from "@test/builders";
import { mockApi } from "@test/mockApi";
import { renderApp } from "@test/renderApp";
import { storeResult, storeWorkout } from "@test/workouts";
import { router } from "expo-router";
import type { Workout } from "@/services/api/generated";

const OTHER_USER_ID = "00000000-0000-4000-8000-000000000002";
const [fran, cindy, backSquat] = SAMPLE_BENCHMARKS as [Workout, Workout, Workout];

test("shows the user's own Rx load before the other sex's", async () => {
  await renderApp({ url: `/workout/${fran.id}`, profile: { sex: "male", units: "imperial" } });

  const loads = await screen.findAllByText(/\d lb/);

  expect(loads.map((load) => load.props.children)).toEqual(["95 lb", "65 lb for women"]);
});

test("measures the PR against the record before it, not the last result", async () => {
  storeResult(fran, { timeS: 298, performedOn: "2026-01-01" });
  storeResult(fran, { timeS: 330, performedOn: "2026-02-01" });
  storeResult(fran, { timeS: 262, performedOn: "2026-03-01", isPr: true });

  await renderApp({ url: `/workout/${fran.id}` });

  expect(await screen.findByText("0:36 faster")).toBeVisible();
});

test("shows a PR from the last page of the history", async () => {
  const pages = [{ rounds: 15 }, { rounds: 16 }, { rounds: 20, isPr: true }].map((score) =>
    buildResult(cindy, score),
  );
  mockApi.stubs.listWorkoutResults = ({ query: { cursor = "0" } }) => ({
    items: pages.slice(Number(cursor), Number(cursor) + 1),
    nextCursor: cursor === "2" ? null : String(Number(cursor) + 1),
  });

  await renderApp({ url: `/workout/${cindy.id}` });

  // Once as the record, and once in the history.
  await waitFor(() => expect(screen.queryAllByText("20+0").length).toBe(2));
});

test("tells a screen reader that the percentages are expanded", async () => {
  storeResult(backSquat, { loadKg: 100, isPr: true });
  await renderApp({ url: `/workout/${backSquat.id}` });

  await pressButton("Percentages");

  expect(screen.getByRole("button", { name: "Percentages" })).toBeExpanded();
});

test("changes the plates with the bar", async () => {
  storeResult(backSquat, { loadKg: 102.0583, isPr: true });
  await renderApp({ url: `/workout/${backSquat.id}` });

  await pressButton("Percentages");
  await pressButton("Barbell: 15 kg bar");
  await chooseOption("45 lb bar");

  expect(await screen.findByLabelText("100 percent, 225 lb, plates per side: 45 + 45")).toBeVisible();
});

test("shows the time cap in place of the duration band", async () => {
  await renderApp({ url: `/workout/${storeWorkout({ timeCapS: 720, durationS: 720 }).id}` });

  await screen.findByText("12:00 cap");

  expect(screen.queryByText("10–20 min")).toBeNull();
});

test("offers only Duplicate on a benchmark", async () => {
  await renderApp({ url: `/workout/${fran.id}` });

  await pressButton("More actions");

  await screen.findByText("Duplicate");
  expect(screen.queryAllByText(/^(Edit|Delete)$/)).toHaveLength(0);
});

test("offers no Delete once another user has a result", async () => {
  const workout = storeWorkout();
  storeResult(workout, { timeS: 300 }, OTHER_USER_ID);
  await renderApp({ url: `/workout/${workout.id}` });

  await pressButton("More actions");

  await screen.findByText("Rename");
  expect(screen.queryAllByText("Delete")).toHaveLength(0);
});

test("deletes a workout from its menu", async () => {
  await renderApp({ url: `/workout/${storeWorkout().id}` });

  await pressButton("More actions");
  await pressButton("Delete");

  await waitFor(() => expect(mockApi.store.workouts.listAll()).toEqual([]));
});

test("counts the user's results in the confirmation of a delete", async () => {
  const workout = storeWorkout();
  storeResult(workout, { timeS: 300, isPr: true });
  storeResult(workout, { timeS: 320 });
  const { requestConfirmation } = await renderApp({ url: `/workout/${workout.id}` });
  await screen.findByText("5:20");

  await pressButton("More actions");
  await pressButton("Delete");

  await waitFor(() =>
    expect(requestConfirmation).toHaveBeenCalledWith(
      expect.objectContaining({ message: expect.stringContaining("Your 2 results") }),
    ),
  );
});

test("offers a copy of a listed workout that was deleted meanwhile", async () => {
  const workout = storeWorkout();
  await renderApp({ url: "/workout/pick" });
  await screen.findByText(workout.name);
  mockApi.store.workouts.delete(workout.id);

  router.push(`/workout/${workout.id}`);

  expect(await screen.findByRole("button", { name: "Make my own copy" })).toBeVisible();
});
