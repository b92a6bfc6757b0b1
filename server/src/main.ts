import { pino } from "pino";
import { runCommand } from "./cli/runCommand.ts";
import { parseConfig, serverConfigSchema } from "./config.ts";
import { startScheduler } from "./maintenance/scheduler.ts";
import { PERIODIC_TASKS } from "./maintenance/tasks.ts";
import { startServer } from "./server.ts";

await runCommand(async () => {
  const config = parseConfig(serverConfigSchema, process.env);
  const logger = pino();
  const server = await startServer(config, logger);
  const scheduler = startScheduler(config.DATABASE_URL, logger, PERIODIC_TASKS);
  for (const signal of ["SIGTERM", "SIGINT"]) {
    process.once(signal, () => void Promise.all([server.stop(), scheduler.stop()]));
  }
});
