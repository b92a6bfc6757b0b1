import { useLocalSearchParams, useRouter } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useProfile } from "@/services/api/account";
import type { Workout } from "@/services/api/generated";
import { createRowIdentity } from "@/services/sync/newRow";
import { useQueue } from "@/services/sync/useQueue";
import { WorkoutLoader } from "@/shared/training/WorkoutLoader";
import { ResultForm } from "../components/ResultForm";
import {
  getNewResultValues,
  type ResultFields,
  type ResultPrefill,
  UNDERIVED_FIELDS,
} from "../helpers/resultForm";

export function NewResultScreen(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const queue = useQueue();
  const { units } = useProfile();
  const { workoutId, origin, timeS, rounds, reps, isCapped, notes } = useLocalSearchParams<
    ResultPrefill & { workoutId: string; origin?: "picker" }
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
    if (origin === "picker") {
      // The picker has done its job, so Back from the workout leads to Log.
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
