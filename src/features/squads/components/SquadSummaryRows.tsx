import { useRouter } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import type { SquadSummary } from "@/services/api/generated";
import { IconTile } from "@/shared/components/IconTile";
import { ListRow } from "@/shared/components/ListRow";
import { Text } from "@/shared/components/Text";
import { formatDayLabel } from "@/shared/dayLabel";
import { spacing } from "@/shared/theme/tokens";
import { createThemedStyles } from "@/shared/theme/useTheme";
import { ActivityRow } from "./ActivityRow";

/** A squad's name and size, above its latest result. */
export function SquadSummaryRows({ squad, today }: { squad: SquadSummary; today: string }): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const styles = useStyles();
  const { id, name, role, memberCount, latestActivity } = squad;
  const memberCountText = t("squads.memberCount", { count: memberCount });
  const openSquad = (): void => router.push(`/squad/${id}`);
  return (
    <>
      <ListRow
        title={name}
        subtitle={role === "owner" ? `${memberCountText} · ${t("squads.members.owner")}` : memberCountText}
        leading={<IconTile icon="people-outline" />}
        onPress={openSquad}
      />
      <View style={styles.activity}>
        {latestActivity ? (
          <ActivityRow
            activity={latestActivity}
            detail={formatDayLabel(latestActivity.performedOn, today)}
            onPress={openSquad}
          />
        ) : (
          <Text variant="caption" color="onSurfaceVariant" style={styles.noActivity}>
            {t("squads.feed.emptyTitle")}
          </Text>
        )}
      </View>
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  activity: { borderTopWidth: 1, borderTopColor: colors.outlineVariant },
  noActivity: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
}));
