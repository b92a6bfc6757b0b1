import cors from "cors";
import { Router } from "express";
import { pino } from "pino";
import { runCommand } from "../src/cli/runCommand.ts";
import { startScheduler } from "../src/maintenance/scheduler.ts";
import { PERIODIC_TASKS } from "../src/maintenance/tasks.ts";
import { startServer } from "../src/server.ts";
import { devConfig, identityProviderPort } from "./config.ts";
import { createLocalIdentityProvider } from "./identity-provider/provider.ts";

/** The browser preview needs CORS and the provider's address. A phone needs neither. */
const previewSupport = Router()
  .use(cors({ origin: /^http:\/\/localhost:\d+$/, maxAge: 600 }))
  .get("/dev/sign-in-method", (_request, response) => {
    response.json({ issuer: devConfig.OIDC_ISSUER, clientId: devConfig.OIDC_CLIENT_ID });
  });

await runCommand(async () => {
  createLocalIdentityProvider(devConfig.OIDC_ISSUER, devConfig.OIDC_CLIENT_ID).listen(identityProviderPort);
  const logger = pino({ level: "warn" });
  await startServer(devConfig, logger, [previewSupport]);
  startScheduler(devConfig.DATABASE_URL, logger, PERIODIC_TASKS);
});
