import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { act, fireEvent, renderAsync, screen } from "@testing-library/react-native";
import { AuthRequest } from "expo-auth-session";
import * as SecureStore from "expo-secure-store";
import { Alert, Platform } from "react-native";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { phoneDeviceServices } from "./phoneDeviceServices";

jest.mock("@/services/appConfig", () => ({
  appConfig: { oidcIssuer: "https://id.example/", oidcClientId: "app" },
}));
jest.mock("expo-secure-store");
jest.mock("expo-auth-session", () => ({
  AuthRequest: jest.fn(),
  Prompt: { Login: "login" },
  fetchDiscoveryAsync: jest.fn(async () => ({})),
  makeRedirectUri: ({ scheme, path }: Record<string, string>) => `${scheme}://${path}`,
}));

describe("requestAuthorizationCode", () => {
  function answerPromptWith(result: object) {
    (AuthRequest as jest.Mock).mockImplementation(() => ({
      codeVerifier: "verifier",
      promptAsync: async () => result,
    }));
  }

  test("returns the code with its verifier and redirect", async () => {
    answerPromptWith({ type: "success", params: { code: "code" } });

    expect(await phoneDeviceServices.requestAuthorizationCode()).toEqual({
      code: "code",
      codeVerifier: "verifier",
      redirectUri: "app.repmark://auth-callback",
    });
  });

  test.each(["cancel", "dismiss"])("returns null on %s", async (type) => {
    answerPromptWith({ type });

    expect(await phoneDeviceServices.requestAuthorizationCode()).toBeNull();
  });

  test("throws when the provider reports an error", async () => {
    answerPromptWith({ type: "error", error: new Error("server_error") });

    await expect(phoneDeviceServices.requestAuthorizationCode()).rejects.toThrow("server_error");
  });
});

test.each([
  ["Cancel", false],
  ["Delete", true],
])("pressing %s resolves a confirmation to %s", async (buttonText, expected) => {
  jest
    .spyOn(Alert, "alert")
    .mockImplementation((_title, _message, buttons) =>
      buttons?.find(({ text }) => text === buttonText)?.onPress?.(),
    );

  expect(
    await phoneDeviceServices.requestConfirmation({ title: "Delete?", message: "", confirmLabel: "Delete" }),
  ).toBe(expected);
});

test("tokens are written to the secure store", async () => {
  await phoneDeviceServices.secureStorage.setItem("session", "tokens");

  expect(SecureStore.setItemAsync).toHaveBeenCalledWith("session", "tokens", expect.anything());
});

describe("DatePicker", () => {
  const openDialog = jest.mocked(DateTimePickerAndroid.open);
  const metrics = {
    frame: { x: 0, y: 0, width: 390, height: 844 },
    insets: { top: 0, left: 0, right: 0, bottom: 0 },
  };

  function createPicker(onSelect = jest.fn()) {
    return (
      <SafeAreaProvider initialMetrics={metrics}>
        <phoneDeviceServices.DatePicker
          date="2027-01-10"
          maxDate="2027-01-10"
          onSelect={onSelect}
          onClose={jest.fn()}
        />
      </SafeAreaProvider>
    );
  }

  function selectDate(date: Date) {
    const event = { nativeEvent: { timestamp: date.getTime(), utcOffset: 0 } };
    if (Platform.OS === "ios") {
      act(() => screen.UNSAFE_getByType(DateTimePicker).props.onValueChange(event, date));
      fireEvent.press(screen.getByRole("button", { name: "Done" }));
    } else {
      openDialog.mock.lastCall?.[0].onValueChange?.(event, date);
    }
  }

  beforeEach(() => openDialog.mockClear());

  test("reports the local calendar date", async () => {
    const onSelect = jest.fn();
    await renderAsync(createPicker(onSelect));

    selectDate(new Date(2027, 0, 3, 23, 30));

    expect(onSelect).toHaveBeenCalledWith("2027-01-03");
  });

  test("does not reopen Android's dialog when its parent renders again", async () => {
    await renderAsync(createPicker());
    openDialog.mockClear();

    await screen.rerenderAsync(createPicker());

    expect(openDialog).not.toHaveBeenCalled();
  });
});
