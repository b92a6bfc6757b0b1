import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { IconButton } from "@/shared/components/IconButton";
import { Row } from "@/shared/components/Stack";
import { Text } from "@/shared/components/Text";
import { spacing } from "@/shared/theme/tokens";
import { formatDuration } from "@/utils/duration";
import { type SettingName, stepSetting } from "../helpers/timerSettings";

interface SettingStepperProps {
  name: SettingName;
  value: number;
  onChange: (value: number) => void;
}

export function SettingStepper({ name, value, onChange }: SettingStepperProps): ReactElement {
  const { t } = useTranslation();
  const label = t(`timer.setting.${name}`);
  const valueText = name.endsWith("Count") ? String(value) : formatDuration(value);
  return (
    <Row gap="xs" style={styles.row}>
      <Text variant="rowTitle" style={styles.label}>
        {label}
      </Text>
      <IconButton
        isFilled
        icon="remove"
        label={t("timer.decrease", { label })}
        onPress={() => onChange(stepSetting(name, value, -1))}
      />
      <Text
        aria-live="polite"
        variant="scoreMedium"
        color={value === 0 ? "onSurfaceVariant" : "onSurface"}
        isCentered
        style={styles.value}
      >
        {value === 0 ? t("timer.noCap") : valueText}
      </Text>
      <IconButton
        isFilled
        icon="add"
        label={t("timer.increase", { label })}
        onPress={() => onChange(stepSetting(name, value, 1))}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingLeft: spacing.lg, padding: spacing.md },
  label: { flex: 1 },
  value: { minWidth: 84 },
});
