import { DarkTheme, DefaultTheme, ThemeProvider as NavigationThemeProvider } from "expo-router";
import { StatusBar } from "expo-status-bar";
import { type ReactElement, type ReactNode, useLayoutEffect, useMemo } from "react";
import { useColorScheme } from "react-native";
import { useDeviceServices } from "@/services/device/DeviceServices";
import { useAppearanceStore } from "@/shared/theme/appearanceStore";
import { COLORS } from "@/shared/theme/colors";
import { ColorSchemeContext } from "@/shared/theme/useTheme";

export function ThemeProvider({ children }: { children: ReactNode }): ReactElement {
  const { setNativeAppearance } = useDeviceServices();
  const appearance = useAppearanceStore((state) => state.appearance);
  const systemColorScheme = useColorScheme() === "dark" ? "dark" : "light";
  const colorScheme = appearance === "system" ? systemColorScheme : appearance;
  const navigationTheme = useMemo(() => {
    const baseTheme = colorScheme === "dark" ? DarkTheme : DefaultTheme;
    const { background, surface, outlineVariant } = COLORS[colorScheme];
    return {
      ...baseTheme,
      colors: { ...baseTheme.colors, background, card: surface, border: outlineVariant },
    };
  }, [colorScheme]);

  useLayoutEffect(() => setNativeAppearance(appearance), [setNativeAppearance, appearance]);

  return (
    <ColorSchemeContext value={colorScheme}>
      <StatusBar style={colorScheme === "dark" ? "light" : "dark"} />
      <NavigationThemeProvider value={navigationTheme}>{children}</NavigationThemeProvider>
    </ColorSchemeContext>
  );
}
