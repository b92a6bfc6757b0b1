import { parseArgs } from "node:util";
import { runCommand, runWithDatabase } from "../src/cli/runCommand.ts";
import { migrateDatabase } from "../src/db/migrate.ts";
import { seedDatabase } from "../src/seed.ts";
import { devConfig } from "./config.ts";
import { createDatabaseIfMissing, dropDatabase } from "./databases.ts";
import { loadDemo } from "./demo/loadDemo.ts";
import { loadDemoProducts } from "./demoProducts.ts";
import { seedTestLogins, updateLocalIssuer } from "./testLogins.ts";

await runCommand(async () => {
  const { values: options } = parseArgs({
    options: { reset: { type: "boolean" }, "no-demo": { type: "boolean" } },
  });
  if (options.reset) {
    await dropDatabase(devConfig.DATABASE_URL);
  }
  await createDatabaseIfMissing(devConfig.DATABASE_URL);
  await runWithDatabase(devConfig.DATABASE_URL, async (db) => {
    await migrateDatabase(db);
    await seedDatabase(db);
    await updateLocalIssuer(db);
    await seedTestLogins(db);
    if (!options["no-demo"]) {
      await loadDemo(db);
      await loadDemoProducts(db);
    }
  });
});
