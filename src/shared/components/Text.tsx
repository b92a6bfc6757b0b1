import type { ReactElement } from "react";
import { PixelRatio, Text as NativeText, type TextProps as NativeTextProps } from "react-native";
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

/** `numberOfLines` is the limit at the default text size. It grows with the text, so that large text shows as many words. */
export function Text({
  variant = "body",
  color = "onSurface",
  isCentered,
  numberOfLines,
  maxFontSizeMultiplier,
  style,
  ...props
}: TextProps): ReactElement {
  const { colors } = useTheme();
  const variantStyle = typography[variant];
  const maxFontScale = maxFontSizeMultiplier ?? ((variantStyle.fontSize ?? 0) > LARGE_FONT_SIZE ? 1.3 : 2);
  const fontScale = props.allowFontScaling === false ? 1 : Math.min(PixelRatio.getFontScale(), maxFontScale);
  return (
    <NativeText
      maxFontSizeMultiplier={maxFontScale}
      numberOfLines={numberOfLines && numberOfLines * Math.round(fontScale)}
      style={[variantStyle, { color: colors[color] }, isCentered && { textAlign: "center" }, style]}
      {...props}
    />
  );
}
