import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";
import { useProfile } from "@/services/api/account";
import { isNotFoundError } from "@/services/api/errors";
import type { Workout } from "@/services/api/generated";
import { useDistribution, useLeaderboard } from "@/services/api/leaderboards";
import { useSquads } from "@/services/api/squads";
import { getListRows } from "@/services/sync/rowCache";
import { RefetchErrorBanner } from "@/shared/components/RefetchErrorBanner";
import { SectionList } from "@/shared/components/SectionList";
import { Column } from "@/shared/components/Stack";
import { useToday } from "@/shared/hooks/useToday";
import { spacing } from "@/shared/theme/tokens";
import { buildFilter, createSelection } from "../helpers/selection";
import { CurrentUserFooter } from "./CurrentUserFooter";
import { DistributionCard, DistributionSkeleton } from "./DistributionCard";
import { NoRankingsState, NoSquadState } from "./LeaderboardEmptyStates";
import { LeaderboardFilters } from "./LeaderboardFilters";
import { RankingRow, TOP_RANK_COUNT } from "./RankingRow";

interface LeaderboardListProps {
  workout: Workout;
  initialSquadId: string | undefined;
}

export function LeaderboardList({ workout, initialSquadId }: LeaderboardListProps): ReactElement {
  const profile = useProfile();
  const today = useToday();
  const squads = useSquads();
  const [selection, setSelection] = useState(() => createSelection(profile.sex, initialSquadId));
  const filter = buildFilter(selection, squads.data ?? []);
  const leaderboard = useLeaderboard(workout.id, filter);
  const distribution = useDistribution(workout.id, filter);

  // After a 404 the user may no longer see the rows that the query still holds.
  const data = filter && !isNotFoundError(leaderboard.error) ? leaderboard.data : undefined;
  const rows = getListRows(data);
  const firstPage = data?.pages[0];
  const contentStyle = leaderboard.isPlaceholderData && styles.placeholder;

  return (
    <>
      <SectionList
        query={filter ? { ...leaderboard, data } : squads}
        sections={[
          { key: "top", items: rows.slice(0, TOP_RANK_COUNT) },
          { key: "rest", items: rows.slice(TOP_RANK_COUNT) },
        ]}
        getItemKey={(row) => String(row.rank)}
        renderItem={(row) => (
          <View style={contentStyle}>
            <RankingRow row={row} workout={workout} today={today} isCurrentUser={row.userId === profile.id} />
          </View>
        )}
        header={
          <Column gap="sm">
            <LeaderboardFilters selection={selection} squads={squads.data ?? []} onChange={setSelection} />
            {firstPage && <RefetchErrorBanner query={leaderboard} onRetry={distribution.refetch} />}
            {firstPage && rows.length > 0 && (
              <View style={contentStyle}>
                <DistributionCard query={distribution} leaderboard={firstPage} workout={workout} />
              </View>
            )}
            {leaderboard.isLoading && <DistributionSkeleton />}
          </Column>
        }
        emptyState={
          filter ? <NoRankingsState selection={selection} onChange={setSelection} /> : <NoSquadState />
        }
        bottomPadding={firstPage && spacing.lg}
        onRefresh={filter && distribution.refetch}
      />
      {firstPage && (
        <CurrentUserFooter
          row={firstPage.currentUserRow}
          workout={workout}
          today={today}
          style={contentStyle}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  /** The previous filter's content, while the next one loads. */
  placeholder: { opacity: 0.5 },
});
