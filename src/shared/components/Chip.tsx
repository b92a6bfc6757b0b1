import type { ReactElement } from "react";
import { View } from "react-native";
import { radius, size, spacing } from "../theme/tokens";
import { createThemedStyles } from "../theme/useTheme";
import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

interface ChipProps {
  label: string;
  onPress: () => void;
  /** Leave it undefined for a chip that is an action and has no state. */
  isSelected?: boolean;
  icon?: IconName;
  trailingIcon?: IconName;
  accessibilityLabel?: string;
}

export function Chip({
  label,
  onPress,
  isSelected,
  icon,
  trailingIcon,
  accessibilityLabel = label,
}: ChipProps): ReactElement {
  const styles = useStyles();
  const color = isSelected ? "onPrimary" : "onSurface";
  const isToggle = isSelected !== undefined && trailingIcon === undefined;
  return (
    <Touchable
      role={isToggle ? "checkbox" : "button"}
      aria-checked={isToggle ? isSelected : undefined}
      aria-label={accessibilityLabel}
      onPress={onPress}
      style={styles.touchTarget}
    >
      <View style={[styles.chip, isSelected && styles.selected]}>
        {icon && <Icon name={icon} size={16} color={color} />}
        <Text variant="label" color={color} numberOfLines={1} style={styles.label}>
          {label}
        </Text>
        {trailingIcon && <Icon name={trailingIcon} size={14} color={color} />}
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  touchTarget: { maxWidth: "100%", minHeight: size.touchTarget, justifyContent: "center" },
  chip: {
    minWidth: size.touchTarget,
    minHeight: 36,
    justifyContent: "center",
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderColor: colors.outlineVariant,
    borderRadius: radius.full,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
  label: { flexShrink: 1, fontWeight: "500" },
}));
