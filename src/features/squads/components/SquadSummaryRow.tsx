import { useRouter } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useProfile } from "@/services/api/account";
import type { SquadActivity, SquadSummary } from "@/services/api/generated";
import { Icon } from "@/shared/components/Icon";
import { IconTile } from "@/shared/components/IconTile";
import { Column, Row } from "@/shared/components/Stack";
import { Text } from "@/shared/components/Text";
import { Touchable } from "@/shared/components/Touchable";
import { formatDayLabel } from "@/shared/dayLabel";
import { useToday } from "@/shared/hooks/useToday";
import { radius, spacing } from "@/shared/theme/tokens";
import { createThemedStyles } from "@/shared/theme/useTheme";
import { ScoreFigure } from "@/shared/training/ScoreFigure";

function LatestResult({ activity }: { activity: SquadActivity }): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const name = useProfile().id === activity.userId ? t("common.you") : activity.displayName;
  return (
    <>
      <Column isFlexible>
        <Text variant="label" numberOfLines={1}>
          {activity.workout.name}
        </Text>
        <Text variant="caption" color="onSurfaceVariant" numberOfLines={2}>
          {`${name} · ${formatDayLabel(activity.performedOn, today)}`}
        </Text>
      </Column>
      <ScoreFigure score={activity} workout={activity.workout} isPr={activity.isPr} />
    </>
  );
}

/** A squad's name and size, above its latest result. */
export function SquadSummaryRow({ squad }: { squad: SquadSummary }): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const styles = useStyles();
  const { id, name, role, memberCount, latestActivity } = squad;
  const memberCountText = t("squads.memberCount", { count: memberCount });
  return (
    <Touchable onPress={() => router.push(`/squad/${id}`)} style={styles.container}>
      <Row gap="md">
        <IconTile icon="people-outline" />
        <Column isFlexible>
          <Text variant="screenTitle" numberOfLines={2}>
            {name}
          </Text>
          <Text variant="caption" color="onSurfaceVariant">
            {role === "owner" ? `${memberCountText} · ${t("squads.members.owner")}` : memberCountText}
          </Text>
        </Column>
        <Icon name="chevron-forward" size={18} color="onSurfaceVariant" />
      </Row>
      <Row gap="md" style={styles.activity}>
        {latestActivity ? (
          <LatestResult activity={latestActivity} />
        ) : (
          <Text variant="caption" color="onSurfaceVariant">
            {t("squads.feed.emptyTitle")}
          </Text>
        )}
      </Row>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { gap: spacing.md, padding: spacing.lg },
  activity: { padding: spacing.md, borderRadius: radius.control, backgroundColor: colors.background },
}));
