import type { ReactElement } from "react";
import { LineChart, type lineDataItem } from "react-native-gifted-charts";
import { spacing } from "../theme/tokens";
import { useTheme } from "../theme/useTheme";
import { getAxisProps } from "./axisProps";
import type { PlottedPoint } from "./timeSeriesModel";

/** Space to the left and right of the line, so that its first and last dots are not clipped. */
export const PLOT_INSET = spacing.sm;

const MAX_POINT_COUNT_WITH_DOTS = 20;
const DOT_RADIUS = 3;
const LARGE_DOT_RADIUS = 5;
const MAX_VALUE = 100;

interface TimeSeriesPlotProps {
  points: PlottedPoint[];
  selectedPoint: PlottedPoint | undefined;
  /** From the bottom of the axis to its top. */
  valueLabels: string[];
  valueLabelWidth: number;
  /** The distance from the first date to the last. */
  width: number;
  height: number;
}

/** Draws a model's line, dots, rules and value labels. */
export function TimeSeriesPlot({
  points,
  selectedPoint,
  valueLabels,
  valueLabelWidth,
  width,
  height,
}: TimeSeriesPlotProps): ReactElement {
  const { colors } = useTheme();
  const firstX = points[0]?.x ?? 0;
  const lastX = points.at(-1)?.x ?? 0;
  const data = points.map((point, index): lineDataItem => {
    const isEmphasized = point.isHighlighted || point === selectedPoint;
    return {
      value: point.y * MAX_VALUE,
      spacing: ((points[index + 1]?.x ?? 1) - point.x) * width,
      hideDataPoint: !isEmphasized && points.length > MAX_POINT_COUNT_WITH_DOTS,
      dataPointRadius: isEmphasized ? LARGE_DOT_RADIUS : DOT_RADIUS,
      dataPointColor: point.isHighlighted ? colors.accent : colors.onSurface,
    };
  });
  return (
    <LineChart
      {...getAxisProps({ width: width + PLOT_INSET * 2, height, valueLabels, valueLabelWidth }, colors)}
      data={data}
      maxValue={MAX_VALUE}
      initialSpacing={PLOT_INSET + firstX * width}
      endSpacing={PLOT_INSET}
      // The library closes the area at this spacing times the number of gaps, so it has to be their mean.
      spacing={((lastX - firstX) * width) / Math.max(points.length - 1, 1)}
      areaChart
      color={colors.onSurface}
      thickness={2}
      startFillColor={colors.onSurface}
      endFillColor={colors.onSurface}
      startOpacity={0.08}
      endOpacity={0.02}
      dataPointsRadius={LARGE_DOT_RADIUS}
    />
  );
}
