import { z } from "zod";
import { ApiError } from "../../http/errors.ts";
import { idParamsSchema } from "../../http/fields.ts";
import { defineRoute } from "../../http/route.ts";
import { createSearchPageSchema, searchQuerySchema } from "../search/paging.ts";
import { createFood, deleteFood, updateFood } from "./commands.ts";
import { findFoodByBarcode, getVisibleFood, listRecentFoods } from "./queries.ts";
import {
  barcodeSchema,
  duplicateBarcodeErrorSchema,
  foodChangesSchema,
  foodInputSchema,
  foodSchema,
  foodSourceSchema,
} from "./schemas.ts";
import { searchFoods } from "./search.ts";

export const foodRoutes = [
  defineRoute({
    operationId: "searchFoods",
    summary: "Search the library and the caller's own foods, best match first; an empty q finds nothing",
    method: "get",
    path: "/foods",
    query: searchQuerySchema.extend({ source: foodSourceSchema.optional() }),
    responses: { 200: createSearchPageSchema(foodSchema) },
    async handle({ userId, query }, { db }) {
      return { status: 200, body: await searchFoods(db, userId, query) };
    },
  }),
  defineRoute({
    operationId: "listRecentFoods",
    summary: "List the foods that the caller ate most recently, latest first",
    method: "get",
    path: "/foods/recent",
    responses: { 200: z.object({ items: z.array(foodSchema) }) },
    async handle({ userId }, { db }) {
      return { status: 200, body: { items: await listRecentFoods(db, userId) } };
    },
  }),
  defineRoute({
    operationId: "getFoodByBarcode",
    summary: "Find a product by its EAN-13, EAN-8, UPC-A or UPC-E code; 404 if it is unknown",
    method: "get",
    path: "/foods/barcode/{code}",
    params: z.object({ code: barcodeSchema }),
    responses: { 200: foodSchema },
    async handle({ userId, params }, { db }) {
      const food = await findFoodByBarcode(db, userId, params.code);
      if (!food) {
        throw new ApiError("not_found", `No food with barcode ${params.code} was found.`);
      }
      return { status: 200, body: food };
    },
  }),
  defineRoute({
    operationId: "getFood",
    summary: "Read one food",
    method: "get",
    path: "/foods/{id}",
    params: idParamsSchema,
    responses: { 200: foodSchema },
    async handle({ userId, params }, { db }) {
      return { status: 200, body: await getVisibleFood(db, userId, params.id) };
    },
  }),
  defineRoute({
    operationId: "createFood",
    summary: "Contribute a product or create a private food; a repeated id returns the stored food",
    method: "post",
    path: "/foods",
    body: foodInputSchema,
    responses: { 200: foodSchema, 201: foodSchema, 409: duplicateBarcodeErrorSchema },
    async handle({ userId, body }, { db }) {
      const { food, outcome } = await createFood(db, userId, body);
      if (outcome === "duplicate_barcode") {
        const message = "A food with this barcode already exists.";
        return { status: 409, body: { code: outcome, message, existingFood: food } };
      }
      return { status: outcome === "created" ? 201 : 200, body: food };
    },
  }),
  defineRoute({
    operationId: "updateFood",
    summary: "Correct a food that the caller added; saved entries keep their values",
    method: "patch",
    path: "/foods/{id}",
    params: idParamsSchema,
    body: foodChangesSchema,
    responses: { 200: foodSchema },
    async handle({ userId, params, body }, { db }) {
      return { status: 200, body: await updateFood(db, userId, params.id, body) };
    },
  }),
  defineRoute({
    operationId: "deleteFood",
    summary:
      "Remove one of the caller's private foods from searches and recent foods; entries can still use it",
    method: "delete",
    path: "/foods/{id}",
    params: idParamsSchema,
    responses: { 204: null },
    async handle({ userId, params }, { db }) {
      await deleteFood(db, userId, params.id);
      return { status: 204 };
    },
  }),
];
