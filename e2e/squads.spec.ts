import { expect } from "@playwright/test";
import { fillField, getButton, getText, openApp, openTab, pressButton, test } from "./support/app";
import { addResult, addWorkout } from "./support/training";
import { createUser } from "./support/users";

test("check 7: a user who joins with the code sees the owner's public results in the feed", async ({
  page,
}) => {
  const owner = await createUser({ displayName: "User A" });
  const publicWorkout = await addWorkout(owner, { name: "Public 5k" });
  const privateWorkout = await addWorkout(owner, { name: "Private 5k", visibility: "private" });
  await addResult(owner, publicWorkout.id, { timeS: 1215 });
  await addResult(owner, privateWorkout.id, { timeS: 1260 });
  await page.context().grantPermissions(["clipboard-read", "clipboard-write"]);
  await openApp(page, owner, "/squads");
  await pressButton(page, "Create");
  await fillField(page, "Squad name", "6 AM crew");
  await pressButton(page, "Create squad");
  await pressButton(page, "Copy invite code");
  await expect(getText(page, "Invite code copied")).toBeVisible();
  const inviteCode = await page.evaluate(() => navigator.clipboard.readText());

  await page.evaluate(() => localStorage.clear());
  await openApp(page, await createUser({ displayName: "User B" }), "/squads");
  await pressButton(page, "Join with code");
  await fillField(page, "Invite code", inviteCode);
  await pressButton(page, "Join squad");

  await expect(getButton(page, /User A.*1st in squad/)).toHaveText([/Public 5k.*PR20:15/]);
  await expect(getText(page, "Private 5k")).toHaveCount(0);
});

test('check 8: joining with the code ZZZZZZZZ shows "Code not found"', async ({ page }) => {
  await openApp(page, await createUser());

  await openTab(page, "Squads");
  await pressButton(page, "Join with code");
  await fillField(page, "Invite code", "ZZZZZZZZ");
  await pressButton(page, "Join squad");

  await expect(page.getByRole("alert")).toHaveText("Code not found");
});
