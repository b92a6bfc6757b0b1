import { type SQL, sql } from "drizzle-orm";
import type { PgTable } from "drizzle-orm/pg-core";
import type { Queryable } from "../../db/connection.ts";
import {
  convertToColumnName,
  type FileLayout,
  type ParsedRow,
  type Rejection,
  type SourceRow,
} from "./rows.ts";

/** The rows that are neither created nor rejected were already stored with the same values. */
interface BatchOutcome {
  createdCount: number;
  rejections: Rejection[];
}

export interface FileImporter extends FileLayout {
  importBatch: (tx: Queryable, rows: SourceRow[]) => Promise<BatchOutcome>;
}

export const CHANGED_ROW_REASON = "id: Is already stored with other values, which were kept";

/** Selects `rows` with the column types of `table` and an `ordinality` from 1. They are sent as a single parameter. */
function selectBatch(table: PgTable, columnNames: string[], rows: ParsedRow<object>[]): SQL {
  const records = rows.map(({ value }) =>
    Object.fromEntries(
      Object.values(value).map((field, index): [string, unknown] => [columnNames[index] ?? "", field]),
    ),
  );
  return sql`json_populate_recordset(null::${table}, ${JSON.stringify(records)}) with ordinality as batch`;
}

/**
 * Inserts the `rows` whose id is new, and never changes a stored row, which its user may have edited since.
 * All values must have the same keys in the same order.
 */
export async function insertNewRows(
  tx: Queryable,
  table: PgTable,
  rows: ParsedRow<{ id: string }>[],
): Promise<BatchOutcome> {
  if (!rows[0]) {
    return { createdCount: 0, rejections: [] };
  }
  const columnNames = Object.keys(rows[0].value).map(convertToColumnName);
  const listColumns = (prefix = ""): SQL => sql.raw(columnNames.map((name) => prefix + name).join(", "));
  // The order prevents a deadlock between concurrent batches that share ids.
  const { rows: createdRows } = await tx.execute<{ id: string }>(sql`
    insert into ${table} (${listColumns()})
    select ${listColumns()} from ${selectBatch(table, columnNames, rows)} order by id, ordinality
    on conflict (id) do nothing returning id
  `);
  const createdIds = new Set(createdRows.map((row) => row.id));
  const existingRows = rows.filter(({ value }) => !createdIds.delete(value.id));
  const { rows: comparisons } = await tx.execute<{ isEqual: boolean | null }>(sql`
    select (
      select (${listColumns("stored.")}) is not distinct from (${listColumns("batch.")})
      from ${table} as stored where stored.id = batch.id
    ) as "isEqual"
    from ${selectBatch(table, columnNames, existingRows)} order by ordinality
  `);
  return {
    createdCount: createdRows.length,
    rejections: existingRows
      .filter((_, index) => !comparisons[index]?.isEqual)
      .map(({ row }) => ({ row, reason: CHANGED_ROW_REASON })),
  };
}
