import { DarkTheme, DefaultTheme, ThemeProvider as NavigationThemeProvider } from "expo-router";
import { StatusBar } from "expo-status-bar";
import { type ReactElement, type ReactNode, useMemo } from "react";
import { useColorScheme } from "react-native";
import { COLORS } from "@/shared/theme/colors";
import { ColorSchemeContext } from "@/shared/theme/useTheme";

export function ThemeProvider({ children }: { children: ReactNode }): ReactElement {
  const colorScheme = useColorScheme() === "dark" ? "dark" : "light";
  const navigationTheme = useMemo(() => {
    const baseTheme = colorScheme === "dark" ? DarkTheme : DefaultTheme;
    const { background, surface, outlineVariant } = COLORS[colorScheme];
    return {
      ...baseTheme,
      colors: { ...baseTheme.colors, background, card: surface, border: outlineVariant },
    };
  }, [colorScheme]);

  return (
    <ColorSchemeContext value={colorScheme}>
      <StatusBar style={colorScheme === "dark" ? "light" : "dark"} />
      <NavigationThemeProvider value={navigationTheme}>{children}</NavigationThemeProvider>
    </ColorSchemeContext>
  );
}
