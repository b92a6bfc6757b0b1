import type { TextStyle } from "react-native";

/** `lg` is also the gutter of every screen. */
export const spacing = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radius = { tag: 8, control: 12, card: 18, sheet: 24, full: 999 } as const;

export const size = { touchTarget: 44, control: 48, button: 52, row: 56, tile: 40 } as const;

export const DISPLAY_FONT_FAMILY = "BarlowCondensed_600SemiBold";

function createScoreStyle(fontSize: number): TextStyle {
  return {
    fontFamily: DISPLAY_FONT_FAMILY,
    fontSize,
    lineHeight: Math.round(fontSize * 1.2),
    fontVariant: ["tabular-nums"],
  };
}

export const typography = {
  tabTitle: { fontSize: 28, lineHeight: 34, fontWeight: "700" },
  screenTitle: { fontSize: 18, lineHeight: 24, fontWeight: "700" },
  rowTitle: { fontSize: 16, lineHeight: 21, fontWeight: "600" },
  lead: { fontSize: 18, lineHeight: 26 },
  body: { fontSize: 16, lineHeight: 22 },
  label: { fontSize: 14, lineHeight: 19, fontWeight: "600" },
  caption: { fontSize: 13, lineHeight: 18 },
  captionStrong: { fontSize: 13, lineHeight: 18, fontWeight: "600" },
  axisLabel: { fontSize: 12, lineHeight: 16 },
  tag: { fontSize: 12, lineHeight: 16, fontWeight: "700" },
  sectionHeading: {
    fontSize: 12,
    lineHeight: 16,
    fontWeight: "600",
    letterSpacing: 0.7,
    textTransform: "uppercase",
  },
  scoreSmall: createScoreStyle(20),
  score: createScoreStyle(26),
  scoreMedium: createScoreStyle(34),
  scoreLarge: createScoreStyle(48),
  scoreHero: createScoreStyle(88),
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;
