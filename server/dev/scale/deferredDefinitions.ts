import { sql } from "drizzle-orm";
import type { Database } from "../../src/db/connection.ts";
import { type Job, runJobs } from "./jobs.ts";

const LARGE_TABLE_NAMES = ["workouts", "results", "best_results", "foods", "food_entries", "body_measures"];

/** Drops all foreign keys, and the indexes and triggers of the large tables, which would slow each insert. */
export const deferDefinitions: Job = async ({ tx }) => {
  const tableIds = sql`${sql.param(LARGE_TABLE_NAMES)}::regclass[]`;
  await tx.execute(sql`
    create table staging.deferred_definitions as
    select case contype when 'f' then 'foreign keys' else conrelid::regclass::text end as group_name,
      format('alter table %s add constraint %I %s', conrelid::regclass, conname, pg_get_constraintdef(oid)) as create_sql,
      format('alter table %s drop constraint %I', conrelid::regclass, conname) as drop_sql
    from pg_constraint
    where contype = 'f' or contype = 'p' and conrelid = any(${tableIds})
    union all
    select indrelid::regclass::text, pg_get_indexdef(indexrelid), format('drop index %s', indexrelid::regclass)
    from pg_index
    where indrelid = any(${tableIds}) and not indisprimary
    union all
    select tgrelid::regclass::text, pg_get_triggerdef(oid), format('drop trigger %I on %s', tgname, tgrelid::regclass)
    from pg_trigger
    where tgrelid = any(${tableIds}) and not tgisinternal
  `);
  const { rows } = await tx.execute<{ statement: string }>(sql`
    select drop_sql as statement from staging.deferred_definitions order by group_name <> 'foreign keys'
  `);
  for (const { statement } of rows) {
    await tx.execute(sql.raw(statement));
  }
};

async function listCreateStatements(db: Database, groupNames: string[]): Promise<string[]> {
  const { rows } = await db.execute<{ statement: string }>(sql`
    select create_sql as statement from staging.deferred_definitions where group_name in ${groupNames} order by create_sql
  `);
  return rows.map((row) => row.statement);
}

function createStatementJob(statement: string): Job {
  return ({ tx }) => tx.execute(sql.raw(statement));
}

export async function restoreIndexes(db: Database, tableNames: string[]): Promise<void> {
  const statements = await listCreateStatements(db, tableNames);
  await runJobs(db, `Indexing ${tableNames.join(", ")}`, statements.map(createStatementJob));
}

/** One at a time, since adding a foreign key locks both of its tables. */
export async function restoreForeignKeys(db: Database): Promise<void> {
  const statements = await listCreateStatements(db, ["foreign keys"]);
  for (const [index, statement] of statements.entries()) {
    await runJobs(db, `Validating foreign key ${index + 1} of ${statements.length}`, [
      createStatementJob(statement),
    ]);
  }
}
