import { registerRootComponent } from "expo";
import { ExpoRoot } from "expo-router";
import * as SplashScreen from "expo-splash-screen";
import type { ReactElement } from "react";
import { configureApi } from "@/services/api/configureApi";
import { type DeviceServices, DeviceServicesContext } from "@/services/device/DeviceServices";

const routeContext = require.context("../../app");

export function registerApp(apiUrl: string, deviceServices: DeviceServices): void {
  void SplashScreen.preventAutoHideAsync();
  configureApi(apiUrl);

  function App(): ReactElement {
    return (
      <DeviceServicesContext value={deviceServices}>
        <ExpoRoot context={routeContext} />
      </DeviceServicesContext>
    );
  }
  registerRootComponent(App);
}
