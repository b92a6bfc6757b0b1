import { useTranslation } from "react-i18next";
import type { Squad, SquadMember } from "@/services/api/generated";
import { useRemoveSquadMember, useRotateSquadCode, useTransferSquad } from "@/services/api/squadMutations";
import { useConfirmedAction } from "./useConfirmedAction";

interface MemberActions {
  /** Resolves to whether the member became the owner. */
  transferOwnership: (member: SquadMember) => Promise<boolean>;
  removeMember: (member: SquadMember) => Promise<void>;
}

/** What the owner can do to another member. */
export function useMemberActions(squad: Squad): MemberActions {
  const { t } = useTranslation();
  const runConfirmedAction = useConfirmedAction();
  const transfer = useTransferSquad(squad.id);
  const removal = useRemoveSquadMember(squad.id);
  const rotation = useRotateSquadCode(squad.id);

  function transferOwnership({ userId, displayName: name }: SquadMember): Promise<boolean> {
    return runConfirmedAction({
      title: t("squads.transfer.title", { name }),
      message: t("squads.transfer.message"),
      confirmLabel: t("squads.transfer.action"),
      action: () => transfer.mutateAsync(userId),
      successMessage: t("squads.transfer.success", { name }),
    });
  }

  async function removeMember({ userId, displayName: name }: SquadMember): Promise<void> {
    const isRemoved = await runConfirmedAction({
      title: t("squads.remove.title", { name }),
      message: t("squads.remove.message"),
      confirmLabel: t("squads.remove.confirm"),
      isDestructive: true,
      action: () => removal.mutateAsync(userId),
      successMessage: t("squads.remove.success", { name }),
    });
    if (isRemoved) {
      await runConfirmedAction({
        title: t("squads.rotate.title"),
        message: t("squads.rotate.messageAfterRemoval", { name }),
        confirmLabel: t("squads.rotate.confirm"),
        cancelLabel: t("squads.rotate.cancel"),
        action: () => rotation.mutateAsync(),
        successMessage: t("squads.rotate.success"),
      });
    }
  }

  return { transferOwnership, removeMember };
}
