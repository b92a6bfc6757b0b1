import { useLocalSearchParams, useRouter } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useProfile } from "@/services/api/account";
import { useMovements } from "@/services/api/catalogue";
import type { Workout } from "@/services/api/generated";
import { zWorkoutInput } from "@/services/api/generated/zod.gen";
import { useQueue } from "@/services/sync/useQueue";
import { formatPrescription } from "@/shared/training/formatPrescription";
import { createWorkoutRow } from "@/shared/training/newWorkout";
import { WorkoutLoader } from "@/shared/training/WorkoutLoader";
import { WorkoutForm } from "../components/WorkoutForm";
import { createBlankDraft, createSavedDraft, type WorkoutDraft } from "../helpers/workoutDraft";
import type { WorkoutFields } from "../helpers/workoutFormSchema";

function NewWorkoutForm({
  title,
  initialDraft,
}: {
  title: string;
  initialDraft: WorkoutDraft;
}): ReactElement {
  const router = useRouter();
  const queue = useQueue();
  const profile = useProfile();

  async function saveWorkout(fields: WorkoutFields): Promise<void> {
    const workout = createWorkoutRow(profile.id, fields);
    await queue.createRow("workout", workout);
    router.replace(`/workout/${workout.id}`);
  }

  return <WorkoutForm title={title} initialDraft={initialDraft} onSave={saveWorkout} />;
}

function WorkoutCopyForm({ source }: { source: Workout }): ReactElement {
  const { t } = useTranslation();
  const { units } = useProfile();
  const catalogue = useMovements().data ?? [];
  const copyName = t("editor.copyName", { name: source.name });
  const copy = {
    ...source,
    name: zWorkoutInput.shape.name.safeParse(copyName).data ?? source.name,
    description: source.prescription
      ? formatPrescription(source.prescription, units, ["female", "male"])
      : source.description,
  };
  return (
    <NewWorkoutForm title={t("editor.duplicateTitle")} initialDraft={createSavedDraft(copy, catalogue)} />
  );
}

export function NewWorkoutScreen(): ReactElement {
  const { t } = useTranslation();
  const { copyOf, name = "" } = useLocalSearchParams<{ copyOf?: string; name?: string }>();
  if (copyOf === undefined) {
    return <NewWorkoutForm title={t("editor.createTitle")} initialDraft={createBlankDraft(name)} />;
  }
  return (
    <WorkoutLoader workoutId={copyOf} title={t("editor.duplicateTitle")}>
      {(source) => <WorkoutCopyForm source={source} />}
    </WorkoutLoader>
  );
}
