import { index, pgTable, primaryKey, text, timestamp, uuid } from "drizzle-orm/pg-core";
import { createdAtColumn } from "./columns.ts";
import { profiles } from "./profiles.ts";

export const squads = pgTable(
  "squads",
  {
    id: uuid().primaryKey(),
    name: text().notNull(),
    /** The owner also has a `squad_members` row. A member's role is derived from this column. */
    ownerId: uuid()
      .notNull()
      .references(() => profiles.id, { onDelete: "cascade" }),
    inviteCode: text().notNull().unique("squads_invite_code_unique"),
    ...createdAtColumn,
  },
  (table) => [index("squads_owner_index").on(table.ownerId)],
);

export const squadMembers = pgTable(
  "squad_members",
  {
    squadId: uuid()
      .notNull()
      .references(() => squads.id, { onDelete: "cascade" }),
    userId: uuid()
      .notNull()
      .references(() => profiles.id, { onDelete: "cascade" }),
    joinedAt: timestamp({ withTimezone: true }).notNull().defaultNow(),
  },
  (table) => [
    primaryKey({ columns: [table.squadId, table.userId] }),
    index("squad_members_user_index").on(table.userId),
  ],
);

export type SquadRow = typeof squads.$inferSelect;
export type SquadMemberRow = typeof squadMembers.$inferSelect;
