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
} from "../support/app";
import { addMeasure, getChart } from "../support/body";
import { captureScreen } from "../support/screenshot";
import { addResult, getBenchmark } from "../support/training";
import { createUser, signInThroughApi } from "../support/users";

test("profile, domain and records", async ({ page }) => {
  await openApp(page, await signInThroughApi("demo"), "/profile");
  await expect(getText(page, "Your strengths")).toBeVisible();
  await expect(getChart(page)).toBeVisible();
  await captureScreen(page, "profile");
  await getButton(page, "All measurements").scrollIntoViewIfNeeded();
  await captureScreen(page, "profile-scrolled");

  await pressButton(page, /^Gymnastics/);
  await expect(getText(page, "Results that count")).toBeVisible();
  await captureScreen(page, "domain");

  await pressButton(page, "Back");
  await pressButton(page, "See all");
  await expect(getText(page, "For time")).toBeVisible();
  await captureScreen(page, "records");
});

test("profile of a new account", async ({ page }) => {
  await openApp(page, await createUser(), "/profile");
  await expect(getButton(page, "Find a benchmark")).toBeVisible();
  await expect(getText(page, "Track your body")).toBeVisible();
  await captureScreen(page, "profile-empty");

  await pressButton(page, /^Power/);
  await expect(getText(page, "Benchmarks to try")).toBeVisible();
  await captureScreen(page, "domain-empty");
});

test("profile with two domains and long content", async ({ page }) => {
  const user = await createUser({ displayName: "Athlete with a very long name" });
  await addResult(user, (await getBenchmark(user, "Murph")).id, { timeS: 3750 });
  await addMeasure(user, { waistCm: 71.5 });
  await openApp(page, user, "/profile");
  await expect(getText(page, /more domain/)).toBeVisible();
  await captureScreen(page, "profile-partial");
  await getButton(page, "All measurements").scrollIntoViewIfNeeded();
  await captureScreen(page, "profile-partial-scrolled");
});

test("loading and failed profile", async ({ page }) => {
  const failFitnessRequests = await holdRequests(page, "/me/*");
  const failMeasureRequests = await holdRequests(page, "/measures*");
  await openApp(page, await createUser(), "/profile");
  await expect(getButton(page, "Settings")).toBeVisible();
  await captureScreen(page, "profile-loading");

  failFitnessRequests();
  failMeasureRequests();
  await expect(getButton(page, "Retry")).toBeVisible();
  await captureScreen(page, "profile-error");
});

test("body", async ({ page }) => {
  await openApp(page, await signInThroughApi("demo"), "/body");
  await expect(getChart(page)).toBeVisible();
  await captureScreen(page, "body");

  await chooseOption(page, "Body fat");
  await chooseOption(page, "1Y");
  await getChart(page).tap({ position: { x: 180, y: 60 } });
  await expect(getChart(page)).toContainText("%");
  await captureScreen(page, "body-touched");

  await pressButton(page, "Add measurement");
  await expect(getButton(page, "Save")).toBeVisible();
  await captureScreen(page, "measure-new");

  await pressButton(page, "Close");
  await pressButton(page, /^Today/);
  await expect(getButton(page, "Delete measurement")).toBeVisible();
  await captureScreen(page, "measure-edit");
});

test("loading and offline body", async ({ page }) => {
  const failRequests = await holdRequests(page, "/measures*");
  await openApp(page, await createUser(), "/body");
  await expect(getButton(page, "Add measurement")).toBeVisible();
  await captureScreen(page, "body-loading");

  failRequests();
  await expect(getButton(page, "Retry")).toBeVisible();
  await captureScreen(page, "body-offline");
});

test("first measurement, offline", async ({ page }) => {
  await openApp(page, await createUser(), "/body");
  await expect(getText(page, "Track your body")).toBeVisible();
  await captureScreen(page, "body-empty");

  await goOffline(page);
  await pressButton(page, "Add measurement");
  await fillField(page, "Weight", "64.5");
  await fillField(page, "Body fat", "85");
  await pressButton(page, "Save");
  await expect(getText(page, /^Must be between/)).toBeVisible();
  await captureScreen(page, "measure-invalid");

  await fillField(page, "Body fat", "21.5");
  await pressButton(page, "Save");
  await expect(getChart(page)).toBeVisible();
  await captureScreen(page, "body-pending");

  await chooseOption(page, "Waist");
  await captureScreen(page, "body-empty-metric");
});

test("body with a thousand measurements", async ({ page }) => {
  const user = await createUser();
  test.slow();
  for (let index = 0; index < 1000; index += 1) {
    const weightKg = Math.round(780 + index / 20 + Math.sin(index / 60) * 20 + Math.sin(index) * 4) / 10;
    await addMeasure(user, { weightKg, measuredOn: addCalendarDays(getToday(), -index * 3) });
  }
  await openApp(page, user, "/body");
  await chooseOption(page, "All");
  await expect(getChart(page)).toHaveAccessibleName(/with \d{3} points/);
  await captureScreen(page, "body-long");
});

test("settings", async ({ page }) => {
  await openApp(page, await signInThroughApi("demo"), "/settings");
  await expect(getButton(page, "Sign out")).toBeVisible();
  await captureScreen(page, "settings");

  await pressButton(page, /Born/);
  await expect(getButton(page, "Save")).toBeVisible();
  await captureScreen(page, "settings-profile");

  await pressButton(page, "Close");
  await pressButton(page, /^Daily targets/);
  await expect(getButton(page, "Save")).toBeVisible();
  await captureScreen(page, "settings-targets");

  await pressButton(page, "Close");
  await pressButton(page, "Data credits");
  await expect(getText(page, "Open Food Facts")).toBeVisible();
  await captureScreen(page, "settings-credits");

  await pressButton(page, "Back");
  await pressButton(page, "Delete account");
  await expect(getText(page, /deleted too/)).toBeVisible();
  await captureScreen(page, "settings-delete-account");
});
