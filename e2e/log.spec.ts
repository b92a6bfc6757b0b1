import { randomUUID } from "node:crypto";
import { expect, type Page } from "@playwright/test";
import { listResults } from "@/services/api/generated";
import {
  chooseOption,
  fillField,
  getButton,
  getText,
  openApp,
  pressButton,
  signInThroughPopup,
  test,
} from "./support/app";
import { addResult, addWorkout } from "./support/training";
import { createUser } from "./support/users";

async function signUp(page: Page) {
  await page.goto("/");
  await signInThroughPopup(page, randomUUID());
  await fillField(page, "Display name", "New athlete");
  await chooseOption(page, "Female");
  await fillField(page, "Birth year", "1992");
  await pressButton(page, "Start training");
}

test("check 1: a new account shows the empty Log and no fitness level", async ({ page }) => {
  await signUp(page);

  await expect(getText(page, "No results yet. Log your first workout.")).toBeVisible();
  await expect(page.getByRole("img", { name: "No fitness level yet" })).toHaveText("—");
});

test("check 2: the first result of a new workout appears on Log with a PR mark", async ({ page }) => {
  await signUp(page);

  await pressButton(page, "Log a result");
  await pressButton(page, "Create workout");
  await fillField(page, "Name", "Test 5k");
  await chooseOption(page, "Time");
  await pressButton(page, "Save");
  await pressButton(page, "Log result");
  await page.getByRole("textbox", { name: "Time" }).pressSequentially("2015");
  await pressButton(page, "Save");
  await expect(getButton(page, /Today.*20:15/)).toBeVisible();
  await page.goto("/");

  await expect(getButton(page, /Test 5k.*PR.*20:15/)).toBeVisible();
});

test("check 3: a slower time leaves the PR on 20:15", async ({ page }) => {
  const user = await createUser();
  const workout = await addWorkout(user);
  await addResult(user, workout.id, { timeS: 1215 });
  await page.goto("/");
  await signInThroughPopup(page, user.username);

  await pressButton(page, /Test 5k/);
  await pressButton(page, "Log result");
  await fillField(page, "Time", "21:00");
  await pressButton(page, "Save");
  await pressButton(page, "Back");

  await expect(getButton(page, /Test 5k Rx 21:00/)).toBeVisible();
  await expect(getButton(page, /PR/)).toHaveText(/20:15/);
});

test("a double tap on Save makes one result", async ({ page }) => {
  const user = await createUser();
  const workout = await addWorkout(user);
  await openApp(page, user, `/result/new?workoutId=${workout.id}`);
  await fillField(page, "Time", "2015");

  await getButton(page, "Save").evaluate((button: HTMLElement) => [button.click(), button.click()]);

  await expect(getButton(page, /Today.*PR.*20:15/)).toBeVisible();
  expect((await listResults({ client: user.client })).data.items).toHaveLength(1);
});
