import type { ReactElement } from "react";
import { useEffect } from "react";
import { AccessibilityInfo } from "react-native";
import Animated, { FadeInDown } from "react-native-reanimated";
import { radius, size, spacing } from "../theme/tokens";
import { createThemedStyles } from "../theme/useTheme";
import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

export interface ToastProps {
  message: string;
  icon?: IconName;
  action?: { label: string; onPress: () => void };
}

export function Toast({ message, icon, action }: ToastProps): ReactElement {
  const styles = useStyles();
  useEffect(() => AccessibilityInfo.announceForAccessibility(message), [message]);
  return (
    <Animated.View role="status" entering={FadeInDown} style={[styles.toast, !action && styles.passive]}>
      {icon && <Icon name={icon} color="onPrimary" />}
      <Text variant="label" color="onPrimary" style={styles.message}>
        {message}
      </Text>
      {action && (
        <Touchable onPress={action.onPress} style={styles.action}>
          <Text variant="label" color="onPrimary" style={styles.actionLabel}>
            {action.label}
          </Text>
        </Touchable>
      )}
    </Animated.View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  toast: {
    minHeight: size.control,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.control,
    backgroundColor: colors.primary,
  },
  passive: { pointerEvents: "none" },
  message: { flex: 1, paddingVertical: spacing.md },
  action: {
    minWidth: size.touchTarget,
    minHeight: size.touchTarget,
    alignItems: "flex-end",
    justifyContent: "center",
  },
  actionLabel: { textDecorationLine: "underline" },
}));
