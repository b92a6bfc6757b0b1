import { type ReactElement, useState } from "react";
import { StyleSheet } from "react-native";
import { size, spacing } from "../theme/tokens";
import { RowGroup } from "./Card";
import { Chip } from "./Chip";
import { Icon } from "./Icon";
import type { Option } from "./SegmentedControl";
import { SheetModal } from "./SheetModal";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

interface SelectChipProps<Value> {
  /** The sheet's title. */
  title: string;
  /** The chip's label while `value` is undefined. Defaults to `title`. */
  placeholder?: string;
  /** Include an option with the value undefined to let the user clear the filter. */
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A filter chip that opens its options in a sheet. */
export function SelectChip<Value>({
  title,
  placeholder = title,
  options,
  value,
  onChange,
}: SelectChipProps<Value>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const selectedLabel =
    value === undefined ? undefined : options.find((option) => option.value === value)?.label;

  function handleSelect(selectedValue: Value): void {
    setIsOpen(false);
    onChange(selectedValue);
  }

  return (
    <>
      <Chip
        label={selectedLabel ?? placeholder}
        accessibilityLabel={selectedLabel ? `${title}: ${selectedLabel}` : title}
        isSelected={selectedLabel !== undefined}
        trailingIcon="chevron-down"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <SheetModal title={title} onClose={() => setIsOpen(false)}>
          <RowGroup>
            {options.map((option) => (
              <Touchable
                key={option.label}
                role="radio"
                aria-label={option.label}
                aria-checked={option.value === value}
                onPress={() => handleSelect(option.value)}
                style={styles.option}
              >
                <Text variant={option.value === value ? "rowTitle" : "body"} style={styles.label}>
                  {option.label}
                </Text>
                {option.value === value && <Icon name="checkmark" />}
              </Touchable>
            ))}
          </RowGroup>
        </SheetModal>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  option: {
    minHeight: size.row,
    flexDirection: "row",
    alignItems: "center",
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  label: { flex: 1 },
});
