import { readFileSync } from "node:fs";
import type { TestServer } from "../testServer.ts";

interface JsonSchema {
  $ref?: string;
  properties?: Record<string, unknown>;
}

interface OpenApiOperation {
  operationId: string;
  parameters?: { name: string; in: "path" | "query" }[];
  requestBody?: { content: { "application/json": { schema: JsonSchema } } };
}

type Method = "get" | "post" | "put" | "patch" | "delete";

export interface RequestInput {
  params?: Record<string, unknown>;
  query?: Record<string, unknown>;
  body?: unknown;
}

export type Operation = (typeof OPERATIONS)[number];

const document: {
  paths: Record<string, Record<Method, OpenApiOperation>>;
  components: { schemas: Record<string, JsonSchema> };
} = JSON.parse(readFileSync(new URL("../../openapi.json", import.meta.url), "utf8"));

/** Returns the path of each declared field in a `RequestInput`, such as `["query", "cursor"]`. */
function listFieldPaths({ parameters = [], requestBody }: OpenApiOperation) {
  const bodySchema = requestBody?.content["application/json"].schema;
  const schemaName = bodySchema?.$ref?.split("/").at(-1);
  const properties = (schemaName ? document.components.schemas[schemaName] : bodySchema)?.properties ?? {};
  return [
    ...parameters.map((parameter) => [parameter.in === "path" ? "params" : "query", parameter.name]),
    ...Object.keys(properties).map((name) => ["body", name]),
  ];
}

export const OPERATIONS = Object.entries(document.paths).flatMap(([path, operationsByMethod]) =>
  Object.entries(operationsByMethod).map(([method, operation]) => ({
    operationId: operation.operationId,
    method: method as Method,
    path,
    fieldPaths: listFieldPaths(operation),
  })),
);

export function getOperation(operationId: string) {
  const operation = OPERATIONS.find((candidate) => candidate.operationId === operationId);
  if (!operation) {
    throw new Error(`openapi.json has no operation ${operationId}.`);
  }
  return operation;
}

/** Percent-encodes every UTF-8 byte. Unlike `encodeURIComponent`, this accepts a lone surrogate. */
function encodeUrlValue(value: unknown) {
  const text = typeof value === "string" ? value : JSON.stringify(value);
  return Buffer.from(text).toString("hex").replaceAll(/../g, "%$&");
}

/** An array in `query` repeats its parameter. A string `body` is sent as it is, and any other as JSON. */
export function sendRequest(
  api: TestServer["anonymousApi"],
  { method, path }: Operation,
  { params = {}, query = {}, body }: RequestInput,
) {
  const encodedPath = path.replaceAll(/{(\w+)}/g, (_, name: string) => encodeUrlValue(params[name] ?? null));
  const encodedQuery = Object.entries(query)
    .filter(([, value]) => value !== undefined)
    .flatMap(([name, value]) => [value].flat().map((item) => `${name}=${encodeUrlValue(item)}`))
    .join("&");
  return api[method](`${encodedPath}?${encodedQuery}`)
    .type("json")
    .send(typeof body === "string" ? body : JSON.stringify(body));
}
