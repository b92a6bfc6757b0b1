import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useProfile } from "@/services/api/account";
import type { SquadActivity } from "@/services/api/generated";
import { Avatar } from "@/shared/components/Avatar";
import { ListRow } from "@/shared/components/ListRow";
import { Text } from "@/shared/components/Text";
import { useIsNarrowScreen } from "@/shared/hooks/useIsNarrowScreen";
import { ScoreFigure } from "@/shared/training/ScoreFigure";

interface ActivityRowProps {
  activity: SquadActivity;
  /** Follows "Rx" or "Scaled". */
  detail: string | undefined;
  onPress: () => void;
}

/** A member's result. */
export function ActivityRow({ activity, detail, onPress }: ActivityRowProps): ReactElement {
  const { t } = useTranslation();
  const isNarrow = useIsNarrowScreen();
  const isCurrentUser = useProfile().id === activity.userId;
  const division = t(activity.rx ? "training.rx" : "training.scaled");
  return (
    <ListRow
      title={isCurrentUser ? t("common.you") : activity.displayName}
      subtitle={
        <>
          <Text variant="caption" numberOfLines={1}>
            {activity.workout.name}
          </Text>
          <Text variant="caption" color="onSurfaceVariant">
            {detail === undefined ? division : `${division} · ${detail}`}
          </Text>
        </>
      }
      leading={!isNarrow && <Avatar name={activity.displayName} isCurrentUser={isCurrentUser} />}
      trailing={<ScoreFigure score={activity} workout={activity.workout} isPr={activity.isPr} />}
      onPress={onPress}
    />
  );
}
