import type { QueryRoot } from "@/services/api/queryClient";

export interface Page<Row> {
  items: Row[];
  nextCursor: string | null;
}

/** How one kind of row that the pending queue carries is listed and written. */
export interface Resource<Row, Filter> {
  fetchPage: (filter: Filter, cursor: string | undefined, signal: AbortSignal) => Promise<Page<Row>>;
  createRow: (row: Row) => Promise<Row>;
  updateRow: (row: Row) => Promise<Row>;
  deleteRow: (id: string) => Promise<unknown>;
  /** Whether the server would list `row` under `filter`. */
  matchesFilter: (row: Row, filter: Filter) => boolean;
  /** Lists are in descending order of this key. */
  getSortKey: (row: Row) => string;
  /** The id of a queued row that must reach the server first. */
  getParentId?: (row: Row) => string;
  /** The queries to refetch after a write. */
  affectedRoots: QueryRoot[];
}
