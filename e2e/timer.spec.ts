import { expect } from "@playwright/test";
import { listResults } from "@/services/api/generated";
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
import { createUser } from "./support/users";

const WORKOUT_TEXT = "3 RFT, TC 15\n30 cal row\n20 T2B\n10 hang power cleans 135/95";

test("a workout that is pasted, timed and logged offline syncs afterwards", async ({ page }) => {
  const user = await createUser();
  await openApp(page, user, "/workouts");
  await waitUntilStored(page, "T2B");
  await goOffline(page);

  await pressButton(page, "Create workout");
  await fillField(page, "Name", "Tuesday triplet");
  await fillField(page, "Description", WORKOUT_TEXT);
  await expect(getText(page, "Scoring, time cap and 3 movements filled in")).toBeVisible();
  await pressButton(page, "Save");

  const startMs = Date.now();
  await page.clock.setFixedTime(startMs);
  await pressButton(page, "Timer");
  await pressButton(page, "Start");
  await expect(getText(page, "Get ready").first()).toBeVisible();
  await page.clock.setFixedTime(startMs + (10 + 562) * 1000);
  await expect(page.getByRole("timer")).toHaveText("9:22");
  await pressButton(page, "Finish");
  await pressButton(page, "Save");
  await expect(getButton(page, /Pending.*9:22/)).toBeVisible();

  await goOnline(page);

  await expect(getButton(page, /PR.*9:22/)).toBeVisible();
  const { data } = await listResults({ client: user.client });
  expect(data.items).toMatchObject([
    {
      timeS: 562,
      workout: {
        description: WORKOUT_TEXT,
        timeCapS: 900,
        movements: ["Row", "Toes-to-bar", "Hang power clean"],
      },
    },
  ]);
});
