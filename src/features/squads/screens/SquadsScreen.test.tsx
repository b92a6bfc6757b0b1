import { screen } from "@testing-library/react-native";
import { fillField, pressButton } from "@test/actions";
import { buildFeedItem, buildSquad, buildSquadMember, buildWorkout, SAMPLE_USER_ID } from "@test/builders";
import { getRequests, mockApi } from "@test/mockApi";
import { renderApp } from "@test/renderApp";

async function joinWithCode(text: string) {
  await renderApp({ url: "/squad/join" });
  await fillField("Invite code", text);
  await pressButton("Join squad");
}

test("introduces squads to a user without one", async () => {
  await renderApp({ url: "/squads" });

  expect(await screen.findByText("Train better together")).toBeVisible();
});

test("lists a squad with its member count and latest result", async () => {
  const feed = [buildFeedItem(buildWorkout({ name: "Fran" }), { timeS: 231 })];
  mockApi.store.squads = [buildSquad(buildSquadMember({ userId: SAMPLE_USER_ID }), { feed })];

  await renderApp({ url: "/squads" });

  expect(await screen.findByRole("button", { name: "6 AM crew" })).toHaveTextContent(
    /1 member.*Fran.*Athlete two · Today.*3:51/,
  );
});

test("updates the member count on return from a squad", async () => {
  const squad = buildSquad(buildSquadMember({ userId: SAMPLE_USER_ID }));
  mockApi.store.squads = [squad];
  await renderApp({ url: "/squads" });
  await pressButton("6 AM crew");
  await screen.findByText("Invite code");
  squad.members.push(buildSquadMember());

  await pressButton("Back");

  expect(await screen.findByText("2 members · Owner")).toBeVisible();
});

test("shows a created squad in the list", async () => {
  await renderApp({ url: "/squads" });

  await pressButton("Create");
  await fillField("Squad name", " Lunch class ");
  await pressButton("Create squad");
  await pressButton("Back");

  expect(await screen.findByRole("button", { name: "Lunch class" })).toBeVisible();
});

test("sends the same id when a failed create is saved again", async () => {
  mockApi.faults = [{ operationId: "createSquad", drop: "request", count: 1 }];
  await renderApp({ url: "/squad/new" });
  await fillField("Squad name", "Lunch class");
  await pressButton("Create squad");
  await screen.findByText(/You're offline\. Check/);

  await pressButton("Create squad");

  await screen.findByText("Invite code");
  const [firstRequest, secondRequest] = getRequests("createSquad");
  expect(secondRequest?.body).toEqual(firstRequest?.body);
});

test("joins with a pasted invitation", async () => {
  mockApi.store.squads = [buildSquad()];

  await joinWithCode(
    "Join my squad “6 AM crew” on Repmark. Open Squads, tap Join with code and enter: K7MP 4XRD",
  );

  expect(await screen.findByRole("heading", { name: "6 AM crew" })).toBeVisible();
});

test.each([
  [404, "not_found", "Code not found"],
  [409, "squad_full", "Squad is full"],
  [429, "rate_limited", "Too many tries. Wait a minute and try again."],
] as const)("explains a join that fails with %i %s", async (status, code, expected) => {
  mockApi.faults = [{ operationId: "joinSquad", status, code }];

  await joinWithCode("K7MP4XRD");

  expect(await screen.findByRole("alert")).toHaveTextContent(expected);
});

test("joins after a wrong code is corrected", async () => {
  mockApi.store.squads = [buildSquad()];
  await joinWithCode("ZZZZZZZZ");
  await screen.findByText("Code not found");

  await fillField("Invite code", "k7mp 4xrd");
  await pressButton("Join squad");

  expect(await screen.findByRole("heading", { name: "6 AM crew" })).toBeVisible();
});
