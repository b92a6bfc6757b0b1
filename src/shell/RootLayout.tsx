import "@/i18n";
import { BarlowCondensed_600SemiBold } from "@expo-google-fonts/barlow-condensed/600SemiBold";
import Ionicons from "@expo/vector-icons/Ionicons";
import { useFonts } from "expo-font";
import { Stack } from "expo-router";
import * as SplashScreen from "expo-splash-screen";
import { type ReactNode, useEffect } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { startConnectivityMonitor } from "@/services/api/connectivity";
import { useDeviceServices } from "@/services/device/DeviceServices";
import { loadSession, useSessionStore } from "@/services/session/sessionStore";
import { loadAppearance, useAppearanceStore } from "@/shared/theme/appearanceStore";
import { DISPLAY_FONT_FAMILY } from "@/shared/theme/tokens";
import { ThemeProvider } from "./ThemeProvider";

export function RootLayout(): ReactNode {
  const { secureStorage } = useDeviceServices();
  const [areFontsLoaded, fontError] = useFonts({
    [DISPLAY_FONT_FAMILY]: BarlowCondensed_600SemiBold,
    ...Ionicons.font,
  });
  const isSessionLoaded = useSessionStore((state) => state.storage !== null);
  const isSignedIn = useSessionStore((state) => state.session !== null);
  const isAppearanceLoaded = useAppearanceStore((state) => state.isLoaded);
  const isReady = isSessionLoaded && isAppearanceLoaded && (areFontsLoaded || fontError !== null);

  useEffect(() => void loadSession(secureStorage), [secureStorage]);
  useEffect(() => void loadAppearance(), []);
  useEffect(() => startConnectivityMonitor(), []);
  useEffect(() => {
    if (isReady) {
      SplashScreen.hide();
    }
  }, [isReady]);

  if (!isReady) {
    return null;
  }
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <ThemeProvider>
          <Stack screenOptions={{ headerShown: false, animation: "fade" }}>
            <Stack.Protected guard={isSignedIn}>
              <Stack.Screen name="(account)" />
            </Stack.Protected>
            <Stack.Protected guard={!isSignedIn}>
              <Stack.Screen name="sign-in" />
            </Stack.Protected>
          </Stack>
        </ThemeProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
