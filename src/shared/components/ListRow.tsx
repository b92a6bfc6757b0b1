import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { size, spacing } from "../theme/tokens";
import { Icon } from "./Icon";
import { Column, Row } from "./Stack";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

interface ListRowProps {
  title: string;
  subtitle?: ReactNode;
  leading?: ReactNode;
  /** Part of the row's touch area. A pressable row without it or `action` shows a chevron. */
  trailing?: ReactNode;
  /** A control of its own, beside the row's touch area. */
  action?: ReactNode;
  onPress?: () => void;
  isDestructive?: boolean;
  /** For a row that shows and hides the content below it. */
  isExpanded?: boolean;
}

export function ListRow({
  title,
  subtitle,
  leading,
  trailing,
  action,
  onPress,
  isDestructive,
  isExpanded,
}: ListRowProps): ReactElement {
  const hasChevron = onPress !== undefined && trailing === undefined && action === undefined;
  const content = (
    <>
      {leading}
      <Column isFlexible gap="xxs">
        <Text variant="rowTitle" color={isDestructive ? "danger" : "onSurface"} numberOfLines={2}>
          {title}
        </Text>
        {typeof subtitle === "string" ? subtitle !== "" && <RowSubtitle text={subtitle} /> : subtitle}
      </Column>
      {hasChevron ? <Icon name="chevron-forward" size={18} color="onSurfaceVariant" /> : trailing}
    </>
  );
  return (
    <Row>
      {onPress ? (
        <Touchable aria-expanded={isExpanded} onPress={onPress} style={styles.content}>
          {content}
        </Touchable>
      ) : (
        <View accessible style={styles.content}>
          {content}
        </View>
      )}
      {action ? <View style={styles.action}>{action}</View> : null}
    </Row>
  );
}

function RowSubtitle({ text }: { text: string }): ReactElement {
  return (
    <Text variant="caption" color="onSurfaceVariant" numberOfLines={2}>
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({
  content: {
    flex: 1,
    minHeight: size.row,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  action: { marginLeft: -spacing.xs, marginRight: spacing.md },
});
