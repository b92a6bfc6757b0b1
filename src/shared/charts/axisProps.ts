import { PixelRatio } from "react-native";
import type { BarChartPropsType, LineChartPropsType } from "react-native-gifted-charts";
import type { Colors } from "../theme/colors";
import { spacing, typography } from "../theme/tokens";

/** A plot keeps its size with large text, so its labels grow no further than this. */
export const MAX_CHART_FONT_SCALE = 1.2;

export function getChartFontScale(): number {
  return Math.min(PixelRatio.getFontScale(), MAX_CHART_FONT_SCALE);
}

interface AxisLayout {
  width: number;
  height: number;
  /** From the bottom of the axis to its top. */
  valueLabels: string[];
  valueLabelWidth: number;
}

/** The size, rules and value labels that line and bar charts have in common. */
export function getAxisProps(
  { width, height, valueLabels, valueLabelWidth }: AxisLayout,
  colors: Colors,
): BarChartPropsType & LineChartPropsType {
  return {
    width,
    height,
    noOfSections: valueLabels.length - 1,
    disableScroll: true,
    rulesType: "solid",
    rulesColor: colors.outlineVariant,
    rulesLength: width,
    xAxisLength: width,
    xAxisColor: colors.outlineVariant,
    xAxisLabelsHeight: 0,
    yAxisExtraHeight: spacing.md,
    yAxisThickness: 0,
    yAxisLabelTexts: valueLabels,
    yAxisLabelWidth: valueLabelWidth,
    yAxisLabelContainerStyle: { justifyContent: "flex-start" },
    // The library has no `maxFontSizeMultiplier`, so the size is scaled here.
    allowFontScaling: false,
    yAxisTextStyle: {
      fontSize: typography.axisLabel.fontSize * getChartFontScale(),
      color: colors.onSurfaceVariant,
    },
  };
}
