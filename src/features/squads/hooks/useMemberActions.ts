import { useRouter } from "expo-router";
import { useTranslation } from "react-i18next";
import type { Squad, SquadMember } from "@/services/api/generated";
import {
  useLeaveSquad,
  useRemoveSquadMember,
  useRotateSquadCode,
  useTransferSquad,
} from "@/services/api/squadMutations";
import { useConfirmedAction } from "./useConfirmedAction";

interface MemberActions {
  /** Resolves to whether the member became the owner. */
  transferOwnership: (member: SquadMember) => Promise<boolean>;
  transferAndLeave: (member: SquadMember) => Promise<void>;
  removeMember: (member: SquadMember) => Promise<void>;
}

/** What the owner can do to another member. */
export function useMemberActions(squad: Squad): MemberActions {
  const { t } = useTranslation();
  const router = useRouter();
  const runConfirmedAction = useConfirmedAction();
  const transferMutation = useTransferSquad(squad.id);
  const leaveMutation = useLeaveSquad(squad.id);
  const removeMutation = useRemoveSquadMember(squad.id);
  const rotateMutation = useRotateSquadCode(squad.id);

  function transferOwnership({ userId, displayName: name }: SquadMember): Promise<boolean> {
    return runConfirmedAction({
      title: t("squads.transfer.title", { name }),
      message: t("squads.transfer.message"),
      confirmLabel: t("squads.transfer.action"),
      action: () => transferMutation.mutateAsync(userId),
      successMessage: t("squads.transfer.success", { name }),
    });
  }

  async function transferAndLeave({ userId, displayName: name }: SquadMember): Promise<void> {
    await runConfirmedAction({
      title: t("squads.leave.ownerTitle", { name }),
      message: t("squads.leave.message"),
      confirmLabel: t("squads.leave.confirm"),
      isDestructive: true,
      async action() {
        await transferMutation.mutateAsync(userId);
        // If only this request fails, the user remains a member, and can leave from the squad's menu.
        await leaveMutation.mutateAsync(undefined, {
          onSuccess: () => router.dismissTo("/squads"),
          onError: () => router.back(),
        });
      },
      successMessage: t("squads.leave.success", { name: squad.name }),
    });
  }

  async function removeMember({ userId, displayName: name }: SquadMember): Promise<void> {
    const isRemoved = await runConfirmedAction({
      title: t("squads.remove.title", { name }),
      message: t("squads.remove.message"),
      confirmLabel: t("squads.remove.confirm"),
      isDestructive: true,
      action: () => removeMutation.mutateAsync(userId),
      successMessage: t("squads.remove.success", { name }),
    });
    if (isRemoved) {
      await runConfirmedAction({
        title: t("squads.rotate.title"),
        message: t("squads.rotate.messageAfterRemoval", { name }),
        confirmLabel: t("squads.rotate.confirm"),
        cancelLabel: t("squads.rotate.cancel"),
        action: () => rotateMutation.mutateAsync(),
        successMessage: t("squads.rotate.success"),
      });
    }
  }

  return { transferOwnership, transferAndLeave, removeMember };
}
