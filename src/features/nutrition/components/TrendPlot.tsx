import { type ReactElement, useState } from "react";
import { useWindowDimensions, View } from "react-native";
import { BarChart } from "react-native-gifted-charts";
import type { DailyTotals } from "@/services/api/generated";
import { computeValueTicks } from "@/shared/charts/valueAxis";
import { Row } from "@/shared/components/Stack";
import { Text } from "@/shared/components/Text";
import { spacing, typography } from "@/shared/theme/tokens";
import { useTheme } from "@/shared/theme/useTheme";
import { formatDate } from "@/utils/dates";
import type { MacroName } from "@/utils/macros";
import { formatNumber } from "@/utils/numbers";

const PLOT_HEIGHT = 160;
const AXIS_WIDTH = 40;
const MAX_SECTION_COUNT = 5;
const BAR_SHARE = 0.7;

interface TrendPlotProps {
  days: DailyTotals[];
  macroName: MacroName;
  target: number | null;
  getBarColor: (day: DailyTotals) => string;
  onSelect: (date: string) => void;
}

/** One bar for each day, and the target as a dashed line. */
export function TrendPlot({ days, macroName, target, getBarColor, onSelect }: TrendPlotProps): ReactElement {
  const { colors } = useTheme();
  const axisWidth = AXIS_WIDTH * useWindowDimensions().fontScale;
  const [containerWidth, setContainerWidth] = useState(0);
  const plotWidth = containerWidth - axisWidth;
  const dayWidth = plotWidth / days.length;
  const gapWidth = dayWidth * (1 - BAR_SHARE);
  const ticks = computeValueTicks(
    [0, target ?? 0, ...days.map((day) => day[macroName])],
    "integer",
    MAX_SECTION_COUNT,
  );
  const labeledDays = days.length <= 7 ? days : [days[0], days[Math.floor(days.length / 2)], days.at(-1)];

  function selectDayAt(x: number): void {
    const day = days[Math.floor((x - axisWidth) / dayWidth)];
    if (day) {
      onSelect(day.date);
    }
  }

  return (
    <View onLayout={(event) => setContainerWidth(event.nativeEvent.layout.width)}>
      {/* The whole plot takes the touch, because 90 bars are each too narrow for a finger. */}
      <View
        onStartShouldSetResponder={() => true}
        onResponderRelease={({ nativeEvent }) => selectDayAt(nativeEvent.locationX)}
        style={{ height: PLOT_HEIGHT + spacing.lg, pointerEvents: "box-only" }}
      >
        {plotWidth > 0 && (
          <BarChart
            data={days.map((day) => ({ value: day[macroName], frontColor: getBarColor(day) }))}
            width={plotWidth}
            height={PLOT_HEIGHT}
            maxValue={ticks.at(-1)}
            noOfSections={ticks.length - 1}
            barWidth={dayWidth * BAR_SHARE}
            spacing={gapWidth}
            initialSpacing={gapWidth / 2}
            endSpacing={0}
            barBorderTopLeftRadius={dayWidth / 6}
            barBorderTopRightRadius={dayWidth / 6}
            disableScroll
            disablePress
            rulesType="solid"
            rulesColor={colors.outlineVariant}
            rulesLength={plotWidth}
            xAxisLength={plotWidth}
            xAxisColor={colors.outlineVariant}
            xAxisLabelsHeight={0}
            yAxisThickness={0}
            yAxisLabelTexts={ticks.map((tick) => formatNumber(tick))}
            yAxisLabelWidth={axisWidth}
            yAxisLabelContainerStyle={{ alignItems: "flex-start" }}
            yAxisTextStyle={[typography.axisLabel, { color: colors.onSurfaceVariant }]}
            showReferenceLine1={target !== null}
            referenceLine1Position={target ?? 0}
            referenceLine1Config={{
              color: colors.accent,
              thickness: 2,
              width: plotWidth,
              dashWidth: 5,
              dashGap: 4,
            }}
          />
        )}
      </View>
      <Row justify={days.length <= 7 ? "space-around" : "space-between"} style={{ marginLeft: axisWidth }}>
        {labeledDays.map(
          (day) =>
            day && (
              <Text key={day.date} variant="axisLabel" color="onSurfaceVariant" maxFontSizeMultiplier={1.2}>
                {formatDate(day.date, days.length <= 7 ? "weekdayInitial" : "monthDay")}
              </Text>
            ),
        )}
      </Row>
    </View>
  );
}
