import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { chooseOption, fillField, pressButton } from "@test/actions";
import { buildFitness, buildWorkout, SAMPLE_BENCHMARKS } from "@test/builders";
import { disconnectServer, getRequests, mockApi, reconnectServer } from "@test/mockApi";
import { renderApp } from "@test/renderApp";
import { storeResult, storeWorkout } from "@test/workouts";
import type { Workout } from "@/services/api/generated";
import { WorkoutIcon } from "@/shared/training/WorkoutIcon";

jest.mock("@/shared/training/WorkoutIcon", () => ({ WorkoutIcon: jest.fn(() => null) }));

const [fran] = SAMPLE_BENCHMARKS as [Workout];

async function renderPicker() {
  await renderApp({ url: "/workout/pick" });
  await screen.findByRole("heading", { name: "Benchmarks" });
}

test("shows a recent workout with its PR", async () => {
  storeResult(fran, { timeS: 262, isPr: true, performedOn: "2026-01-01" });
  storeResult(fran, { timeS: 298 });

  await renderPicker();

  expect(await screen.findByRole("button", { name: "4:22" })).toHaveTextContent(/Fran/);
});

test("suggests workouts for the weakest domain", async () => {
  mockApi.store.fitness = buildFitness({ gymnastics: 20 }, { weaknesses: ["gymnastics"] });

  await renderApp({ url: "/workouts" });

  expect(await screen.findByRole("heading", { name: "Work on your gymnastics" })).toBeVisible();
});

test("lists the rest of a section under See all", async () => {
  mockApi.store.benchmarks = [...SAMPLE_BENCHMARKS, buildWorkout({ name: "Karen", isBenchmark: true })];
  await renderPicker();

  await pressButton("See all");

  expect(await screen.findByRole("button", { name: "Log result for Karen" })).toBeVisible();
});

test("renders no row for a keystroke", async () => {
  await renderPicker();
  jest.mocked(WorkoutIcon).mockClear();

  fireEvent.changeText(screen.getByLabelText("Search workouts"), "f");

  expect(screen.getByLabelText("Search workouts")).toHaveDisplayValue("f");
  expect(WorkoutIcon).not.toHaveBeenCalled();
});

test("sends the four filters", async () => {
  await renderPicker();

  fireEvent.press(screen.getByRole("checkbox", { name: "Benchmark" }));
  await pressButton("Type");
  await chooseOption("For time");
  await pressButton("Movement");
  await chooseOption("Thruster");
  await pressButton("Duration");
  await chooseOption("5–10 min");

  await waitFor(() =>
    expect(getRequests("searchWorkouts").at(-1)?.query).toMatchObject({
      benchmark: "true",
      type: "time",
      movement: "Thruster",
      duration: "5-10",
    }),
  );
});

test("appends the next page of matches at the end of the list", async () => {
  mockApi.stubs.searchWorkouts = ({ query }) =>
    Number(query.page) === 1
      ? { items: [buildWorkout({ name: "Zebra one" })], nextPage: 2 }
      : { items: [buildWorkout({ name: "Zebra two" })], nextPage: null };
  await renderPicker();

  await fillField("Search workouts", "zebra");

  await screen.findByText("Zebra two");
  expect(screen.getAllByText(/^Zebra/).map((title) => title.props.children)).toEqual([
    "Zebra one",
    "Zebra two",
  ]);
});

test("keeps the first page of matches when the next one fails", async () => {
  mockApi.stubs.searchWorkouts = () => {
    mockApi.faults = [{ operationId: "searchWorkouts", drop: "request" }];
    return { items: [buildWorkout({ name: "Zebra one" })], nextPage: 2 };
  };
  await renderPicker();

  await fillField("Search workouts", "zebra");

  await screen.findByRole("button", { name: "Retry" });
  expect(screen.getByText("Zebra one")).toBeVisible();
});

test("labels only the benchmark among matches of the same name", async () => {
  storeWorkout({ name: "Fran", description: "With dumbbells" });
  await renderPicker();

  await fillField("Search workouts", "fran");

  expect(await screen.findByText("Benchmark · 21-15-9 thrusters, pull-ups")).toBeVisible();
  expect(screen.getByText("With dumbbells")).toBeVisible();
});

test("offers to create a workout under the name that found nothing", async () => {
  await renderPicker();
  await fillField("Search workouts", "Zebra");

  await pressButton("Create “Zebra”");

  expect(await screen.findByLabelText("Name")).toHaveDisplayValue("Zebra");
});

test("finds a workout that is still pending", async () => {
  mockApi.faults = [{ operationId: "createWorkout", status: 429 }];
  await renderPicker();
  await pressButton("Create workout");
  await fillField("Name", "Zebra");
  await pressButton("Save");
  await screen.findByRole("button", { name: "Log result" });
  await pressButton("Back");

  await fillField("Search workouts", "zeb");

  await waitFor(() => expect(getRequests("searchWorkouts")).toHaveLength(1));
  expect(await screen.findByRole("button", { name: "Pending" })).toHaveTextContent(/Zebra/);
});

test("searches the server again on Retry", async () => {
  mockApi.stubs.searchWorkouts = () => ({
    items: [buildWorkout({ name: "Fran's cousin" })],
    nextPage: null,
  });
  await renderPicker();
  mockApi.faults = [{ operationId: "searchWorkouts", status: 503 }];
  await fillField("Search workouts", "fran");
  await screen.findByText("You're offline");
  reconnectServer();

  await pressButton("Retry");

  expect(await screen.findByText("Fran's cousin")).toBeVisible();
});

test("opens a popular workout offline", async () => {
  mockApi.store.popularWorkouts = [
    { ...buildWorkout({ name: "Grinder", description: "100 burpees" }), userCount: 9 },
  ];
  await renderPicker();
  await screen.findByText("Grinder");
  disconnectServer();

  await pressButton("Grinder");

  expect(await screen.findByText("100 burpees")).toBeVisible();
});
