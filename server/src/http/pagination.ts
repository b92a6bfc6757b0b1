import { z } from "zod";
import { createValidationError } from "./errors.ts";
import { dateSchema } from "./fields.ts";

export const cursorQuerySchema = z.object({ cursor: z.string().max(500).optional() });

/** An ISO 8601 timestamp inside a cursor, within the years that PostgreSQL accepts. */
export const cursorTimestampSchema = z.iso.datetime({ precision: 3 }).regex(/^[1-9]/);

/** The sort key of a list that is ordered by calendar date, creation time and id. */
export const datedSortKeySchema = z.tuple([dateSchema, cursorTimestampSchema, z.uuid()]);

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export function createPageSchema<Item extends z.ZodType>(
  itemSchema: Item,
): z.ZodObject<{ items: z.ZodArray<Item>; nextCursor: z.ZodNullable<z.ZodString> }> {
  return z.object({ items: z.array(itemSchema), nextCursor: z.string().nullable() });
}

/** Builds a page from a query that asked for `pageSize + 1` rows. The cursor holds the last row's sort key. */
export function createPage<Item>(
  rows: Item[],
  pageSize: number,
  getSortKey: (item: Item) => unknown[],
): Page<Item> {
  const items = rows.slice(0, pageSize);
  const lastItem = items.at(-1);
  if (rows.length <= pageSize || lastItem === undefined) {
    return { items, nextCursor: null };
  }
  return { items, nextCursor: Buffer.from(JSON.stringify(getSortKey(lastItem))).toString("base64url") };
}

/** Returns the sort key inside `cursor`, or undefined for the first page. */
export function decodeCursor<Schema extends z.ZodType>(
  sortKeySchema: Schema,
  cursor: string | undefined,
): z.output<Schema> | undefined {
  if (cursor === undefined) {
    return undefined;
  }
  try {
    return sortKeySchema.parse(JSON.parse(Buffer.from(cursor, "base64url").toString()));
  } catch {
    throw createValidationError({ cursor: ["Must be a nextCursor value of this list"] });
  }
}
