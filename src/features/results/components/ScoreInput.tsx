import type { ReactElement } from "react";
import { type Control, useController } from "react-hook-form";
import { StyleSheet } from "react-native";
import { FieldError } from "@/shared/components/Field";
import { BareInput } from "@/shared/components/Input";
import { Column } from "@/shared/components/Stack";
import { Text } from "@/shared/components/Text";
import { typography } from "@/shared/theme/tokens";
import { useTheme } from "@/shared/theme/useTheme";
import { formatDurationInput } from "@/utils/duration";
import type { ResultFields, ResultFormValues } from "../helpers/resultForm";

interface ScoreInputProps {
  control: Control<ResultFormValues, unknown, ResultFields>;
  name: "timeS" | "rounds" | "reps" | "loadKg";
  label: string;
  autoFocus?: boolean;
}

/** The large number at the top of Result Entry. */
export function ScoreInput({ control, name, label, autoFocus }: ScoreInputProps): ReactElement {
  const { colors } = useTheme();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  return (
    <Column isFlexible>
      <Text variant="caption" color="onSurfaceVariant" isCentered>
        {label}
      </Text>
      <BareInput
        ref={ref}
        aria-label={label}
        value={value}
        onChangeText={(text) => onChange(name === "timeS" ? formatDurationInput(text, value) : text)}
        onBlur={onBlur}
        autoFocus={autoFocus}
        inputMode={name === "loadKg" ? "decimal" : "numeric"}
        placeholder={name === "timeS" ? "0:00" : "0"}
        placeholderTextColor={colors.outline}
        allowFontScaling={false}
        style={styles.input}
      />
      <FieldError message={error?.message} isCentered />
    </Column>
  );
}

const styles = StyleSheet.create({
  input: { ...typography.scoreHero, width: "100%", textAlign: "center" },
});
