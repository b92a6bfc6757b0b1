import { useRouter } from "expo-router";
import { useTranslation } from "react-i18next";
import type { Squad } from "@/services/api/generated";
import { useDeleteSquad, useLeaveSquad, useRotateSquadCode } from "@/services/api/squadMutations";
import type { SheetAction } from "@/shared/components/ActionSheet";
import { useConfirmedAction } from "./useConfirmedAction";

/** The entries of a squad's menu, for the user's role in it. */
export function useSquadMenuActions({ id, name, role, members }: Squad): SheetAction[] {
  const { t } = useTranslation();
  const router = useRouter();
  const runConfirmedAction = useConfirmedAction();
  const rotateMutation = useRotateSquadCode(id);
  const leaveMutation = useLeaveSquad(id);
  const deleteMutation = useDeleteSquad(id);
  const otherMemberCount = members.length - 1;

  const openSquadList = (): void => router.dismissTo("/squads");

  function rotateCode(): Promise<boolean> {
    return runConfirmedAction({
      title: t("squads.rotate.title"),
      message: t("squads.rotate.message"),
      confirmLabel: t("squads.rotate.confirm"),
      action: () => rotateMutation.mutateAsync(),
      successMessage: t("squads.rotate.success"),
    });
  }

  function leaveSquad(): Promise<boolean> {
    return runConfirmedAction({
      title: t("squads.leave.title", { name }),
      message: t("squads.leave.message"),
      confirmLabel: t("squads.leave.confirm"),
      isDestructive: true,
      action: () => leaveMutation.mutateAsync(undefined, { onSuccess: openSquadList }),
      successMessage: t("squads.leave.success", { name }),
    });
  }

  function deleteSquad(): Promise<boolean> {
    return runConfirmedAction({
      title: t("squads.delete.title", { name }),
      message: t("squads.delete.message", { count: otherMemberCount }),
      confirmLabel: t("common.delete"),
      isDestructive: true,
      action: () => deleteMutation.mutateAsync(undefined, { onSuccess: openSquadList }),
      successMessage: t("squads.delete.success", { name }),
    });
  }

  const leaveAction = { label: t("squads.leave.action"), icon: "exit-outline" } as const;
  if (role === "member") {
    return [{ ...leaveAction, isDestructive: true, onPress: leaveSquad }];
  }
  const transferActions: SheetAction[] = [
    {
      label: t("squads.transfer.screenTitle"),
      icon: "swap-horizontal-outline",
      onPress: () => router.push(`/squad/${id}/transfer`),
    },
    {
      ...leaveAction,
      description: t("squads.leave.ownerHint"),
      onPress: () => router.push(`/squad/${id}/transfer?isLeaving=true`),
    },
  ];
  return [
    { label: t("squads.rename"), icon: "create-outline", onPress: () => router.push(`/squad/${id}/rename`) },
    { label: t("squads.rotate.action"), icon: "refresh-outline", onPress: rotateCode },
    ...(otherMemberCount > 0 ? transferActions : []),
    { label: t("squads.delete.action"), icon: "trash-outline", isDestructive: true, onPress: deleteSquad },
  ];
}
