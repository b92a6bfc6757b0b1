import { index, pgTable, text, uuid } from "drizzle-orm/pg-core";
import { users } from "./auth.ts";

/** The account of each row of a community import's athletes.csv. */
export const importedUsers = pgTable(
  "imported_users",
  {
    /** The `id` in athletes.csv. */
    sourceId: text().primaryKey(),
    /** Null after the account's deletion, so that no later import restores it. */
    userId: uuid().references(() => users.id, { onDelete: "set null" }),
  },
  (table) => [index("imported_users_user_index").on(table.userId)],
);
