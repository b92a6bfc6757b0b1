import {
  type InfiniteData,
  type QueryClient,
  queryOptions,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useQuery,
  type UseQueryResult,
} from "@tanstack/react-query";
import { isNotFoundError } from "./errors";
import {
  getSquad,
  listSquadFeed,
  type ListSquadFeedResponse,
  listSquads,
  type Squad,
  type SquadSummary,
} from "./generated";
import { STORED_QUERY } from "./queryClient";
import { readBody } from "./readBody";

const squadsQuery = queryOptions({
  ...STORED_QUERY,
  queryKey: ["squad", "list"],
  queryFn: async ({ signal }) => (await readBody(listSquads({ signal }))).items,
});

export function getSquadKey(squadId: string): ["squad", "detail", string] {
  return ["squad", "detail", squadId];
}

function getFeedKey(squadId: string): ["squad", "feed", string] {
  return ["squad", "feed", squadId];
}

/** Removes the squad's feed, leaderboards and list entry, which only a member may see. */
export function evictSquad(queryClient: QueryClient, squadId: string): void {
  queryClient.removeQueries({ queryKey: getFeedKey(squadId) });
  queryClient.removeQueries({ queryKey: ["leaderboard", { squadId }] });
  queryClient.setQueryData(squadsQuery.queryKey, (squads) => squads?.filter(({ id }) => id !== squadId));
}

/** Unwraps a response that only members get. A 404 refetches the user's membership, which may have ended. */
export function readMemberBody<Body>(
  request: Promise<{ data: Body }>,
  queryClient: QueryClient,
  squadId: string | undefined,
): Promise<Body> {
  return readBody(request).catch((error: unknown) => {
    if (squadId !== undefined && isNotFoundError(error)) {
      void queryClient.invalidateQueries({ queryKey: squadsQuery.queryKey });
      void queryClient.invalidateQueries({ queryKey: getSquadKey(squadId) });
    }
    throw error;
  });
}

export function useSquads(): UseQueryResult<SquadSummary[]> {
  return useQuery(squadsQuery);
}

/** The data is null when the squad was deleted or the user is not a member. */
export function useSquad(squadId: string): UseQueryResult<Squad | null> {
  return useQuery({
    queryKey: getSquadKey(squadId),
    queryFn: ({ client, signal }) =>
      readBody(getSquad({ path: { id: squadId }, signal })).catch((error: unknown) => {
        if (!isNotFoundError(error)) {
          throw error;
        }
        evictSquad(client, squadId);
        return null;
      }),
  });
}

export function useSquadFeed(squadId: string): UseInfiniteQueryResult<InfiniteData<ListSquadFeedResponse>> {
  return useInfiniteQuery({
    queryKey: getFeedKey(squadId),
    queryFn: ({ client, pageParam, signal }) =>
      readMemberBody(
        listSquadFeed({ path: { id: squadId }, query: { cursor: pageParam }, signal }),
        client,
        squadId,
      ),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
  });
}
