import type { ReactElement } from "react";
import { View } from "react-native";
import { Text } from "../components/Text";
import { radius, spacing } from "../theme/tokens";
import { createThemedStyles } from "../theme/useTheme";
import { MAX_CHART_FONT_SCALE } from "./axisProps";

interface ChartTooltipProps {
  value: string;
  date: string;
  /** The point's distance from the chart's left edge. */
  left: number;
  /** Puts the label to the left of the point, where it has more room. */
  isOnLeft: boolean;
}

/** A vertical line through the touched point, with its value and date beside it. */
export function ChartTooltip({ value, date, left, isOnLeft }: ChartTooltipProps): ReactElement {
  const styles = useStyles();
  return (
    <View
      style={[styles.container, isOnLeft ? [styles.leftSide, { width: left }] : [styles.rightSide, { left }]]}
    >
      <View style={styles.label}>
        <Text variant="captionStrong" color="onPrimary" maxFontSizeMultiplier={MAX_CHART_FONT_SCALE}>
          {value}
        </Text>
        <Text variant="axisLabel" color="onPrimary" maxFontSizeMultiplier={MAX_CHART_FONT_SCALE}>
          {date}
        </Text>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: {
    position: "absolute",
    top: 0,
    bottom: spacing.sm,
    paddingHorizontal: spacing.sm,
    borderColor: colors.outline,
  },
  leftSide: { alignItems: "flex-end", borderRightWidth: 1 },
  rightSide: { alignItems: "flex-start", borderLeftWidth: 1 },
  label: {
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radius.tag,
    backgroundColor: colors.primary,
  },
}));
