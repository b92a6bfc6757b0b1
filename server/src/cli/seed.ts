import { seedDatabase } from "../seed.ts";
import { runDatabaseCommand } from "./runCommand.ts";

await runDatabaseCommand(async (db) => {
  await seedDatabase(db);
  console.log("The seed data is up to date.");
});
