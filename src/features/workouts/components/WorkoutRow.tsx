import { useRouter } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { Workout } from "@/services/api/generated";
import type { SyncedRow } from "@/services/sync/rows";
import { IconButton } from "@/shared/components/IconButton";
import { ListRow } from "@/shared/components/ListRow";
import { SyncMark } from "@/shared/sync/SyncMark";
import { WorkoutIcon } from "@/shared/training/WorkoutIcon";

export function WorkoutRow({
  workout,
  hasLogButton,
}: {
  workout: SyncedRow<Workout>;
  hasLogButton: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const logButton = (
    <IconButton
      isFilled
      icon="add"
      label={t("workouts.logFor", { name: workout.name })}
      onPress={() => router.push({ pathname: "/result/new", params: { workoutId: workout.id } })}
    />
  );
  return (
    <ListRow
      title={workout.name}
      subtitle={
        workout.syncStatus ? (
          <SyncMark status={workout.syncStatus} />
        ) : (
          workout.description || t(`training.scoring.${workout.scoring}`)
        )
      }
      leading={<WorkoutIcon scoring={workout.scoring} />}
      action={hasLogButton ? logButton : undefined}
      onPress={() => router.push(`/workout/${workout.id}`)}
    />
  );
}
