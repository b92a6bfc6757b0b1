import { configure, render, screen } from "@testing-library/react-native";
import { ExpoRoot } from "expo-router";
import { getMockContext } from "expo-router/testing-library";
import type { Profile } from "@/services/api/generated";
import { type DeviceServices, DeviceServicesContext } from "@/services/device/DeviceServices";
import { buildProfile } from "./builders";
import { buildDeviceServices } from "./deviceServices";
import { mockApi } from "./mockApi";
import { signIn } from "./session";

configure({ asyncUtilTimeout: 20_000 });

// Responses arrive whenever the socket delivers them, so React schedules its updates as it does in the app.
beforeEach(() => {
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
});

interface RenderOptions {
  url?: string;
  deviceServices?: Partial<DeviceServices>;
}

/** Starts the whole app on whatever the device has stored. Calling it again after `screen.unmount()` is a restart. */
export function startApp({ url = "/", deviceServices }: RenderOptions = {}) {
  const services = buildDeviceServices(deviceServices);
  // Not renderRouter: it turns on fake timers, and the mock API answers over a real socket.
  render(
    <DeviceServicesContext value={services}>
      <ExpoRoot context={getMockContext("app")} location={url} />
    </DeviceServicesContext>,
  );
  return services;
}

/** Starts the app signed in with a profile, and waits for the first screen. */
export async function renderApp({
  profile,
  ...options
}: RenderOptions & { profile?: Partial<Profile> } = {}) {
  const { id } = buildProfile(profile);
  mockApi.store.profiles.set(id, buildProfile(profile));
  await signIn(id);
  const services = startApp(options);
  await screen.findAllByRole("heading");
  return services;
}
