import type { ReactElement } from "react";
import { View } from "react-native";
import type { Workout } from "@/services/api/generated";
import { useWorkout } from "@/services/api/workouts";
import type { SyncedRow } from "@/services/sync/rows";
import { Card } from "../components/Card";
import { ErrorState } from "../components/ErrorState";
import { Screen } from "../components/Screen";
import { RowsSkeleton, Skeleton } from "../components/Skeleton";
import { spacing } from "../theme/tokens";

function WorkoutSkeleton(): ReactElement {
  return (
    <>
      <Card>
        <Skeleton width="40%" height={24} />
        <Skeleton width="70%" height={14} />
        <Skeleton width="55%" height={14} />
      </Card>
      <RowsSkeleton rowCount={3} />
    </>
  );
}

interface WorkoutLoaderProps {
  workoutId: string;
  /** The title while the workout is loading or has failed to load. */
  title: string;
  children: (workout: SyncedRow<Workout>) => ReactElement;
}

/** Renders a screen that needs a workout, or the loading or error screen in its place. */
export function WorkoutLoader({ workoutId, title, children }: WorkoutLoaderProps): ReactElement {
  const { workout, query } = useWorkout(workoutId);
  if (workout) {
    return children(workout);
  }
  return (
    <Screen title={title}>
      <View style={{ paddingHorizontal: spacing.lg }}>
        {query.error ? <ErrorState error={query.error} onRetry={query.refetch} /> : <WorkoutSkeleton />}
      </View>
    </Screen>
  );
}
