import { z } from "zod";
import { idParamsSchema } from "../../http/fields.ts";
import { createPageSchema } from "../../http/pagination.ts";
import { defineRoute } from "../../http/route.ts";
import { createFoodEntry, deleteFoodEntry, updateFoodEntry } from "./commands.ts";
import { listDailyTotals, listFoodEntries } from "./queries.ts";
import {
  dailyTotalsSchema,
  dateRangeSchema,
  foodEntryChangesSchema,
  foodEntryInputSchema,
  foodEntryQuerySchema,
  foodEntrySchema,
} from "./schemas.ts";

export const foodEntryRoutes = [
  defineRoute({
    operationId: "listFoodEntries",
    summary: "List the caller's food entries in an inclusive date range, oldest first",
    method: "get",
    path: "/food-entries",
    query: foodEntryQuerySchema,
    responses: { 200: createPageSchema(foodEntrySchema) },
    async handle({ userId, query }, { db }) {
      return { status: 200, body: await listFoodEntries(db, userId, query) };
    },
  }),
  defineRoute({
    operationId: "listDailyTotals",
    summary: "List the caller's totals for every day of an inclusive date range, oldest first",
    method: "get",
    path: "/food-entries/daily-totals",
    query: dateRangeSchema,
    responses: { 200: z.object({ items: z.array(dailyTotalsSchema) }) },
    async handle({ userId, query }, { db }) {
      return { status: 200, body: { items: await listDailyTotals(db, userId, query) } };
    },
  }),
  defineRoute({
    operationId: "createFoodEntry",
    summary: "Log a food or a quick add; a repeated id returns the stored entry",
    method: "post",
    path: "/food-entries",
    body: foodEntryInputSchema,
    responses: { 200: foodEntrySchema, 201: foodEntrySchema },
    async handle({ userId, body }, { db }) {
      const { entry, isCreated } = await createFoodEntry(db, userId, body);
      return { status: isCreated ? 201 : 200, body: entry };
    },
  }),
  defineRoute({
    operationId: "updateFoodEntry",
    summary: "Change one of the caller's entries; a new amount rescales the values that it was saved with",
    method: "patch",
    path: "/food-entries/{id}",
    params: idParamsSchema,
    body: foodEntryChangesSchema,
    responses: { 200: foodEntrySchema },
    async handle({ userId, params, body }, { db }) {
      return { status: 200, body: await updateFoodEntry(db, userId, params.id, body) };
    },
  }),
  defineRoute({
    operationId: "deleteFoodEntry",
    summary: "Delete one of the caller's entries",
    method: "delete",
    path: "/food-entries/{id}",
    params: idParamsSchema,
    responses: { 204: null },
    async handle({ userId, params }, { db }) {
      await deleteFoodEntry(db, userId, params.id);
      return { status: 204 };
    },
  }),
];
