import { randomUUID } from "node:crypto";
import { expect } from "@playwright/test";
import { deleteWorkout } from "@/services/api/generated";
import {
  fillField,
  getButton,
  getText,
  goOffline,
  goOnline,
  holdRequests,
  openApp,
  pressButton,
  test,
} from "../support/app";
import { captureScreen } from "../support/screenshot";
import { addResult, addWorkout } from "../support/training";
import { createUser, signInThroughApi } from "../support/users";

test("sign-in", async ({ page }) => {
  await page.goto("/");
  await expect(getButton(page, "Sign in")).toBeVisible();
  await captureScreen(page, "sign-in");

  await goOffline(page);
  await pressButton(page, "Sign in");
  await expect(getButton(page, "Retry")).toBeVisible();
  await captureScreen(page, "sign-in-error");
});

test("onboarding", async ({ page }) => {
  await openApp(page, await signInThroughApi(randomUUID()));
  await expect(getButton(page, "Start training")).toBeVisible();
  await captureScreen(page, "onboarding");

  await fillField(page, "Protein", "160");
  await pressButton(page, "Start training");
  await expect(getText(page, "Choose one.")).toBeVisible();
  await captureScreen(page, "onboarding-invalid");
});

test("log", async ({ page }) => {
  await openApp(page, await signInThroughApi("demo"));
  await expect(getButton(page, /Rx/).first()).toBeVisible();
  await captureScreen(page, "log");
});

test("empty log", async ({ page }) => {
  await openApp(page, await createUser());
  await expect(getButton(page, "Find a workout")).toBeVisible();
  await captureScreen(page, "log-empty");
});

test("loading and failed log", async ({ page }) => {
  const failRequests = await holdRequests(page, "/results*");
  await openApp(page, await createUser());
  await expect(page.getByRole("heading", { name: "Log" })).toBeVisible();
  await captureScreen(page, "log-loading");

  failRequests();
  await expect(getButton(page, "Retry")).toBeVisible();
  await captureScreen(page, "log-error");
});

test("pending and rejected results", async ({ page }) => {
  const user = await createUser();
  const workout = await addWorkout(user, { name: "Saturday partner chipper, long" });
  await addResult(user, workout.id, { timeS: 3750 });
  await openApp(page, user);
  await pressButton(page, /Saturday partner/);
  await goOffline(page);
  await pressButton(page, "Log result");
  await fillField(page, "Time", "5812");
  await pressButton(page, "Save");
  await pressButton(page, "Back");
  await expect(getText(page, "Pending")).toBeVisible();
  await captureScreen(page, "log-offline");

  await deleteWorkout({ client: user.client, path: { id: workout.id } });
  await goOnline(page);
  await expect(getText(page, "Needs attention")).toBeVisible();
  await captureScreen(page, "log-rejected");

  await pressButton(page, "Review");
  await expect(getButton(page, "Save to a private copy")).toBeVisible();
  await captureScreen(page, "rejected-items");
});
