import { idParamsSchema } from "../../http/fields.ts";
import { createPageSchema, cursorQuerySchema } from "../../http/pagination.ts";
import { defineRoute } from "../../http/route.ts";
import { getVisibleWorkout } from "../workouts/queries.ts";
import { createResult, deleteResult, updateResult } from "./commands.ts";
import { listOwnResults } from "./queries.ts";
import { resultChangesSchema, resultInputSchema, resultSchema } from "./schemas.ts";

export const resultRoutes = [
  defineRoute({
    operationId: "listResults",
    summary: "List the caller's results, newest first",
    method: "get",
    path: "/results",
    query: cursorQuerySchema,
    responses: { 200: createPageSchema(resultSchema) },
    async handle({ userId, query }, { db }) {
      return { status: 200, body: await listOwnResults(db, userId, query) };
    },
  }),
  defineRoute({
    operationId: "listWorkoutResults",
    summary: "List the caller's results on one workout, newest first",
    method: "get",
    path: "/workouts/{id}/results",
    params: idParamsSchema,
    query: cursorQuerySchema,
    responses: { 200: createPageSchema(resultSchema) },
    async handle({ userId, params, query }, { db }) {
      const workout = await getVisibleWorkout(db, userId, params.id);
      return { status: 200, body: await listOwnResults(db, userId, { ...query, workoutId: workout.id }) };
    },
  }),
  defineRoute({
    operationId: "createResult",
    summary: "Log a result; a repeated id returns the stored result",
    method: "post",
    path: "/results",
    body: resultInputSchema,
    responses: { 200: resultSchema, 201: resultSchema },
    async handle({ userId, body }, { db }) {
      const { result, isCreated } = await createResult(db, userId, body);
      return { status: isCreated ? 201 : 200, body: result };
    },
  }),
  defineRoute({
    operationId: "updateResult",
    summary: "Change one of the caller's results",
    method: "patch",
    path: "/results/{id}",
    params: idParamsSchema,
    body: resultChangesSchema,
    responses: { 200: resultSchema },
    async handle({ userId, params, body }, { db }) {
      return { status: 200, body: await updateResult(db, userId, params.id, body) };
    },
  }),
  defineRoute({
    operationId: "deleteResult",
    summary: "Delete one of the caller's results",
    method: "delete",
    path: "/results/{id}",
    params: idParamsSchema,
    responses: { 204: null },
    async handle({ userId, params }, { db }) {
      await deleteResult(db, userId, params.id);
      return { status: 204 };
    },
  }),
];
