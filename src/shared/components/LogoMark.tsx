import type { ReactElement } from "react";
import Svg, { Path } from "react-native-svg";
import { useTheme } from "../theme/useTheme";

/** A tally of five. */
export function LogoMark({ size }: { size: number }): ReactElement {
  const { colors } = useTheme();
  return (
    <Svg width={size} height={size} viewBox="0 0 100 100" strokeWidth={8.5} strokeLinecap="round">
      <Path d="M22 18v64M40.7 18v64M59.3 18v64M78 18v64" stroke={colors.onSurface} />
      <Path d="M6 66 94 34" stroke={colors.accent} />
    </Svg>
  );
}
