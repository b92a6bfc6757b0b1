import type { TestProject } from "vitest/node";
import { devConfig } from "../dev/config.ts";
import { createDatabaseIfMissing, dropDatabase, replaceDatabaseName } from "../dev/databases.ts";
import { runWithDatabase } from "../src/cli/runCommand.ts";
import { migrateDatabase } from "../src/db/migrate.ts";
import { seedDatabase } from "../src/seed.ts";

declare module "vitest" {
  interface ProvidedContext {
    templateDatabaseUrl: string;
  }
}

/** Migrates and seeds one template database. Each test file runs on its own copy. */
export default async function createTemplateDatabase(project: TestProject) {
  const databaseUrl = replaceDatabaseName(
    devConfig.DATABASE_URL,
    `repmark_test_${Date.now()}_${process.pid}`,
  );
  await createDatabaseIfMissing(databaseUrl);
  await runWithDatabase(databaseUrl, async (db) => {
    await migrateDatabase(db);
    await seedDatabase(db);
  });
  project.provide("templateDatabaseUrl", databaseUrl);
  return () => dropDatabase(databaseUrl);
}
