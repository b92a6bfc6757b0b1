import { pino } from "pino";
import { runCommand } from "./cli/runCommand.ts";
import { parseConfig, serverConfigSchema } from "./config.ts";
import { startServer } from "./server.ts";

await runCommand(async () => {
  const server = await startServer(parseConfig(serverConfigSchema, process.env), pino());
  for (const signal of ["SIGTERM", "SIGINT"]) {
    process.once(signal, () => void server.stop());
  }
});
