import { expect } from "@playwright/test";
import { addCalendarDays, getToday } from "@/utils/dates";
import {
  chooseOption,
  fillField,
  getButton,
  getText,
  goOffline,
  holdRequests,
  openApp,
  pressButton,
  test,
  waitUntilStored,
} from "../support/app";
import {
  addFoodEntry,
  createUnknownBarcode,
  DEMO_BARCODE,
  denyCamera,
  scanBarcode,
  searchFor,
} from "../support/nutrition";
import { captureScreen } from "../support/screenshot";
import { createUser, signInThroughApi } from "../support/users";

const TARGETS = { kcalTarget: 2300, proteinGTarget: 160, carbsGTarget: 260, fatGTarget: 75 };

test("day, calendar and entry", async ({ page }) => {
  const user = await createUser(TARGETS);
  await addFoodEntry(user, "oats");
  await addFoodEntry(user, "greek yogurt", { amount: { quantity: 170, unit: "g" } });
  await addFoodEntry(user, "chicken breast", { meal: "lunch", amount: { quantity: 8, unit: "oz" } });
  await addFoodEntry(user, "peanut butter", {
    meal: "dinner",
    eatenOn: addCalendarDays(getToday(), -1),
    amount: { quantity: 450, unit: "g" },
  });
  await openApp(page, user, "/nutrition");
  await expect(getButton(page, /^Oats/)).toBeVisible();
  await captureScreen(page, "nutrition-day");

  await pressButton(page, /^Oats/);
  await expect(getText(page, /^Source/)).toBeVisible();
  await captureScreen(page, "nutrition-entry");

  await pressButton(page, "Delete");
  await expect(getButton(page, "Undo")).toBeVisible();
  await captureScreen(page, "nutrition-entry-deleted");

  await pressButton(page, "Undo");
  await page
    .getByRole("radio", { name: /food logged/ })
    .first()
    .click();
  await expect(getButton(page, "Yesterday, open calendar")).toBeVisible();
  await captureScreen(page, "nutrition-day-over-target");
});

test("a year of meals", async ({ page }) => {
  await openApp(page, await signInThroughApi("demo"), "/nutrition");
  await pressButton(page, /open calendar/);
  await expect(
    page
      .getByRole("dialog")
      .getByRole("radio", { name: /food logged/ })
      .first(),
  ).toBeVisible();
  await captureScreen(page, "nutrition-calendar");

  await pressButton(page, "Previous month");
  await page
    .getByRole("dialog")
    .getByRole("radio", { name: /food logged/ })
    .last()
    .click();
  await expect(getText(page, /^[\d,.]+\skcal$/).first()).toBeVisible();
  await captureScreen(page, "nutrition-day-past");

  await pressButton(page, "Add food to lunch");
  await expect(getText(page, "Recent")).toBeVisible();
  await captureScreen(page, "food-recent");

  await pressButton(page, "Back");
  await pressButton(page, "Trends");
  await expect(page.getByRole("img", { name: /last 7 days/ })).toBeVisible();
  await captureScreen(page, "trends-7-days");

  await chooseOption(page, "30 days");
  await chooseOption(page, "Protein");
  await captureScreen(page, "trends-30-days");

  await chooseOption(page, "90 days");
  await chooseOption(page, "Carbs");
  await page.getByRole("img", { name: /last 90 days/ }).click();
  await expect(getText(page, /^(Training day|Rest day|Nothing logged)$/)).toBeVisible();
  await captureScreen(page, "trends-90-days-selected");

  await getText(page, /^Averages count only/).scrollIntoViewIfNeeded();
  await captureScreen(page, "trends-comparison");
});

test("empty states", async ({ page }) => {
  await openApp(page, await createUser(), "/nutrition");
  await expect(getButton(page, "Set daily targets")).toBeVisible();
  await captureScreen(page, "nutrition-day-empty");

  await pressButton(page, "Trends");
  await expect(getText(page, /^No food logged/)).toBeVisible();
  await captureScreen(page, "trends-empty");

  await pressButton(page, "Add food");
  await expect(getText(page, "What did you eat?")).toBeVisible();
  await captureScreen(page, "food-search-start");

  await searchFor(page, "zzqx");
  await expect(getText(page, "No foods found")).toBeVisible();
  await captureScreen(page, "food-search-no-match");

  await pressButton(page, "Quick add");
  await fillField(page, "Protein", "32");
  await fillField(page, "Carbs", "45");
  await captureScreen(page, "food-quick-add");
});

test("loading and failed day", async ({ page }) => {
  const failRequests = await holdRequests(page, "/food-entries*");
  await openApp(page, await createUser(TARGETS), "/nutrition");
  await expect(getButton(page, "Trends")).toBeVisible();
  await captureScreen(page, "nutrition-day-loading");

  failRequests();
  await expect(getButton(page, "Retry")).toBeVisible();
  await captureScreen(page, "nutrition-day-error");
});

