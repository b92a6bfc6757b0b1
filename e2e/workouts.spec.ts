import { expect } from "@playwright/test";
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
import { addResult, getBenchmark } from "./support/training";
import { createUser } from "./support/users";

test("a recent workout's result takes four actions from Log, and Back returns there", async ({ page }) => {
  const user = await createUser();
  await addResult(user, (await getBenchmark(user, "Helen")).id, { timeS: 700 });
  await openApp(page, user);

  await pressButton(page, "Log a result");
  await pressButton(page, "Log result for Helen");
  await fillField(page, "Time", "1030");
  await pressButton(page, "Save");

  await expect(getButton(page, /^Today.*PR 10:30$/)).toBeVisible();
  await pressButton(page, "Back");
  await expect(page.getByRole("heading", { name: "Log", exact: true })).toBeVisible();
});

test("a misspelled name finds the benchmark", async ({ page }) => {
  await openApp(page, await createUser(), "/workouts");

  await page.getByRole("searchbox").fill("murf");

  await expect(getText(page, "Benchmarks")).toBeHidden();
  await expect(getButton(page, /^Murph/).first()).toBeVisible();
});

test("a benchmark that was never opened is found and logged after a restart offline", async ({ page }) => {
  await openApp(page, await createUser());
  await waitUntilStored(page, "Karen");
  await goOffline(page);
  await page.reload();

  await pressButton(page, "Log a result");
  await page.getByRole("searchbox").fill("karen");
  await expect(getText(page, "You're offline")).toBeVisible();
  await pressButton(page, "Log result for Karen");
  await fillField(page, "Time", "945");
  await pressButton(page, "Save");
  await expect(getButton(page, "Today Pending 9:45")).toBeVisible();
  await goOnline(page);

  await expect(getButton(page, /^Today Rx.*PR 9:45$/)).toBeVisible();
});
