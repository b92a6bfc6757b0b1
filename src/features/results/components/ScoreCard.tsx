import type { ReactElement, ReactNode } from "react";
import { useFormState, useWatch } from "react-hook-form";
import { StyleSheet } from "react-native";
import { useWorkoutHistory } from "@/services/api/results";
import { Card } from "@/shared/components/Card";
import { Column, Row } from "@/shared/components/Stack";
import { Text } from "@/shared/components/Text";
import { spacing } from "@/shared/theme/tokens";
import { findBestAttempt, isRecordKnown } from "@/shared/training/personalRecord";
import { describeRecord } from "../helpers/describeRecord";
import type { ResultFormContext } from "../helpers/resultForm";
import { getScoreLabel } from "../helpers/scoreLabel";
import { LiftFields } from "./LiftFields";
import { OutcomeField } from "./OutcomeField";
import { RecordPreview } from "./RecordPreview";
import { RoundsFields } from "./RoundsFields";
import { type ResultFormControl, ScoreInput } from "./ScoreInput";

interface ScoreCardProps {
  control: ResultFormControl;
  context: ResultFormContext;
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
  const inputName = workout.scoring === "time" && !isCapped ? "timeS" : "reps";
  const { errors } = useFormState({ control });
  const scoreError = errors[inputName] ?? errors.rounds ?? errors.setGroups;
  // An error takes the space of the preview.
  const isPreviewReserved = workout.scoring !== "pass_fail" && scoreError === undefined;
  const preview = (
    <Column role="status" aria-live="polite" align="center" style={isPreviewReserved && styles.preview}>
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
    return (
      <Row>
        <ScoreInput key={inputName} control={control} name={inputName} label={label} />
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
  // The height of a Tag, so that the fields below stay in place while the score is typed.
  preview: { minHeight: spacing.xl },
});
