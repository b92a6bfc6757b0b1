import { useLocalSearchParams, useRouter } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { Workout } from "@/services/api/generated";
import { createRowIdentity } from "@/services/sync/newRow";
import { useQueue } from "@/services/sync/useQueue";
import { WorkoutLoader } from "@/shared/training/WorkoutLoader";
import { ResultForm } from "../components/ResultForm";
import type { ResultFields } from "../helpers/resultForm";

/** What the server derives. A pending result claims none of it. */
const UNDERIVED_FIELDS = { scoreNorm: 0, isRanked: true, percentile: null, isPr: false };

export function NewResultScreen(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const queue = useQueue();
  const { workoutId } = useLocalSearchParams<{ workoutId: string }>();

  async function saveResult(workout: Workout, fields: ResultFields): Promise<void> {
    await queue.createRow("result", {
      ...createRowIdentity(),
      ...UNDERIVED_FIELDS,
      ...fields,
      workoutId,
      workout,
    });
    router.dismissTo(`/workout/${workoutId}`);
  }

  return (
    <WorkoutLoader workoutId={workoutId} title={t("training.logResult")}>
      {(workout) => (
        <ResultForm
          title={t("training.logResult")}
          workout={workout}
          onSave={(fields) => saveResult(workout, fields)}
        />
      )}
    </WorkoutLoader>
  );
}
