import type { ReactElement } from "react";
import { radius, spacing } from "../theme/tokens";
import { createThemedStyles } from "../theme/useTheme";
import { Icon, type IconName } from "./Icon";
import { Row } from "./Stack";
import { Text } from "./Text";

interface TagProps {
  label: string;
  icon?: IconName;
  isAccent?: boolean;
}

export function Tag({ label, icon, isAccent }: TagProps): ReactElement {
  const styles = useStyles();
  const color = isAccent ? "accent" : "onSurfaceVariant";
  return (
    <Row gap="xs" style={[styles.tag, isAccent && styles.accent]}>
      {icon && <Icon name={icon} size={12} color={color} />}
      <Text variant="tag" color={color} style={styles.label}>
        {label}
      </Text>
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tag: {
    maxWidth: "100%",
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xxs,
    borderRadius: radius.tag,
    backgroundColor: colors.surfaceVariant,
  },
  accent: { backgroundColor: colors.accentContainer },
  label: { flexShrink: 1 },
}));
