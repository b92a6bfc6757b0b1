import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import type { LeaderboardRow } from "@/services/api/generated";
import { Avatar } from "@/shared/components/Avatar";
import { ListRow } from "@/shared/components/ListRow";
import { Row } from "@/shared/components/Stack";
import { Text } from "@/shared/components/Text";
import { useIsNarrowScreen } from "@/shared/hooks/useIsNarrowScreen";
import { radius } from "@/shared/theme/tokens";
import { createThemedStyles } from "@/shared/theme/useTheme";
import type { ScoredWorkout } from "@/shared/training/formatScore";
import { ScoreFigure } from "@/shared/training/ScoreFigure";
import { formatNumber } from "@/utils/numbers";
import { describeRow } from "../helpers/describeRow";

/** How many ranks are set off from the rest. */
export const TOP_RANK_COUNT = 3;

const RANK_SIZE = 30;

function Rank({ rank, isCurrentUser }: { rank: number; isCurrentUser: boolean }): ReactElement {
  const styles = useStyles();
  const isTop = rank <= TOP_RANK_COUNT;
  const plainColor = isCurrentUser ? "accent" : "onSurfaceVariant";
  return (
    <View style={[styles.rank, isTop && styles.topRank, isTop && isCurrentUser && styles.currentUserTopRank]}>
      <Text variant="scoreSmall" color={isTop ? "onPrimary" : plainColor} maxFontSizeMultiplier={1.2}>
        {formatNumber(rank)}
      </Text>
    </View>
  );
}

interface RankingRowProps {
  row: LeaderboardRow;
  workout: ScoredWorkout;
  today: string;
  isCurrentUser: boolean;
}

export function RankingRow({ row, workout, today, isCurrentUser }: RankingRowProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const isNarrow = useIsNarrowScreen();
  return (
    <View role="group" style={isCurrentUser && styles.currentUser}>
      <ListRow
        title={isCurrentUser ? t("common.you") : row.displayName}
        subtitle={describeRow(row, today)}
        leading={
          <Row gap="md">
            <Rank rank={row.rank} isCurrentUser={isCurrentUser} />
            {!isNarrow && <Avatar name={row.displayName} />}
          </Row>
        }
        trailing={
          <ScoreFigure score={row} workout={workout} color={isCurrentUser ? "accent" : "onSurface"} />
        }
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  currentUser: { backgroundColor: colors.accentContainer },
  rank: { minWidth: RANK_SIZE, minHeight: RANK_SIZE, alignItems: "center", justifyContent: "center" },
  topRank: { borderRadius: radius.tag, backgroundColor: colors.primary },
  currentUserTopRank: { backgroundColor: colors.accent },
}));
