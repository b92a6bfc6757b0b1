import { expect, type Page } from "@playwright/test";
import { deleteWorkout, type ResultInput } from "@/services/api/generated";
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
import { captureScreen } from "../support/screenshot";
import { addResult, addWorkout, getBenchmark } from "../support/training";
import { createUser, signInThroughApi, type TestUser } from "../support/users";

/** Adds the results six weeks apart, the last one today. */
async function addHistory(user: TestUser, workoutId: string, results: Partial<ResultInput>[]) {
  for (const [index, result] of results.entries()) {
    const performedOn = addCalendarDays(getToday(), (index + 1 - results.length) * 42);
    await addResult(user, workoutId, { performedOn, ...result });
  }
}

async function searchWorkouts(page: Page, text: string) {
  await page.getByRole("searchbox").fill(text);
}

async function scrollToText(page: Page, text: string | RegExp) {
  await page.mouse.move(160, 300);
  await expect(async () => {
    await page.mouse.wheel(0, 400);
    await expect(getText(page, text).first()).toBeInViewport({ timeout: 300 });
  }).toPass();
}

test("discovery and search", async ({ page }) => {
  await openApp(page, await signInThroughApi("demo"), "/workouts");
  await expect(getText(page, /^Work on your/)).toBeVisible();
  await captureScreen(page, "workouts");
  await scrollToText(page, /athletes/);
  await captureScreen(page, "workouts-scrolled");

  await searchWorkouts(page, "murf");
  await expect(getText(page, "Popular in the community")).toBeHidden();
  await expect(getButton(page, /^Murph/).first()).toBeVisible();
  await captureScreen(page, "workouts-search");

  await searchWorkouts(page, "Quixotic Zebra");
  await expect(getText(page, "No workout matches")).toBeVisible();
  await captureScreen(page, "workouts-no-match");

  await goOffline(page);
  await searchWorkouts(page, "t2b");
  await expect(getText(page, "On this phone")).toBeVisible();
  await captureScreen(page, "workouts-offline");
});

test("picker", async ({ page }) => {
  await openApp(page, await signInThroughApi("demo"), "/workout/pick");
  await expect(getText(page, /^Work on your/)).toBeVisible();
  await captureScreen(page, "picker");

  await getButton(page, "See all").first().click();
  await expect(getButton(page, "See all")).toHaveCount(0);
  await captureScreen(page, "picker-section");
  await pressButton(page, "Back");

  await pressButton(page, "Type");
  await captureScreen(page, "picker-type");
  await chooseOption(page, "For load");
  await expect(getButton(page, /^Deadlift 1RM/)).toBeVisible();
  await captureScreen(page, "picker-filtered");
});

test("loading workouts", async ({ page }) => {
  await holdRequests(page, "/{benchmarks,workouts/popular}");
  await openApp(page, await createUser(), "/workouts");
  await expect(page.getByRole("progressbar").last()).toBeVisible();
  await captureScreen(page, "workouts-loading");
});

