import { useLocalSearchParams, useNavigation, useRouter } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useProfile } from "@/services/api/account";
import type { Workout } from "@/services/api/generated";
import { createRowIdentity } from "@/services/sync/newRow";
import { useQueue } from "@/services/sync/useQueue";
import type { ResultPrefill } from "@/shared/training/resultPrefill";
import { WorkoutLoader } from "@/shared/training/WorkoutLoader";
import { ResultForm } from "../components/ResultForm";
import { getNewResultValues, type ResultFields, UNDERIVED_FIELDS } from "../helpers/resultForm";

export function NewResultScreen(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const navigation = useNavigation();
  const queue = useQueue();
  const { units } = useProfile();
  const { workoutId, timeS, rounds, reps, isCapped, notes } = useLocalSearchParams<
    ResultPrefill & { workoutId: string }
  >();
  const prefill = { timeS, rounds, reps, isCapped, notes };

  async function saveResult(workout: Workout, fields: ResultFields): Promise<void> {
    await queue.createRow("result", {
      ...createRowIdentity(),
      ...UNDERIVED_FIELDS,
      ...fields,
      workoutId,
      workout,
    });
    if (navigation.getState()?.routes.some(({ name }) => name === "workout/pick")) {
      // Removes the picker from the stack, so that Back from the workout leads to Log.
      router.dismissAll();
      router.push(`/workout/${workoutId}`);
    } else {
      router.dismissTo(`/workout/${workoutId}`);
    }
  }

  return (
    <WorkoutLoader workoutId={workoutId} title={t("training.logResult")}>
      {(workout) => (
        <ResultForm
          title={t("training.logResult")}
          context={{ workout, units }}
          defaultValues={getNewResultValues(workout, prefill)}
          isPrefilled={Object.values(prefill).some(Boolean)}
          onSave={(fields) => saveResult(workout, fields)}
        />
      )}
    </WorkoutLoader>
  );
}
