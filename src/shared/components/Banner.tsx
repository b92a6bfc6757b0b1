import type { ReactElement } from "react";
import { radius, size, spacing } from "../theme/tokens";
import { createThemedStyles } from "../theme/useTheme";
import { Icon, type IconName } from "./Icon";
import { Row } from "./Stack";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

interface BannerProps {
  message: string;
  icon?: IconName;
  color?: "danger" | "warning" | "onSurfaceVariant";
  action?: { label: string; onPress: () => void };
}

export function Banner({
  message,
  icon = "alert-circle-outline",
  color = "danger",
  action,
}: BannerProps): ReactElement {
  const styles = useStyles();
  return (
    <Row role={color === "danger" ? "alert" : "status"} gap="sm" style={styles.banner}>
      <Icon name={icon} size={18} color={color} />
      <Text variant="captionStrong" color={color} style={styles.message}>
        {message}
      </Text>
      {action && (
        <Touchable onPress={action.onPress} style={styles.action}>
          <Text variant="label">{action.label}</Text>
        </Touchable>
      )}
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  banner: {
    minHeight: size.touchTarget,
    paddingHorizontal: spacing.md,
    borderRadius: radius.control,
    backgroundColor: colors.surfaceVariant,
  },
  message: { flex: 1, paddingVertical: spacing.sm },
  action: {
    minWidth: size.touchTarget,
    minHeight: size.touchTarget,
    alignItems: "flex-end",
    justifyContent: "center",
  },
}));
