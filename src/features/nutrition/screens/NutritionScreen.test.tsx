import { focusManager } from "@tanstack/react-query";
import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { chooseOption, fillField, pressButton } from "@test/actions";
import { buildResult, buildWorkout, BURRITO, OATS, PROTEIN_BAR, SAMPLE_USER_ID } from "@test/builders";
import { getYesterday, listTodaysEntries, storeEntry } from "@test/foodEntries";
import { disconnectServer, getRequests, mockApi } from "@test/mockApi";
import { renderApp } from "@test/renderApp";
import * as dates from "@/utils/dates";
import { addCalendarDays, formatDate, getToday } from "@/utils/dates";

const url = "/nutrition";

afterEach(() => jest.restoreAllMocks());

describe("the day", () => {
  test.each([
    [2300, "Calories: 194.5 of 2,300 kcal, 2,105.5 left"],
    [150, "Calories: 194.5 of 150 kcal, 44.5 over"],
    [null, "Calories: 194.5 kcal"],
  ])("shows its total against the target %s", async (kcalTarget, expectedLabel) => {
    storeEntry(OATS);

    await renderApp({ url, profile: { kcalTarget } });

    expect(await screen.findByLabelText(expectedLabel)).toBeVisible();
  });

  test("is on target when its total equals the target", async () => {
    storeEntry(PROTEIN_BAR);

    await renderApp({ url, profile: { kcalTarget: 180 } });

    expect(await screen.findByLabelText("Calories: 180 of 180 kcal, On target")).toBeVisible();
  });

  test("offers to set targets when there are none", async () => {
    await renderApp({ url });

    expect(await screen.findByRole("button", { name: "Set daily targets" })).toBeVisible();
  });

  test("counts the entries of every page", async () => {
    Array.from({ length: 31 }, () => storeEntry(OATS, { amount: { quantity: 100, unit: "g" } }));

    await renderApp({ url });

    expect(await screen.findByLabelText("Calories: 12,059 kcal")).toBeVisible();
  });

  test("opens yesterday from the week strip", async () => {
    storeEntry(OATS, { eatenOn: getYesterday() });
    await renderApp({ url });

    await chooseOption(`${formatDate(getYesterday(), "weekdayMonthDay")}, food logged`);

    expect(await screen.findByLabelText("Calories: 194.5 kcal")).toBeVisible();
  });

  test("opens a day that the calendar marks as logged", async () => {
    const eatenOn = addCalendarDays(`${getToday().slice(0, 7)}-01`, -15);
    storeEntry(OATS, { eatenOn });
    await renderApp({ url });

    await pressButton("Today, open calendar");
    await pressButton("Previous month");
    await chooseOption(`${formatDate(eatenOn, "weekdayMonthDay")}, food logged`);

    expect(await screen.findByLabelText("Calories: 194.5 kcal")).toBeVisible();
  });

  test("returns to today when the app resumes on a later date", async () => {
    const getTodaySpy = jest.spyOn(dates, "getToday");
    await renderApp({ url });
    await chooseOption(formatDate(getYesterday(), "weekdayMonthDay"));
    await screen.findByRole("heading", { name: "Yesterday" });
    focusManager.setFocused(false);
    getTodaySpy.mockReturnValue(addCalendarDays(getToday(), 1));

    focusManager.setFocused(true);

    expect(await screen.findByRole("heading", { name: "Today" })).toBeVisible();
  });

  test("says that entries may be missing when it fails to load", async () => {
    mockApi.faults = [{ operationId: "listFoodEntries", drop: "request" }];

    await renderApp({ url });

    expect(await screen.findByText(/entries may be missing/)).toBeVisible();
  });

  test("counts a repeated meal at once without a connection", async () => {
    storeEntry(OATS, { eatenOn: getYesterday() });
    storeEntry(PROTEIN_BAR, { eatenOn: getYesterday() });
    await renderApp({ url });
    await screen.findByText("Same as yesterday");
    disconnectServer();

    await pressButton("Same as yesterday, breakfast");

    expect(await screen.findByLabelText("Calories: 374.5 kcal")).toBeVisible();
    expect(screen.getAllByText("Pending")).toHaveLength(2);
  });
});

