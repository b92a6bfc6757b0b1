import { idParamsSchema } from "../../http/fields.ts";
import { createPageSchema, cursorQuerySchema } from "../../http/pagination.ts";
import { defineRoute } from "../../http/route.ts";
import { createWorkout, deleteWorkout, updateWorkout } from "./commands.ts";
import { workoutDiscoveryRoutes } from "./discovery/routes.ts";
import { getVisibleWorkout, getWorkoutUsage, listOwnWorkouts } from "./queries.ts";
import { workoutChangesSchema, workoutInputSchema, workoutSchema, workoutUsageSchema } from "./schemas.ts";

export const workoutRoutes = [
  // First, so that /workouts/popular is matched before /workouts/{id}.
  ...workoutDiscoveryRoutes,
  defineRoute({
    operationId: "listOwnWorkouts",
    summary: "List the workouts that the caller created, newest first",
    method: "get",
    path: "/me/workouts",
    query: cursorQuerySchema,
    responses: { 200: createPageSchema(workoutSchema) },
    async handle({ userId, query }, { db }) {
      return { status: 200, body: await listOwnWorkouts(db, userId, query.cursor) };
    },
  }),
  defineRoute({
    operationId: "createWorkout",
    summary: "Create a workout; a repeated id returns the stored workout",
    method: "post",
    path: "/workouts",
    body: workoutInputSchema,
    responses: { 200: workoutSchema, 201: workoutSchema },
    async handle({ userId, body }, { db }) {
      const { workout, isCreated } = await createWorkout(db, userId, body);
      return { status: isCreated ? 201 : 200, body: workout };
    },
  }),
  defineRoute({
    operationId: "getWorkout",
    summary: "Get a workout",
    method: "get",
    path: "/workouts/{id}",
    params: idParamsSchema,
    responses: { 200: workoutSchema },
    async handle({ userId, params }, { db }) {
      return { status: 200, body: await getVisibleWorkout(db, userId, params.id) };
    },
  }),
  defineRoute({
    operationId: "getWorkoutUsage",
    summary: "Get who has results on a workout, which decides what its author can change",
    method: "get",
    path: "/workouts/{id}/usage",
    params: idParamsSchema,
    responses: { 200: workoutUsageSchema },
    async handle({ userId, params }, { db }) {
      const workout = await getVisibleWorkout(db, userId, params.id);
      return { status: 200, body: await getWorkoutUsage(db, userId, workout.id) };
    },
  }),
  defineRoute({
    operationId: "updateWorkout",
    summary: "Change a workout that the caller created",
    method: "patch",
    path: "/workouts/{id}",
    params: idParamsSchema,
    body: workoutChangesSchema,
    responses: { 200: workoutSchema },
    async handle({ userId, params, body }, { db }) {
      return { status: 200, body: await updateWorkout(db, userId, params.id, body) };
    },
  }),
  defineRoute({
    operationId: "deleteWorkout",
    summary: "Delete a workout that the caller created, with the caller's results on it",
    method: "delete",
    path: "/workouts/{id}",
    params: idParamsSchema,
    responses: { 204: null },
    async handle({ userId, params }, { db }) {
      await deleteWorkout(db, userId, params.id);
      return { status: 204 };
    },
  }),
];
