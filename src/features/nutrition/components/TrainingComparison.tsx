import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import type { DailyTotals } from "@/services/api/generated";
import { RowGroup } from "@/shared/components/Card";
import { Figure } from "@/shared/components/Figure";
import { Column, Row } from "@/shared/components/Stack";
import { Text } from "@/shared/components/Text";
import { MACRO_COLORS } from "@/shared/food/macroColors";
import { useIsLargeText } from "@/shared/hooks/useIsLargeText";
import { spacing } from "@/shared/theme/tokens";
import { MACRO_NAMES, type MacroName, type Macros } from "@/utils/macros";
import { formatNumber } from "@/utils/numbers";
import { computeAverages, formatMacroValue } from "../helpers/trends";

const DAY_KINDS = ["training", "rest"] as const;

/** The averages of the training days among `days`, beside those of the rest days. */
export function TrainingComparison({ days }: { days: DailyTotals[] }): ReactElement {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const daysByKind = {
    training: days.filter((day) => day.isTrainingDay),
    rest: days.filter((day) => !day.isTrainingDay),
  };
  const averages = { training: computeAverages(daysByKind.training), rest: computeAverages(daysByKind.rest) };

  function describeAverage(name: MacroName, macros: Macros | null): string {
    return macros ? formatMacroValue(name, macros[name]) : t("nutrition.trends.spokenNoValue");
  }

  return (
    <RowGroup>
      <Row style={styles.row}>
        {!isLargeText && <Column isFlexible />}
        {DAY_KINDS.map((kind) => (
          <Column key={kind} accessible isFlexible align="flex-end">
            <Text variant="label">{t(`nutrition.trends.${kind}`)}</Text>
            <Text variant="caption" color="onSurfaceVariant">
              {t("nutrition.trends.days", { count: daysByKind[kind].length })}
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
          isWrapping
          style={styles.row}
        >
          <Column isFlexible={!isLargeText} style={isLargeText && styles.fullWidth}>
            <Text variant="label" color={MACRO_COLORS[name]}>
              {t(`nutrition.macros.${name}`)}
            </Text>
          </Column>
          {DAY_KINDS.map((kind) => {
            const value = averages[kind]?.[name];
            return (
              <Column
                key={kind}
                isFlexible={!isLargeText}
                align="flex-end"
                style={isLargeText && styles.halfWidth}
              >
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

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  fullWidth: { width: "100%" },
  halfWidth: { width: "50%" },
});
