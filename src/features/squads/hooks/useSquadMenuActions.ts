import { useRouter } from "expo-router";
import { useTranslation } from "react-i18next";
import type { Squad } from "@/services/api/generated";
import { useDeleteSquad, useLeaveSquad, useRotateSquadCode } from "@/services/api/squadMutations";
import { useDeviceServices } from "@/services/device/DeviceServices";
import type { SheetAction } from "@/shared/components/ActionSheet";
import { useConfirmedAction } from "./useConfirmedAction";

/** The entries of a squad's menu, for the user's role in it. */
export function useSquadMenuActions({ id, name, role, members }: Squad): SheetAction[] {
  const { t } = useTranslation();
  const router = useRouter();
  const { requestConfirmation } = useDeviceServices();
  const runConfirmedAction = useConfirmedAction();
  const rotation = useRotateSquadCode(id);
  const departure = useLeaveSquad(id);
  const deletion = useDeleteSquad(id);
  const otherMemberCount = members.length - 1;

  const openSquadList = (): void => router.dismissTo("/squads");
  const openTransfer = (): void => router.push(`/squad/${id}/transfer`);

  function rotateCode(): Promise<boolean> {
    return runConfirmedAction({
      title: t("squads.rotate.title"),
      message: t("squads.rotate.message"),
      confirmLabel: t("squads.rotate.confirm"),
      action: () => rotation.mutateAsync(),
      successMessage: t("squads.rotate.success"),
    });
  }

  function leaveSquad(): Promise<boolean> {
    return runConfirmedAction({
      title: t("squads.leave.title", { name }),
      message: t("squads.leave.message"),
      confirmLabel: t("squads.leave.confirm"),
      isDestructive: true,
      action: () => departure.mutateAsync(undefined, { onSuccess: openSquadList }),
      successMessage: t("squads.leave.success", { name }),
    });
  }

  async function offerTransfer(): Promise<void> {
    const confirmation = {
      title: t("squads.leave.ownerTitle"),
      message: t("errors.codes.owner_cannot_leave"),
      confirmLabel: t("squads.leave.ownerConfirm"),
    };
    if (await requestConfirmation(confirmation)) {
      openTransfer();
    }
  }

  function deleteSquad(): Promise<boolean> {
    return runConfirmedAction({
      title: t("squads.delete.title", { name }),
      message: t("squads.delete.message", { count: otherMemberCount }),
      confirmLabel: t("common.delete"),
      isDestructive: true,
      action: () => deletion.mutateAsync(undefined, { onSuccess: openSquadList }),
      successMessage: t("squads.delete.success", { name }),
    });
  }

  const leaveAction = { label: t("squads.leave.action"), icon: "exit-outline" } as const;
  if (role === "member") {
    return [{ ...leaveAction, isDestructive: true, onPress: leaveSquad }];
  }
  const successionActions: SheetAction[] = [
    { label: t("squads.transfer.screenTitle"), icon: "swap-horizontal-outline", onPress: openTransfer },
    { ...leaveAction, description: t("squads.leave.ownerTitle"), onPress: offerTransfer },
  ];
  return [
    { label: t("squads.rename"), icon: "create-outline", onPress: () => router.push(`/squad/${id}/rename`) },
    { label: t("squads.rotate.action"), icon: "refresh-outline", onPress: rotateCode },
    ...(otherMemberCount > 0 ? successionActions : []),
    { label: t("squads.delete.action"), icon: "trash-outline", isDestructive: true, onPress: deleteSquad },
  ];
}
