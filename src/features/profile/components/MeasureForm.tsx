import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactElement } from "react";
import { useForm, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { useProfile } from "@/services/api/account";
import type { Measure, MeasureMetric } from "@/services/api/generated";
import { useMeasures } from "@/services/api/measures";
import { Banner } from "@/shared/components/Banner";
import { Field } from "@/shared/components/Field";
import { IconButton } from "@/shared/components/IconButton";
import { formatDayLabel } from "@/shared/dayLabel";
import { DateField } from "@/shared/forms/DateField";
import { FormScreen } from "@/shared/forms/FormScreen";
import { TextField } from "@/shared/forms/TextField";
import { useFormSubmission } from "@/shared/forms/useFormSubmission";
import { useToday } from "@/shared/hooks/useToday";
import {
  convertToDisplayed,
  formatQuantity,
  getMetricUnit,
  MEASURE_METRICS,
} from "@/shared/profile/measureValues";
import { createMeasureFormSchema, getMeasureFormValues, type MeasureFields } from "../helpers/measureForm";

interface MeasureFormProps {
  title: string;
  measure?: Measure;
  focusedMetric?: MeasureMetric;
  onSave: (fields: MeasureFields) => Promise<void>;
  onDelete?: () => Promise<void>;
}

export function MeasureForm({
  title,
  measure,
  focusedMetric,
  onSave,
  onDelete,
}: MeasureFormProps): ReactElement {
  const { t } = useTranslation();
  const { units } = useProfile();
  const today = useToday();
  const { rows: measures } = useMeasures();
  const form = useForm({
    resolver: zodResolver(createMeasureFormSchema(measure, units)),
    defaultValues: getMeasureFormValues(measure, units),
  });
  const submission = useFormSubmission(form, onSave);
  const isEmpty = useWatch({ control: form.control, name: MEASURE_METRICS }).every((text) => !text.trim());

  function describePreviousValue(metric: MeasureMetric): string | undefined {
    const previousMeasure = measures.find((candidate) => candidate[metric] !== null);
    const unit = getMetricUnit(metric, units);
    return previousMeasure?.[metric]
      ? t("body.previousValue", {
          value: formatQuantity(convertToDisplayed(previousMeasure[metric], unit), unit),
          day: formatDayLabel(previousMeasure.measuredOn, today),
        })
      : undefined;
  }

  return (
    <FormScreen
      title={title}
      subtitle={t("body.formSubtitle")}
      actions={
        onDelete && (
          <IconButton
            icon="trash-outline"
            label={t("body.delete")}
            onPress={() => submission.finish(onDelete)}
          />
        )
      }
      submission={submission}
    >
      {form.formState.isSubmitted && isEmpty && <Banner message={t("body.valueRequired")} />}
      {MEASURE_METRICS.map((metric) => (
        <TextField
          key={metric}
          control={form.control}
          name={metric}
          label={t(`body.metrics.${metric}`)}
          hint={measure ? undefined : describePreviousValue(metric)}
          unit={getMetricUnit(metric, units).symbol}
          inputMode="decimal"
          autoFocus={metric === focusedMetric}
        />
      ))}
      <Field label={t("body.date")}>
        <DateField control={form.control} name="measuredOn" />
      </Field>
    </FormScreen>
  );
}
