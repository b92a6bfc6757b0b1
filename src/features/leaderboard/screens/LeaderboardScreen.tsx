import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useIsUnsynced } from "@/services/sync/useQueue";
import { EmptyState } from "@/shared/components/EmptyState";
import { Screen } from "@/shared/components/Screen";
import { ScrollContent } from "@/shared/components/ScrollContent";
import { WorkoutLoader } from "@/shared/training/WorkoutLoader";
import { LeaderboardList } from "../components/LeaderboardList";

function NoLeaderboard({ reason }: { reason: "private" | "unsynced" }): ReactElement {
  const { t } = useTranslation();
  return (
    <ScrollContent>
      <EmptyState
        icon={reason === "private" ? "lock-closed-outline" : "cloud-upload-outline"}
        title={t(`leaderboard.${reason}.title`)}
        message={t(`leaderboard.${reason}.message`)}
      />
    </ScrollContent>
  );
}

export function LeaderboardScreen(): ReactElement {
  const { t } = useTranslation();
  const { workoutId, squadId } = useLocalSearchParams<{ workoutId: string; squadId?: string }>();
  const isUnsynced = useIsUnsynced(workoutId);
  return (
    <WorkoutLoader workoutId={workoutId} title={t("leaderboard.title")}>
      {(workout) => (
        <Screen title={t("leaderboard.title")} subtitle={workout.name}>
          {workout.visibility === "private" || isUnsynced ? (
            <NoLeaderboard reason={workout.visibility === "private" ? "private" : "unsynced"} />
          ) : (
            <LeaderboardList workout={workout} initialSquadId={squadId} />
          )}
        </Screen>
      )}
    </WorkoutLoader>
  );
}
