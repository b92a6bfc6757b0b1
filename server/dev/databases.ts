import pg from "pg";
import { getErrorMessage } from "../src/cli/runCommand.ts";

export function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

export function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = databaseName;
  return url.href;
}

/** Runs `operation` on the `postgres` database of the server that `databaseUrl` names. */
async function runAsAdministrator(
  databaseUrl: string,
  operation: (client: pg.Client) => Promise<unknown>,
): Promise<void> {
  const client = new pg.Client({
    connectionString: replaceDatabaseName(databaseUrl, "postgres"),
    connectionTimeoutMillis: 5000,
  });
  try {
    await client.connect();
    await operation(client);
  } catch (error) {
    const urlWithoutPassword = new URL(databaseUrl);
    urlWithoutPassword.password = "";
    throw new Error(
      `Cannot use PostgreSQL at ${urlWithoutPassword.href} (${getErrorMessage(error)}). Start it, or set DATABASE_URL to its address.`,
      { cause: error },
    );
  } finally {
    await client.end();
  }
}

export async function createDatabaseIfMissing(
  databaseUrl: string,
  templateName = "template1",
): Promise<void> {
  const databaseName = getDatabaseName(databaseUrl);
  await runAsAdministrator(databaseUrl, async (client) => {
    const { rowCount } = await client.query("select from pg_database where datname = $1", [databaseName]);
    if (rowCount === 0) {
      await client.query(
        `create database ${pg.escapeIdentifier(databaseName)} template ${pg.escapeIdentifier(templateName)}`,
      );
    }
  });
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  const databaseName = pg.escapeIdentifier(getDatabaseName(databaseUrl));
  await runAsAdministrator(databaseUrl, (client) => client.query(`drop database if exists ${databaseName}`));
}
