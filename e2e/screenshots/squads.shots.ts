import { expect } from "@playwright/test";
import { removeSquadMember } from "@/services/api/generated";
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
import { captureScreen } from "../support/screenshot";
import { addSquad } from "../support/squads";
import { addResult, addWorkout } from "../support/training";
import { createUser, signInThroughApi } from "../support/users";

test("squad list and an owner's squad", async ({ page }) => {
  await openApp(page, await signInThroughApi("demo"), "/squads");
  await expect(getButton(page, /6 AM crew/)).toBeVisible();
  await captureScreen(page, "squads");

  await pressButton(page, /6 AM crew/);
  await expect(getButton(page, /in squad/).first()).toBeVisible();
  await captureScreen(page, "squad-feed");

  await chooseOption(page, "Members");
  await expect(getButton(page, /^Manage/).first()).toBeVisible();
  await captureScreen(page, "squad-members");

  await getButton(page, /^Manage/)
    .first()
    .click();
  await expect(getButton(page, /Make owner/)).toBeVisible();
  await captureScreen(page, "squad-member-menu");

  await pressButton(page, "Close");
  await pressButton(page, "More actions");
  await expect(getButton(page, /Delete squad/)).toBeVisible();
  await captureScreen(page, "squad-menu");

  await pressButton(page, /^Transfer ownership/);
  await expect(getText(page, "Choose the new owner")).toBeVisible();
  await captureScreen(page, "squad-transfer");
});

test("first squad", async ({ page }) => {
  await openApp(page, await createUser(), "/squads");
  await expect(getText(page, "Train better together")).toBeVisible();
  await captureScreen(page, "squads-empty");

  await pressButton(page, "Join with code");
  await fillField(page, "Invite code", "ZZZZ ZZZZ");
  await pressButton(page, "Join squad");
  await expect(getText(page, "Code not found")).toBeVisible();
  await captureScreen(page, "squad-join-invalid");

  await pressButton(page, "Close");
  await pressButton(page, "Create");
  await expect(getButton(page, "Create squad")).toBeVisible();
  await captureScreen(page, "squad-new");

  await fillField(page, "Squad name", "Lunch class");
  await pressButton(page, "Create squad");
  await expect(getButton(page, "Log a result")).toBeVisible();
  await captureScreen(page, "squad-empty");
});

test("a member's squad with long content, and after removal", async ({ page }) => {
  const owner = await createUser({ displayName: "Athlete with a very long name." });
  const member = await createUser();
  const squad = await addSquad(owner, [member], "The early Saturday morning barbell club");
  const workout = await addWorkout(owner, { name: "Saturday partner chipper, long version" });
  await addResult(owner, workout.id, { timeS: 3750, rx: false });
  await openApp(page, member, `/squad/${squad.id}`);
  await expect(getButton(page, /in squad/)).toBeVisible();
  await captureScreen(page, "squad-long");

  await removeSquadMember({ client: owner.client, path: { id: squad.id, userId: member.session.userId } });
  await page.reload();
  await expect(getButton(page, "Back to Squads")).toBeVisible();
  await captureScreen(page, "squad-removed");
});

test("loading and offline squad", async ({ page }) => {
  const owner = await createUser();
  const squad = await addSquad(owner);
  const failRequests = await holdRequests(page, "/squads/**");
  await openApp(page, owner, `/squad/${squad.id}`);
  await expect(page.getByRole("heading", { name: "Squad" })).toBeVisible();
  await captureScreen(page, "squad-loading");

  failRequests();
  await expect(getButton(page, "Retry")).toBeVisible();
  await captureScreen(page, "squad-offline");
});

test("loading and offline squad list", async ({ page }) => {
  const failRequests = await holdRequests(page, "/squads");
  await openApp(page, await createUser(), "/squads");
  await expect(page.getByRole("heading", { name: "Squads" })).toBeVisible();
  await captureScreen(page, "squads-loading");

  failRequests();
  await expect(getButton(page, "Retry")).toBeVisible();
  await captureScreen(page, "squads-offline");
});
