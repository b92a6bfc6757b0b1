import { defineRoute } from "../../http/route.ts";
import { getDistribution } from "./distribution.ts";
import { authorizeLeaderboard } from "./filter.ts";
import { getLeaderboard, getStanding } from "./queries.ts";
import {
  distributionSchema,
  leaderboardFilterSchema,
  leaderboardQuerySchema,
  leaderboardSchema,
  standingSchema,
  workoutParamsSchema,
} from "./schemas.ts";

export const leaderboardRoutes = [
  defineRoute({
    operationId: "getLeaderboard",
    summary: "List each user's best result on a public workout, best first, with the caller's rank",
    method: "get",
    path: "/leaderboard/{workoutId}",
    params: workoutParamsSchema,
    query: leaderboardQuerySchema,
    responses: { 200: leaderboardSchema },
    async handle({ userId, params, query }, { db }) {
      const selection = await authorizeLeaderboard(db, userId, params.workoutId, query);
      return { status: 200, body: await getLeaderboard(db, userId, selection, query.cursor) };
    },
  }),
  defineRoute({
    operationId: "getDistribution",
    summary: "Get a histogram of a leaderboard's scores, with the caller's bucket",
    method: "get",
    path: "/leaderboard/{workoutId}/distribution",
    params: workoutParamsSchema,
    query: leaderboardFilterSchema,
    responses: { 200: distributionSchema },
    async handle({ userId, params, query }, { db }) {
      const selection = await authorizeLeaderboard(db, userId, params.workoutId, query);
      return { status: 200, body: await getDistribution(db, userId, selection) };
    },
  }),
  defineRoute({
    operationId: "getStanding",
    summary: "Get the caller's world rank and percentile on a public workout, among users of the same sex",
    method: "get",
    path: "/leaderboard/{workoutId}/standing",
    params: workoutParamsSchema,
    responses: { 200: standingSchema },
    async handle({ userId, params }, { db }) {
      const selection = await authorizeLeaderboard(db, userId, params.workoutId, {});
      return { status: 200, body: await getStanding(db, userId, selection) };
    },
  }),
];
