import { expect, type Page } from "@playwright/test";
import type { Leaderboard } from "@/services/api/generated";
import {
  chooseOption,
  fillField,
  getButton,
  getText,
  holdRequests,
  openApp,
  pressButton,
  test,
} from "../support/app";
import { apiUrl } from "../support/environment";
import { captureScreen } from "../support/screenshot";
import { addResult, addWorkout, getBenchmark } from "../support/training";
import { createUser, signInThroughApi } from "../support/users";

async function waitForChart(page: Page) {
  await expect(page.getByRole("img", { name: /Chart of all scores/ })).toBeVisible();
  await page.waitForLoadState("networkidle");
}

test("world and squad leaderboards", async ({ page }) => {
  const demo = await signInThroughApi("demo");
  await openApp(page, demo, `/leaderboard/${(await getBenchmark(demo, "Fran")).id}`);
  await waitForChart(page);
  await captureScreen(page, "leaderboard");

  await page.getByRole("checkbox", { name: "Rx only" }).click();
  await expect(getText(page, "Scaled")).toHaveCount(0);
  await captureScreen(page, "leaderboard-rx");

  await pressButton(page, "Age");
  await expect(page.getByRole("radio", { name: "All ages" })).toBeVisible();
  await captureScreen(page, "leaderboard-age-filter");

  await chooseOption(page, "Age 50–54");
  await expect(getText(page, "Not ranked under these filters")).toBeVisible();
  await expect(getText(page, "How athletes scored")).toBeVisible();
  await captureScreen(page, "leaderboard-outside-filter");

  await chooseOption(page, "Squad");
  await expect(getButton(page, "Show everyone")).toBeVisible();
  await captureScreen(page, "leaderboard-no-match");

  await pressButton(page, "Show everyone");
  await waitForChart(page);
  await captureScreen(page, "leaderboard-squad");
});

test("leaderboard without an own result or a squad", async ({ page }) => {
  const user = await createUser();
  await openApp(page, user, `/leaderboard/${(await getBenchmark(user, "Cindy")).id}`);
  await waitForChart(page);
  await captureScreen(page, "leaderboard-no-result");

  await chooseOption(page, "Squad");
  await expect(getButton(page, "Create or join a squad")).toBeVisible();
  await captureScreen(page, "leaderboard-no-squad");
});

test("leaderboard with long content", async ({ page }) => {
  const user = await createUser();
  const otherUser = await createUser({ displayName: "Athlete with a very long name." });
  const workout = await addWorkout(user, { name: "Saturday partner chipper, long version" });
  await addResult(otherUser, workout.id, { timeS: 3750 });
  await addResult(user, workout.id, { timeS: 4350, rx: false, performedOn: "2025-12-28" });
  await page.route(`${apiUrl}/leaderboard/${workout.id}?*`, async (route) => {
    const response = await route.fetch();
    const body = (await response.json()) as Leaderboard;
    const json = { ...body, userCount: 1_204_331, currentUserRow: { ...body.currentUserRow, rank: 412_907 } };
    await route.fulfill({ response, json });
  });
  await openApp(page, user, `/leaderboard/${workout.id}`);
  await waitForChart(page);
  await captureScreen(page, "leaderboard-long");
});

test("empty, single and private leaderboards", async ({ page }) => {
  const user = await createUser();
  const workout = await addWorkout(user);
  await openApp(page, user, `/leaderboard/${workout.id}`);
  await pressButton(page, "Show everyone");
  await expect(getText(page, "No results yet")).toBeVisible();
  await page.waitForLoadState("networkidle");
  await captureScreen(page, "leaderboard-empty");

  await addResult(user, workout.id, { timeS: 1215 });
  await page.reload();
  await expect(getText(page, "1 athlete")).toBeVisible();
  await captureScreen(page, "leaderboard-single");

  await page.goto(`/leaderboard/${(await addWorkout(user, { visibility: "private" })).id}`);
  await expect(getText(page, "Private workouts have no leaderboard")).toBeVisible();
  await captureScreen(page, "leaderboard-private");
});

test("loading and offline leaderboard", async ({ page }) => {
  const user = await createUser();
  const failRequests = await holdRequests(page, "/leaderboard/**");
  await openApp(page, user, `/leaderboard/${(await getBenchmark(user, "Fran")).id}`);
  await expect(getText(page, "Rx only")).toBeVisible();
  await captureScreen(page, "leaderboard-loading");

  failRequests();
  await expect(getButton(page, "Retry")).toBeVisible();
  await captureScreen(page, "leaderboard-offline");
});

test("celebration of a new PR", async ({ page }) => {
  const user = await createUser();
  await openApp(page, user, `/result/new?workoutId=${(await getBenchmark(user, "Fran")).id}`);
  await fillField(page, "Time", "422");
  await pressButton(page, "Save");
  await expect(page.getByRole("status", { name: /^New PR/ })).toBeVisible();
  await captureScreen(page, "celebration");

  await page.goto("/");
  await expect(getText(page, /to unlock your level/)).toBeVisible();
  await captureScreen(page, "log-without-level");
});
