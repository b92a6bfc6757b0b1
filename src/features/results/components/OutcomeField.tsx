import type { ReactElement } from "react";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { FieldError } from "@/shared/components/Field";
import { Icon } from "@/shared/components/Icon";
import { Column, Row } from "@/shared/components/Stack";
import { Text } from "@/shared/components/Text";
import { Touchable } from "@/shared/components/Touchable";
import { radius, spacing } from "@/shared/theme/tokens";
import { createThemedStyles } from "@/shared/theme/useTheme";
import type { ResultFormControl } from "./ScoreInput";

const OUTCOMES = [
  { passed: true, icon: "checkmark-circle-outline", labelKey: "training.passed" },
  { passed: false, icon: "close-circle-outline", labelKey: "training.failed" },
] as const;

export function OutcomeField({ control }: { control: ResultFormControl }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { field, fieldState } = useController({ control, name: "passed" });
  return (
    <Column gap="xs" style={styles.container}>
      <Row role="radiogroup" aria-label={t("results.outcome")} gap="sm" align="stretch">
        {OUTCOMES.map(({ passed, icon, labelKey }) => {
          const isSelected = field.value === passed;
          const color = isSelected ? "onPrimary" : "onSurface";
          return (
            <Touchable
              key={labelKey}
              role="radio"
              aria-label={t(labelKey)}
              aria-checked={isSelected}
              onPress={() => field.onChange(passed)}
              style={[styles.option, isSelected && styles.selected]}
            >
              <Icon name={icon} size={30} color={color} />
              <Text variant="score" color={color}>
                {t(labelKey)}
              </Text>
            </Touchable>
          );
        })}
      </Row>
      <FieldError message={fieldState.error?.message} isCentered />
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { paddingVertical: spacing.sm },
  option: {
    flex: 1,
    alignItems: "center",
    paddingVertical: spacing.lg,
    borderRadius: radius.control,
    backgroundColor: colors.surfaceVariant,
  },
  selected: { backgroundColor: colors.primary },
}));
