import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useProfile } from "@/services/api/account";
import type { SquadFeedItem } from "@/services/api/generated";
import { Avatar } from "@/shared/components/Avatar";
import { ListRow } from "@/shared/components/ListRow";
import { Column } from "@/shared/components/Stack";
import { Text } from "@/shared/components/Text";
import { useIsNarrowScreen } from "@/shared/hooks/useIsNarrowScreen";
import { formatDivision } from "@/shared/training/formatDivision";
import { ScoreFigure } from "@/shared/training/ScoreFigure";
import { formatOrdinal } from "../helpers/formatOrdinal";

function Standing({ item: { rx, squadRank } }: { item: SquadFeedItem }): ReactElement {
  const { t } = useTranslation();
  const division = formatDivision(rx);
  return (
    <Text variant="caption" color="onSurfaceVariant">
      {squadRank === null
        ? division
        : `${division} · ${t("squads.feed.rank", { rank: formatOrdinal(squadRank) })}`}
    </Text>
  );
}

/** A member's result. Its rank in the squad is below the score, or below the workout on a narrow screen. */
export function FeedRow({ item, onPress }: { item: SquadFeedItem; onPress: () => void }): ReactElement {
  const { t } = useTranslation();
  const isNarrow = useIsNarrowScreen();
  const isCurrentUser = useProfile().id === item.userId;
  return (
    <ListRow
      title={isCurrentUser ? t("common.you") : item.displayName}
      subtitle={
        <>
          <Text variant="caption" numberOfLines={2}>
            {item.workout.name}
          </Text>
          {isNarrow && <Standing item={item} />}
        </>
      }
      leading={!isNarrow && <Avatar name={item.displayName} isCurrentUser={isCurrentUser} />}
      trailing={
        <Column align="flex-end">
          <ScoreFigure score={item} workout={item.workout} isPr={item.isPr} />
          {!isNarrow && <Standing item={item} />}
        </Column>
      }
      onPress={onPress}
    />
  );
}
