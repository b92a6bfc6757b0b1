import { screen } from "@testing-library/react-native";
import { router } from "expo-router";
import { chooseOption, fillField, pressButton } from "@test/actions";
import { buildProfile, SAMPLE_USER_ID } from "@test/builders";
import { mockApi } from "@test/mockApi";
import { startApp } from "@test/renderApp";
import { signIn } from "@test/session";

const EMPTY_LOG_TEXT = "No results yet. Log your first workout.";

describe("sign-in", () => {
  test("opens Log for a returning user", async () => {
    mockApi.store.profiles.set(SAMPLE_USER_ID, buildProfile());
    startApp();

    await pressButton("Sign in");

    expect(await screen.findByText(EMPTY_LOG_TEXT)).toBeVisible();
  });

  test("opens onboarding for a new user", async () => {
    startApp();

    await pressButton("Sign in");

    expect(await screen.findByText("Welcome to Repmark")).toBeVisible();
  });

  test("succeeds on Retry after a failure", async () => {
    mockApi.faults = [{ operationId: "createSession", status: 401, code: "sign_in_failed", count: 1 }];
    startApp();
    await pressButton("Sign in");
    await screen.findByText(/Sign-in didn't work/);

    await pressButton("Retry");

    expect(await screen.findByText("Welcome to Repmark")).toBeVisible();
  });

  test("shows no error when the user closes the provider's page", async () => {
    startApp({ deviceServices: { requestAuthorizationCode: async () => null } });

    await pressButton("Sign in");

    await screen.findByRole("button", { name: "Sign in", busy: false });
    expect(screen.queryByRole("button", { name: "Retry" })).toBeNull();
  });

  test("completes when the redirect also opens the auth-callback route", async () => {
    async function requestAuthorizationCode() {
      router.navigate("/auth-callback?code=abc");
      return { code: SAMPLE_USER_ID, codeVerifier: "unused", redirectUri: "unused" };
    }
    startApp({ deviceServices: { requestAuthorizationCode } });

    await pressButton("Sign in");

    expect(await screen.findByText("Welcome to Repmark")).toBeVisible();
  });

  test("explains a forced sign-out and offers Retry", async () => {
    await signIn();
    mockApi.faults = [{ status: 401, code: "invalid_token" }];

    startApp();

    expect(await screen.findByText("You were signed out. Sign in again to continue.")).toBeVisible();
    expect(screen.getByRole("button", { name: "Retry" })).toBeVisible();
  });
});

describe("onboarding", () => {
  async function fillProfile() {
    await signIn();
    startApp();
    await fillField("Display name", " New athlete ");
    await chooseOption("Female");
    await fillField("Birth year", "1992");
  }

  test("saves the profile and opens Log", async () => {
    await fillProfile();
    await chooseOption("Imperial (lb)");
    await fillField("Calories", "2,300");

    await pressButton("Start training");

    await screen.findByText(EMPTY_LOG_TEXT);
    expect(mockApi.store.profiles.get(SAMPLE_USER_ID)).toMatchObject({
      displayName: "New athlete",
      sex: "female",
      birthYear: 1992,
      units: "imperial",
      kcalTarget: 2300,
      proteinGTarget: null,
    });
  });

  test("shows a field error and keeps what was typed", async () => {
    await fillProfile();
    await fillField("Birth year", "92");

    await pressButton("Start training");

    expect(await screen.findByText(/^Enter a year from \d{4} to \d{4}\.$/)).toBeVisible();
    expect(screen.getByLabelText("Birth year")).toHaveDisplayValue("92");
  });

  test("shows the offline error when the save fails", async () => {
    await fillProfile();
    mockApi.faults = [{ drop: "request" }];

    await pressButton("Start training");

    expect(await screen.findByText(/You're offline/)).toBeVisible();
  });
});
