import AsyncStorage from "@react-native-async-storage/async-storage";
import { screen, waitFor } from "@testing-library/react-native";
import { chooseOption, fillField, pressButton } from "@test/actions";
import { SAMPLE_USER_ID } from "@test/builders";
import { disconnectServer, getRequests, mockApi } from "@test/mockApi";
import { renderApp, startApp } from "@test/renderApp";
import { useAppearanceStore } from "@/shared/theme/appearanceStore";
import { COLORS } from "@/shared/theme/colors";

function resetAppearanceStore() {
  useAppearanceStore.setState(useAppearanceStore.getInitialState());
}

function getStoredProfile() {
  return mockApi.store.profiles.get(SAMPLE_USER_ID);
}

beforeEach(resetAppearanceStore);

test("saves a new name and keeps the targets", async () => {
  await renderApp({ url: "/settings", profile: { kcalTarget: 2300 } });

  await pressButton("Test athlete");
  await fillField("Display name", "Renamed athlete");
  await pressButton("Save");

  expect(await screen.findByRole("button", { name: "Renamed athlete" })).toBeVisible();
  expect(getStoredProfile()?.kcalTarget).toBe(2300);
});

test("summarizes the targets after one is set and one is cleared", async () => {
  await renderApp({ url: "/settings", profile: { kcalTarget: 2300, fatGTarget: 75 } });

  await pressButton("Daily targets");
  await fillField("Protein", "160");
  await fillField("Fat", "");
  await pressButton("Save");

  expect(await screen.findByText(/^2,300 kcal · P\s160$/)).toBeVisible();
});

test("saves a switch of units and keeps the targets", async () => {
  await renderApp({ url: "/settings", profile: { proteinGTarget: 160 } });

  await chooseOption("Imperial (lb)");

  await waitFor(() => expect(getStoredProfile()).toMatchObject({ units: "imperial", proteinGTarget: 160 }));
});

test("keeps the units and says why when the switch cannot be saved", async () => {
  await renderApp({ url: "/settings" });
  disconnectServer();

  await chooseOption("Imperial (lb)");

  expect(await screen.findByText(/^You're offline/)).toBeVisible();
  expect(screen.getByRole("radio", { name: "Metric (kg)" })).toBeChecked();
});

test("applies the chosen appearance from the first frame after a restart", async () => {
  await renderApp({ url: "/settings" });
  await chooseOption("Dark");
  screen.unmount();
  resetAppearanceStore();

  const { setNativeAppearance } = startApp({ url: "/settings" });

  expect(await screen.findByRole("heading", { name: "Settings" })).toHaveStyle({
    color: COLORS.dark.onSurface,
  });
  expect(jest.mocked(setNativeAppearance).mock.calls).toEqual([["dark"]]);
});

test("signs out", async () => {
  await renderApp({ url: "/settings" });

  await pressButton("Sign out");

  expect(await screen.findByRole("button", { name: "Sign in" })).toBeVisible();
});

describe("account deletion", () => {
  const buildSquad = (name: string, role: "owner" | "member") => ({
    id: name,
    name,
    role,
    memberCount: 3,
    latestActivity: null,
  });

  beforeEach(() => {
    mockApi.stubs.listSquads = () => ({
      items: [buildSquad("6 AM crew", "owner"), buildSquad("Lunch class", "member")],
    });
  });

  test("names only the owned squads in the confirmation", async () => {
    const { requestConfirmation } = await renderApp({ url: "/settings/delete-account" });

    await pressButton("Delete my account");

    await screen.findByRole("button", { name: "Sign in" });
    expect(jest.mocked(requestConfirmation).mock.lastCall?.[0].message).toMatch(/your squad “6 AM crew”\.$/);
  });

  test("deletes nothing when the confirmation is declined", async () => {
    const requestConfirmation = jest.fn(async () => false);
    await renderApp({ url: "/settings/delete-account", deviceServices: { requestConfirmation } });

    await pressButton("Delete my account");

    await waitFor(() => expect(requestConfirmation).toHaveBeenCalled());
    await screen.findByRole("button", { name: "Delete my account", busy: false });
    expect(getRequests("deleteAccount")).toEqual([]);
  });

  test("says that it needs a connection", async () => {
    await renderApp({ url: "/settings/delete-account" });
    disconnectServer();

    await pressButton("Delete my account");

    expect(await screen.findByText(/^You're offline/)).toBeVisible();
  });

  test("erases the account's data from the device", async () => {
    const getUserKeys = async () =>
      (await AsyncStorage.getAllKeys()).filter((key) => key.includes(SAMPLE_USER_ID));
    await renderApp({ url: "/settings/delete-account" });
    await waitFor(async () => expect(await getUserKeys()).not.toEqual([]));

    await pressButton("Delete my account");

    await waitFor(async () => expect(await getUserKeys()).toEqual([]));
  });
});
