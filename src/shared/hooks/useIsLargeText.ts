import { useWindowDimensions } from "react-native";

const MIN_LARGE_FONT_SCALE = 1.4;

/** True when text is so large that columns of a fixed or equal width would break its words. */
export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale >= MIN_LARGE_FONT_SCALE;
}
