import cors from "cors";
import { pino } from "pino";
import { runCommand } from "../src/cli/runCommand.ts";
import { startScheduler } from "../src/maintenance/scheduler.ts";
import { PERIODIC_TASKS } from "../src/maintenance/tasks.ts";
import { startServer } from "../src/server.ts";
import { devConfig, identityProviderPort } from "./config.ts";
import { createLocalIdentityProvider } from "./identity-provider/provider.ts";

await runCommand(async () => {
  createLocalIdentityProvider(devConfig.OIDC_ISSUER, devConfig.OIDC_CLIENT_ID).listen(identityProviderPort);
  const logger = pino({ level: "warn" });
  // CORS serves the browser preview. A phone sends no Origin header.
  await startServer(devConfig, logger, [cors({ origin: /^http:\/\/localhost:\d+$/, maxAge: 600 })]);
  startScheduler(devConfig.DATABASE_URL, logger, PERIODIC_TASKS);
});
