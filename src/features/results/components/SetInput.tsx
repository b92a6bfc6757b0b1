import type { ReactElement } from "react";
import { useController } from "react-hook-form";
import { StyleSheet, View } from "react-native";
import { Input } from "@/shared/components/Input";
import type { SetGroupValues } from "../helpers/setGroupFields";
import type { ResultFormControl } from "./ScoreInput";

/** The widths of the columns, relative to each other. */
export const SET_COLUMN_FLEX: Record<keyof SetGroupValues, number> = { setCount: 2, reps: 2, load: 3 };

interface SetInputProps {
  control: ResultFormControl;
  index: number;
  column: keyof SetGroupValues;
  label: string;
  placeholder?: string;
}

export function SetInput({ control, index, column, label, placeholder }: SetInputProps): ReactElement {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { invalid },
  } = useController({ control, name: `setGroups.${index}.${column}` });
  return (
    <View style={{ flex: SET_COLUMN_FLEX[column] }}>
      <Input
        ref={ref}
        aria-label={label}
        placeholder={placeholder}
        value={value}
        onChangeText={onChange}
        onBlur={onBlur}
        isInvalid={invalid}
        selectTextOnFocus
        inputMode={column === "load" ? "decimal" : "numeric"}
        maxFontSizeMultiplier={1.3}
        style={styles.input}
      />
    </View>
  );
}

const styles = StyleSheet.create({ input: { textAlign: "center" } });
