import { screen } from "@testing-library/react-native";
import { chooseOption, fillField, pressButton } from "@test/actions";
import { buildResult, buildWorkout, SAMPLE_USER_ID } from "@test/builders";
import { mockApi } from "@test/mockApi";
import { renderApp } from "@test/renderApp";
import { addCalendarDays, getToday } from "@/utils/dates";

test("shows the empty message on a new account", async () => {
  await renderApp();

  expect(await screen.findByText("No results yet. Log your first workout.")).toBeVisible();
});

test("shows a dash while there is no fitness level", async () => {
  await renderApp();

  expect(await screen.findByLabelText("No fitness level yet")).toHaveTextContent("—");
});

test("says what would unlock a missing fitness level", async () => {
  await renderApp();

  expect(await screen.findByText("Log benchmarks in 3 more domains to unlock your level")).toBeVisible();
});

test("counts no training days while the results are unknown", async () => {
  mockApi.faults = [{ operationId: "listResults", drop: "request" }];

  await renderApp();

  await screen.findByRole("button", { name: "Retry" });
  expect(screen.queryByText(/this week$/)).toBeNull();
});

test("opens Profile from the summary card", async () => {
  await renderApp();

  await pressButton("Fitness level");

  expect(await screen.findByRole("heading", { name: "Profile" })).toBeVisible();
});

test("groups results under their day, newest first", async () => {
  const workout = buildWorkout();
  mockApi.store.results.create(
    SAMPLE_USER_ID,
    buildResult(workout, { timeS: 1260, performedOn: addCalendarDays(getToday(), -1) }),
  );
  mockApi.store.results.create(SAMPLE_USER_ID, buildResult(workout, { timeS: 1215 }));

  await renderApp();

  await screen.findByText("20:15");
  expect(screen.getAllByText(/^(Today|Yesterday|2\d:\d\d)$/).map((text) => text.props.children)).toEqual([
    "Today",
    "20:15",
    "Yesterday",
    "21:00",
  ]);
});

test("shows a result of a new workout with the server's PR mark", async () => {
  mockApi.store.derivedResultFields = { isPr: true };
  await renderApp();

  await pressButton("Log a result");
  await pressButton("Create workout");
  await fillField("Name", "Test 5k");
  await chooseOption("Time");
  await pressButton("Save");
  await pressButton("Log result");
  await fillField("Time", "2015");
  await pressButton("Save");

  expect(await screen.findByRole("button", { name: "PR" })).toHaveTextContent(/20:15/);
});

test("shows the PR mark only on the result that has it", async () => {
  const workout = buildWorkout();
  mockApi.store.results.create(SAMPLE_USER_ID, buildResult(workout, { timeS: 1215, isPr: true }));
  mockApi.store.results.create(SAMPLE_USER_ID, buildResult(workout, { timeS: 1260 }));

  await renderApp();

  expect(await screen.findByRole("button", { name: /PR/ })).toHaveTextContent(/20:15/);
});
