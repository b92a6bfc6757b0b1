import { randomUUID } from "node:crypto";
import { expect, type Page } from "@playwright/test";
import { createSquad, getAccount } from "@/services/api/generated";
import { addCalendarDays, getToday } from "@/utils/dates";
import {
  chooseOption,
  fillField,
  getButton,
  getText,
  goOffline,
  goOnline,
  openApp,
  openTab,
  pressButton,
  test,
  waitUntilStored,
} from "./support/app";
import { addMeasure, getChart, getStoredMeasures } from "./support/body";
import { addResult, getBenchmark } from "./support/training";
import { createUser, signInThroughApi } from "./support/users";

test("check 12: a body fat of 85% is a validation error, and nothing is saved", async ({ page }) => {
  const user = await createUser();
  await openApp(page, user, "/profile");

  await pressButton(page, "Add measurement");
  await fillField(page, "Weight", "80");
  await fillField(page, "Body fat", "85");
  await pressButton(page, "Save");

  await expect(getText(page, "Must be between 2 and 70%.")).toBeVisible();
  await pressButton(page, "Close");
  await expect(getText(page, "Track your body")).toBeVisible();
  expect(await getStoredMeasures(user)).toEqual([]);
});

test("a measurement added offline is pending, shows in the chart, then syncs", async ({ page }) => {
  const user = await createUser();
  await addMeasure(user, { weightKg: 82, measuredOn: addCalendarDays(getToday(), -7) });
  await openApp(page, user, "/body");
  await expect(getChart(page)).toBeVisible();
  await goOffline(page);

  await pressButton(page, "Add measurement");
  await fillField(page, "Weight", "80,5");
  await pressButton(page, "Save");
  await expect(getButton(page, "Today Pending 80.5 kg")).toBeVisible();
  await expect(getChart(page)).toHaveAccessibleName(/2 points, from 82 kg .* to 80\.5 kg/);
  await goOnline(page);

  await expect(getButton(page, "Today 80.5 kg")).toBeVisible();
  expect(await getStoredMeasures(user)).toMatchObject([{ weightKg: 80.5 }, { weightKg: 82 }]);
});

test("180 lb and 32.5 in read back from the server as typed", async ({ page }) => {
  const user = await createUser({ units: "imperial" });
  await openApp(page, user, "/body");

  await pressButton(page, "Add measurement");
  await fillField(page, "Weight", "180");
  await fillField(page, "Waist", "32.5");
  await pressButton(page, "Save");
  await pressButton(page, "Today Waist 32.5 in 180 lb");

  await expect(page.getByRole("textbox", { name: "Weight" })).toHaveValue("180");
  await expect(page.getByRole("textbox", { name: "Waist" })).toHaveValue("32.5");
});

test("switching units changes every figure, axis and form", async ({ page }) => {
  const user = await createUser();
  await addMeasure(user, { weightKg: 80, waistCm: 82 });
  await addResult(user, (await getBenchmark(user, "Deadlift 1RM")).id, { loadKg: 100 });
  await openApp(page, user, "/profile");
  await expect(getChart(page)).toContainText("80.5");

  await pressButton(page, "Settings");
  await chooseOption(page, "Imperial (lb)");
  await pressButton(page, "Back");

  await expect(getButton(page, "Deadlift 1RM 220.5 lb")).toBeVisible();
  await expect(getChart(page)).toContainText("177");
  await pressButton(page, "All measurements");
  await pressButton(page, "Today Waist 32.3 in 176.4 lb");
  await expect(page.getByRole("textbox", { name: "Weight" })).toHaveValue("176.4");
});

test("tapping the chart shows the nearest measurement", async ({ page }) => {
  const user = await createUser();
  await addMeasure(user, { weightKg: 82.4, measuredOn: addCalendarDays(getToday(), -7) });
  await addMeasure(user, { weightKg: 80 });
  await openApp(page, user, "/body");

  await getChart(page).tap({ position: { x: 60, y: 60 } });

  await expect(getChart(page)).toContainText("82.4 kg");
});

async function swipe(page: Page, start: { x: number; y: number }, distance: { x: number; y: number }) {
  const session = await page.context().newCDPSession(page);
  await session.send("Input.dispatchTouchEvent", { type: "touchStart", touchPoints: [start] });
  for (let step = 1; step <= 10; step += 1) {
    const point = { x: start.x + (distance.x * step) / 10, y: start.y + (distance.y * step) / 10 };
    await session.send("Input.dispatchTouchEvent", { type: "touchMove", touchPoints: [point] });
  }
  await session.send("Input.dispatchTouchEvent", { type: "touchEnd", touchPoints: [] });
}

test("dragging across the chart shows the measurement under the finger", async ({ page }) => {
  await openApp(page, await signInThroughApi("demo"), "/body");
  await expect(getChart(page)).toBeVisible();

  await swipe(page, { x: 100, y: 320 }, { x: 150, y: 0 });

  await expect(getChart(page)).toContainText(/\d lb/);
});

test("dragging up from the chart scrolls the list", async ({ page }) => {
  await openApp(page, await signInThroughApi("demo"), "/body");
  await expect(getChart(page)).toBeVisible();

  await swipe(page, { x: 200, y: 380 }, { x: 0, y: -250 });

  await expect(page.getByRole("radio", { name: "Weight" })).not.toBeInViewport();
});

test("a year's chart loads only the first page of the list", async ({ page }) => {
  const nextPageUrls: string[] = [];
  page.on(
    "request",
    (request) => request.url().includes("/measures?cursor") && nextPageUrls.push(request.url()),
  );
  await openApp(page, await signInThroughApi("demo"), "/body");

  await chooseOption(page, "1Y");

  await expect(getChart(page)).toHaveAccessibleName(/with (9\d|1\d\d) points/);
  expect(nextPageUrls).toEqual([]);
});

test("Profile opens after a restart in airplane mode without an earlier visit", async ({ page }) => {
  const user = await createUser();
  await addMeasure(user, { weightKg: 61.25 });
  await addResult(user, (await getBenchmark(user, "Fran")).id, { timeS: 262 });
  await openApp(page, user);
  for (const text of ["61.25", '"records"', "missingDomainCount"]) {
    await waitUntilStored(page, text);
  }
  await goOffline(page);

  await page.reload();
  await openTab(page, "Profile");

  await expect(getButton(page, /^Conditioning \d+$/)).toBeVisible();
  await expect(getButton(page, "Fran 4:22")).toBeVisible();
  await expect(getChart(page)).toHaveAccessibleName(/61\.25 kg/);
});

test("deleting the account ends its session and erases it from the device", async ({ page }) => {
  const user = await createUser();
  await createSquad({ client: user.client, body: { id: randomUUID(), name: "6 AM crew" } });
  await openApp(page, user, "/settings");
  await page.waitForFunction((userId) => `cache/${userId}` in localStorage, user.session.userId);

  await pressButton(page, "Delete account");
  await expect(getButton(page, /^6 AM crew/)).toBeVisible();
  await pressButton(page, "Delete my account");

  await expect(getButton(page, "Sign in")).toBeVisible();
  await expect
    .poll(() => page.evaluate(() => JSON.stringify(localStorage)))
    .not.toContain(user.session.userId);
  await expect(getAccount({ client: user.client })).rejects.toMatchObject({ status: 401 });
});
