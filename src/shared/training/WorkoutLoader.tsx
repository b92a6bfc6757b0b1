import type { ReactElement } from "react";
import { View } from "react-native";
import type { Workout } from "@/services/api/generated";
import { useWorkout } from "@/services/api/workouts";
import type { SyncedRow } from "@/services/sync/rows";
import { ErrorState } from "../components/ErrorState";
import { Screen } from "../components/Screen";
import { RowsSkeleton } from "../components/Skeleton";
import { spacing } from "../theme/tokens";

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
        {query.error ? (
          <ErrorState error={query.error} onRetry={query.refetch} />
        ) : (
          <RowsSkeleton rowCount={3} />
        )}
      </View>
    </Screen>
  );
}
