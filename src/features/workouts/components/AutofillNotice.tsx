import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Icon } from "@/shared/components/Icon";
import { Row } from "@/shared/components/Stack";
import { Text } from "@/shared/components/Text";
import type { ResolvedDraft } from "../helpers/workoutDraft";

/** Says which fields the description has filled in. */
export function AutofillNotice({ values, filledFieldNames }: ResolvedDraft): ReactNode {
  const { t } = useTranslation();
  const labels = filledFieldNames.map((name) =>
    t(`editor.filledField.${name}`, { count: values.movements.length }),
  );
  const last = labels.pop();
  if (last === undefined) {
    return null;
  }
  const list = labels.length > 0 ? t("editor.list", { others: labels.join(", "), last }) : last;
  return (
    <Row role="status" aria-live="polite" gap="xs" align="flex-start">
      <Icon name="checkmark-circle" size={16} color="success" />
      <Text variant="caption" color="success" style={styles.text}>
        {t("editor.filled", { list: list.charAt(0).toUpperCase() + list.slice(1) })}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({ text: { flex: 1 } });
