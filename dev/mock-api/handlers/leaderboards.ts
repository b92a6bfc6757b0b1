import type { LeaderboardRow } from "@/services/api/generated";
import type { Handlers } from "../handler";
import { getPage } from "../paging";
import type { MockStore } from "../store";

function findUserRow(store: MockStore, userId: string): LeaderboardRow | null {
  return store.leaderboardRows.find((row) => row.userId === userId) ?? null;
}

/** Every workout and filter has the same leaderboard. */
export const leaderboardHandlers: Handlers = {
  getLeaderboard: ({ store, userId, query }) => ({
    ...getPage(store.leaderboardRows, query.cursor),
    currentUserRow: findUserRow(store, userId),
    userCount: store.leaderboardRows.length,
  }),
  getDistribution: ({ store }) => store.distribution,
  getStanding: ({ store, userId }) => ({
    sex: store.profiles.get(userId)?.sex ?? "female",
    rank: findUserRow(store, userId)?.rank ?? null,
    userCount: store.leaderboardRows.length,
    percentile: store.distribution.beatenPercent,
    missingUserCount: 0,
  }),
};
