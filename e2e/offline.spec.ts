import { expect, type Page } from "@playwright/test";
import {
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
import { addResult, addWorkout } from "./support/training";
import { createUser } from "./support/users";

async function logResultOffline(page: Page) {
  const user = await createUser({ units: "imperial" });
  const workout = await addWorkout(user, { name: "Heavy single", scoring: "load" });
  await addResult(user, workout.id, { loadKg: 102.0583 });
  await openApp(page, user);
  await waitUntilStored(page, "102.0583");
  await goOffline(page);
  await pressButton(page, /Heavy single/);
  await pressButton(page, "Log result");
  await fillField(page, /^Load/, "235");
  await pressButton(page, "Save");
  await pressButton(page, "Back");
}

test("check 11: a result logged in airplane mode is pending, then syncs", async ({ page }) => {
  await logResultOffline(page);
  await expect(getButton(page, /Heavy single Pending 235 lb/)).toBeVisible();

  await goOnline(page);

  await expect(getButton(page, /Heavy single Rx PR 235 lb/)).toBeVisible();
  await expect(getText(page, "Pending")).toHaveCount(0);
});

test("check 11: a pending result survives a restart in airplane mode, then syncs", async ({ page }) => {
  await logResultOffline(page);

  await page.reload();
  await expect(getButton(page, /Heavy single Pending 235 lb/)).toBeVisible();
  await expect(getButton(page, /Heavy single Rx PR 225 lb/)).toBeVisible();
  await goOnline(page);

  await expect(getButton(page, /Heavy single Rx PR 235 lb/)).toBeVisible();
});
