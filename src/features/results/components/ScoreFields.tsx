import type { ReactElement } from "react";
import type { Control } from "react-hook-form";
import { useTranslation } from "react-i18next";
import type { Units, Workout } from "@/services/api/generated";
import { Column, Row } from "@/shared/components/Stack";
import { ChoiceField } from "@/shared/forms/ChoiceField";
import { MASS_UNITS } from "@/utils/units";
import type { ResultFields, ResultFormValues } from "../helpers/resultForm";
import { ScoreInput } from "./ScoreInput";

interface ScoreFieldsProps {
  control: Control<ResultFormValues, unknown, ResultFields>;
  workout: Workout;
  units: Units;
}

export function ScoreFields({ control, workout, units }: ScoreFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { scoring, repUnit } = workout;
  return (
    <Row gap="md" align="flex-start">
      {scoring === "time" && (
        <ScoreInput control={control} name="timeS" label={t("results.time")} autoFocus />
      )}
      {scoring === "rounds_reps" && (
        <>
          <ScoreInput control={control} name="rounds" label={t("results.rounds")} autoFocus />
          <ScoreInput control={control} name="reps" label={t("results.extraReps")} />
        </>
      )}
      {scoring === "reps" && (
        <ScoreInput control={control} name="reps" label={t(`results.reps.${repUnit}`)} autoFocus />
      )}
      {scoring === "load" && (
        <ScoreInput
          control={control}
          name="loadKg"
          label={`${t("results.load")} (${MASS_UNITS[units].symbol})`}
          autoFocus
        />
      )}
      {scoring === "pass_fail" && (
        <Column isFlexible>
          <ChoiceField
            control={control}
            name="passed"
            label={t("results.outcome")}
            options={[
              { value: true, label: t("training.passed") },
              { value: false, label: t("training.failed") },
            ]}
          />
        </Column>
      )}
    </Row>
  );
}
