import { v5 as createUuidV5, parse as parseUuid } from "uuid";
import { createValidationError } from "../../http/errors.ts";
import { createTextSchema } from "../../http/fields.ts";

/** The ids of imported workouts and results derive from this value, so it must never change. */
const ID_NAMESPACE = parseUuid("c1d6a7f0-3b58-4e0c-8f27-6a94d1e5b302");

/** "12.0" is how data frames write a count. "1.000" and "1,000" are ambiguous. */
const INTEGER_PATTERN = /^-?\d+(\.00?)?$/;
const DECIMAL_PATTERN = /^-?\d+(\.\d+)?$/;
const TRUE_PATTERN = /^(true|t|yes|y|1)$/i;
const FALSE_PATTERN = /^(false|f|no|n|0)$/i;

/** A row's values by column name. An empty cell is absent. */
export type Cells = Partial<Record<string, string>>;

export const sourceIdSchema = createTextSchema(1, 200);

/** The same `sourceId` always gives the same id, so a second import of a row finds the first. */
export function getImportedId(kind: "workout" | "result", sourceId: string): string {
  return createUuidV5(Buffer.from(`${kind}:${sourceId}`), ID_NAMESPACE);
}

export function createCellError(column: string, message: string): Error {
  return createValidationError({ [column]: [message] });
}

function parseNumber(cells: Cells, column: string, pattern: RegExp, expectation: string): number | undefined {
  const cell = cells[column];
  if (cell !== undefined && !pattern.test(cell)) {
    throw createCellError(column, `Must be ${expectation}`);
  }
  return cell === undefined ? undefined : Number(cell);
}

export function parseInteger(cells: Cells, column: string): number | undefined {
  return parseNumber(cells, column, INTEGER_PATTERN, "a whole number without separators or a unit");
}

export function parseDecimal(cells: Cells, column: string): number | undefined {
  return parseNumber(cells, column, DECIMAL_PATTERN, "a number such as 102.5, without a unit");
}

export function parseBoolean(cells: Cells, column: string): boolean | undefined {
  const cell = cells[column];
  if (cell !== undefined && !TRUE_PATTERN.test(cell) && !FALSE_PATTERN.test(cell)) {
    throw createCellError(column, "Must be true or false");
  }
  return cell === undefined ? undefined : TRUE_PATTERN.test(cell);
}

export function parseLowercaseList(cells: Cells, column: string): string[] {
  const items = (cells[column] ?? "").split("|").map((item) => item.trim().toLowerCase());
  return items.filter((item) => item !== "");
}
