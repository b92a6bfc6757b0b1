import {
  type InfiniteData,
  keepPreviousData,
  type QueryClient,
  queryOptions,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from "@tanstack/react-query";
import { getCachedRows, getListRows, getRowKey } from "@/services/sync/rowCache";
import { mergeRows, type SyncedRow } from "@/services/sync/rows";
import { useIsUnsynced, useQueueState } from "@/services/sync/useQueue";
import { type RowList, useRows } from "@/services/sync/useRows";
import { benchmarksQuery } from "./catalogue";
import {
  getWorkout,
  listPopularWorkouts,
  listRecentWorkouts,
  type PopularWorkout,
  type RecentWorkout,
  searchWorkouts,
  type SearchWorkoutsData,
  type SearchWorkoutsResponse,
  type Workout,
} from "./generated";
import { ESSENTIAL_QUERY, STORED_QUERY } from "./queryClient";
import { readBody } from "./readBody";

export type WorkoutSearch = Omit<NonNullable<SearchWorkoutsData["query"]>, "page">;

const SEARCH_KEY = ["workout", "search"] as const;

const recentWorkoutsQuery = queryOptions({
  ...ESSENTIAL_QUERY,
  queryKey: ["workout", "recent"],
  queryFn: async ({ signal }) => (await readBody(listRecentWorkouts({ signal }))).items,
});

const popularWorkoutsQuery = queryOptions({
  ...STORED_QUERY,
  queryKey: ["workout", "popular"],
  queryFn: async ({ signal }) => (await readBody(listPopularWorkouts({ signal }))).items,
});

export function useRecentWorkouts(): UseQueryResult<RecentWorkout[]> {
  return useQuery(recentWorkoutsQuery);
}

export function usePopularWorkouts(): UseQueryResult<PopularWorkout[]> {
  return useQuery(popularWorkoutsQuery);
}

export function useOwnWorkouts(): RowList<"workout"> {
  return useRows("workout", {}, { isEssential: true });
}

export function useWorkoutSearch(
  search: WorkoutSearch,
): UseInfiniteQueryResult<InfiniteData<SearchWorkoutsResponse>> {
  return useInfiniteQuery({
    queryKey: [...SEARCH_KEY, search],
    queryFn: ({ pageParam, signal }) =>
      readBody(searchWorkouts({ query: { ...search, page: pageParam }, signal })),
    initialPageParam: 1,
    getNextPageParam: (page) => page.nextPage,
    placeholderData: keepPreviousData,
  });
}

/** Prefers the lists that each write updates, which come last. */
function findCachedWorkout(queryClient: QueryClient, workoutId: string): Workout | undefined {
  return [
    ...queryClient
      .getQueriesData<InfiniteData<SearchWorkoutsResponse>>({ queryKey: SEARCH_KEY })
      .flatMap(([, data]) => getListRows(data)),
    ...(queryClient.getQueryData(popularWorkoutsQuery.queryKey) ?? []),
    ...(queryClient.getQueryData(recentWorkoutsQuery.queryKey) ?? []).map((recent) => recent.workout),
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
