import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Figure } from "@/shared/components/Figure";
import { Column, Row } from "@/shared/components/Stack";
import { Text } from "@/shared/components/Text";
import { MACRO_COLORS } from "@/shared/food/macroColors";
import { useIsLargeText } from "@/shared/hooks/useIsLargeText";
import { radius, spacing } from "@/shared/theme/tokens";
import { createThemedStyles } from "@/shared/theme/useTheme";
import { GRAM_MACRO_NAMES, MACRO_NAMES, type MacroName, type Macros } from "@/utils/macros";
import { formatNumber } from "@/utils/numbers";

/** The values of a portion, or dashes while its amount is invalid. */
export function MacroPreview({ macros }: { macros: Macros | undefined }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const isLargeText = useIsLargeText();

  function formatValue(name: MacroName): string {
    return macros ? formatNumber(macros[name], 1) : t("nutrition.noValue");
  }

  const spokenValues = MACRO_NAMES.map((name) =>
    t("nutrition.spokenTotal", {
      name: t(`nutrition.macros.${name}`),
      value: formatValue(name),
      unit: t(`nutrition.macroUnits.${name}`),
    }),
  );
  return (
    <Row
      accessible
      role="summary"
      aria-label={spokenValues.join(", ")}
      isWrapping
      justify="space-between"
      style={styles.preview}
    >
      <Figure variant="scoreMedium" value={formatValue("kcal")} unit={t("nutrition.macroUnits.kcal")} />
      <Row gap="lg">
        {GRAM_MACRO_NAMES.map((name) => (
          <Column key={name} align={isLargeText ? "flex-start" : "flex-end"}>
            <Text variant="scoreSmall" color={MACRO_COLORS[name]}>
              {formatValue(name)}
            </Text>
            <Text variant="caption" color="onSurfaceVariant">
              {t(`nutrition.macros.${name}`)}
            </Text>
          </Column>
        ))}
      </Row>
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  preview: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radius.control,
    backgroundColor: colors.background,
  },
}));
