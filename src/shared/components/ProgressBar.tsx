import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import type { ColorName } from "../theme/colors";
import { radius, spacing } from "../theme/tokens";
import { useTheme } from "../theme/useTheme";

interface ProgressBarProps {
  /** The filled share. A value above 1 fills the bar. */
  fraction: number;
  color?: ColorName;
  trackColor?: ColorName;
  height?: number;
}

/** Always decorative: the text beside a bar states its value. */
export function ProgressBar({
  fraction,
  color = "primary",
  trackColor = "surfaceVariant",
  height = spacing.sm,
}: ProgressBarProps): ReactElement {
  const { colors } = useTheme();
  const percent = Math.min(Math.max(fraction, 0), 1) * 100;
  return (
    <View aria-hidden style={[styles.track, { height, backgroundColor: colors[trackColor] }]}>
      <View style={[styles.fill, { width: `${percent}%`, backgroundColor: colors[color] }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { overflow: "hidden", borderRadius: radius.full },
  fill: { height: "100%", borderRadius: radius.full },
});
