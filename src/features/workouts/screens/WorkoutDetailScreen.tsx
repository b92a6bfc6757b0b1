import { useLocalSearchParams, useRouter } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { isNotFoundError } from "@/services/api/errors";
import { useWorkout } from "@/services/api/workouts";
import { EmptyState } from "@/shared/components/EmptyState";
import { Screen } from "@/shared/components/Screen";
import { WorkoutLoader } from "@/shared/training/WorkoutLoader";
import { WorkoutDetail } from "../components/WorkoutDetail";

export function WorkoutDetailScreen(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const { id } = useLocalSearchParams<{ id: string }>();
  const { workout: cachedWorkout, query } = useWorkout(id);

  // The server also answers 404 for a workout whose create is still queued.
  if (isNotFoundError(query.error) && !cachedWorkout?.syncStatus) {
    const copyAction = {
      icon: "copy-outline",
      label: t("workouts.goneAction"),
      onPress: () => router.replace({ pathname: "/workout/new", params: { copyOf: id } }),
    } as const;
    return (
      <Screen title={cachedWorkout?.name ?? t("workouts.detailTitle")}>
        <EmptyState
          icon="trash-outline"
          title={t("workouts.goneTitle")}
          message={t("workouts.goneMessage")}
          action={cachedWorkout && copyAction}
        />
      </Screen>
    );
  }
  return (
    <WorkoutLoader workoutId={id} title={t("workouts.detailTitle")}>
      {(workout) => <WorkoutDetail workout={workout} onRefresh={query.refetch} />}
    </WorkoutLoader>
  );
}