test("a benchmark for time", async ({ page }) => {
  const user = await createUser({ units: "imperial" });
  const fran = await getBenchmark(user, "Fran");
  await addHistory(user, fran.id, [
    { timeS: 250, rx: false, notes: "45 lb and a band" },
    ...[402, 361, 355, 298].map((timeS) => ({ timeS })),
    { timeS: 262, notes: "Unbroken thrusters" },
  ]);
  await openApp(page, user, `/workout/${fran.id}`);
  await expect(getText(page, /^#\d/)).toBeVisible();
  await captureScreen(page, "detail");

  await pressButton(page, "Log result");
  await captureScreen(page, "result-time-empty");
  await fillField(page, "Time", "4:75");
  await pressButton(page, "Save");
  await captureScreen(page, "result-time-invalid");
  await fillField(page, "Time", "3:46");
  await expect(getText(page, /faster than your record/)).toBeVisible();
  await captureScreen(page, "result-time");

  await goOffline(page);
  await pressButton(page, "Save");
  await expect(getText(page, "Pending").first()).toBeVisible();
  await captureScreen(page, "detail-pending");
  await scrollToText(page, "45 lb and a band");
  await captureScreen(page, "detail-history");
});

test("a long benchmark without results", async ({ page }) => {
  const user = await createUser({ sex: "male" });
  await openApp(page, user, `/workout/${(await getBenchmark(user, "Murph")).id}`);
  await expect(getText(page, "No results yet")).toBeVisible();
  await captureScreen(page, "detail-empty");

  await pressButton(page, "Log result");
  await fillField(page, "Time", "10230");
  await captureScreen(page, "result-time-long");
});

test("a lift", async ({ page }) => {
  const user = await createUser({ units: "imperial", sex: "male" });
  const workout = await addWorkout(user, {
    name: "Back squat 5×5",
    scoring: "load",
    movements: ["Back squat"],
  });
  const buildSets = (loadKg: number) => ({ sets: Array.from({ length: 5 }, () => ({ reps: 5, loadKg })) });
  await addHistory(user, workout.id, [124.7379, 133.8097, 142.8816].map(buildSets));
  await openApp(page, user, `/workout/${workout.id}`);
  await expect(getText(page, "Percentages")).toBeVisible();
  await captureScreen(page, "detail-lift");
  await pressButton(page, /^Percentages/);
  await scrollToText(page, /^Rounded to the nearest/);
  await captureScreen(page, "detail-lift-table");

  await pressButton(page, "Log result");
  await fillField(page, "Load (lb)", "325");
  await captureScreen(page, "result-load");
  await pressButton(page, "Add set");
  await pressButton(page, "Add set");
  await captureScreen(page, "result-sets");
});

test("rounds and reps", async ({ page }) => {
  const user = await createUser();
  const cindy = await getBenchmark(user, "Cindy");
  await addHistory(user, cindy.id, [
    { rounds: 14, reps: 3 },
    { rounds: 17, reps: 14 },
    { rounds: 20, reps: 14 },
  ]);
  await openApp(page, user, `/workout/${cindy.id}`);
  await expect(getText(page, "3 rounds more")).toBeVisible();
  await captureScreen(page, "detail-rounds");

  await pressButton(page, /^Today/);
  await expect(getButton(page, "Delete result")).toBeVisible();
  await captureScreen(page, "result-edit-rounds");
});

test("an own capped workout", async ({ page }) => {
  const user = await createUser();
  const workout = await addWorkout(user, {
    name: "Saturday partner chipper, long version",
    description: "50 wall balls\n40 toes-to-bar\n30 burpees over the bar",
    movements: ["Wall ball", "Toes-to-bar", "Burpee"],
    domains: ["conditioning"],
    timeCapS: 720,
    visibility: "private",
  });
  await addHistory(
    user,
    workout.id,
    [64, 78].map((reps) => ({ isCapped: true, reps })),
  );
  await openApp(page, user, `/workout/${workout.id}`);
  await expect(getText(page, "14 reps more")).toBeVisible();
  await captureScreen(page, "detail-custom");
  await pressButton(page, "More actions");
  await captureScreen(page, "detail-menu");

  await page.goto(`/result/new?workoutId=${workout.id}&isCapped=true&reps=91`);
  await expect(getText(page, /more than your record/)).toBeVisible();
  await captureScreen(page, "result-capped");

  await page.getByRole("checkbox", { name: "Capped" }).click();
  await fillField(page, "Time", "13:20");
  await pressButton(page, "Save");
  await expect(page.getByRole("alert")).toBeVisible();
  await captureScreen(page, "result-past-cap");
});

test("loading and failed workout", async ({ page }) => {
  const workout = await addWorkout(await createUser());
  const failRequests = await holdRequests(page, `/workouts/${workout.id}`);
  await openApp(page, await createUser(), `/workout/${workout.id}`);
  await expect(page.getByRole("progressbar").last()).toBeVisible();
  await captureScreen(page, "detail-loading");

  failRequests();
  await expect(getButton(page, "Retry")).toBeVisible();
  await captureScreen(page, "detail-error");
});

test("a deleted workout", async ({ page }) => {
  const user = await createUser();
  const workout = await addWorkout(user);
  await openApp(page, user, "/workouts");
  await expect(getButton(page, /^Test 5k/)).toBeVisible();
  await deleteWorkout({ client: user.client, path: { id: workout.id } });

  await pressButton(page, /^Test 5k/);
  await expect(getText(page, "This workout is gone")).toBeVisible();
  await captureScreen(page, "detail-deleted");
});

test("pass or fail", async ({ page }) => {
  const user = await createUser();
  const workout = await addWorkout(user, { name: "EMOM 12", scoring: "pass_fail" });
  await addHistory(user, workout.id, [{ passed: false }, { passed: true }]);
  await openApp(page, user, `/workout/${workout.id}`);
  await expect(getText(page, "Passed 1 of 2")).toBeVisible();
  await captureScreen(page, "detail-pass-fail");

  await pressButton(page, "Log result");
  await chooseOption(page, "Passed");
  await captureScreen(page, "result-pass-fail");
});
