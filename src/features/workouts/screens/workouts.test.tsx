import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { chooseOption, fillField, pressButton } from "@test/actions";
import { buildFitness, buildResult, buildWorkout, SAMPLE_BENCHMARKS, SAMPLE_USER_ID } from "@test/builders";
import { disconnectServer, getRequests, mockApi, reconnectServer } from "@test/mockApi";
import { renderApp } from "@test/renderApp";
import { router } from "expo-router";
import type { Result, Workout } from "@/services/api/generated";
import { WorkoutIcon } from "@/shared/training/WorkoutIcon";

jest.mock("@/shared/training/WorkoutIcon", () => ({ WorkoutIcon: jest.fn(() => null) }));

const OTHER_USER_ID = "00000000-0000-4000-8000-000000000002";
const [fran, cindy, backSquat] = SAMPLE_BENCHMARKS as [Workout, Workout, Workout];

function addWorkout(overrides: Partial<Workout> = {}) {
  return mockApi.store.workouts.create(SAMPLE_USER_ID, buildWorkout(overrides));
}

function addResult(workout: Workout, overrides: Partial<Result>, userId = SAMPLE_USER_ID) {
  return mockApi.store.results.create(userId, buildResult(workout, overrides));
}

async function renderBrowser() {
  await renderApp({ url: "/workout/pick" });
  await screen.findByRole("heading", { name: "Benchmarks" });
}

describe("discovery and search", () => {
  test("shows a recent workout with its PR", async () => {
    addResult(fran, { timeS: 262, isPr: true, performedOn: "2026-01-01" });
    addResult(fran, { timeS: 298 });

    await renderBrowser();

    expect(await screen.findByRole("button", { name: "4:22" })).toHaveTextContent(/Fran/);
  });

  test("suggests workouts for the weakest domain", async () => {
    mockApi.store.fitness = buildFitness({ gymnastics: 20 }, { weaknesses: ["gymnastics"] });

    await renderApp({ url: "/workouts" });

    expect(await screen.findByRole("heading", { name: "Work on your gymnastics" })).toBeVisible();
  });

  test("lists the rest of a section under See all", async () => {
    mockApi.store.benchmarks = [...SAMPLE_BENCHMARKS, buildWorkout({ name: "Karen", isBenchmark: true })];
    await renderBrowser();

    await pressButton("See all");

    expect(await screen.findByRole("button", { name: "Log result for Karen" })).toBeVisible();
  });

  test("renders no row for a keystroke", async () => {
    await renderBrowser();
    jest.mocked(WorkoutIcon).mockClear();

    fireEvent.changeText(screen.getByLabelText("Search workouts"), "f");

    expect(screen.getByLabelText("Search workouts")).toHaveDisplayValue("f");
    expect(WorkoutIcon).not.toHaveBeenCalled();
  });

  test("sends the four filters", async () => {
    await renderBrowser();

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
    await renderBrowser();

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
    await renderBrowser();

    await fillField("Search workouts", "zebra");

    await screen.findByRole("button", { name: "Retry" });
    expect(screen.getByText("Zebra one")).toBeVisible();
  });

  test("labels only the benchmark among matches of the same name", async () => {
    addWorkout({ name: "Fran", description: "With dumbbells" });
    await renderBrowser();

    await fillField("Search workouts", "fran");

    expect(await screen.findByText("Benchmark · 21-15-9 thrusters, pull-ups")).toBeVisible();
    expect(screen.getByText("With dumbbells")).toBeVisible();
  });

  test("offers to create a workout under the name that found nothing", async () => {
    await renderBrowser();
    await fillField("Search workouts", "Zebra");

    await pressButton("Create “Zebra”");

    expect(await screen.findByLabelText("Name")).toHaveDisplayValue("Zebra");
  });

  test("finds a workout that is still pending", async () => {
    mockApi.faults = [{ operationId: "createWorkout", status: 429 }];
    await renderBrowser();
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
    await renderBrowser();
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
    await renderBrowser();
    await screen.findByText("Grinder");
    disconnectServer();

    await pressButton("Grinder");

    expect(await screen.findByText("100 burpees")).toBeVisible();
  });
});

describe("Workout Detail", () => {
  test("shows the user's own Rx load before the other sex's", async () => {
    await renderApp({ url: `/workout/${fran.id}`, profile: { sex: "male", units: "imperial" } });

    const loads = await screen.findAllByText(/\d lb/);

    expect(loads.map((load) => load.props.children)).toEqual(["95 lb", "65 lb for women"]);
  });

  test("measures the PR against the record before it, not the last result", async () => {
    addResult(fran, { timeS: 298, performedOn: "2026-01-01" });
    addResult(fran, { timeS: 330, performedOn: "2026-02-01" });
    addResult(fran, { timeS: 262, performedOn: "2026-03-01", isPr: true });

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
    addResult(backSquat, { loadKg: 100, isPr: true });
    await renderApp({ url: `/workout/${backSquat.id}` });

    await pressButton("Percentages");

    expect(screen.getByRole("button", { name: "Percentages" })).toBeExpanded();
  });

  test("changes the plates with the bar", async () => {
    addResult(backSquat, { loadKg: 102.0583, isPr: true });
    await renderApp({ url: `/workout/${backSquat.id}` });

    await pressButton("Percentages");
    await pressButton("Barbell: 15 kg bar");
    await chooseOption("45 lb bar");

    expect(await screen.findByLabelText("100 percent, 225 lb, plates per side: 45 + 45")).toBeVisible();
  });

  test("shows the time cap in place of the duration band", async () => {
    await renderApp({ url: `/workout/${addWorkout({ timeCapS: 720, durationS: 720 }).id}` });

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
    const workout = addWorkout();
    addResult(workout, { timeS: 300 }, OTHER_USER_ID);
    await renderApp({ url: `/workout/${workout.id}` });

    await pressButton("More actions");

    await screen.findByText("Rename");
    expect(screen.queryAllByText("Delete")).toHaveLength(0);
  });

  test("deletes a workout from its menu", async () => {
    await renderApp({ url: `/workout/${addWorkout().id}` });

    await pressButton("More actions");
    await pressButton("Delete");

    await waitFor(() => expect(mockApi.store.workouts.listAll()).toEqual([]));
  });

  test("counts the user's results in the confirmation of a delete", async () => {
    const workout = addWorkout();
    addResult(workout, { timeS: 300, isPr: true });
    addResult(workout, { timeS: 320 });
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
    const workout = addWorkout();
    await renderBrowser();
    await screen.findByText(workout.name);
    mockApi.store.workouts.delete(workout.id);

    router.push(`/workout/${workout.id}`);

    expect(await screen.findByRole("button", { name: "Make my own copy" })).toBeVisible();
  });
});
