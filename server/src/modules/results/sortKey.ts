import { sql } from "drizzle-orm";

/** `scoreNorm` has four decimals, and a sort key is an integer. */
const SORT_KEY_SCALE = 10_000;

/** Far above the magnitude of any scaled-up `scoreNorm` (about 1e11). */
const SCALED_OFFSET = 1e12;

/** Every Rx result has a lower sort key than this, and every scaled result a higher one. */
export const MIN_SCALED_SORT_KEY = SCALED_OFFSET / 2;

/** The result order as one ascending number: Rx before scaled, then the higher `scoreNorm`. */
export const SORT_KEY_EXPRESSION = sql.raw(
  `(case when rx then 0 else ${SCALED_OFFSET} end) - (score_norm * ${SORT_KEY_SCALE})::bigint`,
);

export function decodeSortKey(sortKey: number): { rx: boolean; scoreNorm: number } {
  const rx = sortKey < MIN_SCALED_SORT_KEY;
  return { rx, scoreNorm: ((rx ? 0 : SCALED_OFFSET) - sortKey) / SORT_KEY_SCALE };
}
