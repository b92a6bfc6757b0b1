import { type ReactElement, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { countCalendarDays, formatDate } from "@/utils/dates";
import { appendUnit } from "@/utils/units";
import { Column, Row } from "../components/Stack";
import { Text } from "../components/Text";
import { spacing, typography } from "../theme/tokens";
import { getChartFontScale, MAX_CHART_FONT_SCALE } from "./axisProps";
import { ChartTooltip } from "./ChartTooltip";
import { buildTimeSeriesModel, findNearestPoint, type TimeSeriesPoint } from "./timeSeriesModel";
import { PLOT_INSET, TimeSeriesPlot } from "./TimeSeriesPlot";
import type { ValueScale } from "./valueAxis";

const AXIS_CHARACTER_WIDTH = 7.5;
/** How far a finger moves before it counts as either scrubbing or scrolling. */
const DRAG_THRESHOLD = 8;
const MIN_DAY_COUNT_FOR_YEARS = 300;

interface TimeSeriesChartProps {
  /** What is plotted, such as "Weight". It opens the spoken summary. */
  label: string;
  /** In any order. */
  points: TimeSeriesPoint[];
  /** Formats an axis label, the touched value and the values in the spoken summary. */
  formatValue: (value: number) => string;
  /** Follows a formatted value everywhere except on the axis. */
  unit?: string;
  scale?: ValueScale;
  /** Puts the lowest value at the top, for a score where lower is better. */
  isInverted?: boolean;
  height?: number;
}

/** The height of a whole chart with a plot of `height`, for whatever takes its place. */
export function getChartHeight(height: number): number {
  return height + spacing.xl + typography.axisLabel.lineHeight;
}

/** A line on a date axis. A tap or a sideways drag shows a point's value. Renders nothing without points. */
export function TimeSeriesChart({
  label,
  points,
  formatValue,
  unit,
  scale,
  isInverted,
  height = 140,
}: TimeSeriesChartProps): ReactElement | null {
  const { t } = useTranslation();
  const [containerWidth, setContainerWidth] = useState(0);
  const [selection, setSelection] = useState<TimeSeriesPoint>();
  const model = useMemo(
    () => buildTimeSeriesModel(points, { scale, isInverted }),
    [points, scale, isInverted],
  );
  const firstPoint = model?.points[0];
  const lastPoint = model?.points.at(-1);
  if (!model || !firstPoint || !lastPoint) {
    return null;
  }

  const valueLabels = model.valueTicks.map((tick) => formatValue(tick));
  const valueLabelWidth =
    Math.max(...valueLabels.map((text) => text.length)) * AXIS_CHARACTER_WIDTH * getChartFontScale() +
    spacing.xs;
  const plotLeft = valueLabelWidth + PLOT_INSET;
  const plotWidth = containerWidth - plotLeft - PLOT_INSET;
  const dateFormat =
    countCalendarDays(firstPoint.date, lastPoint.date) >= MIN_DAY_COUNT_FOR_YEARS ? "monthYear" : "monthDay";
  const selectedPoint = model.points.find(
    (point) => point.date === selection?.date && point.value === selection.value,
  );

  const describePoint = (point: TimeSeriesPoint): { value: string; date: string } => ({
    value: appendUnit(formatValue(point.value), unit),
    date: formatDate(point.date, "monthDayYear"),
  });
  const findTouchedPoint = ({ x, y }: { x: number; y: number }): TimeSeriesPoint | undefined =>
    findNearestPoint(model.points, (x - plotLeft) / plotWidth, 1 - y / height);
  const scrub = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .failOffsetY([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .onUpdate((event) => setSelection(findTouchedPoint(event)));
  const tap = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(DRAG_THRESHOLD)
    .onStart((event) => {
      const touchedPoint = findTouchedPoint(event);
      setSelection(touchedPoint === selectedPoint ? undefined : touchedPoint);
    });
  const summary = t("common.chartSummary", {
    label,
    count: points.length,
    first: t("common.chartPoint", describePoint(firstPoint)),
    last: t("common.chartPoint", describePoint(lastPoint)),
  });

  return (
    <GestureDetector gesture={Gesture.Race(scrub, tap)} touchAction="pan-y">
      <View
        accessible
        role="img"
        aria-label={summary}
        onLayout={(event) => setContainerWidth(event.nativeEvent.layout.width)}
      >
        <Column style={{ height: height + spacing.xl, pointerEvents: "none" }}>
          {plotWidth > 0 && (
            <TimeSeriesPlot
              points={model.points}
              selectedPoint={selectedPoint}
              valueLabels={valueLabels}
              valueLabelWidth={valueLabelWidth}
              width={plotWidth}
              height={height}
            />
          )}
          {selectedPoint && (
            <ChartTooltip
              {...describePoint(selectedPoint)}
              left={plotLeft + selectedPoint.x * plotWidth}
              isOnLeft={selectedPoint.x > 0.5}
            />
          )}
        </Column>
        <Row
          justify={model.dateTicks.length === 1 ? "center" : "space-between"}
          style={{ marginLeft: valueLabelWidth }}
        >
          {model.dateTicks.map((date) => (
            <Text
              key={date}
              variant="axisLabel"
              color="onSurfaceVariant"
              maxFontSizeMultiplier={MAX_CHART_FONT_SCALE}
            >
              {formatDate(date, dateFormat)}
            </Text>
          ))}
        </Row>
      </View>
    </GestureDetector>
  );
}
