import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactElement } from "react";
import { Controller, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { useProfile } from "@/services/api/account";
import type { Result, Workout } from "@/services/api/generated";
import { Card } from "@/shared/components/Card";
import { IconButton } from "@/shared/components/IconButton";
import { SegmentedControl } from "@/shared/components/SegmentedControl";
import { DateField } from "@/shared/forms/DateField";
import { FormScreen } from "@/shared/forms/FormScreen";
import { TextField } from "@/shared/forms/TextField";
import { useFormSubmission } from "@/shared/forms/useFormSubmission";
import { createResultFormSchema, getResultFormValues, type ResultFields } from "../helpers/resultForm";
import { ScoreFields } from "./ScoreFields";

interface ResultFormProps {
  title: string;
  workout: Workout;
  result?: Result;
  onSave: (fields: ResultFields) => Promise<void>;
  onDelete?: () => Promise<void>;
}

export function ResultForm({ title, workout, result, onSave, onDelete }: ResultFormProps): ReactElement {
  const { t } = useTranslation();
  const { units } = useProfile();
  const form = useForm({
    resolver: zodResolver(createResultFormSchema(workout, units)),
    defaultValues: getResultFormValues(result, units),
  });
  const submission = useFormSubmission(form, onSave);
  const rxOptions = [
    { value: true, label: t("training.rx") },
    { value: false, label: t("training.scaled") },
  ];

  return (
    <FormScreen
      title={title}
      subtitle={`${workout.name} · ${t(`training.scoring.${workout.scoring}`)}`}
      actions={
        onDelete && (
          <IconButton
            icon="trash-outline"
            label={t("results.delete")}
            onPress={() => submission.finish(onDelete)}
          />
        )
      }
      submission={submission}
    >
      <Card>
        <ScoreFields control={form.control} workout={workout} units={units} />
      </Card>
      <Controller
        control={form.control}
        name="rx"
        render={({ field }) => (
          <SegmentedControl
            accessibilityLabel={t("results.division")}
            options={rxOptions}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
      <DateField control={form.control} name="performedOn" />
      <TextField control={form.control} name="notes" label={t("results.notes")} multiline />
    </FormScreen>
  );
}
