import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import type { DailyTotals } from "@/services/api/generated";
import { RowGroup } from "@/shared/components/Card";
import { Figure } from "@/shared/components/Figure";
import { Column, Row } from "@/shared/components/Stack";
import { Text } from "@/shared/components/Text";
import { MACRO_COLORS } from "@/shared/food/macroColors";
import { spacing } from "@/shared/theme/tokens";
import { MACRO_NAMES, type MacroName } from "@/utils/macros";
import { formatNumber } from "@/utils/numbers";
import { type Averages, computeAverages, formatMacroValue } from "../helpers/trends";

const DAY_KINDS = ["training", "rest"] as const;

/** The averages of training days beside those of rest days. */
export function TrainingComparison({ days }: { days: DailyTotals[] }): ReactElement {
  const { t } = useTranslation();
  const averages = {
    training: computeAverages(days.filter((day) => day.isTrainingDay)),
    rest: computeAverages(days.filter((day) => !day.isTrainingDay)),
  };

  function describeAverage(name: MacroName, { macros }: Averages): string {
    return macros ? formatMacroValue(name, macros[name]) : t("nutrition.trends.spokenNoValue");
  }

  return (
    <RowGroup>
      <Row style={styles.row}>
        <Column isFlexible />
        {DAY_KINDS.map((kind) => (
          <Column key={kind} accessible isFlexible align="flex-end">
            <Text variant="label">{t(`nutrition.trends.${kind}`)}</Text>
            <Text variant="caption" color="onSurfaceVariant">
              {t("nutrition.trends.days", { count: averages[kind].loggedDayCount })}
            </Text>
          </Column>
        ))}
      </Row>
      {MACRO_NAMES.map((name) => (
        <Row
          key={name}
          accessible
          role="summary"
          aria-label={t("nutrition.trends.spokenComparison", {
            name: t(`nutrition.macros.${name}`),
            training: describeAverage(name, averages.training),
            rest: describeAverage(name, averages.rest),
          })}
          style={styles.row}
        >
          <Column isFlexible>
            <Text variant="label" color={MACRO_COLORS[name]}>
              {t(`nutrition.macros.${name}`)}
            </Text>
          </Column>
          {DAY_KINDS.map((kind) => {
            const value = averages[kind].macros?.[name];
            return (
              <Column key={kind} isFlexible align="flex-end">
                <Figure
                  variant="scoreSmall"
                  value={value === undefined ? t("nutrition.noValue") : formatNumber(value)}
                  unit={value === undefined ? undefined : t(`nutrition.macroUnits.${name}`)}
                />
              </Column>
            );
          })}
        </Row>
      ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({ row: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md } });
