import { z } from "zod";
import { createTextSchema } from "../../http/fields.ts";

const SEARCH_PAGE_SIZE = 20;
const MAX_PAGE = 50;

export const searchQuerySchema = z.object({
  q: createTextSchema(0, 100).default(""),
  page: z.coerce.number().int().min(1).max(MAX_PAGE).default(1),
});

export interface SearchPage<Item> {
  items: Item[];
  nextPage: number | null;
}

export function createSearchPageSchema<Item extends z.ZodType>(
  itemSchema: Item,
): z.ZodObject<{ items: z.ZodArray<Item>; nextPage: z.ZodNullable<z.ZodInt> }> {
  return z.object({ items: z.array(itemSchema), nextPage: z.int().nullable() });
}

/** The number of matches, counted from the first, that fill `page` and show whether another page follows. */
export function getMatchLimit(page: number): number {
  return page * SEARCH_PAGE_SIZE + 1;
}

/** Cuts `page` out of the first `getMatchLimit(page)` matches. */
export function createSearchPage<Item>(matches: Item[], page: number): SearchPage<Item> {
  const endIndex = page * SEARCH_PAGE_SIZE;
  return {
    items: matches.slice(endIndex - SEARCH_PAGE_SIZE, endIndex),
    nextPage: matches.length > endIndex && page < MAX_PAGE ? page + 1 : null,
  };
}
