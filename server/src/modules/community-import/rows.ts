import { ApiError } from "../../http/errors.ts";
import { readRecords } from "../food-import/table.ts";
import { type Cells, createCellError } from "./cells.ts";

export interface SourceRow {
  /** The line on which the row ends. */
  lineNumber: number;
  cells: Cells;
  /** Set for a row whose cells cannot be trusted. */
  error?: Error;
}

export interface FileLayout {
  fileName: string;
  requiredColumns: string[];
  optionalColumns: string[];
}

export interface ParsedRow<Value> {
  row: SourceRow;
  value: Value;
}

export interface Rejection {
  row: SourceRow;
  reason: string;
}

/** "displayName", "Display Name" and "display-name" give "display_name". */
export function convertToColumnName(name: string): string {
  return name
    .trim()
    .replaceAll(/(?<=[a-z])(?=[A-Z])|[\s-]+/g, "_")
    .toLowerCase();
}

/** An unknown column is an error, since ignoring a misspelled `visibility` would publish private workouts. */
function parseHeader(filePath: string, record: string[], layout: FileLayout): string[] {
  const header = record.map(convertToColumnName);
  const knownColumns = [...layout.requiredColumns, ...layout.optionalColumns];
  const names = header.filter((name) => name !== "");
  const problems = [
    ...names.filter((name) => !knownColumns.includes(name)).map((name) => `has the unknown column "${name}"`),
    ...names.filter((name, index) => names.indexOf(name) < index).map((name) => `repeats the column ${name}`),
    ...layout.requiredColumns
      .filter((name) => !names.includes(name))
      .map((name) => `lacks the column ${name}`),
  ];
  if (problems[0] !== undefined) {
    throw new Error(
      `${filePath} ${problems[0]}. Its first row must be a comma-separated header of: ${knownColumns.join(", ")}.`,
    );
  }
  return header;
}

function createRow(header: string[], lineNumber: number, values: string[]): SourceRow {
  const row: SourceRow = { lineNumber, cells: {} };
  header.forEach((column, index) => {
    const value = values[index]?.trim() ?? "";
    if (value.includes("\uFFFD")) {
      row.error = createCellError(column, "Is not valid UTF-8. Save the file as UTF-8");
    }
    row.cells[column] = value === "" ? undefined : value.replaceAll("\r\n", "\n");
  });
  if (values.length !== header.length) {
    row.error = createCellError("row", `Has ${values.length} cells, but the header has ${header.length}`);
  }
  return row;
}

export async function* readRows(
  filePath: string,
  layout: FileLayout,
  reportProgress: (message: string) => void,
): AsyncGenerator<SourceRow> {
  const records = readRecords(
    filePath,
    // A tolerated stray quote could join two rows into one valid row.
    { relax_quotes: false, trim: true, on_record: (record, { lines }) => [String(lines), ...record] },
    reportProgress,
  );
  let header: string[] | undefined;
  for await (const [lineNumber, ...values] of records) {
    if (header) {
      yield createRow(header, Number(lineNumber), values);
    } else {
      header = parseHeader(filePath, values, layout);
    }
  }
  if (!header) {
    throw new Error(`${filePath} is empty. Expected a header with ${layout.requiredColumns.join(", ")}.`);
  }
}

function describeFieldErrors(error: ApiError, cells: Cells): string {
  const descriptions = Object.entries(error.fieldErrors ?? {}).map(([fieldName, messages]) => {
    const column = convertToColumnName(fieldName.replace(/\..*/, ""));
    const cell = cells[column];
    return `${column}${cell === undefined ? "" : ` "${cell.slice(0, 60)}"`}: ${messages.join(", ")}`;
  });
  return descriptions.join("; ");
}

/** Separates the rows that `parse` accepts from those for which it throws a validation error. */
export function parseRows<Value>(
  rows: SourceRow[],
  parse: (cells: Cells) => Value,
): { parsedRows: ParsedRow<Value>[]; rejections: Rejection[] } {
  const parsedRows: ParsedRow<Value>[] = [];
  const rejections: Rejection[] = [];
  for (const row of rows) {
    try {
      if (row.error) {
        throw row.error;
      }
      parsedRows.push({ row, value: parse(row.cells) });
    } catch (error) {
      if (!(error instanceof ApiError)) {
        throw error;
      }
      rejections.push({ row, reason: describeFieldErrors(error, row.cells) });
    }
  }
  return { parsedRows, rejections };
}

/** The distinct values of `column`, for a lookup. PostgreSQL cannot receive a NUL character. */
export function listColumnValues(rows: SourceRow[], column: string): string[] {
  const values = new Set(rows.flatMap((row) => row.cells[column] ?? []));
  return [...values].filter((value) => !value.includes("\0"));
}
