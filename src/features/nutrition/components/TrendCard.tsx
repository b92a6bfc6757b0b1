import { type ReactElement, type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useProfile } from "@/services/api/account";
import type { DailyTotals } from "@/services/api/generated";
import { Card } from "@/shared/components/Card";
import { Figure } from "@/shared/components/Figure";
import { SegmentedControl } from "@/shared/components/SegmentedControl";
import { Column, Row } from "@/shared/components/Stack";
import { Text } from "@/shared/components/Text";
import { MACRO_COLORS } from "@/shared/food/macroColors";
import { useToday } from "@/shared/hooks/useToday";
import { spacing } from "@/shared/theme/tokens";
import { useTheme } from "@/shared/theme/useTheme";
import { formatDate } from "@/utils/dates";
import { MACRO_NAMES, type MacroName } from "@/utils/macros";
import { formatNumber } from "@/utils/numbers";
import { getTargets } from "../helpers/targets";
import { describeTrend, formatMacroValue, getLoggedDays, type Trend } from "../helpers/trends";
import { TrendPlot } from "./TrendPlot";

/** Alpha channels that are appended to a hex color. */
const REST_DAY_ALPHA = "73";
const UNSELECTED_DAY_ALPHA = "33";

function LegendItem({ label, children }: { label: string; children: ReactNode }): ReactElement {
  return (
    <Row gap="xs">
      {children}
      <Text variant="caption" color="onSurfaceVariant">
        {label}
      </Text>
    </Row>
  );
}

/** The daily values of one macro. A tap on a day shows its value in place of the average. */
export function TrendCard({ trend }: { trend: Trend }): ReactElement {
  const { days, averagedDays, averages } = trend;
  const { t } = useTranslation();
  const { colors } = useTheme();
  const today = useToday();
  const [macroName, setMacroName] = useState<MacroName>("kcal");
  const [selectedDate, setSelectedDate] = useState<string>();
  const target = getTargets(useProfile())[macroName];
  const selectedDay = days.find((day) => day.date === selectedDate);
  const color = colors[MACRO_COLORS[macroName]];

  function getBarColor(day: DailyTotals): string {
    if (selectedDay) {
      return day === selectedDay ? color : color + UNSELECTED_DAY_ALPHA;
    }
    return day.isTrainingDay ? color : color + REST_DAY_ALPHA;
  }

  function getFigureLabel(): string {
    if ((selectedDay ?? averagedDays[0])?.date === today) {
      return t("nutrition.trends.todaySoFar");
    }
    return selectedDay ? formatDate(selectedDay.date, "weekdayMonthDay") : t("nutrition.trends.dailyAverage");
  }

  function describeSelection(): string {
    if (!selectedDay) {
      return t("nutrition.trends.loggedDays", { count: getLoggedDays(days).length, total: days.length });
    }
    if (selectedDay.entryCount === 0) {
      return t("nutrition.trends.notLogged");
    }
    return t(selectedDay.isTrainingDay ? "nutrition.trends.trainingDay" : "nutrition.trends.restDay");
  }

  return (
    <Card>
      <SegmentedControl
        accessibilityLabel={t("nutrition.trends.metric")}
        options={MACRO_NAMES.map((name) => ({ value: name, label: t(`nutrition.macros.${name}`) }))}
        value={macroName}
        onChange={setMacroName}
      />
      <Column>
        <Row isWrapping justify="space-between">
          <Text variant="captionStrong" color="onSurfaceVariant">
            {getFigureLabel()}
          </Text>
          <Text variant="caption" color="onSurfaceVariant">
            {describeSelection()}
          </Text>
        </Row>
        <Figure
          variant="scoreMedium"
          value={formatNumber((selectedDay ?? averages)[macroName], 1)}
          unit={t(`nutrition.macroUnits.${macroName}`)}
        />
      </Column>
      <View accessible role="img" aria-label={describeTrend(trend, macroName, target)}>
        <TrendPlot
          days={days}
          macroName={macroName}
          target={target}
          getBarColor={getBarColor}
          onSelect={(date) => setSelectedDate(date === selectedDate ? undefined : date)}
        />
      </View>
      <Row aria-hidden isWrapping style={styles.legend}>
        <LegendItem label={t("nutrition.trends.training")}>
          <View style={[styles.swatch, { backgroundColor: color }]} />
        </LegendItem>
        <LegendItem label={t("nutrition.trends.rest")}>
          <View style={[styles.swatch, { backgroundColor: color + REST_DAY_ALPHA }]} />
        </LegendItem>
        {target !== null && (
          <LegendItem label={t("nutrition.trends.target", { value: formatMacroValue(macroName, target) })}>
            <View style={[styles.targetLine, { backgroundColor: colors.accent }]} />
          </LegendItem>
        )}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  legend: { columnGap: spacing.lg },
  swatch: { width: spacing.md, height: spacing.md, borderRadius: spacing.xxs },
  targetLine: { width: spacing.md, height: spacing.xxs },
});
