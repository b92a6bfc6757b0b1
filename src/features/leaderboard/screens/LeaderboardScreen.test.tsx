import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { chooseOption, pressButton } from "@test/actions";
import {
  buildLeaderboardRow,
  buildSquad,
  buildSquadMember,
  buildWorkout,
  SAMPLE_DISTRIBUTION,
  SAMPLE_USER_ID,
} from "@test/builders";
import { getRequests, mockApi } from "@test/mockApi";
import { renderApp } from "@test/renderApp";
import type { CurrentUserRow } from "@/services/api/generated";

const workout = buildWorkout();
const url = `/leaderboard/${workout.id}`;

beforeEach(() => {
  mockApi.store.workouts.create(SAMPLE_USER_ID, workout);
  mockApi.store.leaderboardRows = [buildLeaderboardRow(1), buildLeaderboardRow(2)];
});

function addSquad(name: string) {
  const squad = buildSquad(buildSquadMember({ userId: SAMPLE_USER_ID }), { name });
  mockApi.store.squads.push(squad);
  return squad;
}

function stubCurrentUserRow(overrides: Partial<CurrentUserRow>) {
  mockApi.stubs.getLeaderboard = ({ store }) => ({
    items: store.leaderboardRows,
    currentUserRow: { ...buildLeaderboardRow(1, { userId: SAMPLE_USER_ID, timeS: 262 }), ...overrides },
    userCount: 500_000,
    nextCursor: null,
  });
}

async function expectLastQuery(expected: object) {
  await waitFor(() => expect(getRequests("getLeaderboard").at(-1)?.query).toEqual(expected));
}

describe("filters", () => {
  test("opens the world leaderboard of the user's own sex", async () => {
    await renderApp({ url, profile: { sex: "male" } });

    await expectLastQuery({ scope: "world", sex: "male" });
  });

  test("combines the age bracket and Rx only", async () => {
    await renderApp({ url });

    await pressButton("Age");
    await chooseOption("Age 40–44");
    fireEvent.press(screen.getByRole("checkbox", { name: "Rx only" }));

    await expectLastQuery({ scope: "world", sex: "female", age: "40-44", rx: "true" });
  });

  test("keeps the previous rows until the next filter's rows arrive", async () => {
    await renderApp({ url });
    await screen.findByText("Athlete 1");
    mockApi.stubs.getLeaderboard = () => new Promise(() => undefined);

    fireEvent.press(screen.getByRole("checkbox", { name: "Rx only" }));

    await expectLastQuery({ scope: "world", sex: "female", rx: "true" });
    expect(screen.getByText("Athlete 1")).toBeOnTheScreen();
  });

  test("preselects the squad of the route, with every sex", async () => {
    addSquad("First squad");
    const squad = addSquad("Second squad");

    await renderApp({ url: `${url}?squadId=${squad.id}` });

    await expectLastQuery({ scope: "squad", squadId: squad.id });
  });

  test("switches to another squad", async () => {
    addSquad("First squad");
    const squad = addSquad("Second squad");
    await renderApp({ url });

    await chooseOption("Squad");
    await pressButton("Squad: First squad");
    await chooseOption("Second squad");

    await expectLastQuery({ scope: "squad", squadId: squad.id });
  });

  test("invites a user without a squad to start one", async () => {
    await renderApp({ url });
    await screen.findByText("Athlete 1");

    await chooseOption("Squad");

    expect(await screen.findByRole("button", { name: "Create or join a squad" })).toBeVisible();
    expect(screen.queryByText("Athlete 1")).toBeNull();
  });

  test("clears the filters of an empty leaderboard", async () => {
    mockApi.store.leaderboardRows = [];
    await renderApp({ url });

    await pressButton("Show everyone");

    await expectLastQuery({ scope: "world" });
  });
});

describe("current user's row", () => {
  test("pins the exact rank of a user who is beyond the loaded pages", async () => {
    stubCurrentUserRow({ rank: 412_907 });

    await renderApp({ url });

    expect(await screen.findByLabelText("Your rank")).toHaveTextContent("#412,907YouRx · Today4:22");
  });

  test("pins the score without a rank outside the filter", async () => {
    stubCurrentUserRow({ rank: null });

    await renderApp({ url });

    expect(await screen.findByLabelText("Your rank")).toHaveTextContent(
      "YouNot ranked under these filters4:22",
    );
  });

  test("leads to Result Entry without a result", async () => {
    await renderApp({ url });

    await pressButton("Log result");

    expect(await screen.findByLabelText("Time")).toBeVisible();
  });
});

describe("distribution", () => {
  test("rounds the beaten share down", async () => {
    mockApi.store.distribution = { ...SAMPLE_DISTRIBUTION, currentUserBucketIndex: 5, beatenPercent: 99.6 };

    await renderApp({ url });

    expect(await screen.findByText("You beat 99%")).toBeVisible();
  });

  test("names no beaten share below one percent", async () => {
    mockApi.store.distribution = { ...SAMPLE_DISTRIBUTION, currentUserBucketIndex: 0, beatenPercent: 0.4 };

    await renderApp({ url });

    await screen.findByRole("img", { name: /^Chart of all scores/ });
    expect(screen.getByText("How athletes scored")).toBeVisible();
  });

  test("replaces the chart with a message for a single user", async () => {
    mockApi.store.leaderboardRows = [buildLeaderboardRow(1, { userId: SAMPLE_USER_ID })];

    await renderApp({ url });

    expect(await screen.findByText("You set the score to beat")).toBeVisible();
  });

  test("keeps the rows when only the chart fails", async () => {
    mockApi.faults = [{ operationId: "getDistribution", drop: "request" }];

    await renderApp({ url });

    expect(await screen.findByText("Couldn't load the chart.")).toBeVisible();
    expect(screen.getByText("Athlete 1")).toBeVisible();
  });
});

describe("unavailable leaderboard", () => {
  test("requests nothing for a private workout", async () => {
    mockApi.store.workouts.update(workout.id, { visibility: "private" });

    await renderApp({ url });

    expect(await screen.findByText("Private workouts have no leaderboard")).toBeVisible();
    expect(getRequests("getLeaderboard")).toEqual([]);
  });

  test("leads from a private workout to its editor", async () => {
    mockApi.store.workouts.update(workout.id, { visibility: "private" });
    await renderApp({ url });

    await pressButton("Edit workout");

    expect(await screen.findByRole("radio", { name: "Public" })).toBeVisible();
  });

  test("loads on Retry after it was offline", async () => {
    mockApi.faults = [{ operationId: "getLeaderboard", drop: "request" }];
    await renderApp({ url });
    await screen.findByText("You're offline");
    mockApi.faults = [];

    await pressButton("Retry");

    expect(await screen.findByText("Athlete 1")).toBeVisible();
  });
});
