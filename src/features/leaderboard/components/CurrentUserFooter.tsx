import { useRouter } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { type StyleProp, View, type ViewStyle } from "react-native";
import type { CurrentUserRow, Workout } from "@/services/api/generated";
import { Button } from "@/shared/components/Button";
import { Footer } from "@/shared/components/Footer";
import { ListRow } from "@/shared/components/ListRow";
import { Text } from "@/shared/components/Text";
import { useIsNarrowScreen } from "@/shared/hooks/useIsNarrowScreen";
import { radius } from "@/shared/theme/tokens";
import { createThemedStyles } from "@/shared/theme/useTheme";
import { formatDivision } from "@/shared/training/formatDivision";
import { ScoreFigure } from "@/shared/training/ScoreFigure";
import { formatNumber } from "@/utils/numbers";
import { describeRow } from "../helpers/describeRow";

const MIN_LONG_RANK = 1000;

interface CurrentUserFooterProps {
  row: CurrentUserRow | null;
  workout: Workout;
  today: string;
  style: StyleProp<ViewStyle>;
}

function PinnedRow({
  row,
  workout,
  today,
}: {
  row: CurrentUserRow;
  workout: Workout;
  today: string;
}): ReactElement {
  const { t } = useTranslation();
  const isNarrow = useIsNarrowScreen();
  const score = <ScoreFigure score={row} workout={workout} color="accent" />;
  if (row.rank === null) {
    return (
      <ListRow
        title={t("common.you")}
        subtitle={t("leaderboard.currentUser.outsideFilter")}
        trailing={score}
      />
    );
  }
  return (
    <ListRow
      title={t("common.you")}
      subtitle={isNarrow ? formatDivision(row.rx) : describeRow(row, today)}
      leading={
        <Text
          variant={row.rank < MIN_LONG_RANK ? "score" : "scoreSmall"}
          color="accent"
          maxFontSizeMultiplier={1.2}
        >
          {t("leaderboard.rank", { rank: formatNumber(row.rank) })}
        </Text>
      }
      trailing={score}
    />
  );
}

/** Pins the user's own row below the list, or the button that would add it. */
export function CurrentUserFooter({ row, workout, today, style }: CurrentUserFooterProps): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const styles = useStyles();
  return (
    <Footer role="region" aria-label={t("leaderboard.currentUser.label")}>
      {row ? (
        <View style={[styles.row, style]}>
          <PinnedRow row={row} workout={workout} today={today} />
        </View>
      ) : (
        <>
          <Text variant="caption" color="onSurfaceVariant" isCentered>
            {t("leaderboard.currentUser.noResult")}
          </Text>
          <Button
            label={t("training.logResult")}
            onPress={() => router.push({ pathname: "/result/new", params: { workoutId: workout.id } })}
          />
        </>
      )}
    </Footer>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { borderRadius: radius.card, backgroundColor: colors.accentContainer },
}));
