import { useRouter } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { Workout } from "@/services/api/generated";
import { useStanding } from "@/services/api/leaderboards";
import { isOfflineError } from "@/services/api/networkPolicy";
import { useIsUnsynced } from "@/services/sync/useQueue";
import { IconTile } from "@/shared/components/IconTile";
import { ListRow } from "@/shared/components/ListRow";
import { Text } from "@/shared/components/Text";
import { describeStanding } from "../helpers/describeStanding";

function StandingRow({ workoutId }: { workoutId: string }): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const { data: standing, error } = useStanding(workoutId);
  const fallbackText = t(
    isOfflineError(error) ? "leaderboard.standing.offline" : "leaderboard.standing.unknown",
  );
  return (
    <ListRow
      title={t("leaderboard.title")}
      subtitle={
        <Text variant="caption" color="onSurfaceVariant">
          {standing ? describeStanding(standing) : fallbackText}
        </Text>
      }
      leading={<IconTile icon="podium-outline" />}
      onPress={() => router.push(`/leaderboard/${workoutId}`)}
    />
  );
}

/** The user's world rank on a workout, as a link to its leaderboard, or the reason why it has none. */
export function LeaderboardLink({ workout }: { workout: Workout }): ReactElement {
  const { t } = useTranslation();
  const isUnsynced = useIsUnsynced(workout.id);
  const isPrivate = workout.visibility === "private";
  if (!isPrivate && !isUnsynced) {
    return <StandingRow workoutId={workout.id} />;
  }
  return (
    <ListRow
      title={t("leaderboard.title")}
      subtitle={t(isPrivate ? "leaderboard.private.title" : "leaderboard.unsynced.title")}
      leading={
        <IconTile icon={isPrivate ? "lock-closed-outline" : "podium-outline"} color="onSurfaceVariant" />
      }
    />
  );
}
