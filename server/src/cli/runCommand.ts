import path from "node:path";
import { DrizzleQueryError } from "drizzle-orm";
import { pino } from "pino";
import { databaseConfigSchema, parseConfig } from "../config.ts";
import { connectDatabase, type Database } from "../db/connection.ts";

export function getErrorMessage(error: unknown): string {
  if (error instanceof DrizzleQueryError) {
    return getErrorMessage(error.cause);
  }
  // A failed connection to a host with several addresses has one error for each address and no message of its own.
  if (error instanceof AggregateError) {
    return error.errors.map(getErrorMessage).join(", ");
  }
  return error instanceof Error ? error.message : String(error);
}

/** npm runs scripts in the package's directory, and INIT_CWD is the directory in which the command was typed. */
export function resolveArgumentPath(argument: string): string {
  return path.resolve(process.env.INIT_CWD ?? "", argument);
}

/** Runs an entry point, and reports a failure as one line with exit code 1. */
export async function runCommand(command: () => Promise<void>): Promise<void> {
  try {
    await command();
  } catch (error) {
    console.error(getErrorMessage(error));
    process.exit(1);
  }
}

/** Runs `operation` on a pool without a statement timeout, then closes the pool. */
export async function runWithDatabase(
  databaseUrl: string,
  operation: (db: Database) => Promise<void>,
): Promise<void> {
  const db = connectDatabase(databaseUrl, pino());
  try {
    await operation(db);
  } finally {
    await db.$client.end();
  }
}

export async function runDatabaseCommand(command: (db: Database) => Promise<void>): Promise<void> {
  await runCommand(() =>
    runWithDatabase(parseConfig(databaseConfigSchema, process.env).DATABASE_URL, command),
  );
}
