import { createReadStream, existsSync } from "node:fs";
import { stat } from "node:fs/promises";
import path from "node:path";
import { PassThrough, pipeline } from "node:stream";
import { createGunzip } from "node:zlib";
import { type Options, parse } from "csv-parse";
import type { ImportContext } from "./context.ts";

const PROGRESS_ROW_INTERVAL = 25_000;

/** The size limit keeps an unclosed quote from reading the rest of a file into memory. */
const DEFAULT_PARSER_OPTIONS: Options = {
  bom: true,
  max_record_size: 10_000_000,
  record_delimiter: ["\r\n", "\n", "\r"],
  relax_column_count: true,
  relax_quotes: true,
  skip_empty_lines: true,
  skip_records_with_empty_values: true,
};

export interface TableLayout<Column extends string> {
  requiredColumns: readonly Column[];
  /** A column that the file lacks is read as empty. */
  optionalColumns?: readonly Column[];
  /** The leading column names of a file that has no header row. */
  columnNames?: readonly string[];
  parserOptions?: Options;
}

/** Returns the path of `fileName` in `directory`, where it may also be gzipped. */
export function getTablePath(directory: string, fileName: string): string {
  const filePath = path.join(directory, fileName);
  const existingPath = [filePath, `${filePath}.gz`].find((candidate) => existsSync(candidate));
  if (existingPath === undefined) {
    throw new Error(
      `${directory} has no file ${fileName}. Pass the directory that holds the unzipped files.`,
    );
  }
  return existingPath;
}

export async function* readRecords(
  filePath: string,
  parserOptions: Options | undefined,
  reportProgress: ImportContext["reportProgress"],
): AsyncGenerator<string[]> {
  const { size } = await stat(filePath);
  const file = createReadStream(filePath);
  const decompressor = filePath.endsWith(".gz") ? createGunzip() : new PassThrough();
  const parser = parse({ ...DEFAULT_PARSER_OPTIONS, ...parserOptions });
  // A failure of any stream destroys the parser, and so reaches the loop below.
  pipeline(file, decompressor, parser, () => undefined);
  let rowCount = 0;
  try {
    for await (const record of parser as AsyncIterable<string[]>) {
      if (rowCount++ % PROGRESS_ROW_INTERVAL === 0) {
        reportProgress(`Reading ${path.basename(filePath)}: ${Math.floor((100 * file.bytesRead) / size)}%`);
      }
      yield record;
    }
  } catch (error) {
    throw new Error(`${filePath} cannot be read: ${(error as Error).message}`, { cause: error });
  }
}

function findColumnIndexes<Column extends string>(
  filePath: string,
  firstRecord: string[],
  { requiredColumns, optionalColumns = [], columnNames, parserOptions }: TableLayout<Column>,
): [Column, number][] {
  const header = firstRecord.map((cell, index) =>
    columnNames ? columnNames[index] : cell.trim().toLowerCase(),
  );
  const missingColumns = requiredColumns.filter((column) => !header.includes(column));
  if (missingColumns.length > 0) {
    const delimiter = JSON.stringify(parserOptions?.delimiter ?? ",");
    const firstCell = JSON.stringify(firstRecord[0]?.slice(0, 40));
    throw new Error(
      `${filePath} has no column ${missingColumns.join(", ")}. Expected a text file with the delimiter ${delimiter}, ` +
        `but its first row has ${header.length} cell(s) and starts with ${firstCell}.`,
    );
  }
  return [...requiredColumns, ...optionalColumns].map((column) => [column, header.indexOf(column)]);
}

/** Streams the columns that `layout` names, trimmed. Rows whose cell count differs from the first row's are skipped. */
export async function* readTable<Column extends string>(
  filePath: string,
  layout: TableLayout<Column>,
  context: Omit<ImportContext, "db">,
): AsyncGenerator<Record<Column, string>> {
  let columnIndexes: [Column, number][] | undefined;
  let cellCount = 0;
  for await (const record of readRecords(filePath, layout.parserOptions, context.reportProgress)) {
    if (!columnIndexes) {
      columnIndexes = findColumnIndexes(filePath, record, layout);
      cellCount = record.length;
      if (!layout.columnNames) {
        continue;
      }
    }
    if (record.length === cellCount) {
      const cells = columnIndexes.map(([column, index]) => [column, record[index]?.trim() ?? ""]);
      yield Object.fromEntries(cells) as Record<Column, string>;
    } else {
      context.countSkippedRow("malformed row");
    }
  }
  if (!columnIndexes) {
    throw new Error(`${filePath} is empty. Expected the columns ${layout.requiredColumns.join(", ")}.`);
  }
}
