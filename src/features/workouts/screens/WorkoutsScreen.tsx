import { useRouter } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/shared/components/Button";
import { TabScreen } from "@/shared/components/TabScreen";
import { useIsNarrowScreen } from "@/shared/hooks/useIsNarrowScreen";
import { WorkoutBrowser } from "../components/WorkoutBrowser";

export function WorkoutsScreen(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const isNarrow = useIsNarrowScreen();
  return (
    <TabScreen
      title={t("common.tabs.workouts")}
      actions={
        <Button
          isCompact
          icon="add"
          label={t(isNarrow ? "workouts.createShort" : "workouts.create")}
          accessibilityLabel={t("workouts.create")}
          onPress={() => router.push("/workout/new")}
        />
      }
    >
      <WorkoutBrowser isPicker={false} />
    </TabScreen>
  );
}
