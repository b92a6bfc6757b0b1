import { type ReactElement, useState } from "react";
import { View } from "react-native";
import { BarChart } from "react-native-gifted-charts";
import type { ColorName } from "../theme/colors";
import { createThemedStyles, useTheme } from "../theme/useTheme";

const THICKNESS = 8;

interface HorizontalBarProps {
  /** Null leaves the track empty. */
  value: number | null;
  maxValue: number;
  color: ColorName;
}

/**
 * One row of a bar chart, on a full-width track. Decorative: the text beside it states the value.
 * The library's `horizontal` mode offsets the plot for axis labels, so this rotates its vertical chart instead.
 */
export function HorizontalBar({ value, maxValue, color }: HorizontalBarProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const [length, setLength] = useState(0);
  const offset = (length - THICKNESS) / 2;
  return (
    <View aria-hidden style={styles.track} onLayout={(event) => setLength(event.nativeEvent.layout.width)}>
      {value !== null && length > 0 && (
        <View style={[styles.chart, { height: length, top: -offset, left: offset }]}>
          <BarChart
            data={[{ value, frontColor: colors[color] }]}
            maxValue={maxValue}
            height={length}
            width={THICKNESS}
            barWidth={THICKNESS}
            barBorderRadius={THICKNESS / 2}
            minHeight={THICKNESS}
            initialSpacing={0}
            spacing={0}
            endSpacing={0}
            yAxisLabelWidth={0}
            yAxisExtraHeight={0}
            yAxisThickness={0}
            xAxisThickness={0}
            hideAxesAndRules
            disablePress
            disableScroll
          />
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: {
    height: THICKNESS,
    overflow: "hidden",
    borderRadius: THICKNESS / 2,
    backgroundColor: colors.surfaceVariant,
    pointerEvents: "none",
  },
  chart: { position: "absolute", width: THICKNESS, transform: [{ rotate: "90deg" }] },
}));
