import { drizzle, type NodePgDatabase, type NodePgQueryResultHKT } from "drizzle-orm/node-postgres";
import type { PgDatabase } from "drizzle-orm/pg-core";
import pg from "pg";
import type { Logger } from "pino";

export type Database = NodePgDatabase & { $client: pg.Pool };

/** The database or an open transaction. */
export type Queryable = PgDatabase<NodePgQueryResultHKT>;

const CONNECTION_TIMEOUT_MS = 10_000;
export const DRIZZLE_CONFIG = { casing: "snake_case" } as const;

export function connectDatabase(
  databaseUrl: string,
  logger: Logger,
  poolConfig: pg.PoolConfig = {},
): Database {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    // Compiling takes hundreds of milliseconds, and on large tables the estimates of short statements trigger it.
    options: "-c jit=off",
    ...poolConfig,
  });

  // A PostgreSQL restart emits "error" on idle and on checked-out clients. Without listeners it would end the process.
  function logConnectionError(error: Error): void {
    logger.warn({ reason: error.message }, "Database connection was lost");
  }
  pool.on("error", logConnectionError);
  pool.on("connect", (client) => client.on("error", logConnectionError));

  const db = drizzle({ client: pool, ...DRIZZLE_CONFIG });
  const databasesByClient = new WeakMap<pg.PoolClient, NodePgDatabase>();
  // Drizzle never releases a client whose BEGIN fails, so PostgreSQL restarts would exhaust the pool.
  db.transaction = async (operation, config) => {
    const client = await pool.connect();
    try {
      const clientDb = databasesByClient.get(client) ?? drizzle({ client, ...DRIZZLE_CONFIG });
      databasesByClient.set(client, clientDb);
      return await clientDb.transaction(operation, config);
    } finally {
      client.release();
    }
  };
  return db;
}
