import { z } from "zod";
import { defineRoute } from "../../../http/route.ts";
import { createSearchPageSchema } from "../../search/paging.ts";
import { workoutSchema } from "../schemas.ts";
import { listPopularWorkouts, listRecentWorkouts } from "./lists.ts";
import { popularWorkoutSchema, recentWorkoutSchema, workoutSearchQuerySchema } from "./schemas.ts";
import { searchWorkouts } from "./search.ts";

export const workoutDiscoveryRoutes = [
  defineRoute({
    operationId: "searchWorkouts",
    summary: "Search workouts: exact names, then benchmarks, the caller's own, popular ones and the newest",
    method: "get",
    path: "/workouts",
    query: workoutSearchQuerySchema,
    responses: { 200: createSearchPageSchema(workoutSchema) },
    async handle({ userId, query }, { db }) {
      return { status: 200, body: await searchWorkouts(db, userId, query) };
    },
  }),
  defineRoute({
    operationId: "listPopularWorkouts",
    summary: "List the community workouts that most users have logged",
    method: "get",
    path: "/workouts/popular",
    responses: { 200: z.object({ items: z.array(popularWorkoutSchema) }) },
    async handle(_request, { db }) {
      return { status: 200, body: { items: await listPopularWorkouts(db) } };
    },
  }),
  defineRoute({
    operationId: "listRecentWorkouts",
    summary: "List the workouts that the caller performed last, each with its personal record",
    method: "get",
    path: "/me/recent-workouts",
    responses: { 200: z.object({ items: z.array(recentWorkoutSchema) }) },
    async handle({ userId }, { db }) {
      return { status: 200, body: { items: await listRecentWorkouts(db, userId) } };
    },
  }),
];
