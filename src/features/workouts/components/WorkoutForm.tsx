import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactElement, ReactNode } from "react";
import { type FieldPathValue, useForm, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { z } from "zod";
import { useMovements } from "@/services/api/catalogue";
import type { Scoring } from "@/services/api/generated";
import { zScoring, zVisibility } from "@/services/api/generated/zod.gen";
import { Field } from "@/shared/components/Field";
import { SegmentedControl } from "@/shared/components/SegmentedControl";
import { Column } from "@/shared/components/Stack";
import { ChoiceField } from "@/shared/forms/ChoiceField";
import { FormScreen } from "@/shared/forms/FormScreen";
import { TextField } from "@/shared/forms/TextField";
import { useFormSubmission } from "@/shared/forms/useFormSubmission";
import { spacing, typography } from "@/shared/theme/tokens";
import { type ResolvedDraft, resolveDraft, type WorkoutDraft } from "../helpers/workoutDraft";
import { createWorkoutSchema, type WorkoutFields } from "../helpers/workoutFormSchema";
import { AutofillNotice } from "./AutofillNotice";
import { MovementsField } from "./MovementsField";
import { WorkoutOptions } from "./WorkoutOptions";

const MIN_DESCRIPTION_LINE_COUNT = 5;

interface WorkoutFormProps {
  title: string;
  initialDraft: WorkoutDraft;
  /** The scoring of a workout that has results. */
  lockedScoring?: Scoring;
  /** Shown below the scoring, to say why it is locked. */
  lockNotice?: ReactNode;
  onSave: (fields: WorkoutFields) => Promise<void>;
}

export function WorkoutForm({
  title,
  initialDraft,
  lockedScoring,
  lockNotice,
  onSave,
}: WorkoutFormProps): ReactElement {
  const { t } = useTranslation();
  const catalogue = useMovements().data ?? [];

  function resolveFields(draft: WorkoutDraft): ResolvedDraft {
    return resolveDraft({ ...draft, scoring: lockedScoring ?? draft.scoring }, catalogue);
  }

  const schema = z
    .transform((draft: WorkoutDraft) => resolveFields(draft).values)
    .pipe(createWorkoutSchema());
  const form = useForm({ resolver: zodResolver(schema), defaultValues: initialDraft });
  const submission = useFormSubmission(form, onSave);
  const { control, formState } = form;
  const { errors, isSubmitted } = formState;
  const resolvedDraft = resolveFields({ ...initialDraft, ...useWatch({ control }) });
  const { values } = resolvedDraft;

  function setField<Name extends keyof WorkoutDraft>(
    name: Name,
    value: FieldPathValue<WorkoutDraft, Name>,
  ): void {
    form.setValue(name, value, { shouldDirty: true, shouldValidate: isSubmitted });
  }

  return (
    <FormScreen title={title} submission={submission}>
      <TextField
        control={control}
        name="name"
        label={t("editor.name")}
        autoFocus={initialDraft.name === ""}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus("description")}
      />
      <Column gap="sm">
        <TextField
          control={control}
          name="description"
          label={t("editor.description")}
          placeholder={t("editor.descriptionPlaceholder")}
          multiline
          scrollEnabled={false}
          autoCorrect={false}
          style={styles.description}
        />
        {values.description !== initialDraft.description && <AutofillNotice {...resolvedDraft} />}
      </Column>
      <Column gap="sm">
        <Field label={t("editor.scoring")}>
          <SegmentedControl
            accessibilityLabel={t("editor.scoring")}
            options={zScoring.options.map((value) => ({ value, label: t(`editor.scoringOptions.${value}`) }))}
            value={values.scoring}
            onChange={(scoring) => setField("scoring", scoring)}
            isDisabled={lockedScoring !== undefined}
          />
        </Field>
        {lockedScoring !== undefined && lockNotice}
      </Column>
      <MovementsField
        names={values.movements}
        onChange={(names) => setField("movements", names)}
        error={errors.movements?.message}
      />
      <ChoiceField
        control={control}
        name="visibility"
        label={t("editor.visibility")}
        hint={t(`editor.visibilityHint.${values.visibility}`)}
        options={zVisibility.options.map((value) => ({
          value,
          label: t(`editor.visibilityOptions.${value}`),
        }))}
      />
      <WorkoutOptions values={values} control={control} onChange={setField} />
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  description: { minHeight: MIN_DESCRIPTION_LINE_COUNT * typography.body.lineHeight + 2 * spacing.md },
});
