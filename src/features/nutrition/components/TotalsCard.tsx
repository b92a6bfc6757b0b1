import { useRouter } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useProfile } from "@/services/api/account";
import { Button } from "@/shared/components/Button";
import { Card } from "@/shared/components/Card";
import { Figure } from "@/shared/components/Figure";
import { ProgressBar } from "@/shared/components/ProgressBar";
import { Column, Row } from "@/shared/components/Stack";
import { Text } from "@/shared/components/Text";
import { MACRO_COLORS } from "@/shared/food/macroColors";
import { useIsNarrowScreen } from "@/shared/hooks/useIsNarrowScreen";
import { spacing } from "@/shared/theme/tokens";
import { GRAM_MACRO_NAMES, type Macros } from "@/utils/macros";
import { formatNumber } from "@/utils/numbers";
import {
  computeProgress,
  describeTotal,
  formatTargetUnit,
  getTargets,
  hasAnyTarget,
  type MacroTotal,
} from "../helpers/targets";

const MACRO_BAR_HEIGHT = 6;

function KcalTotal(total: MacroTotal): ReactElement {
  const isNarrow = useIsNarrowScreen();
  const progress = computeProgress(total);
  return (
    <Column accessible role="summary" aria-label={describeTotal(total)} gap="xs">
      <Row isWrapping align="baseline" justify="space-between" style={styles.wrappingRow}>
        <Figure
          variant={isNarrow ? "scoreMedium" : "scoreLarge"}
          value={formatNumber(total.value, 1)}
          unit={formatTargetUnit(total)}
        />
        {progress && (
          <Text
            variant={progress.isOver ? "captionStrong" : "caption"}
            color={progress.isOver ? "danger" : "onSurfaceVariant"}
          >
            {progress.remainderText}
          </Text>
        )}
      </Row>
      {progress && (
        <ProgressBar fraction={progress.fraction} trackColor={progress.isOver ? "danger" : undefined} />
      )}
    </Column>
  );
}

function GramTotal(total: MacroTotal): ReactElement {
  const { t } = useTranslation();
  const isNarrow = useIsNarrowScreen();
  const { name, target } = total;
  // All targets wrap together, so that the three columns stay aligned.
  const isStacked = target !== null && isNarrow;
  const progress = computeProgress(total);
  return (
    <Column accessible role="summary" aria-label={describeTotal(total)} isFlexible gap="xxs">
      <Text variant="captionStrong" color={MACRO_COLORS[name]}>
        {t(`nutrition.macros.${name}`)}
      </Text>
      <Row isWrapping align="baseline" style={[styles.macroValue, isStacked && styles.stackedValue]}>
        <Text variant={progress ? "scoreSmall" : "score"}>{formatNumber(total.value, 1)}</Text>
        <Text variant="caption" color="onSurfaceVariant">
          {formatTargetUnit(total)}
        </Text>
      </Row>
      {progress && (
        <>
          <ProgressBar
            fraction={progress.isOver ? 1 : progress.fraction}
            color={MACRO_COLORS[name]}
            height={MACRO_BAR_HEIGHT}
          />
          <Text
            variant={progress.isOver ? "captionStrong" : "caption"}
            color={progress.isOver ? "onSurface" : "onSurfaceVariant"}
            style={styles.remainder}
          >
            {progress.remainderText}
          </Text>
        </>
      )}
    </Column>
  );
}

/** Calories and macros against the user's daily targets. */
export function TotalsCard({
  totals,
  isAverage = false,
}: {
  totals: Macros;
  isAverage?: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const targets = getTargets(useProfile());
  return (
    <Card style={styles.card}>
      <KcalTotal name="kcal" value={totals.kcal} target={targets.kcal} isAverage={isAverage} />
      <Row gap="md" align="stretch">
        {GRAM_MACRO_NAMES.map((name) => (
          <GramTotal
            key={name}
            name={name}
            value={totals[name]}
            target={targets[name]}
            isAverage={isAverage}
          />
        ))}
      </Row>
      {!hasAnyTarget(targets) && (
        <Button
          isCompact
          variant="secondary"
          icon="flag-outline"
          label={t("nutrition.setTargets")}
          onPress={() => router.push("/settings/targets")}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg, paddingTop: spacing.sm },
  wrappingRow: { columnGap: spacing.sm },
  macroValue: { flexGrow: 1, columnGap: spacing.xs },
  stackedValue: { flexGrow: 0, flexDirection: "column" },
  remainder: { marginTop: spacing.xxs },
});
