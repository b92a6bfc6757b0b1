import { expect, type Page } from "@playwright/test";
import { listWorkoutResults, type ResultInput } from "@/services/api/generated";
import { addCalendarDays, getToday } from "@/utils/dates";
import { chooseOption, fillField, getButton, getText, openApp, pressButton, test } from "./support/app";
import { addResult, addWorkout, getBenchmark } from "./support/training";
import { createUser, type TestUser } from "./support/users";

async function openResultEntry(page: Page, user: TestUser, workoutId: string) {
  await openApp(page, user, `/result/new?workoutId=${workoutId}`);
}

async function typeTime(page: Page, digits: string) {
  await page.getByRole("textbox", { name: "Time" }).pressSequentially(digits);
}

/** The history rows that carry the server's PR mark. */
function getPrRows(page: Page) {
  return getButton(page, /\bPR\b/);
}

async function listStoredResults({ client }: TestUser, id: string) {
  return (await listWorkoutResults({ client, path: { id } })).data.items;
}

test("Fran 4:22 Rx keeps the PR beside a scaled 3:10", async ({ page }) => {
  const user = await createUser();
  await openResultEntry(page, user, (await getBenchmark(user, "Fran")).id);
  await typeTime(page, "422");
  await pressButton(page, "Save");

  await pressButton(page, "Log result");
  await typeTime(page, "310");
  await chooseOption(page, "Scaled");
  await pressButton(page, "Save");

  await expect(getButton(page, /^Today Scaled.* 3:10$/)).toBeVisible();
  await expect(getPrRows(page)).toHaveText(/Rx.*4:22/);
});

test("a result capped at 12:00 reads back with its 78 reps", async ({ page }) => {
  const user = await createUser();
  await openResultEntry(page, user, (await addWorkout(user, { timeCapS: 720 })).id);

  await page.getByRole("checkbox", { name: "Capped" }).click();
  await fillField(page, "Reps at the 12:00 cap", "78");
  await pressButton(page, "Save");

  await expect(getButton(page, "Today Rx · time cap 12:00 PR 78 reps")).toBeVisible();
});

test("Murph in 1:02:30 fits its field at 320 wide and reads back", async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 800 });
  const user = await createUser();
  await openResultEntry(page, user, (await getBenchmark(user, "Murph")).id);

  await typeTime(page, "10230");
  const field = page.getByRole("textbox", { name: "Time" });
  expect(await field.evaluate((input) => input.scrollWidth - input.clientWidth)).toBe(0);
  await pressButton(page, "Save");

  await expect(getPrRows(page)).toHaveText(/1:02:30/);
});

test("Cindy 20+14 reads back", async ({ page }) => {
  const user = await createUser();
  await openResultEntry(page, user, (await getBenchmark(user, "Cindy")).id);

  await fillField(page, "Rounds", "20");
  await fillField(page, "Extra reps", "14");
  await pressButton(page, "Save");

  await expect(getPrRows(page)).toHaveText(/20\+14/);
});

test("back squat 5×5 at 225 lb takes the load and Save", async ({ page }) => {
  const user = await createUser({ units: "imperial" });
  await openResultEntry(page, user, (await addWorkout(user, { name: "Back squat 5×5", scoring: "load" })).id);

  await fillField(page, "Load (lb)", "225");
  await pressButton(page, "Save");

  await expect(getButton(page, "Today Rx 5×5 at 225 lb PR 225 lb")).toBeVisible();
});

test("142 calories on a bike read back", async ({ page }) => {
  const user = await createUser();
  const workout = await addWorkout(user, { name: "10-minute bike", scoring: "reps", repUnit: "calories" });
  await openResultEntry(page, user, workout.id);

  await fillField(page, "Calories", "142");
  await pressButton(page, "Save");

  await expect(getButton(page, "Today Rx PR 142 cal")).toBeVisible();
});

test("a passed EMOM takes the PR that a failed one did not", async ({ page }) => {
  const user = await createUser();
  await openResultEntry(page, user, (await addWorkout(user, { name: "EMOM 12", scoring: "pass_fail" })).id);
  await chooseOption(page, "Failed");
  await pressButton(page, "Save");
  await expect(getButton(page, "Today Rx Failed")).toBeVisible();

  await pressButton(page, "Log result");
  await chooseOption(page, "Passed");
  await pressButton(page, "Save");

  await expect(getPrRows(page)).toHaveText(/Passed/);
});

test("yesterday's class is logged on yesterday", async ({ page }) => {
  const user = await createUser();
  await openResultEntry(page, user, (await addWorkout(user)).id);

  await typeTime(page, "2015");
  await page.getByRole("checkbox", { name: "Yesterday" }).click();
  await pressButton(page, "Save");

  await expect(getButton(page, "Yesterday Rx PR 20:15")).toBeVisible();
});

test("correcting a typo in last week's result moves the PR", async ({ page }) => {
  const user = await createUser();
  const workout = await addWorkout(user);
  await addResult(user, workout.id, { timeS: 135, performedOn: addCalendarDays(getToday(), -7) });
  await addResult(user, workout.id, { timeS: 1200 });
  await openApp(page, user, `/workout/${workout.id}`);

  await pressButton(page, /PR 2:15$/);
  await fillField(page, "Time", "20:15");
  await pressButton(page, "Save");

  await expect(getButton(page, /Rx 20:15$/)).toBeVisible();
  await expect(getPrRows(page)).toHaveText(/Today.*20:00/);
});

interface PreviewCase {
  name: string;
  stored: Partial<ResultInput>;
  time: string;
  isYesterday?: boolean;
  expectedPreview: string | undefined;
}

const PREVIEW_CASES: PreviewCase[] = [
  {
    name: "a faster time",
    stored: { timeS: 298 },
    time: "4:22",
    expectedPreview: "0:36 faster than your record",
  },
  { name: "an equal time", stored: { timeS: 262 }, time: "4:22", expectedPreview: undefined },
  {
    name: "an equal time on an earlier day",
    stored: { timeS: 262 },
    time: "4:22",
    isYesterday: true,
    expectedPreview: "Equals your record, on an earlier day",
  },
  {
    name: "a slower first Rx",
    stored: { timeS: 190, rx: false },
    time: "4:22",
    expectedPreview: "First time Rx",
  },
  { name: "an implausible time", stored: { timeS: 298 }, time: "0:42", expectedPreview: undefined },
];

for (const { name, stored, time, isYesterday, expectedPreview } of PREVIEW_CASES) {
  test(`the preview of ${name} agrees with the server's PR`, async ({ page }) => {
    const user = await createUser();
    const fran = await getBenchmark(user, "Fran");
    const storedResult = await addResult(user, fran.id, stored);
    await openResultEntry(page, user, fran.id);
    await expect(getText(page, /^Record /)).toBeVisible();

    await fillField(page, "Time", time);
    await page.getByRole("checkbox", { name: isYesterday ? "Yesterday" : "Today" }).click();
    await expect(page.getByRole("status")).toHaveText(expectedPreview ? new RegExp(expectedPreview) : "");
    await pressButton(page, "Save");

    await expect
      .poll(
        async () => (await listStoredResults(user, fran.id)).find(({ id }) => id !== storedResult.id)?.isPr,
      )
      .toBe(expectedPreview !== undefined);
  });
}
