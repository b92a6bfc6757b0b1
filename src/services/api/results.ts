import { useEffect } from "react";
import { mergeRows, type SyncedRow } from "@/services/sync/rows";
import { useIsUnsynced, useQueueState } from "@/services/sync/useQueue";
import { hasEveryPage, type RowList, useRow, useRows } from "@/services/sync/useRows";
import { useBenchmarkRecords } from "./fitness";
import type { Result } from "./generated";
import { useRecentWorkouts } from "./workouts";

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

/** `results`, and the PRs of benchmarks and recent workouts that are not among them, with the queue's changes. */
export function useResultsWithRecords(results: Result[]): SyncedRow<Result>[] {
  const items = useQueueState((state) => state.items);
  const benchmarkRecords = useBenchmarkRecords().data ?? [];
  const recentRecords = (useRecentWorkouts().data ?? []).flatMap(({ workout, personalRecord }) =>
    personalRecord ? [{ ...personalRecord, workout }] : [],
  );
  return mergeRows("result", [...benchmarkRecords, ...recentRecords, ...results], items);
}

export interface WorkoutHistory extends RowList<"result"> {
  /** `rows`, and the workout's PR where the device knows it from another list. */
  knownResults: SyncedRow<Result>[];
  /** Whether `knownResults` holds every result of the user's on the workout. */
  isComplete: boolean;
}

/** Loads every page of a workout's results, because the PR and the chart depend on the oldest too. */
export function useWorkoutHistory(workoutId: string): WorkoutHistory {
  const { rows, query } = useWorkoutResults(workoutId);
  const isWorkoutUnsynced = useIsUnsynced(workoutId);
  // Only read: enabling it would refetch every loaded page of the Log.
  const logQuery = useRows("result", {}, { isEssential: true, isEnabled: false }).query;
  const resultsWithRecords = useResultsWithRecords(rows);

  const { fetchNextPage } = query;
  const pageCount = query.data?.pages.length;
  const shouldFetchNextPage = query.hasNextPage && !query.isFetching && !query.isError;
  useEffect(() => {
    if (shouldFetchNextPage) {
      void fetchNextPage({ cancelRefetch: false });
    }
  }, [shouldFetchNextPage, pageCount, fetchNextPage]);

  // Until `query` has data, `rows` come from the Log.
  const isComplete = isWorkoutUnsynced || hasEveryPage(query.data ? query : logQuery);
  const knownResults = isComplete
    ? rows
    : resultsWithRecords.filter((result) => result.workoutId === workoutId);
  return { rows, query, knownResults, isComplete };
}
