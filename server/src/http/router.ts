import { type Request, type RequestHandler, type Response, Router } from "express";
import { ipKeyGenerator, rateLimit } from "express-rate-limit";
import type { Dependencies } from "../dependencies.ts";
import { authenticateCaller } from "../modules/auth/authenticate.ts";
import { ApiError } from "./errors.ts";
import type { Caller, Route } from "./route.ts";
import { parseInput } from "./validation.ts";

/** High enough for a device to replay a queue of 1,000 items while its screens refetch. */
const USER_REQUESTS_PER_MINUTE = 3000;

function getCaller(response: Response): Caller | undefined {
  return response.locals.caller as Caller | undefined;
}

function createRateLimiter(requestsPerMinute: number): RequestHandler {
  return rateLimit({
    windowMs: 60_000,
    limit: requestsPerMinute,
    standardHeaders: true,
    legacyHeaders: false,
    keyGenerator: (request, response) => getCaller(response)?.userId ?? ipKeyGenerator(request.ip ?? ""),
    handler: (_request, _response, next) =>
      next(new ApiError("rate_limited", `The limit is ${requestsPerMinute} requests per minute.`)),
  });
}

function createAuthenticator(route: Route, dependencies: Dependencies): RequestHandler {
  return async (request, response, next) => {
    response.locals.caller = await authenticateCaller(
      dependencies,
      request.headers.authorization,
      route.access,
    );
    next();
  };
}

/** `?type=&page=` means that neither parameter is set. */
function omitEmptyValues(query: Request["query"]): Request["query"] {
  return Object.fromEntries(Object.entries(query).filter(([, value]) => value !== ""));
}

function createHandler(route: Route, dependencies: Dependencies): RequestHandler {
  return async (request: Request, response: Response) => {
    const input = {
      params: route.params && parseInput(route.params, request.params, "params"),
      query: route.query && parseInput(route.query, omitEmptyValues(request.query), "query"),
      body: route.body && parseInput(route.body, request.body, "body"),
    };
    const { status, body } = await route.handle({ ...input, ...getCaller(response) }, dependencies);
    response.status(status).set("Cache-Control", "no-store");
    // Parsing strips every column that the response schema does not list.
    response.json(route.responses[status]?.parse(body));
  };
}

export function createRouter(routes: Route[], dependencies: Dependencies): Router {
  const router = Router();
  const userRateLimiter = createRateLimiter(USER_REQUESTS_PER_MINUTE);
  for (const route of routes) {
    router[route.method](route.path.replaceAll(/{(\w+)}/g, ":$1"), [
      ...(route.access === "public" ? [] : [createAuthenticator(route, dependencies), userRateLimiter]),
      ...(route.requestsPerMinute === undefined ? [] : [createRateLimiter(route.requestsPerMinute)]),
      createHandler(route, dependencies),
    ]);
  }
  return router;
}
