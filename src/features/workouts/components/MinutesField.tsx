import type { ReactElement } from "react";
import { type Control, useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Field } from "@/shared/components/Field";
import { Input } from "@/shared/components/Input";
import { Text } from "@/shared/components/Text";
import type { WorkoutDraft } from "../helpers/workoutDraft";
import type { WorkoutFields } from "../helpers/workoutFormSchema";

interface MinutesFieldProps {
  control: Control<WorkoutDraft, unknown, WorkoutFields>;
  name: "timeCapS" | "durationS";
  label: string;
  /** What the user typed, or else what the description states. */
  text: string;
}

export function MinutesField({ control, name, label, text }: MinutesFieldProps): ReactElement {
  const { t } = useTranslation();
  const {
    field: { ref, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  return (
    <Field label={label} error={error?.message}>
      <Input
        ref={ref}
        aria-label={label}
        value={text}
        onChangeText={onChange}
        onBlur={onBlur}
        // The form cannot focus an invalid field that was collapsed when it was submitted.
        autoFocus={error !== undefined}
        inputMode="decimal"
        placeholder={t("editor.none")}
        isInvalid={error !== undefined}
        trailing={<Text color="onSurfaceVariant">{t("editor.minutes")}</Text>}
      />
    </Field>
  );
}
