import { STATUS_CODES } from "node:http";
import {
  OpenAPIRegistry,
  OpenApiGeneratorV31,
  type ResponseConfig,
  type RouteConfig,
} from "@asteasolutions/zod-to-openapi";
import type { z } from "zod";
import { errorSchema } from "./errors.ts";
import type { Route } from "./route.ts";

function describeResponse(description: string, schema: z.ZodType | null): ResponseConfig {
  return schema ? { description, content: { "application/json": { schema } } } : { description };
}

function describeRoute(route: Route): RouteConfig {
  const responses = Object.entries(route.responses).map(
    ([status, schema]) => [status, describeResponse(STATUS_CODES[status] ?? status, schema)] as const,
  );
  return {
    operationId: route.operationId,
    summary: route.summary,
    method: route.method,
    path: route.path,
    security: route.access === "public" ? [] : [{ accessToken: [] }],
    request: {
      params: route.params,
      query: route.query,
      body: route.body && { required: true, content: { "application/json": { schema: route.body } } },
    },
    responses: {
      ...Object.fromEntries(responses),
      "4XX": describeResponse("The request was rejected", errorSchema),
      "5XX": describeResponse("The server failed", errorSchema),
    },
  };
}

export function createOpenApiDocument(routes: Route[], extraSchemas: z.ZodType[]): object {
  const registry = new OpenAPIRegistry();
  registry.registerComponent("securitySchemes", "accessToken", { type: "http", scheme: "bearer" });
  for (const route of routes) {
    registry.registerPath(describeRoute(route));
  }
  return new OpenApiGeneratorV31([...registry.definitions, ...extraSchemas], {
    sortComponents: "alphabetically",
  }).generateDocument({
    openapi: "3.1.0",
    info: { title: "Repmark API", version: "1.0.0" },
  });
}
