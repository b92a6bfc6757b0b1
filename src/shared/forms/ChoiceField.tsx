import type { ReactElement } from "react";
import {
  type Control,
  type FieldPath,
  type FieldPathValue,
  type FieldValues,
  useController,
} from "react-hook-form";
import { Field } from "../components/Field";
import { type Option, SegmentedControl } from "../components/SegmentedControl";

interface ChoiceFieldProps<Values extends FieldValues, Output, Name extends FieldPath<Values>> {
  control: Control<Values, unknown, Output>;
  name: Name;
  label: string;
  hint?: string;
  options: readonly Option<FieldPathValue<Values, Name>>[];
  isDisabled?: boolean;
}

export function ChoiceField<Values extends FieldValues, Output, Name extends FieldPath<Values>>(
  props: ChoiceFieldProps<Values, Output, Name>,
): ReactElement {
  const { control, name, label, hint, options, isDisabled } = props;
  const { field, fieldState } = useController({ control, name });
  return (
    <Field label={label} hint={hint} error={fieldState.error?.message}>
      <SegmentedControl
        accessibilityLabel={label}
        options={options}
        value={field.value}
        onChange={field.onChange}
        isDisabled={isDisabled}
      />
    </Field>
  );
}
