import { type ReactElement, useState } from "react";
import { View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { BarChart } from "react-native-gifted-charts";
import type { DailyTotals } from "@/services/api/generated";
import { getAxisProps, getChartFontScale, MAX_CHART_FONT_SCALE } from "@/shared/charts/axisProps";
import { computeValueTicks } from "@/shared/charts/valueAxis";
import { Row } from "@/shared/components/Stack";
import { Text } from "@/shared/components/Text";
import { spacing } from "@/shared/theme/tokens";
import { useTheme } from "@/shared/theme/useTheme";
import { formatDate } from "@/utils/dates";
import type { MacroName } from "@/utils/macros";
import { formatNumber } from "@/utils/numbers";

const PLOT_HEIGHT = 160;
const VALUE_LABEL_WIDTH = 44;
const MAX_SECTION_COUNT = 5;
/** The fraction of a day's width that is the gap after its bar. */
const GAP_FRACTION = 0.3;
const MAX_DAY_COUNT_FOR_WEEKDAYS = 7;

interface TrendPlotProps {
  days: DailyTotals[];
  macroName: MacroName;
  target: number | null;
  getBarColor: (day: DailyTotals) => string;
  onSelect: (date: string) => void;
}

/** A weekday below each bar of a week, or the first, middle and last date of a longer period. */
function DateLabels({ days, barWidth }: { days: DailyTotals[]; barWidth: number }): ReactElement {
  const hasWeekdays = days.length <= MAX_DAY_COUNT_FOR_WEEKDAYS;
  const labeledIndexes = [0, Math.floor(days.length / 2), days.length - 1];
  const labeledDays = days.filter((_day, index) => hasWeekdays || labeledIndexes.includes(index));
  return (
    <Row justify="space-between">
      {labeledDays.map(({ date }) => (
        <Text
          key={date}
          variant="axisLabel"
          color="onSurfaceVariant"
          isCentered
          maxFontSizeMultiplier={MAX_CHART_FONT_SCALE}
          style={hasWeekdays && { minWidth: barWidth }}
        >
          {formatDate(date, hasWeekdays ? "weekdayInitial" : "monthDay")}
        </Text>
      ))}
    </Row>
  );
}

/** One bar for each day, and the target as a line. The whole plot takes a tap, because 90 bars are too narrow to hit. */
export function TrendPlot({ days, macroName, target, getBarColor, onSelect }: TrendPlotProps): ReactElement {
  const { colors } = useTheme();
  const valueLabelWidth = VALUE_LABEL_WIDTH * getChartFontScale();
  const [containerWidth, setContainerWidth] = useState(0);
  const width = Math.max(containerWidth - valueLabelWidth, 0);
  const dayWidth = width / (days.length - GAP_FRACTION);
  const gapWidth = dayWidth * GAP_FRACTION;
  const barWidth = dayWidth - gapWidth;
  const values = days.map((day) => day[macroName]);
  const ticks = computeValueTicks([0, target ?? 0, ...values], "integer", MAX_SECTION_COUNT);
  const valueLabels = ticks.map((tick) => formatNumber(tick));
  const tap = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(spacing.sm)
    .onStart(({ x }) => {
      const day = days[Math.floor((x - valueLabelWidth + gapWidth / 2) / dayWidth)];
      if (day) {
        onSelect(day.date);
      }
    });

  return (
    <GestureDetector gesture={tap} touchAction="pan-y">
      <View onLayout={(event) => setContainerWidth(event.nativeEvent.layout.width)}>
        <View style={{ height: PLOT_HEIGHT + spacing.xl, pointerEvents: "none" }}>
          {width > 0 && (
            <BarChart
              {...getAxisProps({ width, height: PLOT_HEIGHT, valueLabels, valueLabelWidth }, colors)}
              data={days.map((day) => ({ value: day[macroName], frontColor: getBarColor(day) }))}
              maxValue={ticks.at(-1)}
              barWidth={barWidth}
              spacing={gapWidth}
              initialSpacing={0}
              endSpacing={0}
              barBorderTopLeftRadius={barWidth / 4}
              barBorderTopRightRadius={barWidth / 4}
              disablePress
              showReferenceLine1={target !== null}
              referenceLine1Position={target ?? 0}
              referenceLine1Config={{ type: "solid", color: colors.accent, thickness: 2, width }}
            />
          )}
        </View>
        <View style={{ marginLeft: valueLabelWidth }}>
          <DateLabels days={days} barWidth={barWidth} />
        </View>
      </View>
    </GestureDetector>
  );
}
