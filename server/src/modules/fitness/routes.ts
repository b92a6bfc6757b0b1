import { defineRoute } from "../../http/route.ts";
import { listBenchmarkRecords, refreshFitness } from "./queries.ts";
import { fitnessSchema, recordListSchema } from "./schemas.ts";

export const fitnessRoutes = [
  defineRoute({
    operationId: "getFitness",
    summary:
      "Recompute and get the caller's fitness level and domain scores; also updates their recent percentiles",
    method: "get",
    path: "/me/fitness",
    responses: { 200: fitnessSchema },
    async handle({ userId }, { db }) {
      return { status: 200, body: await refreshFitness(db, userId) };
    },
  }),
  defineRoute({
    operationId: "listRecords",
    summary: "List the caller's personal records on benchmarks, newest first",
    method: "get",
    path: "/me/records",
    responses: { 200: recordListSchema },
    async handle({ userId }, { db }) {
      return { status: 200, body: { items: await listBenchmarkRecords(db, userId) } };
    },
  }),
];
