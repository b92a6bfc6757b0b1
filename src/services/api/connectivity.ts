import NetInfo from "@react-native-community/netinfo";
import { focusManager, onlineManager } from "@tanstack/react-query";
import type { AxiosInstance } from "axios";
import { useSyncExternalStore } from "react";
import { AppState } from "react-native";
import { getHealth } from "./generated";
import { isNetworkError } from "./networkPolicy";

const HEALTH_CHECK_INTERVAL_MS = 5000;

/** A connected phone whose requests get no response counts as offline until one does. */
export function addConnectivityInterceptor(instance: AxiosInstance): void {
  instance.interceptors.response.use(
    (response) => {
      onlineManager.setOnline(true);
      return response;
    },
    (error: unknown) => {
      if (isNetworkError(error)) {
        onlineManager.setOnline(false);
      }
      throw error;
    },
  );
}

export async function checkServerHealth(): Promise<boolean> {
  const isHealthy = await getHealth().then(
    () => true,
    () => false,
  );
  onlineManager.setOnline(isHealthy);
  return isHealthy;
}

/** Feeds the phone's connection and the app's foreground state to react-query. Returns a function that stops it. */
export function startConnectivityMonitor(): () => void {
  // NetInfo's own reachability check would call a third party. The API's health check replaces it.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  const unsubscribeFromNetInfo = NetInfo.addEventListener((state) =>
    onlineManager.setOnline(state.isConnected !== false),
  );
  const appStateSubscription = AppState.addEventListener("change", (status) =>
    focusManager.setFocused(status === "active"),
  );
  const healthCheckTimer = setInterval(() => {
    if (!onlineManager.isOnline() && focusManager.isFocused()) {
      void checkServerHealth();
    }
  }, HEALTH_CHECK_INTERVAL_MS);

  return () => {
    unsubscribeFromNetInfo();
    appStateSubscription.remove();
    clearInterval(healthCheckTimer);
  };
}

export function useIsOnline(): boolean {
  return useSyncExternalStore(onlineManager.subscribe, () => onlineManager.isOnline());
}
