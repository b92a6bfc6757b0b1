import type { ReactElement } from "react";
import { radius, size, spacing } from "../theme/tokens";
import { createThemedStyles } from "../theme/useTheme";
import { Icon, type IconName } from "./Icon";
import { Touchable } from "./Touchable";

/** The bottom padding that lets a list's last row scroll clear of the button. */
export const FLOATING_BUTTON_CLEARANCE = size.row + spacing.xxl;

interface FloatingButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
}

export function FloatingButton({ icon, label, onPress }: FloatingButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.button}>
      <Icon name={icon} size={28} color="onPrimary" />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    position: "absolute",
    right: spacing.lg,
    bottom: spacing.lg,
    width: size.row,
    height: size.row,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.card,
    backgroundColor: colors.primary,
    boxShadow: "0 4px 12px rgba(0, 0, 0, 0.25)",
  },
}));
