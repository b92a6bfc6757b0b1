import { mergeRows } from "@/services/sync/rows";
import { useQueueState } from "@/services/sync/useQueue";
import type { ListedWorkout } from "../helpers/discovery";

/** Returns a function that applies the queue's edits and deletes to a list of workouts, and keeps its order. */
export function useQueuedWorkoutChanges(): (workouts: ListedWorkout[]) => ListedWorkout[] {
  const items = useQueueState((state) => state.items);
  return (workouts) => {
    const rowsById = new Map(mergeRows("workout", workouts, items).map((row) => [row.id, row]));
    return workouts.flatMap((workout) => {
      const row = rowsById.get(workout.id);
      return row ? [{ ...workout, ...row }] : [];
    });
  };
}
