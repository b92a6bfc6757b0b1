import { idParamsSchema } from "../../http/fields.ts";
import { createPageSchema } from "../../http/pagination.ts";
import { defineRoute } from "../../http/route.ts";
import { createMeasure, deleteMeasure, updateMeasure } from "./commands.ts";
import { getMeasureSeries, listOwnMeasures } from "./queries.ts";
import {
  measureChangesSchema,
  measureInputSchema,
  measureListQuerySchema,
  measureSchema,
  measureSeriesQuerySchema,
  measureSeriesSchema,
} from "./schemas.ts";

export const measureRoutes = [
  defineRoute({
    operationId: "listMeasures",
    summary: "List the caller's body measures, newest first",
    method: "get",
    path: "/measures",
    query: measureListQuerySchema,
    responses: { 200: createPageSchema(measureSchema) },
    async handle({ userId, query }, { db }) {
      return { status: 200, body: await listOwnMeasures(db, userId, query) };
    },
  }),
  defineRoute({
    operationId: "getMeasureSeries",
    summary: "Get the chart points of one metric of the caller's body measures",
    method: "get",
    path: "/measures/series",
    query: measureSeriesQuerySchema,
    responses: { 200: measureSeriesSchema },
    async handle({ userId, query }, { db }) {
      return { status: 200, body: await getMeasureSeries(db, userId, query) };
    },
  }),
  defineRoute({
    operationId: "createMeasure",
    summary: "Add a body measure; a repeated id returns the stored measure",
    method: "post",
    path: "/measures",
    body: measureInputSchema,
    responses: { 200: measureSchema, 201: measureSchema },
    async handle({ userId, body }, { db }) {
      const { measure, isCreated } = await createMeasure(db, userId, body);
      return { status: isCreated ? 201 : 200, body: measure };
    },
  }),
  defineRoute({
    operationId: "updateMeasure",
    summary: "Change one of the caller's body measures",
    method: "patch",
    path: "/measures/{id}",
    params: idParamsSchema,
    body: measureChangesSchema,
    responses: { 200: measureSchema },
    async handle({ userId, params, body }, { db }) {
      return { status: 200, body: await updateMeasure(db, userId, params.id, body) };
    },
  }),
  defineRoute({
    operationId: "deleteMeasure",
    summary: "Delete one of the caller's body measures",
    method: "delete",
    path: "/measures/{id}",
    params: idParamsSchema,
    responses: { 204: null },
    async handle({ userId, params }, { db }) {
      await deleteMeasure(db, userId, params.id);
      return { status: 204 };
    },
  }),
];
