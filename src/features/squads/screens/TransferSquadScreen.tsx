import { useIsMutating } from "@tanstack/react-query";
import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useProfile } from "@/services/api/account";
import type { Squad, SquadMember } from "@/services/api/generated";
import { EmptyState } from "@/shared/components/EmptyState";
import type { ListQuery } from "@/shared/components/ListStatus";
import { Screen } from "@/shared/components/Screen";
import { SectionList } from "@/shared/components/SectionList";
import { useGoBack } from "@/shared/hooks/useGoBack";
import { HeaderSpinner } from "../components/HeaderSpinner";
import { MemberRow } from "../components/MemberRow";
import { SquadLoader } from "../components/SquadLoader";
import { useMemberActions } from "../hooks/useMemberActions";

function OwnerPicker({ squad, query }: { squad: Squad; query: ListQuery }): ReactElement {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const isLeaving = useLocalSearchParams().isLeaving === "true";
  const { transferOwnership, transferAndLeave } = useMemberActions(squad);
  const isSending = useIsMutating() > 0;
  const currentUserId = useProfile().id;
  const candidates = squad.members.filter(({ userId }) => userId !== currentUserId);

  async function selectOwner(member: SquadMember): Promise<void> {
    if (isLeaving) {
      await transferAndLeave(member);
    } else if (await transferOwnership(member)) {
      goBack();
    }
  }

  return (
    <Screen
      title={t(isLeaving ? "squads.leave.action" : "squads.transfer.screenTitle")}
      subtitle={squad.name}
      navigation="close"
      actions={isSending && <HeaderSpinner />}
    >
      <SectionList
        query={query}
        sections={[{ key: "members", header: { title: t("squads.transfer.heading") }, items: candidates }]}
        getItemKey={(member) => member.userId}
        renderItem={(member) => (
          <MemberRow member={member} onPress={isSending ? undefined : () => void selectOwner(member)} />
        )}
        emptyState={<EmptyState icon="people-outline" title={t("squads.transfer.empty")} />}
      />
    </Screen>
  );
}

/** With the route parameter `isLeaving=true`, the owner also leaves the squad. */
export function TransferSquadScreen(): ReactElement {
  return <SquadLoader>{(squad, query) => <OwnerPicker squad={squad} query={query} />}</SquadLoader>;
}
