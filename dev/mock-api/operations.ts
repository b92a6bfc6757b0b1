import openApiDocument from "../../server/openapi.json";
import type { OperationId } from "./handler";

export interface Operation {
  operationId: OperationId;
  method: "get" | "post" | "put" | "patch" | "delete";
  /** In Express syntax: `/results/:id`. */
  path: string;
  isPublic: boolean;
}

const paths: Record<
  string,
  Record<string, { operationId: string; security: unknown[] }>
> = openApiDocument.paths;

export const operations: Operation[] = Object.entries(paths).flatMap(([path, pathOperations]) =>
  Object.entries(pathOperations).map(([method, { operationId, security }]) => ({
    operationId: operationId as OperationId,
    method: method as Operation["method"],
    path: path.replace(/{(\w+)}/g, ":$1"),
    isPublic: security.length === 0,
  })),
);
