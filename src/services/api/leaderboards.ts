import {
  type InfiniteData,
  keepPreviousData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useQuery,
  type UseQueryResult,
} from "@tanstack/react-query";
import {
  type Distribution,
  getDistribution,
  type GetDistributionData,
  getLeaderboard,
  getStanding,
  type Leaderboard,
  type Standing,
} from "./generated";
import { STORED_QUERY } from "./queryClient";
import { readBody } from "./readBody";
import { readMemberBody } from "./squads";

export type LeaderboardFilter = NonNullable<GetDistributionData["query"]>;

/** Fetches nothing while `filter` is undefined. */
export function useLeaderboard(
  workoutId: string,
  filter: LeaderboardFilter | undefined,
): UseInfiniteQueryResult<InfiniteData<Leaderboard>> {
  return useInfiniteQuery({
    queryKey: ["leaderboard", filter, "pages", workoutId],
    queryFn: ({ client, pageParam, signal }) =>
      readMemberBody(
        getLeaderboard({ path: { workoutId }, query: { ...filter, cursor: pageParam }, signal }),
        client,
        filter?.squadId,
      ),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
    placeholderData: keepPreviousData,
    enabled: filter !== undefined,
  });
}

export function useDistribution(
  workoutId: string,
  filter: LeaderboardFilter | undefined,
): UseQueryResult<Distribution> {
  return useQuery({
    queryKey: ["leaderboard", filter, "distribution", workoutId],
    queryFn: ({ signal }) => readBody(getDistribution({ path: { workoutId }, query: filter, signal })),
    placeholderData: keepPreviousData,
    enabled: filter !== undefined,
  });
}

export function useStanding(workoutId: string): UseQueryResult<Standing> {
  return useQuery({
    ...STORED_QUERY,
    queryKey: ["leaderboard", "standing", workoutId],
    queryFn: ({ signal }) => readBody(getStanding({ path: { workoutId }, signal })),
  });
}
