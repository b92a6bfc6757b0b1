import { useRouter } from "expo-router";
import type { ReactElement } from "react";
import { useProfile } from "@/services/api/account";
import type { Result } from "@/services/api/generated";
import type { SyncedRow } from "@/services/sync/rows";
import { ListRow } from "@/shared/components/ListRow";
import { useIsNarrowScreen } from "@/shared/hooks/useIsNarrowScreen";
import { SyncMark } from "@/shared/sync/SyncMark";
import { describeResult } from "@/shared/training/describeResult";
import { ScoreFigure } from "@/shared/training/ScoreFigure";
import { WorkoutIcon } from "@/shared/training/WorkoutIcon";

export function LogRow({ result }: { result: SyncedRow<Result> }): ReactElement {
  const router = useRouter();
  const isNarrow = useIsNarrowScreen();
  const { sex } = useProfile();
  return (
    <ListRow
      title={result.workout.name}
      subtitle={result.syncStatus ? <SyncMark status={result.syncStatus} /> : describeResult(result, sex)}
      leading={!isNarrow && <WorkoutIcon scoring={result.workout.scoring} />}
      trailing={<ScoreFigure isStacked score={result} workout={result.workout} isPr={result.isPr} />}
      onPress={() => router.push(`/workout/${result.workoutId}`)}
    />
  );
}
