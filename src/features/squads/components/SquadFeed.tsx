import { useRouter } from "expo-router";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { Squad } from "@/services/api/generated";
import { useSquadFeed } from "@/services/api/squads";
import { getListRows } from "@/services/sync/rowCache";
import { EmptyState } from "@/shared/components/EmptyState";
import { SectionList } from "@/shared/components/SectionList";
import { formatDayLabel } from "@/shared/dayLabel";
import { useToday } from "@/shared/hooks/useToday";
import { groupConsecutive } from "@/utils/groupConsecutive";
import { FeedRow } from "./FeedRow";

interface SquadFeedProps {
  squad: Squad;
  header: ReactNode;
  onRefresh: () => Promise<unknown>;
}

export function SquadFeed({ squad, header, onRefresh }: SquadFeedProps): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const today = useToday();
  const query = useSquadFeed(squad.id);
  const days = groupConsecutive(getListRows(query.data), (item) => item.performedOn);
  return (
    <SectionList
      query={query}
      sections={days.map((day) => ({ ...day, header: { title: formatDayLabel(day.key, today) } }))}
      getItemKey={(item) => item.id}
      renderItem={(item) => (
        <FeedRow
          item={item}
          onPress={() => router.push(`/leaderboard/${item.workout.id}?squadId=${squad.id}`)}
        />
      )}
      header={header}
      emptyState={
        <EmptyState
          icon="pulse-outline"
          title={t("squads.feed.emptyTitle")}
          message={t(
            squad.members.length === 1 ? "squads.feed.emptyMessageAlone" : "squads.feed.emptyMessage",
          )}
          action={{ label: t("log.add"), onPress: () => router.push("/workout/pick") }}
        />
      }
      onRefresh={onRefresh}
    />
  );
}
