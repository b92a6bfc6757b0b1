import { useRouter } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { IconButton } from "@/shared/components/IconButton";
import { ListRow } from "@/shared/components/ListRow";
import { Text } from "@/shared/components/Text";
import { useIsNarrowScreen } from "@/shared/hooks/useIsNarrowScreen";
import { SyncMark } from "@/shared/sync/SyncMark";
import { ScoreFigure } from "@/shared/training/ScoreFigure";
import { WorkoutIcon } from "@/shared/training/WorkoutIcon";
import type { ListedWorkout } from "../helpers/discovery";
import { summarizeWorkout } from "../helpers/summarizeWorkout";

/** In the picker, the row also has a button that opens Result Entry directly. */
export function WorkoutRow({
  workout,
  isPicker,
}: {
  workout: ListedWorkout;
  isPicker: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const isNarrow = useIsNarrowScreen();
  const { id, name, record } = workout;
  const syncStatus = workout.syncStatus ?? record?.syncStatus;
  const logButton = (
    <IconButton
      isFilled
      icon="add"
      label={t("workouts.logFor", { name })}
      onPress={() => router.push({ pathname: "/result/new", params: { workoutId: id } })}
    />
  );
  return (
    <ListRow
      title={name}
      subtitle={
        syncStatus ? (
          <SyncMark status={syncStatus} />
        ) : (
          <Text variant="caption" color="onSurfaceVariant" numberOfLines={1}>
            {summarizeWorkout(workout)}
          </Text>
        )
      }
      leading={!(isPicker && isNarrow) && <WorkoutIcon scoring={workout.scoring} />}
      trailing={record && <ScoreFigure score={record} workout={workout} variant="scoreSmall" />}
      action={isPicker ? logButton : undefined}
      onPress={() => router.push(`/workout/${id}`)}
    />
  );
}
