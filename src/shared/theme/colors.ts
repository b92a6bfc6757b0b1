const lightColors = {
  background: "#F5F3EE",
  surface: "#FFFFFF",
  surfaceVariant: "#EDEAE3",
  accentContainer: "#FDEEE3",
  outlineVariant: "#E4E0D8",
  outline: "#8A847A",
  onSurface: "#191714",
  onSurfaceVariant: "#635E56",
  primary: "#191714",
  onPrimary: "#F5F3EE",
  /** Only for what is the user's own: PR, rank, fitness level. */
  accent: "#B93C0B",
  protein: "#2D64A3",
  carbs: "#835C0C",
  fat: "#9C3F66",
  success: "#286B4B",
  warning: "#845600",
  danger: "#B02318",
  scrim: "rgba(25, 23, 20, 0.45)",
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;
export type ColorScheme = "light" | "dark";

const darkColors: Colors = {
  background: "#131211",
  surface: "#1E1C1A",
  surfaceVariant: "#2A2825",
  accentContainer: "#38231A",
  outlineVariant: "#302D2A",
  outline: "#7A756D",
  onSurface: "#F5F3EE",
  onSurfaceVariant: "#ABA59B",
  primary: "#F5F3EE",
  onPrimary: "#131211",
  accent: "#FF8A4C",
  protein: "#82AEE3",
  carbs: "#DDB055",
  fat: "#E291B2",
  success: "#74BE93",
  warning: "#DDB055",
  danger: "#F28B7D",
  scrim: "rgba(0, 0, 0, 0.6)",
};

export const COLORS: Record<ColorScheme, Colors> = { light: lightColors, dark: darkColors };
