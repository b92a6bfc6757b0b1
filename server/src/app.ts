import express, { type Router } from "express";
import helmet from "helmet";
import { pinoHttp } from "pino-http";
import type { Dependencies } from "./dependencies.ts";
import { handleError } from "./http/errorHandler.ts";
import { ApiError } from "./http/errors.ts";
import { createRouter } from "./http/router.ts";
import { routes } from "./routes.ts";

export function createApp(dependencies: Dependencies): Router {
  const app = express.Router();
  app.use(
    pinoHttp({
      logger: dependencies.logger,
      // PostgreSQL quotes the failing row in the detail of a constraint error.
      redact: ["err.detail"],
      // Headers carry tokens and query strings carry search text, so neither is logged.
      serializers: {
        req: (request: { id: number; method: string; url: string }) => ({
          id: request.id,
          method: request.method,
          path: request.url.split("?")[0],
        }),
        res: (response: { statusCode: number }) => ({ statusCode: response.statusCode }),
      },
    }),
  );
  app.use(helmet());
  app.use(express.json({ limit: "64kb" }));
  app.use(createRouter(routes, dependencies));
  app.use((request) => {
    throw new ApiError("not_found", `No route matches ${request.method} ${request.path}.`);
  });
  app.use(handleError);
  return app;
}
