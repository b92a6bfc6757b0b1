import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { size, spacing } from "../theme/tokens";
import { Row } from "./Stack";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

export interface SectionHeaderProps {
  title: string;
  /** Quiet text on the right, such as a count. */
  detail?: string;
  action?: { label: string; onPress: () => void };
}

/** Includes the space above and below it, so it sits directly between two cards. */
export function SectionHeader({ title, detail, action }: SectionHeaderProps): ReactElement {
  return (
    <Row gap="md" align="stretch" style={styles.header}>
      <Text
        role="heading"
        variant="sectionHeading"
        color="onSurfaceVariant"
        style={[styles.text, styles.title]}
      >
        {title}
      </Text>
      {detail ? (
        <Text variant="caption" color="onSurfaceVariant" style={styles.text}>
          {detail}
        </Text>
      ) : null}
      {action && (
        <Touchable accessibilityHint={title} onPress={action.onPress} style={styles.action}>
          <Text variant="captionStrong" style={styles.text}>
            {action.label}
          </Text>
        </Touchable>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: size.touchTarget, paddingHorizontal: spacing.xs },
  text: { alignSelf: "flex-end", paddingTop: spacing.lg, paddingBottom: spacing.sm },
  title: { flex: 1 },
  action: { minWidth: size.touchTarget, justifyContent: "flex-end" },
});
