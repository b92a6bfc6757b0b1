import type { ReactElement } from "react";
import { type Control, type FieldPathByValue, type FieldValues, useController } from "react-hook-form";
import { Field } from "../components/Field";
import { Input, type InputProps } from "../components/Input";
import { Text } from "../components/Text";

/** Names one field of a form whose value has the type `Value`. */
export interface FormFieldProps<Values extends FieldValues, Output, Value> {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, Value>;
}

interface TextFieldProps<Values extends FieldValues, Output>
  extends FormFieldProps<Values, Output, string>, InputProps {
  label: string;
  hint?: string;
  unit?: string;
}

export function TextField<Values extends FieldValues, Output>(
  props: TextFieldProps<Values, Output>,
): ReactElement {
  const { control, name, label, hint, unit, ...inputProps } = props;
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  return (
    <Field label={label} hint={hint} error={error?.message}>
      <Input
        ref={ref}
        aria-label={label}
        value={value}
        onChangeText={onChange}
        onBlur={onBlur}
        isInvalid={error !== undefined}
        trailing={unit ? <Text color="onSurfaceVariant">{unit}</Text> : null}
        {...inputProps}
      />
    </Field>
  );
}
