/** Returns the row of a statement that always yields one, such as an insert or an aggregate. */
export function getOnlyRow<Row>(rows: Row[]): Row {
  const [row] = rows;
  if (row === undefined || rows.length > 1) {
    throw new Error(`Expected exactly one row, received ${rows.length}.`);
  }
  return row;
}
