import { desc, type SQL, sql } from "drizzle-orm";
import { type ResultRow, results } from "../../db/schema/results.ts";
import { createPage, datedSortKeySchema, decodeCursor, type Page } from "../../http/pagination.ts";

export const NEWEST_RESULT_FIRST = [desc(results.performedOn), desc(results.createdAt), desc(results.id)];

/** The condition for the rows that follow `cursor` in the order `NEWEST_RESULT_FIRST`; undefined for the first page. */
export function isAfterResultCursor(cursor: string | undefined): SQL | undefined {
  const sortKey = decodeCursor(datedSortKeySchema, cursor);
  return sortKey && sql`(${results.performedOn}, ${results.createdAt}, ${results.id}) < ${sortKey}`;
}

export function createResultPage<Row extends Pick<ResultRow, "performedOn" | "createdAt" | "id">>(
  rows: Row[],
  pageSize: number,
): Page<Row> {
  return createPage(rows, pageSize, (row) => [row.performedOn, row.createdAt, row.id]);
}
