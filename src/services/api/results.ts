import type { SyncedRow } from "@/services/sync/rows";
import { useRow, useRows, type RowList } from "@/services/sync/useRows";
import { useIsUnsynced } from "@/services/sync/useQueue";
import type { Result } from "./generated";

export function useLogResults(): RowList<"result"> {
  return useRows("result", {}, { isEssential: true });
}

export function useWorkoutResults(workoutId: string): RowList<"result"> {
  const isWorkoutUnsynced = useIsUnsynced(workoutId);
  return useRows("result", { workoutId }, { isEnabled: !isWorkoutUnsynced });
}

export function useResult(resultId: string): SyncedRow<Result> | undefined {
  return useRow("result", resultId);
}