describe("an entry", () => {
  test("rescales its saved values when the amount changes", async () => {
    storeEntry(OATS, { nutrition: { ...OATS.nutrition, kcal: 400 } });
    await renderApp({ url });

    await pressButton("Oats");
    await fillField("Amount", "80");
    await pressButton("Save");

    expect(await screen.findByLabelText("Calories: 320 kcal")).toBeVisible();
  });

  test("moves to another meal and day", async () => {
    const entry = storeEntry(OATS);
    await renderApp({ url });

    await pressButton("Oats");
    await chooseOption("Dinner");
    fireEvent.press(await screen.findByRole("checkbox", { name: "Yesterday" }));
    await pressButton("Save");

    await waitFor(() => expect(entry).toMatchObject({ meal: "dinner", eatenOn: getYesterday() }));
  });

  test("names its new day after a move", async () => {
    storeEntry(OATS);
    await renderApp({ url });

    await pressButton("Oats");
    fireEvent.press(await screen.findByRole("checkbox", { name: "Yesterday" }));
    await pressButton("Save");

    expect(await screen.findByText("Saved to Breakfast · Yesterday")).toBeOnTheScreen();
  });

  test("is restored when its deletion is undone", async () => {
    storeEntry(OATS);
    await renderApp({ url });
    await pressButton("Oats");
    await pressButton("Delete");
    await screen.findByLabelText("Calories: 0 kcal");

    await pressButton("Undo");

    expect(await screen.findByLabelText("Calories: 194.5 kcal")).toBeVisible();
    expect(getRequests("deleteFoodEntry")).toEqual([]);
  });

  test("is quick-added with calories from its macros", async () => {
    await renderApp({ url });

    await pressButton("Add food to lunch");
    await pressButton("Quick add");
    await fillField("Protein", "30");
    await pressButton("Save");

    await waitFor(() =>
      expect(listTodaysEntries()).toMatchObject([{ foodId: null, meal: "lunch", kcal: 120 }]),
    );
  });

  test("shows no macros when it was quick-added with calories only", async () => {
    const nutrition = { basis: "serving", kcal: 450, proteinG: 0, carbsG: 0, fatG: 0 } as const;
    storeEntry(
      { ...BURRITO, nutrition },
      { foodId: null, name: "", amount: { quantity: 1, unit: "serving" } },
    );

    await renderApp({ url });

    expect(await screen.findByRole("button", { name: "Quick add" })).toHaveTextContent("Quick add450");
  });

  test("hides the current toast when it opens", async () => {
    storeEntry(OATS, { eatenOn: getYesterday() });
    await renderApp({ url });
    await pressButton("Same as yesterday, breakfast");
    await screen.findByText("Added Oats to breakfast");

    await pressButton("Oats");

    await screen.findByLabelText("Amount");
    expect(screen.queryByText("Added Oats to breakfast", { includeHiddenElements: true })).toBeNull();
  });

  test("without a food is edited by its values", async () => {
    const entry = storeEntry(BURRITO, { foodId: null, name: "", amount: { quantity: 1, unit: "serving" } });
    await renderApp({ url });

    await pressButton("Quick add");
    await fillField("Calories", "800");
    await pressButton("Save");

    await waitFor(() => expect(entry).toMatchObject({ kcal: 800, proteinG: 57 }));
  });
});

describe("trends", () => {
  test("compare training days with rest days", async () => {
    const performedOn = addCalendarDays(getToday(), -2);
    storeEntry(OATS, { amount: { quantity: 200, unit: "g" }, eatenOn: performedOn });
    storeEntry(OATS, { amount: { quantity: 100, unit: "g" }, eatenOn: getYesterday() });
    mockApi.store.results.create(SAMPLE_USER_ID, buildResult(buildWorkout(), { performedOn }));

    await renderApp({ url: "/food/trends" });

    expect(
      await screen.findByLabelText("Calories: 778 kcal on training days, 389 kcal on rest days"),
    ).toBeVisible();
  });

  test("include older days in a longer period", async () => {
    storeEntry(OATS, { eatenOn: addCalendarDays(getToday(), -29) });
    await renderApp({ url: "/food/trends" });
    await screen.findByText("No food logged in the last 7 days");

    await chooseOption("30 days");

    expect(await screen.findByText("1 of 30 days logged")).toBeVisible();
  });

  test("include a pending entry", async () => {
    storeEntry(OATS, { eatenOn: getYesterday() });
    mockApi.faults = [{ operationId: "createFoodEntry", drop: "request" }];
    await renderApp({ url });
    await pressButton("Same as yesterday, breakfast");

    await pressButton("Trends");

    expect(await screen.findByText("2 of 7 days logged")).toBeVisible();
  });
});
