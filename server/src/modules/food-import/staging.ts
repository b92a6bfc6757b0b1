import { type SQL, sql } from "drizzle-orm";
import type { Queryable } from "../../db/connection.ts";
import { groupInBatches } from "./batches.ts";

const FETCH_SIZE = 2000;

/** Copies `rows` into a new temporary table with one text column for each of `columns`. */
export async function stageRows<Column extends string>(
  db: Queryable,
  tableName: string,
  columns: readonly Column[],
  rows: AsyncIterable<Record<Column, string>> | Iterable<Record<Column, string>>,
): Promise<void> {
  const table = sql.identifier(tableName);
  const definitions = columns.map((column) => sql`${sql.identifier(column)} text collate "C"`);
  await db.execute(sql`create temporary table ${table} (${sql.join(definitions, sql`, `)})`);
  for await (const batch of groupInBatches(rows)) {
    // PostgreSQL cannot store a NUL character.
    const arrays = columns.map(
      (column) => sql`${sql.param(batch.map((row) => row[column].replaceAll("\0", "")))}::text[]`,
    );
    await db.execute(sql`insert into ${table} select * from unnest(${sql.join(arrays, sql`, `)})`);
  }
  await db.execute(sql`analyze ${table}`);
}

/** Streams the result of `query` through a cursor that outlives the caller's commits. */
export async function* streamQuery<Row extends Record<string, unknown>>(
  db: Queryable,
  query: SQL,
): AsyncGenerator<Row> {
  await db.execute(sql`declare staged_rows no scroll cursor with hold for ${query}`);
  let rows: Row[];
  do {
    rows = (await db.execute(sql.raw(`fetch ${FETCH_SIZE} from staged_rows`))).rows as Row[];
    yield* rows;
  } while (rows.length > 0);
}
