import { expect } from "@playwright/test";
import { chooseOption, fillField, getText, openApp, pressButton, test } from "./support/app";
import { addResult, addWorkout, getBenchmark } from "./support/training";
import { createUser } from "./support/users";

/** In seconds: fast enough to lead the generated community, and slow enough to be ranked. */
const FRAN_TIMES = { man: 91, fastestWoman: 93, currentUser: 95 };

test("check 9: the women's world leaderboard ranks best results only and pins the own row", async ({
  page,
}) => {
  const user = await createUser();
  const woman = await createUser({ displayName: "Fastest woman" });
  const man = await createUser({ displayName: "Fastest man", sex: "male" });
  const fran = await getBenchmark(user, "Fran");
  await addResult(man, fran.id, { timeS: FRAN_TIMES.man });
  await addResult(woman, fran.id, { timeS: FRAN_TIMES.fastestWoman });
  await addResult(woman, fran.id, { timeS: FRAN_TIMES.fastestWoman + 1 });
  await addResult(user, fran.id, { timeS: FRAN_TIMES.currentUser });
  await openApp(page, user, `/leaderboard/${fran.id}`);
  const rows = page.getByRole("group");
  await pressButton(page, "Sex: Women");
  await chooseOption(page, "Everyone");
  await expect(rows.first()).toHaveText(/^1.*Fastest man.*1:31$/);

  await pressButton(page, "Sex");
  await chooseOption(page, "Women");

  await expect(rows.nth(0)).toHaveText(/^1.*Fastest woman.*1:33$/);
  await expect(rows.nth(1)).toHaveText(/^2.*You.*1:35$/);
  await expect(getText(page, "Fastest man")).toHaveCount(0);
  await expect(getText(page, "Fastest woman")).toHaveCount(1);
  await expect(page.getByRole("region", { name: "Your rank" })).toHaveText(/^#2You.*1:35$/);
});

test("check 10: percentiles of 60, 70 and 80 in three domains give fitness level 70", async ({ page }) => {
  const user = await createUser();
  const strength = await addWorkout(user, { scoring: "reps", domains: ["strength"] });
  const power = await addWorkout(user, { scoring: "reps", domains: ["power"] });
  const endurance = await addWorkout(user, { scoring: "reps", domains: ["endurance"] });
  // The 20 others score 10, 20, … 200, so 125 reps beat 12 of them, 145 beat 14 and 165 beat 16.
  await Promise.all(
    Array.from({ length: 20 }, async (_value, index) => {
      const otherUser = await createUser();
      for (const { id } of [strength, power, endurance]) {
        await addResult(otherUser, id, { reps: (index + 1) * 10 });
      }
    }),
  );
  await addResult(user, strength.id, { reps: 125 });
  await addResult(user, power.id, { reps: 145 });
  await openApp(page, user, `/result/new?workoutId=${endurance.id}`);

  await fillField(page, "Reps", "165");
  await pressButton(page, "Save");

  await expect(
    page.getByRole("status", { name: "New PR. You beat 80% of women. Level 70 unlocked" }),
  ).toBeVisible();
  await page.goto("/");
  await expect(page.getByRole("img", { name: "Fitness level 70" })).toBeVisible();
  await expect(getText(page, /beats \d+% of women/)).toHaveText([/80%/, /70%/, /60%/]);
});

test("scrolling loads further pages of a leaderboard", async ({ page }) => {
  const user = await createUser();
  await openApp(page, user, `/leaderboard/${(await getBenchmark(user, "Fran")).id}`);
  await page.getByRole("group").first().hover();

  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    const rowTexts = await page.getByRole("group").allTextContents();
    expect(Math.max(...rowTexts.map((text) => parseInt(text, 10)))).toBeGreaterThan(120);
  }).toPass({ intervals: [200] });
});
