import { screen, waitFor } from "@testing-library/react-native";
import { chooseOption, fillField, pressButton } from "@test/actions";
import { buildFitness, buildMeasure, buildResult, buildWorkout, SAMPLE_USER_ID } from "@test/builders";
import { disconnectServer, getRequests, mockApi } from "@test/mockApi";
import { renderApp } from "@test/renderApp";
import { addCalendarDays, getToday } from "@/utils/dates";
import { MockError } from "../../../../dev/mock-api/handler";

/** Stores `weights` from today backwards. */
function storeWeights(weights: number[], dayInterval = 1) {
  weights.forEach((weightKg, index) => {
    const measuredOn = addCalendarDays(getToday(), -index * dayInterval);
    mockApi.store.measures.create(SAMPLE_USER_ID, buildMeasure({ weightKg, measuredOn }));
  });
}

/** Lists only the two newest measures, and fails the next page, so that older ones can only come from the series. */
function limitListToFirstPage() {
  const items = mockApi.store.measures.listAll().slice(0, 2);
  mockApi.stubs.listMeasures = ({ query }) => {
    if (query.cursor) {
      throw new MockError(404, "not_found");
    }
    return { items, nextCursor: "next" };
  };
}

describe("Profile", () => {
  test("says how many more domains a fitness level needs", async () => {
    mockApi.store.fitness = buildFitness({ power: 60, strength: 70 }, { missingDomainCount: 1 });

    await renderApp({ url: "/profile" });

    expect(await screen.findByText("Log a workout in 1 more domain")).toBeVisible();
  });

  test("marks each domain without a score", async () => {
    mockApi.store.fitness = buildFitness({ power: 0 }, { missingDomainCount: 2 });

    await renderApp({ url: "/profile" });

    expect(await screen.findAllByText("Not enough data")).toHaveLength(4);
  });

  test("opens a domain on its results and when they expire", async () => {
    const result = buildResult(buildWorkout({ name: "Grace" }), { timeS: 174, percentile: 75 });
    mockApi.store.fitness = buildFitness(
      {},
      {
        domains: [
          {
            domain: "power",
            score: 75,
            results: [{ result, expiresOn: "2031-03-04" }],
            suggestedWorkouts: [],
          },
        ],
      },
    );
    await renderApp({ url: "/profile" });

    await pressButton("Power");

    expect(await screen.findByRole("button", { name: "Grace" })).toHaveTextContent(
      /beats 75% of women.*Counts until Mar 4, 2031.*2:54/,
    );
  });

  test("loads every failed section with one Retry", async () => {
    storeWeights([80]);
    mockApi.faults = (["getFitness", "listRecords", "listMeasures"] as const).map((operationId) => ({
      operationId,
      drop: "request",
    }));
    await renderApp({ url: "/profile" });
    await screen.findByText("Track your body");
    mockApi.faults = [];

    await pressButton("Retry");

    expect(await screen.findByLabelText(/^Weight chart: 80 kg/)).toBeVisible();
    expect(await screen.findByText("Conditioning")).toBeVisible();
  });

  test("lists every benchmark record after See all", async () => {
    for (const name of ["Annie", "Diane", "Helen", "Karen"]) {
      const result = buildResult(buildWorkout({ name, isBenchmark: true }), { timeS: 500, isPr: true });
      mockApi.store.results.create(SAMPLE_USER_ID, result);
    }
    await renderApp({ url: "/profile" });

    await pressButton("See all");

    expect(await screen.findByRole("button", { name: "Karen" })).toHaveTextContent(/8:20/);
  });
});

describe("Body", () => {
  test("charts the dates beyond the loaded list from the series", async () => {
    storeWeights([80, 85, 88, 90], 1000);
    limitListToFirstPage();
    await renderApp({ url: "/body" });

    await chooseOption("All");

    expect(await screen.findByLabelText(/4 points, from 90 kg .* to 80 kg/)).toBeVisible();
  });

  test("says that a range is incomplete when its series cannot load", async () => {
    storeWeights([80, 85, 90], 100);
    limitListToFirstPage();
    await renderApp({ url: "/body" });
    await screen.findByLabelText(/^Weight chart/);
    disconnectServer();

    await chooseOption("All");

    expect(await screen.findByText("Older measurements couldn't be loaded.")).toBeVisible();
  });

  test("charts a pending edit in place of the stored value", async () => {
    storeWeights([80, 82]);
    await renderApp({ url: "/body" });
    await pressButton("Yesterday");
    disconnectServer();

    await fillField("Weight", "83");
    await pressButton("Save");

    expect(await screen.findByLabelText(/2 points, from 83 kg/)).toBeVisible();
  });

  test("drops a pending delete from a chart that the series also fills", async () => {
    storeWeights([79, 80, 81]);
    limitListToFirstPage();
    await renderApp({ url: "/body" });
    await screen.findByLabelText(/3 points/);
    await pressButton("Today");
    disconnectServer();

    await pressButton("Delete measurement");

    expect(await screen.findByLabelText(/2 points, .* to 80 kg/)).toBeVisible();
  });

  test("restores a deleted measurement on Undo", async () => {
    storeWeights([80]);
    await renderApp({ url: "/body" });
    await pressButton("Today");
    await pressButton("Delete measurement");

    await pressButton("Undo");

    expect(await screen.findByLabelText(/^Weight chart: 80 kg/)).toBeVisible();
    expect(getRequests("deleteMeasure")).toEqual([]);
  });

  test("asks for a value when every field is empty", async () => {
    await renderApp({ url: "/body/new" });

    await pressButton("Save");

    expect(await screen.findByText("Enter your weight, body fat or waist.")).toBeVisible();
  });

  test("saves a single value after an empty attempt", async () => {
    await renderApp({ url: "/body/new" });
    await pressButton("Save");
    await screen.findByText(/^Enter your/);

    await fillField("Waist", "82");
    await pressButton("Save");

    await waitFor(() =>
      expect(mockApi.store.measures.listAll()).toMatchObject([{ waistCm: 82, weightKg: null }]),
    );
  });
});
