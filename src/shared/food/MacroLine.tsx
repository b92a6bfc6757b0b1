import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { GRAM_MACRO_NAMES, type Macros } from "@/utils/macros";
import { formatNumber } from "@/utils/numbers";
import { Row } from "../components/Stack";
import { Text } from "../components/Text";
import { spacing } from "../theme/tokens";
import { MACRO_COLORS } from "./macroColors";

/** The second line of a food's row: "50 g  P 8.4  C 33.2  F 3.5". */
export function MacroLine({ detail, macros }: { detail?: string; macros: Macros }): ReactElement {
  const { t } = useTranslation();
  return (
    <Row isWrapping style={styles.line}>
      {detail ? (
        <Text variant="caption" color="onSurfaceVariant" numberOfLines={2} style={styles.detail}>
          {detail}
        </Text>
      ) : null}
      <Row isWrapping style={[styles.line, styles.detail]}>
        {GRAM_MACRO_NAMES.map((name) => (
          <Text
            key={name}
            variant="caption"
            color="onSurfaceVariant"
            aria-label={`${t(`nutrition.macros.${name}`)} ${t("nutrition.grams", { value: formatNumber(macros[name], 1) })}`}
          >
            <Text variant="captionStrong" color={MACRO_COLORS[name]}>
              {t(`nutrition.macroInitials.${name}`)}
            </Text>
            {` ${formatNumber(macros[name], 1)}`}
          </Text>
        ))}
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  line: { columnGap: spacing.sm },
  detail: { flexShrink: 1 },
});
