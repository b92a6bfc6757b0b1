import { expect } from "@playwright/test";
import { fillField, getButton, getText, openApp, pressButton, test } from "../support/app";
import { captureScreen } from "../support/screenshot";
import { addResult, addWorkout, getBenchmark } from "../support/training";
import { createUser } from "../support/users";

const WORKOUT_TEXT = "For time, 12 min cap\n30 cal row\n30 wall balls 20/14\n20 T2B\n10 power cleans 135/95";

test("editor", async ({ page }) => {
  await openApp(page, await createUser(), "/workout/new");
  await expect(getButton(page, "Save")).toBeVisible();
  await captureScreen(page, "editor-empty");

  await fillField(page, "Name", "Tuesday chipper");
  await fillField(page, "Description", WORKOUT_TEXT);
  await expect(getButton(page, "Remove Power clean")).toBeVisible();
  await captureScreen(page, "editor");

  await pressButton(page, "Add movement");
  await page.getByRole("searchbox").fill("clean");
  await expect(page.getByRole("checkbox", { name: "Air bike" })).toHaveCount(0);
  await captureScreen(page, "editor-movements");
  await page.getByRole("searchbox").fill("yoga");
  await expect(getText(page, "No movement matches")).toBeVisible();
  await captureScreen(page, "editor-movements-empty");
  await pressButton(page, "Done");

  await pressButton(page, /^More options/);
  await fillField(page, "Time cap", "7:75");
  await pressButton(page, "Save");
  await expect(page.getByRole("alert")).toBeVisible();
  await getText(page, /^Up to two/).scrollIntoViewIfNeeded();
  await captureScreen(page, "editor-options-invalid");
});

test("locked editor", async ({ page }) => {
  const user = await createUser();
  const workout = await addWorkout(user, { name: "Tuesday chipper", description: WORKOUT_TEXT });
  await addResult(user, workout.id, { timeS: 562 });
  await openApp(page, user, `/workout/${workout.id}/edit`);
  await expect(getText(page, /^Scoring is locked/)).toBeVisible();
  await captureScreen(page, "editor-scoring-locked");

  await addResult(await createUser(), workout.id, { timeS: 600 });
  await page.clock.setFixedTime(Date.now() + 60_000);
  await page.reload();
  await expect(getText(page, /only its name can change/)).toBeVisible();
  await captureScreen(page, "editor-locked");
});

test("copy of a benchmark", async ({ page }) => {
  const user = await createUser({ units: "imperial" });
  await openApp(page, user, `/workout/${(await getBenchmark(user, "Fran")).id}/edit`);
  await expect(getButton(page, "Duplicate")).toBeVisible();
  await captureScreen(page, "editor-not-author");

  await pressButton(page, "Duplicate");
  await expect(getButton(page, "Remove Thruster")).toBeVisible();
  await captureScreen(page, "editor-copy");
});
