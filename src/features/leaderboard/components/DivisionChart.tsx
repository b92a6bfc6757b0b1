import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { BarChart } from "react-native-gifted-charts";
import { Column, Row } from "@/shared/components/Stack";
import { Text } from "@/shared/components/Text";
import type { ColorName } from "@/shared/theme/colors";
import { spacing } from "@/shared/theme/tokens";
import { createThemedStyles, useTheme } from "@/shared/theme/useTheme";
import type { Bar, Division } from "../helpers/distributionModel";

const MAX_BAR_HEIGHT = 68;
/** Keeps a bucket with a few users visible beside one with thousands. */
const MIN_BAR_HEIGHT = 4;
const MAX_BAR_WIDTH = 56;
/** Shared among all bars, so that a division stretched to fit its label gets no wider bars than the other. */
const MAX_TOTAL_BAR_WIDTH = 280;
const BAR_GAP = 3;
const BAR_RADIUS = 3;
const MARKER_WIDTH = 40;
const MARKER_HEIGHT = 18;
const MIN_DIVISION_WIDTH = 48;

export const CHART_HEIGHT = MAX_BAR_HEIGHT + MARKER_HEIGHT;

const BAR_COLORS: Record<Bar["kind"], ColorName> = {
  other: "outline",
  currentUser: "accent",
  better: "outlineVariant",
};

function getBarHeight({ height }: Bar): number {
  return height === 0 ? 0 : Math.max(MIN_BAR_HEIGHT, height * MAX_BAR_HEIGHT);
}

interface DivisionChartProps {
  division: Division;
  /** Of all divisions. */
  totalBarCount: number;
}

/** One division's histogram. Its share of the parent row's width follows its number of bars. */
export function DivisionChart({
  division: { bars, axisLabels },
  totalBarCount,
}: DivisionChartProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const [width, setWidth] = useState(0);
  const slotWidth = width / bars.length;
  const barWidth = Math.min(slotWidth - BAR_GAP, MAX_BAR_WIDTH, MAX_TOTAL_BAR_WIDTH / totalBarCount);
  const barSpacing = slotWidth - barWidth;
  const markerIndex = bars.findIndex(({ kind }) => kind === "currentUser");
  // The marker is wider than its bar, so it also has to clear the two adjacent bars.
  const markedBars = bars.filter((_bar, index) => Math.abs(index - markerIndex) <= 1);

  return (
    <Column
      style={[styles.division, { flex: bars.length }]}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
    >
      <View style={styles.plot}>
        {width > 0 && (
          <BarChart
            data={bars.map((bar) => ({ value: getBarHeight(bar), frontColor: colors[BAR_COLORS[bar.kind]] }))}
            width={width}
            height={CHART_HEIGHT}
            maxValue={CHART_HEIGHT}
            barWidth={barWidth}
            spacing={barSpacing}
            // The library applies `initialSpacing` twice, which makes half a gap.
            initialSpacing={barSpacing / 4}
            endSpacing={0}
            barBorderTopLeftRadius={BAR_RADIUS}
            barBorderTopRightRadius={BAR_RADIUS}
            hideAxesAndRules
            xAxisThickness={0}
            xAxisLabelsHeight={0}
            yAxisThickness={0}
            yAxisLabelWidth={0}
            yAxisExtraHeight={0}
            disablePress
            disableScroll
          />
        )}
        {width > 0 && markerIndex >= 0 && (
          <Text
            variant="tag"
            color="accent"
            isCentered
            maxFontSizeMultiplier={1.2}
            style={[
              styles.marker,
              {
                left: (markerIndex + 0.5) * slotWidth,
                bottom: Math.max(...markedBars.map(getBarHeight)),
              },
            ]}
          >
            {t("common.you")}
          </Text>
        )}
      </View>
      <Row
        justify={axisLabels.length === 1 || bars.length === 2 ? "space-around" : "space-between"}
        style={styles.axis}
      >
        {axisLabels.map((label) => (
          <Text key={label} variant="axisLabel" color="onSurfaceVariant" maxFontSizeMultiplier={1.2}>
            {label}
          </Text>
        ))}
      </Row>
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  division: { minWidth: MIN_DIVISION_WIDTH, pointerEvents: "none" },
  plot: { height: CHART_HEIGHT },
  marker: {
    position: "absolute",
    width: MARKER_WIDTH,
    marginLeft: -MARKER_WIDTH / 2,
    paddingBottom: spacing.xxs,
  },
  axis: { paddingTop: spacing.xs, borderTopWidth: 1, borderTopColor: colors.outlineVariant },
}));
