import { runAllTasks } from "../maintenance/tasks.ts";
import { runDatabaseCommand } from "./runCommand.ts";

await runDatabaseCommand(async (db) => {
  await runAllTasks(db);
  console.log("The materialized views are up to date.");
});
