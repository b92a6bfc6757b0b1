import { useRouter } from "expo-router";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { useProfile } from "@/services/api/account";
import type { Workout } from "@/services/api/generated";
import { useWorkoutUsage } from "@/services/api/workoutUsage";
import { useDeviceServices } from "@/services/device/DeviceServices";
import { useQueue } from "@/services/sync/useQueue";
import { ActionSheet, type SheetAction } from "@/shared/components/ActionSheet";
import { IconButton } from "@/shared/components/IconButton";
import { getErrorText } from "@/shared/errorText";
import { useGoBack } from "@/shared/hooks/useGoBack";
import { showToast } from "@/shared/toastStore";

interface WorkoutMenuProps {
  workout: Workout;
  /** Undefined while the device may lack some of the user's results. */
  resultCount: number | undefined;
}

/** Anyone can duplicate. The author can also edit and delete, and only rename once another user has a result. */
export function WorkoutMenu({ workout, resultCount }: WorkoutMenuProps): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const goBack = useGoBack();
  const queue = useQueue();
  const { requestConfirmation } = useDeviceServices();
  const [isOpen, setIsOpen] = useState(false);
  const isAuthor = workout.authorId === useProfile().id;
  const { hasOtherUserResults } = useWorkoutUsage(workout.id, { isEnabled: isAuthor });

  async function deleteWorkout(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t("workouts.deletion.title", { name: workout.name }),
      message:
        resultCount === undefined
          ? t("workouts.deletion.messageUnknown")
          : t("workouts.deletion.message", { count: resultCount }),
      confirmLabel: t("common.delete"),
      isDestructive: true,
    });
    if (isConfirmed) {
      await queue.deleteRow("workout", workout);
      goBack();
      showToast({ message: t("sync.deleted.workout") });
    }
  }

  const editAction: SheetAction = {
    icon: "create-outline",
    label: t(hasOtherUserResults ? "workouts.menu.rename" : "common.edit"),
    description: hasOtherUserResults ? t("workouts.menu.inUse") : undefined,
    onPress: () => router.push(`/workout/${workout.id}/edit`),
  };
  const duplicateAction: SheetAction = {
    icon: "copy-outline",
    label: t("workouts.menu.duplicate"),
    description: t("workouts.menu.duplicateDescription"),
    onPress: () => router.push({ pathname: "/workout/new", params: { copyOf: workout.id } }),
  };
  const deleteAction: SheetAction = {
    icon: "trash-outline",
    label: t("common.delete"),
    isDestructive: true,
    onPress: () => deleteWorkout().catch((error: unknown) => showToast({ message: getErrorText(error) })),
  };
  const actions = [
    ...(isAuthor ? [editAction] : []),
    duplicateAction,
    ...(isAuthor && !hasOtherUserResults ? [deleteAction] : []),
  ];

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label={t("common.moreActions")}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <ActionSheet title={workout.name} actions={actions} onClose={() => setIsOpen(false)} />}
    </>
  );
}
