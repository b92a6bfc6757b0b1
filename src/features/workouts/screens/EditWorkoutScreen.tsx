import { useLocalSearchParams, useRouter } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useProfile } from "@/services/api/account";
import { useMovements } from "@/services/api/catalogue";
import type { Workout } from "@/services/api/generated";
import { useWorkout } from "@/services/api/workouts";
import { useWorkoutUsage } from "@/services/api/workoutUsage";
import type { SyncedRow } from "@/services/sync/rows";
import { useQueue } from "@/services/sync/useQueue";
import { Banner } from "@/shared/components/Banner";
import { EmptyState } from "@/shared/components/EmptyState";
import { Screen } from "@/shared/components/Screen";
import { useGoBack } from "@/shared/hooks/useGoBack";
import { WorkoutLoader } from "@/shared/training/WorkoutLoader";
import { RenameWorkoutForm } from "../components/RenameWorkoutForm";
import { WorkoutForm } from "../components/WorkoutForm";
import { createSavedDraft } from "../helpers/workoutDraft";

function WorkoutEditor({ workout }: { workout: SyncedRow<Workout> }): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const goBack = useGoBack();
  const queue = useQueue();
  const isAuthor = workout.authorId === useProfile().id;
  const catalogue = useMovements().data ?? [];
  const usage = useWorkoutUsage(workout.id, { isEnabled: isAuthor });
  const serverWorkout = useWorkout(workout.id).query.data;
  // A rejected edit holds the very changes that a lock forbids, so locked values come from the server's row.
  const acceptedWorkout = workout.syncStatus === "rejected" ? (serverWorkout ?? workout) : workout;
  const duplicateAction = {
    label: t("editor.duplicate"),
    onPress: () => router.replace({ pathname: "/workout/new", params: { copyOf: workout.id } }),
  };

  async function saveWorkout(editedWorkout: Workout): Promise<void> {
    await queue.updateRow("workout", editedWorkout);
    goBack();
  }

  function renderLockNotice(message: string): ReactElement {
    return (
      <Banner
        icon="lock-closed-outline"
        color="onSurfaceVariant"
        message={message}
        action={duplicateAction}
      />
    );
  }

  if (!isAuthor) {
    return (
      <Screen title={t("editor.editTitle")} navigation="close">
        <EmptyState
          icon="lock-closed-outline"
          title={t("editor.notAuthorTitle")}
          message={t("editor.notAuthorMessage")}
          action={duplicateAction}
        />
      </Screen>
    );
  }
  if (usage.hasOtherUserResults) {
    return (
      <RenameWorkoutForm
        workout={acceptedWorkout}
        lockNotice={renderLockNotice(t("editor.workoutLocked"))}
        onSave={(name) => saveWorkout({ ...acceptedWorkout, name })}
      />
    );
  }
  return (
    <WorkoutForm
      title={t("editor.editTitle")}
      initialDraft={createSavedDraft(workout, catalogue)}
      lockedScoring={usage.ownResultCount > 0 ? acceptedWorkout.scoring : undefined}
      lockNotice={renderLockNotice(t("editor.scoringLocked"))}
      onSave={(fields) => saveWorkout({ ...workout, ...fields })}
    />
  );
}

export function EditWorkoutScreen(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <WorkoutLoader workoutId={id} title={t("editor.editTitle")}>
      {(workout) => <WorkoutEditor workout={workout} />}
    </WorkoutLoader>
  );
}
