import { getDateDaysAgo } from "../demo/random.ts";
import { getItem } from "./words.ts";

export const HISTORY_DAY_COUNT = 3650;

const DATES = Array.from({ length: HISTORY_DAY_COUNT }, (_, daysAgo) => getDateDaysAgo(daysAgo));

/** `getDateDaysAgo` from a table, since formatting a date costs as much as generating the rest of a row. */
export function getHistoryDate(daysAgo: number): string {
  return getItem(DATES, daysAgo);
}
