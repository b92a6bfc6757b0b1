import { useRouter } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Chip } from "@/shared/components/Chip";
import { Screen } from "@/shared/components/Screen";
import { Row } from "@/shared/components/Stack";
import { spacing } from "@/shared/theme/tokens";
import { WorkoutBrowser } from "../components/WorkoutBrowser";

export function WorkoutPickerScreen(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  return (
    <Screen
      title={t("workouts.pickerTitle")}
      actions={
        <Row style={{ marginRight: spacing.sm }}>
          <Chip
            icon="add"
            label={t("workouts.createShort")}
            accessibilityLabel={t("workouts.create")}
            onPress={() => router.push("/workout/new")}
          />
        </Row>
      }
    >
      <WorkoutBrowser isPicker />
    </Screen>
  );
}
