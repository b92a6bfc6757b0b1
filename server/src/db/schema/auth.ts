import { index, pgTable, text, timestamp, unique, uuid } from "drizzle-orm/pg-core";
import { createdAtColumn } from "./columns.ts";

export const users = pgTable(
  "users",
  {
    id: uuid().primaryKey().defaultRandom(),
    issuer: text().notNull(),
    subject: text().notNull(),
    ...createdAtColumn,
  },
  (table) => [unique().on(table.issuer, table.subject)],
);

export const sessions = pgTable(
  "sessions",
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: "cascade" }),
    /** Hash of the refresh token that was used last; null until the first refresh. */
    lastUsedTokenHash: text(),
    ...createdAtColumn,
  },
  (table) => [index("sessions_user_index").on(table.userId)],
);

export const refreshTokens = pgTable(
  "refresh_tokens",
  {
    hash: text().primaryKey(),
    sessionId: uuid()
      .notNull()
      .references(() => sessions.id, { onDelete: "cascade" }),
    /** Hash of the token that was exchanged for this one; null for the first token of a session. */
    parentHash: text(),
    expiresAt: timestamp({ withTimezone: true }).notNull(),
  },
  (table) => [index("refresh_tokens_session_index").on(table.sessionId)],
);
