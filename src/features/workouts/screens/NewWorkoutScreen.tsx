import { useRouter } from "expo-router";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { useProfile } from "@/services/api/account";
import type { Workout } from "@/services/api/generated";
import { useQueue } from "@/services/sync/useQueue";
import { createWorkoutRow } from "@/shared/training/newWorkout";
import { WorkoutForm } from "../components/WorkoutForm";

export function NewWorkoutScreen(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const queue = useQueue();
  const profile = useProfile();
  const [blankWorkout] = useState(() => createWorkoutRow(profile.id));

  async function saveWorkout(workout: Workout): Promise<void> {
    await queue.createRow("workout", workout);
    router.replace(`/workout/${workout.id}`);
  }

  return <WorkoutForm title={t("workouts.create")} workout={blankWorkout} onSave={saveWorkout} />;
}
