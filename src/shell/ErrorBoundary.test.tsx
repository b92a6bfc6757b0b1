import * as Sentry from "@sentry/react-native";
import { renderAsync } from "@testing-library/react-native";
import { pressButton } from "@test/actions";
import { buildDeviceServices } from "@test/deviceServices";
import { SafeAreaInsetsContext } from "react-native-safe-area-context";
import { DeviceServicesContext } from "@/services/device/DeviceServices";
import { ErrorBoundary } from "./ErrorBoundary";

async function renderCrash() {
  const props = { error: new Error("The render failed."), retry: jest.fn() };
  await renderAsync(
    <DeviceServicesContext value={buildDeviceServices()}>
      <SafeAreaInsetsContext value={{ top: 0, left: 0, right: 0, bottom: 0 }}>
        <ErrorBoundary {...props} />
      </SafeAreaInsetsContext>
    </DeviceServicesContext>,
  );
  return props;
}

test("reports the error", async () => {
  const { error } = await renderCrash();

  expect(Sentry.captureException).toHaveBeenCalledWith(error);
});

test("renders the app again on Retry", async () => {
  const { retry } = await renderCrash();

  await pressButton("Retry");

  expect(retry).toHaveBeenCalledTimes(1);
});
