import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Screen } from "@/shared/components/Screen";
import { CreateWorkoutButton } from "../components/CreateWorkoutButton";
import { WorkoutBrowser } from "../components/WorkoutBrowser";

export function WorkoutPickerScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t("workouts.pickerTitle")} actions={<CreateWorkoutButton />}>
      <WorkoutBrowser hasLogButtons />
    </Screen>
  );
}
