import { z } from "zod";
import { movements } from "../../db/schema/workouts.ts";
import { defineRoute } from "../../http/route.ts";
import { workoutSchema } from "../workouts/schemas.ts";
import { listBenchmarks } from "./queries.ts";
import { movementSchema } from "./schemas.ts";

export const catalogueRoutes = [
  defineRoute({
    operationId: "listMovements",
    summary: "List every movement that a workout can contain",
    method: "get",
    path: "/movements",
    responses: { 200: z.object({ items: z.array(movementSchema) }) },
    async handle(_request, { db }) {
      return { status: 200, body: { items: await db.select().from(movements).orderBy(movements.name) } };
    },
  }),
  defineRoute({
    operationId: "listBenchmarks",
    summary: "List every benchmark, the best known first",
    method: "get",
    path: "/benchmarks",
    responses: { 200: z.object({ items: z.array(workoutSchema) }) },
    async handle(_request, { db }) {
      return { status: 200, body: { items: await listBenchmarks(db) } };
    },
  }),
];
