import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactElement } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import type { Workout } from "@/services/api/generated";
import { zScoring, zVisibility, zWorkoutInput } from "@/services/api/generated/zod.gen";
import { ChoiceField } from "@/shared/forms/ChoiceField";
import { createTextField } from "@/shared/forms/fieldSchemas";
import { FormScreen } from "@/shared/forms/FormScreen";
import { TextField } from "@/shared/forms/TextField";
import { useFormSubmission } from "@/shared/forms/useFormSubmission";

interface WorkoutFormProps {
  title: string;
  workout: Workout;
  onSave: (workout: Workout) => Promise<void>;
}

export function WorkoutForm({ title, workout, onSave }: WorkoutFormProps): ReactElement {
  const { t } = useTranslation();
  const schema = z.object({
    name: createTextField(zWorkoutInput.shape.name),
    description: createTextField(zWorkoutInput.shape.description.unwrap()),
    scoring: zScoring,
    visibility: zVisibility,
  });
  const { name, description, scoring, visibility } = workout;
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: { name, description, scoring, visibility },
  });
  const submission = useFormSubmission(form, (fields) => onSave({ ...workout, ...fields }));

  return (
    <FormScreen title={title} submission={submission}>
      <TextField control={form.control} name="name" label={t("editor.name")} autoFocus />
      <TextField control={form.control} name="description" label={t("editor.description")} multiline />
      <ChoiceField
        control={form.control}
        name="scoring"
        label={t("editor.scoring")}
        options={zScoring.options.map((value) => ({
          value,
          label: t(`editor.scoringOptions.${value}`),
        }))}
      />
      <ChoiceField
        control={form.control}
        name="visibility"
        label={t("editor.visibility")}
        options={zVisibility.options.map((value) => ({
          value,
          label: t(`editor.visibilityOptions.${value}`),
        }))}
      />
    </FormScreen>
  );
}
