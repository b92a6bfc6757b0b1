import cors from "cors";
import { pino } from "pino";
import { runCommand } from "../src/cli/runCommand.ts";
import { startServer } from "../src/server.ts";
import { devConfig, identityProviderPort } from "./config.ts";
import { createLocalIdentityProvider } from "./identity-provider/provider.ts";

await runCommand(async () => {
  createLocalIdentityProvider(devConfig.OIDC_ISSUER, devConfig.OIDC_CLIENT_ID).listen(identityProviderPort);
  // CORS serves the browser preview. A phone sends no Origin header.
  await startServer(devConfig, pino({ level: "warn" }), [
    cors({ origin: /^http:\/\/localhost:\d+$/, maxAge: 600 }),
  ]);
});
