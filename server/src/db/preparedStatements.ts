import { createHash } from "node:crypto";
import type { SQL } from "drizzle-orm";
import { PgDialect } from "drizzle-orm/pg-core";
import { DRIZZLE_CONFIG, type Queryable } from "./connection.ts";

// Building and planning a short statement costs more than running it. PostgreSQL may keep one plan for all parameter
// values of a prepared statement, so prepare only those whose best plan does not depend on the values.

const dialect = new PgDialect(DRIZZLE_CONFIG);

/** Returns a function that calls `prepare` once for each connection, because a prepared query is bound to one. */
export function definePreparedQuery<Query extends object>(
  prepare: (db: Queryable) => Query,
): (db: Queryable) => Query {
  const queriesBySession = new WeakMap<object, Query>();
  return (db) => {
    const query = queriesBySession.get(db._.session) ?? prepare(db);
    queriesBySession.set(db._.session, query);
    return query;
  };
}

/** Like `db.execute` without a result. Each distinct text of `statement` stays prepared on the connection. */
export async function executePrepared(db: Queryable, statement: SQL): Promise<void> {
  const query = dialect.sqlToQuery(statement);
  const name = createHash("sha1").update(query.sql).digest("hex");
  await db._.session.prepareQuery(query, undefined, name, false).execute();
}
