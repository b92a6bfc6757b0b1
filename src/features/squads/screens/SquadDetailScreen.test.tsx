import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { chooseOption, fillField, pressButton } from "@test/actions";
import {
  buildFeedItem,
  buildSquad,
  buildSquadMember,
  buildWorkout,
  SAMPLE_BENCHMARKS,
  SAMPLE_USER_ID,
} from "@test/builders";
import { getRequests, mockApi } from "@test/mockApi";
import { renderApp } from "@test/renderApp";
import type { SquadRole } from "@/services/api/generated";
import type { DeviceServices } from "@/services/device/DeviceServices";

const currentUser = buildSquadMember({ userId: SAMPLE_USER_ID });
const otherUser = buildSquadMember({ displayName: "Athlete two", fitnessLevel: 64 });

async function openSquad(role: SquadRole, deviceServices?: Partial<DeviceServices>) {
  const squad = buildSquad(role === "owner" ? currentUser : otherUser, {
    members: [otherUser, currentUser],
    feed: SAMPLE_BENCHMARKS.slice(0, 1).map((workout) =>
      buildFeedItem(workout, { timeS: 262, isPr: true, squadRank: 2 }),
    ),
  });
  mockApi.store.squads = [squad];
  const services = await renderApp({ url: `/squad/${squad.id}`, deviceServices });
  await screen.findByText("4:22");
  return { squad, services };
}

async function chooseMenuAction(label: string) {
  await pressButton("More actions");
  await pressButton(label);
}

async function removeOtherUser() {
  await chooseOption("Members");
  await pressButton("Manage Athlete two");
  await pressButton("Remove from squad");
}

describe("any member", () => {
  test("sees a result with its PR mark and squad rank", async () => {
    await openSquad("member");

    expect(screen.getByRole("button", { name: "Athlete two" })).toHaveTextContent(
      /Fran.*PR4:22.*2nd in squad/,
    );
  });

  test("opens the squad's leaderboard from a result", async () => {
    const { squad } = await openSquad("member");

    await pressButton("Athlete two");

    await waitFor(() =>
      expect(getRequests("getLeaderboard")[0]?.query).toEqual({ scope: "squad", squadId: squad.id }),
    );
  });

  test("loads the next page at the end of the feed", async () => {
    const feed = Array.from({ length: 31 }, (_value, index) =>
      buildFeedItem(buildWorkout({ name: `Workout ${index}` })),
    );
    const squad = buildSquad(currentUser, { feed });
    mockApi.store.squads = [squad];
    await renderApp({ url: `/squad/${squad.id}` });
    const firstRow = await screen.findByText("Workout 0");

    fireEvent(firstRow, "endReached");

    expect(await screen.findByText("Workout 30")).toBeOnTheScreen();
  });

  test("sees the members' fitness levels", async () => {
    await openSquad("member");

    await chooseOption("Members");

    expect(await screen.findByLabelText("Fitness level 64")).toBeVisible();
  });

  test("gets none of the owner's controls", async () => {
    await openSquad("member");

    await chooseOption("Members");
    await pressButton("More actions");

    await screen.findByText("Leave squad");
    expect(screen.queryByRole("button", { name: /Manage|invite code|Rename|Transfer|Delete/ })).toBeNull();
  });

  test("leaves the squad", async () => {
    await openSquad("member");

    await chooseMenuAction("Leave squad");

    expect(await screen.findByText("Train better together")).toBeVisible();
  });

  test("loses the cached feed after being removed", async () => {
    const { squad } = await openSquad("member");
    squad.members = [otherUser];

    await pressButton("Athlete two");
    await screen.findByText("Create or join a squad");
    await pressButton("Back");

    expect(await screen.findByText("You're no longer in this squad")).toBeVisible();
    expect(screen.queryByText("4:22")).toBeNull();
  });
});

describe("the owner", () => {
  test("shares an invitation with the code", async () => {
    const { services } = await openSquad("owner");

    await pressButton("Share invite code");

    expect(services.shareText).toHaveBeenCalledWith(expect.stringMatching(/6 AM crew.*K7MP 4XRD$/));
  });

  test("renames the squad", async () => {
    await openSquad("owner");

    await chooseMenuAction("Rename squad");
    await fillField("Squad name", "7 AM crew");
    await pressButton("Save");

    expect(await screen.findByRole("heading", { name: "7 AM crew" })).toBeVisible();
  });

  test("rotates the invite code", async () => {
    const { squad } = await openSquad("owner");

    await chooseMenuAction("New invite code");

    await waitFor(() => expect(screen.queryAllByText("K7MP 4XRD").length).toBe(0));
    expect(screen.getByText(new RegExp(`^${squad.inviteCode.slice(0, 4)} `))).toBeVisible();
  });

  test("removes a member", async () => {
    await openSquad("owner");

    await removeOtherUser();

    expect(await screen.findByText("1 member")).toBeVisible();
  });

  test("is offered a new code after removing a member", async () => {
    const { services } = await openSquad("owner");

    await removeOtherUser();

    await waitFor(() =>
      expect(services.requestConfirmation).toHaveBeenLastCalledWith(
        expect.objectContaining({ title: "Get a new invite code?" }),
      ),
    );
  });

  test("leaves by choosing a new owner", async () => {
    const { squad } = await openSquad("owner");

    await chooseMenuAction("Leave squad");
    await screen.findByText("Choose the new owner");
    await pressButton("Athlete two");

    expect(await screen.findByText("Train better together")).toBeVisible();
    expect(squad).toMatchObject({ ownerId: otherUser.userId, members: [otherUser] });
  });

  test("returns to the squad as a member when leaving fails after the transfer", async () => {
    await openSquad("owner");
    mockApi.faults = [{ operationId: "removeSquadMember", drop: "request" }];

    await chooseMenuAction("Leave squad");
    await screen.findByText("Choose the new owner");
    await pressButton("Athlete two");

    expect(await screen.findByRole("heading", { name: "6 AM crew" })).toBeVisible();
    expect(screen.queryByText("Invite code")).toBeNull();
  });

  test("loses the invite code by transferring ownership", async () => {
    await openSquad("owner");

    await chooseMenuAction("Transfer ownership");
    await screen.findByText("Choose the new owner");
    await pressButton("Athlete two");

    await screen.findByRole("heading", { name: "6 AM crew" });
    expect(screen.queryByText("Invite code")).toBeNull();
  });

  test("deletes the squad", async () => {
    await openSquad("owner");

    await chooseMenuAction("Delete squad");

    expect(await screen.findByText("Train better together")).toBeVisible();
  });

  test("keeps the squad when the confirmation is declined", async () => {
    const requestConfirmation = jest.fn(async () => false);
    await openSquad("owner", { requestConfirmation });

    await chooseMenuAction("Delete squad");
    await chooseOption("Members");

    await screen.findByText("By fitness level");
    expect(requestConfirmation).toHaveBeenCalledTimes(1);
    expect(getRequests("deleteSquad")).toEqual([]);
  });

  test("is told why a change failed", async () => {
    await openSquad("owner");
    mockApi.faults = [{ operationId: "deleteSquad", status: 403, code: "not_owner" }];

    await chooseMenuAction("Delete squad");

    expect(await screen.findByText("Only the squad's owner can do that.")).toBeOnTheScreen();
  });
});
