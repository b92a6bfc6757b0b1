import { useRouter } from "expo-router";
import type { ReactElement } from "react";
import { useProfile } from "@/services/api/account";
import type { Result, Workout } from "@/services/api/generated";
import type { SyncedRow } from "@/services/sync/rows";
import { ListRow } from "@/shared/components/ListRow";
import { Text } from "@/shared/components/Text";
import { formatDayLabel } from "@/shared/dayLabel";
import { useToday } from "@/shared/hooks/useToday";
import { SyncMark } from "@/shared/sync/SyncMark";
import { describeResult } from "@/shared/training/describeResult";
import { ScoreFigure } from "@/shared/training/ScoreFigure";
import { describeSets } from "@/shared/training/setGroups";

interface HistoryRowProps {
  result: SyncedRow<Result>;
  workout: Workout;
  isPr: boolean;
}

export function HistoryRow({ result, workout, isPr }: HistoryRowProps): ReactElement {
  const router = useRouter();
  const today = useToday();
  const { sex, units } = useProfile();
  return (
    <ListRow
      title={formatDayLabel(result.performedOn, today)}
      subtitle={
        <>
          {result.syncStatus ? (
            <SyncMark status={result.syncStatus} />
          ) : (
            <Text variant="caption" color="onSurfaceVariant">
              {describeResult(result, sex)}
            </Text>
          )}
          {result.sets && <Text variant="caption">{describeSets(result.sets, units)}</Text>}
          {result.notes !== "" && (
            <Text variant="caption" numberOfLines={4}>
              {result.notes}
            </Text>
          )}
        </>
      }
      trailing={<ScoreFigure score={result} workout={workout} isPr={isPr} />}
      onPress={() => router.push(`/result/${result.id}`)}
    />
  );
}
