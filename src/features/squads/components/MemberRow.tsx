import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useProfile } from "@/services/api/account";
import type { SquadMember } from "@/services/api/generated";
import { Avatar } from "@/shared/components/Avatar";
import { ListRow } from "@/shared/components/ListRow";
import { Text } from "@/shared/components/Text";
import { useIsNarrowScreen } from "@/shared/hooks/useIsNarrowScreen";
import { formatDate, toCalendarDate } from "@/utils/dates";

interface MemberRowProps {
  member: SquadMember;
  action?: ReactNode;
  onPress?: () => void;
}

export function MemberRow({ member, ...rowProps }: MemberRowProps): ReactElement {
  const { t } = useTranslation();
  const { userId, displayName, role, fitnessLevel, joinedAt } = member;
  const isNarrow = useIsNarrowScreen();
  const isCurrentUser = useProfile().id === userId;
  const joinDate = formatDate(toCalendarDate(new Date(joinedAt)), "monthDayYear");
  const levelColor = isCurrentUser ? "accent" : "onSurface";
  return (
    <ListRow
      title={isCurrentUser ? t("common.you") : displayName}
      subtitle={role === "owner" ? t("squads.members.owner") : t("squads.members.joined", { date: joinDate })}
      leading={!isNarrow && <Avatar name={displayName} isCurrentUser={isCurrentUser} />}
      trailing={
        <Text
          variant="score"
          color={fitnessLevel === null ? "onSurfaceVariant" : levelColor}
          aria-label={
            fitnessLevel === null
              ? t("training.noFitnessLevel")
              : t("training.fitnessLevelValue", { fitnessLevel })
          }
        >
          {fitnessLevel ?? "—"}
        </Text>
      }
      {...rowProps}
    />
  );
}
