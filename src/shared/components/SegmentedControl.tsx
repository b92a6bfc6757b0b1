import type { ReactElement } from "react";
import { View } from "react-native";
import { useIsLargeText } from "../hooks/useIsLargeText";
import { radius, size, spacing } from "../theme/tokens";
import { createThemedStyles } from "../theme/useTheme";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

export interface Option<Value> {
  value: Value;
  label: string;
}

interface SegmentedControlProps<Value> {
  accessibilityLabel: string;
  options: readonly Option<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
  isDisabled?: boolean;
}

/** Segments share the free space beyond their labels, and wrap when large text no longer fits on one line. */
export function SegmentedControl<Value>({
  accessibilityLabel,
  options,
  value,
  onChange,
  isDisabled,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const hasEqualSegments = options.length <= 2 && !isLargeText;
  return (
    <View role="radiogroup" aria-label={accessibilityLabel} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            disabled={isDisabled}
            hitSlop={{ top: spacing.xs, bottom: spacing.xs }}
            onPress={() => onChange(option.value)}
            style={[styles.segment, hasEqualSegments && styles.equalSegment, isSelected && styles.selected]}
          >
            <Text variant="label" color={isSelected ? "onPrimary" : "onSurfaceVariant"} isCentered>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: {
    flexDirection: "row",
    flexWrap: "wrap",
    padding: spacing.xs,
    borderRadius: radius.control,
    backgroundColor: colors.surfaceVariant,
  },
  segment: {
    flexGrow: 1,
    minWidth: size.touchTarget,
    minHeight: size.tile,
    justifyContent: "center",
    paddingHorizontal: spacing.xs,
    borderRadius: radius.tag,
  },
  equalSegment: { flexBasis: 0 },
  selected: { backgroundColor: colors.primary },
}));
