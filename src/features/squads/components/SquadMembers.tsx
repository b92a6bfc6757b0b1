import { type ReactElement, type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import type { Squad, SquadMember } from "@/services/api/generated";
import { ActionSheet } from "@/shared/components/ActionSheet";
import { IconButton } from "@/shared/components/IconButton";
import type { ListQuery } from "@/shared/components/ListStatus";
import { SectionList } from "@/shared/components/SectionList";
import { size } from "@/shared/theme/tokens";
import { useMemberActions } from "../hooks/useMemberActions";
import { MemberRow } from "./MemberRow";

interface SquadMembersProps {
  squad: Squad;
  query: ListQuery;
  header: ReactNode;
}

export function SquadMembers({ squad, query, header }: SquadMembersProps): ReactElement {
  const { t } = useTranslation();
  const { transferOwnership, removeMember } = useMemberActions(squad);
  const [selectedMember, setSelectedMember] = useState<SquadMember>();
  const hasMenus = squad.role === "owner" && squad.members.length > 1;

  function renderMenuButton(member: SquadMember): ReactElement {
    return member.role === "owner" ? (
      <View style={{ width: size.touchTarget }} />
    ) : (
      <IconButton
        icon="ellipsis-horizontal"
        color="onSurfaceVariant"
        label={t("squads.members.manage", { name: member.displayName })}
        onPress={() => setSelectedMember(member)}
      />
    );
  }

  return (
    <>
      <SectionList
        query={query}
        sections={[{ key: "members", header: { title: t("squads.members.heading") }, items: squad.members }]}
        getItemKey={(member) => member.userId}
        renderItem={(member) => <MemberRow member={member} action={hasMenus && renderMenuButton(member)} />}
        header={header}
        emptyState={null}
      />
      {selectedMember && (
        <ActionSheet
          title={selectedMember.displayName}
          actions={[
            {
              label: t("squads.transfer.action"),
              icon: "swap-horizontal-outline",
              onPress: () => transferOwnership(selectedMember),
            },
            {
              label: t("squads.remove.action"),
              icon: "person-remove-outline",
              isDestructive: true,
              onPress: () => removeMember(selectedMember),
            },
          ]}
          onClose={() => setSelectedMember(undefined)}
        />
      )}
    </>
  );
}
