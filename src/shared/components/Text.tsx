import type { ReactElement } from "react";
import { Text as NativeText, type TextProps as NativeTextProps } from "react-native";
import type { ColorName } from "../theme/colors";
import { type TextVariant, typography } from "../theme/tokens";
import { useTheme } from "../theme/useTheme";

/** Text above this size is already large, so it grows less with the system's text size. */
const LARGE_FONT_SIZE = 24;

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  isCentered?: boolean;
}

export function Text({
  variant = "body",
  color = "onSurface",
  isCentered,
  style,
  ...props
}: TextProps): ReactElement {
  const { colors } = useTheme();
  const variantStyle = typography[variant];
  return (
    <NativeText
      maxFontSizeMultiplier={(variantStyle.fontSize ?? 0) > LARGE_FONT_SIZE ? 1.3 : 2}
      style={[variantStyle, { color: colors[color] }, isCentered && { textAlign: "center" }, style]}
      {...props}
    />
  );
}
