import { expect, type Page } from "@playwright/test";
import { listFoodEntries } from "@/services/api/generated";
import { addCalendarDays, formatDate, getToday, getWeekDates } from "@/utils/dates";
import {
  chooseOption,
  fillField,
  getButton,
  getText,
  goOffline,
  goOnline,
  openApp,
  pressButton,
  test,
  waitUntilStored,
} from "./support/app";
import { apiUrl } from "./support/environment";
import {
  addFoodEntry,
  createUnknownBarcode,
  DEMO_BARCODE,
  denyCamera,
  getSummary,
  scanBarcode,
  searchFor,
} from "./support/nutrition";
import { createUser, type TestUser } from "./support/users";

const OATS_ROW = /^Oats 1 cup/;

async function openDay(page: Page) {
  const user = await createUser();
  await openApp(page, user, "/nutrition");
  return user;
}

async function openDayAfterOatsYesterday(page: Page) {
  const user = await createUser();
  await addFoodEntry(user, "oats", { eatenOn: addCalendarDays(getToday(), -1) });
  await openApp(page, user, "/nutrition");
  return user;
}

async function listTodaysEntries({ client }: TestUser) {
  const { data } = await listFoodEntries({ client, query: { from: getToday(), to: getToday() } });
  return data.items;
}

async function pickCalendarDate(page: Page, date: string) {
  const calendar = page.getByRole("dialog").last();
  await pressButton(page, /open calendar$/);
  await expect(getButton(page, "Go to today")).toBeVisible();
  if (!(await calendar.getByText(formatDate(date, "fullMonthYear")).isVisible())) {
    await pressButton(page, "Previous month");
  }
  await calendar
    .getByRole("radio", { name: new RegExp(`^${formatDate(date, "weekdayMonthDay")}(,|$)`) })
    .click();
}

test("check 4: 50 g of oats at breakfast raises the day's total by 194.5 kcal", async ({ page }) => {
  const user = await openDay(page);
  await expect(getSummary(page, "Calories: 0 kcal")).toBeVisible();

  await pressButton(page, "Add food to lunch");
  await searchFor(page, "oat");
  await pressButton(page, OATS_ROW);
  await expect(getText(page, "Common · 389 kcal per 100 g")).toBeVisible();
  await page.getByLabel("g", { exact: true }).click();
  await fillField(page, "Amount", "50");
  await chooseOption(page, "Breakfast");
  await pressButton(page, "Add to breakfast");

  await expect(getSummary(page, "Calories: 194.5 kcal")).toBeVisible();
  await expect
    .poll(() => listTodaysEntries(user))
    .toMatchObject([{ meal: "breakfast", grams: 50, kcal: 194.5 }]);
});

test("check 5: an unknown barcode opens Add this product, and the next scan opens Portion", async ({
  page,
}) => {
  const barcode = createUnknownBarcode();
  await openDay(page);
  await pressButton(page, "Scan barcode");
  await scanBarcode(page, barcode);
  await expect(page.getByRole("heading", { name: "Add this product" })).toBeVisible();
  await fillField(page, "Name", "Zesty test spread");
  await fillField(page, "Serving size", "32");
  await chooseOption(page, "Serving");
  await fillField(page, "Calories", "190");
  await pressButton(page, "Save");
  await expect(getButton(page, "Edit food")).toBeVisible();
  await pressButton(page, "Close");

  await pressButton(page, "Scan barcode");
  await scanBarcode(page, barcode);

  await expect(page.getByRole("dialog", { name: "Zesty test spread" })).toContainText("593.8 kcal per 100 g");
});

test("check 6: a denied camera shows the explanation and the settings button", async ({ page }) => {
  await denyCamera(page);
  await openDay(page);

  await pressButton(page, "Scan barcode");

  await expect(getText(page, /^Repmark needs the camera to read barcodes/)).toBeVisible();
  await expect(getButton(page, "Open settings")).toBeVisible();
});

for (const { unit, quantity } of [
  { unit: "g", quantity: "150" },
  { unit: "oz", quantity: "1,75" },
  { unit: "1 cup (156 g)", quantity: "0.33" },
]) {
  test(`the preview of ${quantity} × ${unit} equals the values that the server stores`, async ({ page }) => {
    const user = await openDay(page);
    await pressButton(page, "Add food to lunch");
    await searchFor(page, "oat");
    await pressButton(page, OATS_ROW);
    await page.getByLabel(unit, { exact: true }).click();
    await fillField(page, "Amount", quantity);
    const preview = await getSummary(page, /^Calories: .*, Fat/).getAttribute("aria-label");

    await pressButton(page, "Add to lunch");

    await expect.poll(() => listTodaysEntries(user)).toHaveLength(1);
    const [entry] = await listTodaysEntries(user);
    expect(preview).toBe(
      `Calories: ${entry?.kcal} kcal, Protein: ${entry?.proteinG} g, Carbs: ${entry?.carbsG} g, Fat: ${entry?.fatG} g`,
    );
  });
}

