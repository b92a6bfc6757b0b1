import { type ReactElement, useState } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Row } from "@/shared/components/Stack";
import { Text } from "@/shared/components/Text";
import { spacing } from "@/shared/theme/tokens";
import { type ResultFormControl, ScoreInput } from "./ScoreInput";

/** The focus starts on the rounds, or on the extra reps when the timer has counted the rounds. */
export function RoundsFields({ control }: { control: ResultFormControl }): ReactElement {
  const { t } = useTranslation();
  const [initialRounds] = useState(useWatch({ control, name: "rounds" }));
  return (
    <Row align="flex-start">
      <ScoreInput isPaired control={control} name="rounds" label={t("results.rounds")} />
      <Text aria-hidden variant="scoreMedium" color="outline" style={styles.plus}>
        +
      </Text>
      <ScoreInput
        isPaired
        shouldAutoFocus={initialRounds !== ""}
        control={control}
        name="reps"
        label={t("results.extraReps")}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ plus: { alignSelf: "center", marginBottom: spacing.md } });
