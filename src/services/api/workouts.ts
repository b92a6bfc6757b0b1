import {
  type InfiniteData,
  keepPreviousData,
  type QueryClient,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from "@tanstack/react-query";
import { getCachedRows, getRowKey } from "@/services/sync/rowCache";
import { mergeRows, type SyncedRow } from "@/services/sync/rows";
import { useIsUnsynced, useQueueState } from "@/services/sync/useQueue";
import { type RowList, useRows } from "@/services/sync/useRows";
import { benchmarksQuery } from "./catalogue";
import {
  getWorkout,
  searchWorkouts,
  type SearchWorkoutsData,
  type SearchWorkoutsResponse,
  type Workout,
} from "./generated";
import { STORED_QUERY } from "./queryClient";
import { readBody } from "./readBody";

export type WorkoutSearch = Omit<NonNullable<SearchWorkoutsData["query"]>, "page">;

export function useOwnWorkouts(): RowList<"workout"> {
  return useRows("workout", {}, { isEssential: true });
}

export function useWorkoutSearch(
  search: WorkoutSearch,
  isEnabled: boolean,
): UseInfiniteQueryResult<InfiniteData<SearchWorkoutsResponse>> {
  return useInfiniteQuery({
    queryKey: ["workout", "search", search],
    queryFn: ({ pageParam, signal }) =>
      readBody(searchWorkouts({ query: { ...search, page: pageParam }, signal })),
    initialPageParam: 1,
    getNextPageParam: (page) => page.nextPage,
    placeholderData: keepPreviousData,
    enabled: isEnabled,
  });
}

function findCachedWorkout(queryClient: QueryClient, workoutId: string): Workout | undefined {
  return [
    ...getCachedRows(queryClient, "result").map((result) => result.workout),
    ...(queryClient.getQueryData(benchmarksQuery.queryKey) ?? []),
    ...getCachedRows(queryClient, "workout"),
  ].findLast((workout) => workout.id === workoutId);
}

/** Opens at once, and offline, when the queue or any cached list holds the workout. */
export function useWorkout(workoutId: string): {
  workout: SyncedRow<Workout> | undefined;
  query: UseQueryResult<Workout | undefined>;
} {
  const queryClient = useQueryClient();
  const items = useQueueState((state) => state.items);
  const isUnsynced = useIsUnsynced(workoutId);
  const query = useQuery({
    ...STORED_QUERY,
    queryKey: getRowKey("workout", workoutId),
    queryFn: ({ signal }) => readBody(getWorkout({ path: { id: workoutId }, signal })),
    initialData: () => findCachedWorkout(queryClient, workoutId),
    initialDataUpdatedAt: 0,
    enabled: !isUnsynced,
  });
  const workout = mergeRows("workout", query.data ? [query.data] : [], items).find(
    ({ id }) => id === workoutId,
  );
  return { workout, query };
}
