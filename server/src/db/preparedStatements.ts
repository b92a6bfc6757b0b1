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

/** Compiles `statement` once. The returned function runs it with the `values` of its placeholders, and returns no rows. */
export function definePreparedStatement(
  statement: SQL,
): (db: Queryable, values: Record<string, unknown>) => Promise<void> {
  const query = dialect.sqlToQuery(statement);
  const name = createHash("sha1").update(query.sql).digest("hex");
  return async (db, values) => {
    await db._.session.prepareQuery(query, undefined, name, false).execute(values);
  };
}
