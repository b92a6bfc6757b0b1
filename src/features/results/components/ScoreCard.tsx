import { t } from "i18next";
import type { ReactElement, ReactNode } from "react";
import { useWatch } from "react-hook-form";
import { StyleSheet } from "react-native";
import { useWorkoutHistory } from "@/services/api/results";
import { Card } from "@/shared/components/Card";
import { Column, Row } from "@/shared/components/Stack";
import { Text } from "@/shared/components/Text";
import { spacing } from "@/shared/theme/tokens";
import { findBestAttempt, isRecordKnown } from "@/shared/training/personalRecord";
import { formatDuration } from "@/utils/duration";
import { MASS_UNITS } from "@/utils/units";
import { describeRecord } from "../helpers/describeRecord";
import type { ResultFormContext } from "../helpers/resultForm";
import { LiftFields } from "./LiftFields";
import { OutcomeField } from "./OutcomeField";
import { RecordPreview } from "./RecordPreview";
import { type ResultFormControl, ScoreInput } from "./ScoreInput";

interface ScoreCardProps {
  control: ResultFormControl;
  context: ResultFormContext;
}

function getScoreLabel({ workout, units }: ResultFormContext, isCapped: boolean): string {
  switch (workout.scoring) {
    case "time":
      if (!isCapped) {
        return t("results.time");
      }
      return workout.timeCapS === null
        ? t("results.cappedReps")
        : t("results.cappedRepsAt", { time: formatDuration(workout.timeCapS) });
    case "rounds_reps":
      return t("training.scoring.rounds_reps");
    case "reps":
      return t(`results.reps.${workout.repUnit}`);
    case "load":
      return t("results.load", { unit: MASS_UNITS[units].symbol });
    case "pass_fail":
      return t("results.outcome");
  }
}

function RoundsFields({ control }: { control: ResultFormControl }): ReactElement {
  return (
    <Row align="flex-start">
      <ScoreInput isPaired control={control} name="rounds" label={t("results.rounds")} />
      <Text aria-hidden variant="scoreMedium" color="outline" style={styles.plus}>
        +
      </Text>
      <ScoreInput isPaired isPrimary={false} control={control} name="reps" label={t("results.extraReps")} />
    </Row>
  );
}

/** The score's fields, between the record to beat and what the typed score does to it. */
export function ScoreCard({ control, context }: ScoreCardProps): ReactElement {
  const { workout, result } = context;
  const isCapped = useWatch({ control, name: "isCapped" });
  const { knownResults, isComplete } = useWorkoutHistory(workout.id);
  const otherResults = knownResults.filter(({ id }) => id !== result?.id);
  const isKnown = isRecordKnown(otherResults, isComplete);
  const record = isKnown ? findBestAttempt(otherResults, workout) : undefined;
  const label = getScoreLabel(context, isCapped);
  const preview = (
    <Column
      role="status"
      aria-live="polite"
      align="center"
      style={workout.scoring !== "pass_fail" && styles.preview}
    >
      {isKnown && <RecordPreview control={control} context={context} record={record} />}
    </Column>
  );

  function renderFields(): ReactNode {
    if (workout.scoring === "pass_fail") {
      return <OutcomeField control={control} />;
    }
    if (workout.scoring === "rounds_reps") {
      return <RoundsFields control={control} />;
    }
    const name = workout.scoring === "time" && !isCapped ? "timeS" : "reps";
    return (
      <Row>
        <ScoreInput key={name} control={control} name={name} label={label} />
      </Row>
    );
  }

  return (
    <Card style={styles.card}>
      <Row isWrapping gap="xs" justify={record ? "space-between" : "center"}>
        <Text aria-hidden variant="caption" color="onSurfaceVariant">
          {label}
        </Text>
        {record && (
          <Text variant="captionStrong" color="onSurfaceVariant">
            {describeRecord(record, context)}
          </Text>
        )}
      </Row>
      {workout.scoring === "load" ? (
        <LiftFields control={control} loadLabel={label} preview={preview} />
      ) : (
        <>
          {renderFields()}
          {preview}
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, paddingVertical: spacing.md },
  plus: { alignSelf: "center", marginBottom: spacing.md },
  // The height of a Tag, so that the fields below stay in place while the score is typed.
  preview: { minHeight: spacing.xl },
});