test("logs a searched food in four actions", async ({ page }) => {
  const user = await openDay(page);

  await pressButton(page, "Add food to lunch");
  await searchFor(page, "oat");
  await pressButton(page, OATS_ROW);
  await pressButton(page, "Add to lunch");

  await expect.poll(() => listTodaysEntries(user)).toMatchObject([{ name: "Oats", meal: "lunch" }]);
});

test("logs a recent food in two actions", async ({ page }) => {
  const user = await openDayAfterOatsYesterday(page);

  await pressButton(page, "Add food to lunch");
  await pressButton(page, "Add Oats, 50 g");

  await expect.poll(() => listTodaysEntries(user)).toMatchObject([{ grams: 50, meal: "lunch" }]);
});

test("logs a scanned food in two actions", async ({ page }) => {
  const user = await openDay(page);

  await pressButton(page, "Scan barcode");
  await scanBarcode(page, DEMO_BARCODE);
  await pressButton(page, /^Add to /);

  await expect.poll(() => listTodaysEntries(user)).toMatchObject([{ grams: 60, kcal: 216 }]);
});

test("logs yesterday's meal again in one action", async ({ page }) => {
  const user = await openDayAfterOatsYesterday(page);

  await pressButton(page, "Same as yesterday, breakfast");

  await expect.poll(() => listTodaysEntries(user)).toMatchObject([{ grams: 50, meal: "breakfast" }]);
});

test("logs a recent food after a cold start offline, and syncs it later", async ({ page }) => {
  const user = await openDayAfterOatsYesterday(page);
  await waitUntilStored(page, "recentFoods");
  await waitUntilStored(page, "eatenOn");
  await goOffline(page);
  await page.reload();

  await pressButton(page, "Add food to lunch");
  await pressButton(page, /^Oats 50 g/);
  await pressButton(page, "Add to lunch");
  await expect(getButton(page, /^Oats .*Pending/)).toBeVisible();
  await expect(getSummary(page, "Calories: 194.5 kcal")).toBeVisible();
  await goOnline(page);

  await expect(getText(page, "Pending")).toHaveCount(0);
  expect(await listTodaysEntries(user)).toMatchObject([{ grams: 50, meal: "lunch" }]);
});

test("shows only the last selected day when responses arrive out of order", async ({ page }) => {
  const user = await createUser();
  const firstDate = addCalendarDays(getToday(), -14);
  const lastDate = addCalendarDays(getToday(), -28);
  await addFoodEntry(user, "oats", { eatenOn: firstDate });
  await addFoodEntry(user, "banana", { eatenOn: lastDate });
  let releaseResponse = () => {};
  const release = new Promise<void>((resolve) => (releaseResponse = resolve));
  let delayedResponse: Promise<void> | undefined;
  await page.route(
    ({ origin, pathname, searchParams }) =>
      origin + pathname === `${apiUrl}/food-entries` &&
      searchParams.get("to") === getWeekDates(firstDate).at(-1),
    (route) => (delayedResponse = release.then(() => route.continue())),
  );
  await openApp(page, user, "/nutrition");
  await pickCalendarDate(page, firstDate);
  await expect.poll(() => delayedResponse !== undefined).toBe(true);
  await pickCalendarDate(page, lastDate);
  await expect(getButton(page, /^Banana/)).toBeVisible();

  releaseResponse();
  await delayedResponse;

  await expect(getButton(page, /^Banana/)).toBeVisible();
  await expect(getButton(page, /^Oats/)).toHaveCount(0);
});

test("a swipe on the week strip selects the same weekday of the week before", async ({ page }) => {
  const getDayButton = (daysAgo: number) =>
    page.getByRole("radio", {
      name: formatDate(addCalendarDays(getToday(), -daysAgo), "weekdayMonthDay"),
      exact: true,
    });
  await openDay(page);

  await getDayButton(6).dragTo(getDayButton(1), { steps: 10 });

  await expect(getDayButton(7)).toBeChecked();
});

test("loads the next page of foods at the end of the results", async ({ page }) => {
  await openApp(page, await createUser(), "/food/search");
  await searchFor(page, "chicken");
  await getButton(page, /chicken/i)
    .first()
    .hover();
  const secondPage = page.waitForResponse(/\/foods\?.*page=2/);

  await page.mouse.wheel(0, 3000);

  expect((await secondPage).ok()).toBe(true);
});
