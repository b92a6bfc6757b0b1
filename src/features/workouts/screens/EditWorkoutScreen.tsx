import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useQueue } from "@/services/sync/useQueue";
import { useGoBack } from "@/shared/hooks/useGoBack";
import { WorkoutLoader } from "@/shared/training/WorkoutLoader";
import { WorkoutForm } from "../components/WorkoutForm";

export function EditWorkoutScreen(): ReactElement {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const queue = useQueue();
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <WorkoutLoader workoutId={id} title={t("workouts.edit")}>
      {(workout) => (
        <WorkoutForm
          title={t("workouts.edit")}
          workout={workout}
          onSave={(editedWorkout) => queue.updateRow("workout", editedWorkout).then(goBack)}
        />
      )}
    </WorkoutLoader>
  );
}
