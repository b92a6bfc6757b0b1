import { createContext, use } from "react";
import { type ImageStyle, StyleSheet, type TextStyle, type ViewStyle } from "react-native";
import { COLORS, type Colors, type ColorScheme } from "./colors";

export const ColorSchemeContext = createContext<ColorScheme>("light");

export function useTheme(): { colors: Colors; colorScheme: ColorScheme } {
  const colorScheme = use(ColorSchemeContext);
  return { colors: COLORS[colorScheme], colorScheme };
}

/** Builds a style sheet for each color scheme once, and returns a hook that picks the current one. */
export function createThemedStyles<Styles extends Record<string, ViewStyle | TextStyle | ImageStyle>>(
  createStyles: (colors: Colors) => Styles,
): () => Styles {
  const styleSheets = {
    light: StyleSheet.create(createStyles(COLORS.light)),
    dark: StyleSheet.create(createStyles(COLORS.dark)),
  };
  return function useStyles() {
    return styleSheets[use(ColorSchemeContext)];
  };
}
