import { parseArgs } from "node:util";
import { sql } from "drizzle-orm";
import { z } from "zod";
import { runCommand, runWithDatabase } from "../../src/cli/runCommand.ts";
import { databaseConfigSchema, parseConfig } from "../../src/config.ts";
import type { Database } from "../../src/db/connection.ts";
import { migrateDatabase } from "../../src/db/migrate.ts";
import { seedDatabase } from "../../src/seed.ts";
import { createDatabaseIfMissing, getDatabaseName } from "../databases.ts";
import { loadScaleData } from "./loadScaleData.ts";
import { getSizes } from "./sizes.ts";

const factorSchema = z.coerce.number().min(0.0001).max(10);

async function hasTable(db: Database, tableName: string): Promise<boolean> {
  const { rowCount } = await db.execute(sql`select where to_regclass(${tableName}) is not null`);
  return rowCount === 1;
}

/** The load drops indexes, so it accepts only a new database, or one that it left unfinished at the same `factor`. */
async function prepareDatabase(db: Database, databaseName: string, factor: number): Promise<void> {
  const startName = `Starting at factor ${factor}`;
  if (!(await hasTable(db, "users"))) {
    await migrateDatabase(db);
    await seedDatabase(db);
    await db.execute(sql`create schema staging; create table staging.completed_jobs (name text primary key)`);
    await db.execute(sql`insert into staging.completed_jobs values (${startName})`);
  }
  const isUnfinished =
    (await hasTable(db, "staging.completed_jobs")) &&
    (await db.$count(sql`staging.completed_jobs`, sql`name = ${startName}`)) === 1;
  if (!isUnfinished) {
    throw new Error(
      `Database ${databaseName} is in use. Set DATABASE_URL to a database that does not exist yet.`,
    );
  }
}

await runCommand(async () => {
  const { values: options } = parseArgs({ options: { factor: { type: "string" } } });
  const { data: factor } = factorSchema.safeParse(options.factor);
  if (factor === undefined) {
    throw new Error("Usage: generate:scale -- --factor <0.0001 to 10>");
  }
  const { DATABASE_URL } = parseConfig(databaseConfigSchema, process.env);
  await createDatabaseIfMissing(DATABASE_URL);
  await runWithDatabase(DATABASE_URL, async (db) => {
    await prepareDatabase(db, getDatabaseName(DATABASE_URL), factor);
    await loadScaleData(db, getSizes(factor));
  });
  console.log(`Database ${getDatabaseName(DATABASE_URL)} is loaded at factor ${factor}.`);
});
