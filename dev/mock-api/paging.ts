const PAGE_SIZE = 30;

/** The cursor is the index of the page's first row. */
export function getPage<Row>(rows: Row[], cursor = "0"): { items: Row[]; nextCursor: string | null } {
  const endIndex = Number(cursor) + PAGE_SIZE;
  return {
    items: rows.slice(Number(cursor), endIndex),
    nextCursor: endIndex < rows.length ? String(endIndex) : null,
  };
}
