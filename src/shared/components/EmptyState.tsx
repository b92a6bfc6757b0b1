import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { spacing } from "../theme/tokens";
import { Button } from "./Button";
import type { IconName } from "./Icon";
import { IconTile } from "./IconTile";
import { Column } from "./Stack";
import { Text } from "./Text";

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  action?: { label: string; onPress: () => void; icon?: IconName };
}

export function EmptyState({ icon, title, message, action }: EmptyStateProps): ReactElement {
  return (
    <Column gap="lg" align="center" style={styles.container}>
      <IconTile icon={icon} isLarge />
      <Column gap="xs">
        <Text role="heading" variant="screenTitle" isCentered>
          {title}
        </Text>
        {message ? (
          <Text color="onSurfaceVariant" isCentered>
            {message}
          </Text>
        ) : null}
      </Column>
      {action && <Button isCompact {...action} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: spacing.xl, paddingVertical: spacing.xxl },
});
