import { useLocalSearchParams, useRouter } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { Workout } from "@/services/api/generated";
import { useIsUnsynced } from "@/services/sync/useQueue";
import { EmptyState } from "@/shared/components/EmptyState";
import { Screen } from "@/shared/components/Screen";
import { ScrollContent } from "@/shared/components/ScrollContent";
import { WorkoutLoader } from "@/shared/training/WorkoutLoader";
import { LeaderboardList } from "../components/LeaderboardList";

function LeaderboardContent({ workout, squadId }: { workout: Workout; squadId?: string }): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const isUnsynced = useIsUnsynced(workout.id);
  if (workout.visibility === "private") {
    return (
      <ScrollContent>
        <EmptyState
          icon="lock-closed-outline"
          title={t("leaderboard.private.title")}
          message={t("leaderboard.private.message")}
          action={{
            label: t("leaderboard.private.action"),
            onPress: () => router.push(`/workout/${workout.id}/edit`),
          }}
        />
      </ScrollContent>
    );
  }
  if (isUnsynced) {
    return (
      <ScrollContent>
        <EmptyState
          icon="cloud-upload-outline"
          title={t("leaderboard.unsynced.title")}
          message={t("leaderboard.unsynced.message")}
        />
      </ScrollContent>
    );
  }
  return <LeaderboardList workout={workout} initialSquadId={squadId} />;
}

export function LeaderboardScreen(): ReactElement {
  const { t } = useTranslation();
  const { workoutId, squadId } = useLocalSearchParams<{ workoutId: string; squadId?: string }>();
  return (
    <WorkoutLoader workoutId={workoutId} title={t("leaderboard.title")}>
      {(workout) => (
        <Screen title={t("leaderboard.title")} subtitle={workout.name}>
          <LeaderboardContent workout={workout} squadId={squadId} />
        </Screen>
      )}
    </WorkoutLoader>
  );
}
