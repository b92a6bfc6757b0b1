import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { TabScreen } from "@/shared/components/TabScreen";
import { CreateWorkoutButton } from "../components/CreateWorkoutButton";
import { WorkoutBrowser } from "../components/WorkoutBrowser";

export function WorkoutsScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <TabScreen title={t("common.tabs.workouts")} actions={<CreateWorkoutButton />}>
      <WorkoutBrowser hasLogButtons={false} />
    </TabScreen>
  );
}
