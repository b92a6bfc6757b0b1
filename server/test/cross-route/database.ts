import { sql } from "drizzle-orm";
import type { Database } from "../../src/db/connection.ts";

// These helpers read the table list from the catalog, so that they cover a new table without a change here.

/** Adds a trigger to every table. A rolled-back change leaves no record. */
export async function recordRowChanges(db: Database) {
  await db.execute(sql`
    create schema audit;
    create table audit.row_changes (table_name text);
    create function audit.record_row_change() returns trigger language plpgsql as $$
      begin insert into audit.row_changes values (tg_table_name); return null; end
    $$`);
  const { rows: tables } = await db.execute<{ name: string }>(
    sql`select tablename as name from pg_tables where schemaname = 'public'`,
  );
  for (const table of tables) {
    await db.execute(sql`
      create trigger record_row_change after insert or update or delete on ${sql.identifier(table.name)}
      for each row execute function audit.record_row_change()`);
  }

  /** Returns the names of the tables with a committed row change since the previous call. */
  return async function takeChangedTables() {
    const { rows } = await db.execute<{ name: string }>(
      sql`delete from audit.row_changes returning table_name as name`,
    );
    return [...new Set(rows.map((row) => row.name))];
  };
}

/** Returns `table.column` for each uuid column in which a row holds `id`. */
export async function listColumnsContaining(db: Database, id: string) {
  const { rows: columns } = await db.execute<{ table_name: string; column_name: string }>(sql`
    select table_name, column_name from information_schema.columns
    where table_schema = 'public' and data_type = 'uuid' order by table_name, column_name`);
  const matchingColumns = [];
  for (const { table_name: table, column_name: column } of columns) {
    const { rowCount } = await db.execute(
      sql`select from ${sql.identifier(table)} where ${sql.identifier(column)} = ${id} limit 1`,
    );
    if (rowCount) {
      matchingColumns.push(`${table}.${column}`);
    }
  }
  return matchingColumns;
}

/** Returns `table.column` for each foreign key to `users` or `profiles`. */
export async function listUserForeignKeys(db: Database) {
  const { rows } = await db.execute<{ name: string }>(sql`
    select conrelid::regclass || '.' || attname as name
    from pg_constraint join pg_attribute on attrelid = conrelid and attnum = any(conkey)
    where contype = 'f' and confrelid in ('users'::regclass, 'profiles'::regclass)`);
  return rows.map((row) => row.name);
}
