import type { Queryable } from "../../db/connection.ts";

export type SkipReason =
  | "malformed row"
  | "unsupported data type"
  | "missing identifier"
  | "invalid barcode"
  | "missing name"
  | "text is not UTF-8"
  | "missing kcal or macros"
  | "kcal or macros not a number"
  | "implausible kcal or macros"
  | "duplicate or older version"
  | "barcode belongs to a contributed or USDA product";

export interface ImportContext {
  /** One connection for the whole import, so that temporary tables stay visible. */
  db: Queryable;
  reportProgress: (message: string) => void;
  countSkippedRow: (reason: SkipReason) => void;
}
