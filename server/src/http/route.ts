import type { z } from "zod";
import type { Dependencies } from "../dependencies.ts";

/** "public" needs no token, "session" needs one, and "profile" also needs a completed profile. */
export type Access = "public" | "session" | "profile";

export interface Caller {
  userId: string;
  sessionId: string;
}

/** A body schema for each status that the handler returns; null for a response without a body. */
type ResponseSchemas = Record<number, z.ZodType | null>;

type Reply<Responses extends ResponseSchemas> = {
  [Status in keyof Responses]: Responses[Status] extends z.ZodType
    ? { status: Status; body: z.input<Responses[Status]> }
    : { status: Status };
}[keyof Responses];

interface RouteInput<Params, Query, Body> {
  params: z.output<Params>;
  query: z.output<Query>;
  body: z.output<Body>;
}

interface RouteDescription {
  /** Becomes the function name in the generated client. */
  operationId: string;
  summary: string;
  method: "get" | "post" | "put" | "patch" | "delete";
  /** In OpenAPI syntax: `/results/{id}`. */
  path: string;
  /** A limit for this route alone, counted by user, or by IP address on a public route. */
  requestsPerMinute?: number;
}

interface RouteDefinition<
  RouteAccess,
  Params,
  Query,
  Body,
  Responses extends ResponseSchemas,
> extends RouteDescription {
  /** Defaults to "profile". */
  access?: RouteAccess;
  params?: Params;
  query?: Query;
  body?: Body;
  responses: Responses;
  handle: (
    request: RouteInput<Params, Query, Body> & (RouteAccess extends "public" ? unknown : Caller),
    dependencies: Dependencies,
  ) => Promise<Reply<NoInfer<Responses>>>;
}

/** A definition with its input types erased, as the router and the OpenAPI generator read it. */
export interface Route extends RouteDescription {
  access: Access;
  params?: z.ZodObject;
  query?: z.ZodObject;
  body?: z.ZodType;
  responses: ResponseSchemas;
  handle: (
    request: Record<string, unknown>,
    dependencies: Dependencies,
  ) => Promise<{ status: number; body?: unknown }>;
}

/** One definition gives a route its validation, its handler's types and its OpenAPI operation. */
export function defineRoute<
  Params extends z.ZodObject,
  Query extends z.ZodObject,
  Body extends z.ZodType,
  Responses extends ResponseSchemas,
  RouteAccess extends Access = "profile",
>(definition: RouteDefinition<RouteAccess, Params, Query, Body, Responses>): Route {
  return { access: "profile", ...definition } as Route;
}
