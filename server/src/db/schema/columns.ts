import { timestamp } from "drizzle-orm/pg-core";

/** Millisecond precision, so that a value survives a JavaScript `Date` and can be part of a cursor. */
export const createdAtColumn = {
  createdAt: timestamp({ withTimezone: true, precision: 3 }).notNull().defaultNow(),
};
