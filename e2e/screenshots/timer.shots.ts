import { expect, type Page } from "@playwright/test";
import { getButton, getText, openApp, pressButton, test } from "../support/app";
import { captureScreen } from "../support/screenshot";
import { getBenchmark } from "../support/training";
import { createUser } from "../support/users";

/** Opens a benchmark's timer on a stopped clock. The returned function moves it to a time after the lead-in. */
async function openTimer(page: Page, benchmarkName: string) {
  const user = await createUser({ units: "imperial" });
  const startMs = Date.now();
  await openApp(page, user, `/workout/${(await getBenchmark(user, benchmarkName)).id}/timer`);
  await expect(getButton(page, "Start")).toBeVisible();
  await page.clock.setFixedTime(startMs);
  return async (elapsedS: number, expectedClockText: string) => {
    await page.clock.setFixedTime(startMs + (10 + elapsedS) * 1000);
    await expect(page.getByRole("timer")).toHaveText(expectedClockText);
  };
}

test("AMRAP timer", async ({ page }) => {
  const moveClock = await openTimer(page, "Cindy");
  await captureScreen(page, "timer-setup");
  await pressButton(page, "Start");
  await expect(getButton(page, "Start now")).toBeVisible();
  await moveClock(-6, "6");
  await captureScreen(page, "timer-lead-in");

  await moveClock(62, "18:58");
  await pressButton(page, /^Count a round/);
  await moveClock(131, "17:49");
  await pressButton(page, /^Count a round/);
  await moveClock(160, "17:20");
  await captureScreen(page, "timer");

  await pressButton(page, "Splits");
  await expect(getText(page, "Round 2")).toBeVisible();
  await captureScreen(page, "timer-splits");

  await page.goto("/");
  await expect(getButton(page, "Open the timer for Cindy")).toBeVisible();
  await captureScreen(page, "timer-bar");

  await pressButton(page, "Open the timer for Cindy");
  await moveClock(1200, "0:00");
  await captureScreen(page, "timer-finished");
});

test("interval timer", async ({ page }) => {
  const moveClock = await openTimer(page, "Tabata Something Else");
  await captureScreen(page, "timer-setup-intervals");
  await pressButton(page, "Start");
  await expect(getButton(page, "Start now")).toBeVisible();
  await moveClock(83, "0:07");
  await captureScreen(page, "timer-rest");
});

test("long count-up timer", async ({ page }) => {
  const moveClock = await openTimer(page, "Filthy Fifty");
  await pressButton(page, "Start");
  await expect(getButton(page, "Start now")).toBeVisible();
  await moveClock(3750, "1:02:30");
  await pressButton(page, "Pause");
  await expect(getButton(page, "Resume")).toBeVisible();
  await captureScreen(page, "timer-paused");
});
