import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactElement } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { useDeviceServices } from "@/services/device/DeviceServices";
import { IconButton } from "@/shared/components/IconButton";
import { Column } from "@/shared/components/Stack";
import { DateField } from "@/shared/forms/DateField";
import { FormScreen } from "@/shared/forms/FormScreen";
import { TextField } from "@/shared/forms/TextField";
import { useFormSubmission } from "@/shared/forms/useFormSubmission";
import { formatScoreText } from "@/shared/training/formatScore";
import { computeScoreNorm, isScoreRanked } from "@/shared/training/personalRecord";
import {
  canBeCapped,
  createResultFormSchema,
  type ResultFields,
  type ResultFormContext,
  type ResultFormValues,
} from "../helpers/resultForm";
import { DivisionFields } from "./DivisionFields";
import { ScoreCard } from "./ScoreCard";

interface ResultFormProps {
  title: string;
  context: ResultFormContext;
  defaultValues: ResultFormValues;
  isPrefilled?: boolean;
  onSave: (fields: ResultFields) => Promise<void>;
  onDelete?: () => Promise<void>;
}

export function ResultForm(props: ResultFormProps): ReactElement {
  const { title, context, defaultValues, isPrefilled, onSave, onDelete } = props;
  const { workout, units, result } = context;
  const { t } = useTranslation();
  const { requestConfirmation } = useDeviceServices();
  const form = useForm<ResultFormValues, unknown, ResultFields>({
    resolver: (values, ...resolverArguments) =>
      zodResolver(createResultFormSchema(context, values.isCapped))(values, ...resolverArguments),
    defaultValues,
  });

  async function confirmImplausibleScore(fields: ResultFields): Promise<boolean> {
    const isScoreUnchanged =
      result && computeScoreNorm(result, workout.scoring) === computeScoreNorm(fields, workout.scoring);
    if (isScoreUnchanged || isScoreRanked(fields, workout)) {
      return true;
    }
    return requestConfirmation({
      title: t("results.implausible.title", { score: formatScoreText(fields, workout, units) }),
      message: t("results.implausible.message", { name: workout.name }),
      confirmLabel: t("results.implausible.confirm"),
      cancelLabel: t("results.implausible.cancel"),
    });
  }

  const submission = useFormSubmission(form, onSave, { isPrefilled, confirmSave: confirmImplausibleScore });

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
      <Column gap="sm">
        <ScoreCard control={form.control} context={context} />
        <DivisionFields control={form.control} hasTimeCap={canBeCapped(context)} />
        <DateField control={form.control} name="performedOn" />
        <TextField
          multiline
          control={form.control}
          name="notes"
          label={t("results.notes")}
          placeholder={t("results.notesPlaceholder")}
        />
      </Column>
    </FormScreen>
  );
}