test("loading and offline trends", async ({ page }) => {
  const failRequests = await holdRequests(page, "/food-entries/**");
  await openApp(page, await createUser(), "/food/trends");
  await expect(page.getByRole("heading", { name: "Trends" })).toBeVisible();
  await captureScreen(page, "trends-loading");

  failRequests();
  await expect(getButton(page, "Retry")).toBeVisible();
  await captureScreen(page, "trends-offline");
});

test("search and portion", async ({ page }) => {
  const user = await createUser(TARGETS);
  await addFoodEntry(user, "oats", { eatenOn: addCalendarDays(getToday(), -1) });
  await openApp(page, user, "/food/search?meal=breakfast");
  await searchFor(page, "oat");
  await expect(getText(page, "Results")).toBeVisible();
  await captureScreen(page, "food-search");

  await pressButton(page, /^Oats 50 g/);
  await expect(getButton(page, "Add to breakfast")).toBeVisible();
  await captureScreen(page, "food-portion");

  await fillField(page, "Amount", "6000");
  await pressButton(page, "Add to breakfast");
  await expect(getText(page, /^Must be between/)).toBeVisible();
  await captureScreen(page, "food-portion-invalid");

  await pressButton(page, "Close");
  await searchFor(page, "banana");
  await getButton(page, /^Banana/)
    .first()
    .click();
  await expect(getButton(page, "Add to breakfast")).toBeVisible();
  await captureScreen(page, "food-portion-servings");

  await pressButton(page, "Close");
  await chooseOption(page, "Restaurant");
  await searchFor(page, "chicken");
  await expect(getButton(page, /chicken/i).first()).toBeVisible();
  await captureScreen(page, "food-search-restaurant");
});

test("offline", async ({ page }) => {
  const user = await createUser(TARGETS);
  await addFoodEntry(user, "oats", { eatenOn: addCalendarDays(getToday(), -1) });
  await addFoodEntry(user, "milk", { eatenOn: addCalendarDays(getToday(), -1) });
  await openApp(page, user, "/nutrition");
  await waitUntilStored(page, "recentFoods");
  await pressButton(page, "Add food to breakfast");
  await goOffline(page);
  await searchFor(page, "rice");
  await expect(getButton(page, "Retry")).toBeVisible();
  await pressButton(page, "Add Oats, 50 g");
  await expect(getButton(page, "Undo")).toBeVisible();
  await captureScreen(page, "food-search-offline");

  await pressButton(page, "Back");
  await expect(getText(page, "Pending")).toBeVisible();
  await captureScreen(page, "nutrition-day-pending");

  await pressButton(page, "Scan barcode");
  await scanBarcode(page, DEMO_BARCODE);
  await expect(getText(page, "You're offline")).toBeVisible();
  await captureScreen(page, "scanner-offline");
});

test("scanner and new product", async ({ page }) => {
  await denyCamera(page);
  await openApp(page, await createUser({ units: "imperial" }), "/nutrition");
  await pressButton(page, "Scan barcode");
  await expect(getButton(page, "Open settings")).toBeVisible();
  await captureScreen(page, "scanner-denied");

  await pressButton(page, "Open settings");
  await expect(getText(page, "Point the camera at a barcode")).toBeVisible();
  await captureScreen(page, "scanner");

  await pressButton(page, "Type the code");
  await fillField(page, "Barcode number", "12345");
  await pressButton(page, "Look up");
  await expect(getText(page, "Enter 8, 12 or 13 digits.")).toBeVisible();
  await captureScreen(page, "scanner-type-code");

  await fillField(page, "Barcode number", createUnknownBarcode());
  await pressButton(page, "Look up");
  await expect(getButton(page, "Save")).toBeVisible();
  await captureScreen(page, "food-new-product");

  await fillField(page, "Serving size", "32");
  await fillField(page, "Fat", "160");
  await pressButton(page, "Save");
  await expect(getText(page, "Fill this in.")).toBeVisible();
  await captureScreen(page, "food-new-product-invalid");

  await fillField(page, "Name", "Crunchy peanut butter with sea salt and roasted almonds");
  await fillField(page, "Brand (optional)", "Sample Pantry");
  await fillField(page, "Serving name", "2 tbsp");
  await fillField(page, "Fat", "16");
  await pressButton(page, "Save");
  await expect(getButton(page, "Edit food")).toBeVisible();
  await captureScreen(page, "food-portion-own");
});

test("a private food", async ({ page }) => {
  await openApp(page, await createUser(), "/food/new?name=Family%20stew");
  await fillField(page, "Calories", "120");
  await pressButton(page, "Save");
  await pressButton(page, "Edit food");
  await expect(getButton(page, "Delete food")).toBeVisible();
  await captureScreen(page, "food-edit");
});
