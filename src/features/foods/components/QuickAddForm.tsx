import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactElement } from "react";
import { FormProvider, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Field } from "@/shared/components/Field";
import { IconButton } from "@/shared/components/IconButton";
import { getMealOptions } from "@/shared/food/meals";
import { ChoiceField } from "@/shared/forms/ChoiceField";
import { DateField } from "@/shared/forms/DateField";
import { FormScreen } from "@/shared/forms/FormScreen";
import { TextField } from "@/shared/forms/TextField";
import { useFormSubmission } from "@/shared/forms/useFormSubmission";
import { createQuickAddSchema, type QuickAddFields, type QuickAddFormValues } from "../helpers/quickAddForm";
import { MacroFields } from "./MacroFields";

interface QuickAddFormProps {
  title: string;
  initialValues: QuickAddFormValues;
  onSave: (fields: QuickAddFields) => Promise<void>;
  onDelete?: () => Promise<void>;
}

export function QuickAddForm({ title, initialValues, onSave, onDelete }: QuickAddFormProps): ReactElement {
  const { t } = useTranslation();
  const form = useForm({ resolver: zodResolver(createQuickAddSchema()), defaultValues: initialValues });
  const submission = useFormSubmission(form, onSave);
  return (
    <FormScreen
      title={title}
      actions={
        onDelete && (
          <IconButton
            icon="trash-outline"
            label={t("foods.deleteEntry")}
            onPress={() => submission.finish(onDelete)}
          />
        )
      }
      submission={submission}
    >
      <FormProvider {...form}>
        <MacroFields autoFocus={initialValues.kcal === ""} />
      </FormProvider>
      <TextField control={form.control} name="name" label={t("foods.optionalName")} />
      <ChoiceField control={form.control} name="meal" label={t("foods.meal")} options={getMealOptions()} />
      <Field label={t("foods.day")}>
        <DateField control={form.control} name="eatenOn" />
      </Field>
    </FormScreen>
  );
}
