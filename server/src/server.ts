import { once } from "node:events";
import type { Server, ServerResponse } from "node:http";
import express, { type RequestHandler } from "express";
import type { Logger } from "pino";
import { createApp } from "./app.ts";
import type { ServerConfig } from "./config.ts";
import { connectDatabase } from "./db/connection.ts";
import type { Dependencies } from "./dependencies.ts";
import { importAccessTokenKey } from "./modules/auth/accessTokens.ts";
import { createIdentityProvider } from "./modules/auth/identityProvider.ts";

const STATEMENT_TIMEOUT_MS = 10_000;

export interface RunningServer {
  httpServer: Server;
  dependencies: Dependencies;
  /** Stops accepting connections, waits for open requests, then closes the database pool. */
  stop: () => Promise<void>;
}

/** The composition root. `middleware` runs ahead of the API's own. */
export async function startServer(
  config: ServerConfig,
  logger: Logger,
  middleware: RequestHandler[] = [],
): Promise<RunningServer> {
  const db = connectDatabase(config.DATABASE_URL, logger, { statement_timeout: STATEMENT_TIMEOUT_MS });
  const dependencies: Dependencies = {
    db,
    logger,
    identityProvider: createIdentityProvider(config),
    accessTokenKey: await importAccessTokenKey(config.ACCESS_TOKEN_SECRET),
  };
  const httpServer = express()
    .set("trust proxy", config.TRUST_PROXY)
    .use([...middleware, createApp(dependencies)])
    .listen(config.PORT);
  await once(httpServer, "listening");
  logger.info({ address: httpServer.address() }, "Server is listening");

  // close() ends only the connections that are idle when it is called. A busy keep-alive one would stay open.
  httpServer.on("request", (_request, response: ServerResponse) => {
    response.once("close", () => {
      if (!httpServer.listening) {
        httpServer.closeIdleConnections();
      }
    });
  });

  async function drainAndClose(): Promise<void> {
    httpServer.close();
    await once(httpServer, "close");
    await db.$client.end();
    logger.info("Server has stopped");
  }

  let stopPromise: Promise<void> | undefined;
  return { httpServer, dependencies, stop: () => (stopPromise ??= drainAndClose()) };
}
