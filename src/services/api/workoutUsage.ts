import { useQuery } from "@tanstack/react-query";
import { isItemOf, type QueueItem } from "@/services/sync/queueItem";
import { useIsUnsynced, useQueueState } from "@/services/sync/useQueue";
import { getWorkoutUsage, type WorkoutUsage } from "./generated";
import { STORED_QUERY } from "./queryClient";
import { readBody } from "./readBody";
import { useWorkoutResults } from "./results";

/** The workout's queued result creates minus its queued result deletes. */
function getQueuedResultDelta(items: QueueItem[], workoutId: string): number {
  const actions = items
    .filter((item) => isItemOf("result", item) && item.row.workoutId === workoutId)
    .map((item) => item.action);
  const countActions = (expectedAction: QueueItem["action"]): number =>
    actions.filter((action) => action === expectedAction).length;
  return countActions("create") - countActions("delete");
}

/**
 * Who has results on a workout, with the user's pending results counted. Without the server's answer (while loading,
 * offline, or for a pending workout) it reports what the device holds, and the server checks the change on replay.
 */
export function useWorkoutUsage(workoutId: string, { isEnabled }: { isEnabled: boolean }): WorkoutUsage {
  const isUnsynced = useIsUnsynced(workoutId);
  const queuedResultDelta = useQueueState(({ items }) => getQueuedResultDelta(items, workoutId));
  const deviceResultCount = useWorkoutResults(workoutId).rows.length;
  const { data } = useQuery({
    ...STORED_QUERY,
    queryKey: ["workout", "usage", workoutId],
    queryFn: ({ signal }) => readBody(getWorkoutUsage({ path: { id: workoutId }, signal })),
    enabled: isEnabled && !isUnsynced,
  });
  return {
    ownResultCount: Math.max((data?.ownResultCount ?? 0) + queuedResultDelta, deviceResultCount),
    hasOtherUserResults: data?.hasOtherUserResults ?? false,
  };
}
