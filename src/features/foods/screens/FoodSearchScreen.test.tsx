import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { chooseOption, fillField, pressButton } from "@test/actions";
import { buildFood, OATS, PROTEIN_BAR } from "@test/builders";
import { getYesterday, listTodaysEntries, storeEntry } from "@test/foodEntries";
import { disconnectServer, getRequests, mockApi, reconnectServer } from "@test/mockApi";
import { renderApp } from "@test/renderApp";
import { FoodRow } from "../components/FoodRow";

const url = "/food/search?meal=lunch";

function getRowNames() {
  return screen.getAllByText(/^(Oats|Protein bar)$/).map((text) => text.props.children);
}

async function renderWithRecentFoods() {
  storeEntry(OATS, { eatenOn: getYesterday() });
  storeEntry(PROTEIN_BAR, { eatenOn: getYesterday() });
  await renderApp({ url });
  await screen.findByText("Oats");
}

describe("search", () => {
  test("filters by the selected tab", async () => {
    await renderApp({ url });

    await chooseOption("Restaurant");
    await fillField("Search foods", "t");

    expect(await screen.findByText("Chicken burrito")).toBeVisible();
    expect(screen.queryByText("Oats")).toBeNull();
  });

  test("does not re-render the rows on a keystroke", async () => {
    await renderWithRecentFoods();
    const [row] = screen.UNSAFE_getAllByType(FoodRow);
    const rowProps = row?.props;

    fireEvent.changeText(screen.getByLabelText("Search foods"), "o");

    expect(screen.getByDisplayValue("o")).toBeVisible();
    expect(row?.props).toBe(rowProps);
  });

  test("loads the next page at the end of the results", async () => {
    mockApi.store.foods = Array.from({ length: 31 }, (_value, index) => buildFood({ name: `Rice ${index}` }));
    await renderApp({ url });
    await fillField("Search foods", "rice");
    const firstRow = await screen.findByText("Rice 0");

    fireEvent(firstRow, "endReached");

    expect(await screen.findByText("Rice 30")).toBeOnTheScreen();
  });

  test("offers the scanner before the first search", async () => {
    await renderApp({ url });

    await pressButton("Scan a barcode");

    expect(await screen.findByRole("heading", { name: "Scan barcode" })).toBeVisible();
  });

  test("shows recent foods below the offline message", async () => {
    await renderWithRecentFoods();
    disconnectServer();

    await fillField("Search foods", "burrito");

    expect(await screen.findByText(/^You're offline/)).toBeVisible();
    expect(getRowNames()).toEqual(["Protein bar", "Oats"]);
  });

  test("shows results after Retry", async () => {
    await renderApp({ url });
    await screen.findByText("What did you eat?");
    disconnectServer();
    await fillField("Search foods", "burrito");
    await screen.findByText("You're offline");
    mockApi.faults = [];

    await pressButton("Retry");

    expect(await screen.findByText("Chicken burrito")).toBeVisible();
  });
});

describe("recent foods", () => {
  test("are added consecutively, each with its last amount", async () => {
    await renderWithRecentFoods();

    await pressButton("Add Oats, 50 g");
    await pressButton("Add Protein bar, 50 g");

    await waitFor(() => expect(listTodaysEntries()).toMatchObject([{ kcal: 194.5 }, { kcal: 180 }]));
  });

  test("keep their order after one is added", async () => {
    await renderWithRecentFoods();
    mockApi.stubs.listRecentFoods = () => ({
      items: [{ ...OATS, lastAmount: { quantity: 70, unit: "g" } }, PROTEIN_BAR],
    });

    await pressButton("Add Oats, 50 g");

    await screen.findByLabelText("Add Oats, 70 g");
    expect(getRowNames()).toEqual(["Protein bar", "Oats"]);
  });

  test("are removed from the meal by Undo", async () => {
    await renderWithRecentFoods();
    await pressButton("Add Oats, 50 g");
    await screen.findByLabelText("1 in this meal");

    await pressButton("Undo");

    await waitFor(() => expect(getRequests("deleteFoodEntry")).toHaveLength(1));
    expect(screen.queryByLabelText("1 in this meal")).toBeNull();
  });
});

describe("the portion sheet", () => {
  test("logs a food without a weight in servings", async () => {
    await renderApp({ url });
    await fillField("Search foods", "burrito");
    await pressButton("Chicken burrito");

    await pressButton("More");
    await pressButton("Add to lunch");

    await waitFor(() => expect(listTodaysEntries()).toMatchObject([{ grams: null, kcal: 1605 }]));
  });

  test("rejects an amount above the limit", async () => {
    await renderApp({ url: `/sheets/portion?meal=lunch&foodId=${OATS.id}` });
    await chooseOption("g");

    await fillField("Amount", "5001");
    await pressButton("Add to lunch");

    expect(await screen.findByText("Must be between 1 and 5,000 g.")).toBeVisible();
  });

  test("credits the food's publisher", async () => {
    await renderApp({ url: `/sheets/portion?foodId=${OATS.id}` });

    expect(await screen.findByText("Source: USDA FoodData Central")).toBeVisible();
  });
});

describe("own foods", () => {
  test("start from the search text and open their portion", async () => {
    await renderApp({ url });
    await fillField("Search foods", "Family stew");
    await screen.findByText("No foods found");

    await pressButton("Create food");
    await fillField("Calories", "120");
    await pressButton("Save");

    expect(await screen.findByRole("heading", { name: "Family stew" })).toBeVisible();
  });

  test("keep their values after a failed save", async () => {
    await renderApp({ url: "/food/new?name=Stew" });
    await fillField("Calories", "120");
    disconnectServer();
    await pressButton("Save");
    await screen.findByText(/^You're offline/);
    reconnectServer();

    await pressButton("Save");

    expect(await screen.findByText("120 kcal per 100 g")).toBeVisible();
  });

  test("can be corrected", async () => {
    const food = buildFood({ name: "Stew", isEditable: true, isPrivate: true });
    mockApi.store.foods = [food];
    await renderApp({ url: `/sheets/portion?foodId=${food.id}` });

    await pressButton("Edit food");
    await fillField("Calories", "150");
    await pressButton("Save");

    expect(await screen.findByText("150 kcal per 100 g")).toBeVisible();
  });

  test("can be deleted when they are private", async () => {
    mockApi.store.foods = [buildFood({ name: "Stew", isEditable: true, isPrivate: true })];
    await renderApp({ url });
    await fillField("Search foods", "Stew");
    fireEvent.press(await screen.findByText("Stew"));
    await pressButton("Edit food");

    await pressButton("Delete food");

    expect(await screen.findByText("No foods found")).toBeVisible();
  });

  test("cannot be deleted when they are shared", async () => {
    const food = buildFood({ isEditable: true, isPrivate: false });
    mockApi.store.foods = [food];

    await renderApp({ url: `/food/${food.id}/edit` });

    await screen.findByLabelText("Calories");
    expect(screen.queryByRole("button", { name: "Delete food" })).toBeNull();
  });

  test("show the existing product for a duplicate barcode", async () => {
    await renderApp({ url: `/food/new?name=Bar&barcode=${PROTEIN_BAR.barcode}` });
    await fillField("Calories", "300");

    await pressButton("Save");

    expect(await screen.findByRole("heading", { name: "Protein bar" })).toBeVisible();
    expect(screen.getByText(/already in the library/)).toBeVisible();
  });
});
