import { and, eq, inArray, sql } from "drizzle-orm";
import { z } from "zod";
import type { Queryable } from "../../db/connection.ts";
import { users } from "../../db/schema/auth.ts";
import { importedUsers } from "../../db/schema/importedUsers.ts";
import { profiles } from "../../db/schema/profiles.ts";
import { createTextSchema } from "../../http/fields.ts";
import { parseInput } from "../../http/validation.ts";
import { profileInputSchema } from "../profiles/schemas.ts";
import { type Cells, createCellError, parseInteger, sourceIdSchema } from "./cells.ts";
import { listColumnValues, type ParsedRow, parseRows, type Rejection, type SourceRow } from "./rows.ts";
import { CHANGED_ROW_REASON, type FileImporter } from "./store.ts";

/** No identity provider has this address, so a user without an identity is ranked but cannot sign in. */
const PLACEHOLDER_ISSUER = "https://imported.invalid";

const importedUserSchema = profileInputSchema
  .pick({ displayName: true, sex: true, birthYear: true, units: true })
  .extend({
    id: sourceIdSchema,
    issuer: z.url().pipe(createTextSchema(1, 500)),
    subject: createTextSchema(1, 255),
  });

type ImportedUser = z.output<typeof importedUserSchema>;

const SEX_BY_INITIAL = new Map([
  ["f", "female"],
  ["m", "male"],
]);

function parseImportedUser(cells: Cells): ImportedUser {
  if ((cells.issuer === undefined) !== (cells.subject === undefined)) {
    throw createCellError("subject", "Requires both issuer and subject, or neither");
  }
  const sex = cells.sex?.toLowerCase() ?? "";
  const input = {
    id: cells.id,
    displayName: cells.display_name,
    sex: SEX_BY_INITIAL.get(sex) ?? sex,
    birthYear: parseInteger(cells, "birth_year"),
    units: cells.units?.toLowerCase() ?? "metric",
    issuer: cells.issuer ?? PLACEHOLDER_ISSUER,
    subject: cells.subject ?? cells.id,
  };
  return parseInput(importedUserSchema, input, "row");
}

/** Returns a function from the `column` cell of one of `rows` to the id of that user's account. */
export async function createUserIdResolver(
  tx: Queryable,
  rows: SourceRow[],
  column: string,
): Promise<(cells: Cells) => string> {
  const matches = await tx
    .select()
    .from(importedUsers)
    .where(inArray(importedUsers.sourceId, listColumnValues(rows, column)));
  const userIds = new Map(matches.map((match) => [match.sourceId, match.userId]));
  return (cells) => {
    const userId = userIds.get(cells[column] ?? "");
    if (!userId) {
      throw createCellError(
        column,
        userId === null ? "Has deleted their account" : "Is not an imported athlete",
      );
    }
    return userId;
  };
}

/** A user whose identity has an account already is linked to it, and keeps its profile. Returns the new source ids. */
async function insertNewUsers(tx: Queryable, userRows: ImportedUser[]): Promise<Set<string>> {
  const newUsers = sql`(
    select distinct on (id) * from rows from (
      json_to_recordset(${JSON.stringify(userRows)})
      as (id text, "displayName" text, sex sex, "birthYear" smallint, units units, issuer text, subject text)
    ) with ordinality as batch
    where not exists (select from imported_users where source_id = batch.id)
    order by id, ordinality
  ) as new_users`;
  await tx.execute(sql`
    insert into users (issuer, subject) select issuer, subject from ${newUsers} order by issuer, subject
    on conflict do nothing
  `);
  const { rows } = await tx.execute<{ sourceId: string }>(sql`
    with accounts as (
      select new_users.*, users.id as user_id from ${newUsers} join users using (issuer, subject)
    ), new_profiles as (
      insert into profiles (id, display_name, sex, birth_year, units)
      select user_id, "displayName", sex, "birthYear", units from accounts on conflict do nothing
    )
    insert into imported_users (source_id, user_id) select id, user_id from accounts
    on conflict do nothing returning source_id as "sourceId"
  `);
  return new Set(rows.map((row) => row.sourceId));
}

async function compareWithStored(tx: Queryable, rows: ParsedRow<ImportedUser>[]): Promise<Rejection[]> {
  const sourceIds = rows.map(({ value }) => value.id);
  const { displayName, sex, birthYear } = profiles;
  const storedRows = await tx
    .select({
      id: importedUsers.sourceId,
      displayName,
      sex,
      birthYear,
      issuer: users.issuer,
      subject: users.subject,
    })
    .from(importedUsers)
    .innerJoin(users, and(eq(users.id, importedUsers.userId), inArray(importedUsers.sourceId, sourceIds)))
    .innerJoin(profiles, eq(profiles.id, users.id));
  const storedById = new Map(storedRows.map((stored) => [stored.id, stored]));
  return rows.flatMap(({ row, value }) => {
    const stored = storedById.get(value.id);
    if (!stored) {
      return { row, reason: "id: Has deleted their account" };
    }
    const isEqual = Object.entries(stored).every(
      ([name, field]) => value[name as keyof ImportedUser] === field,
    );
    return isEqual ? [] : { row, reason: CHANGED_ROW_REASON };
  });
}

export const userImporter: FileImporter = {
  fileName: "athletes.csv",
  requiredColumns: ["id", "display_name", "sex", "birth_year"],
  optionalColumns: ["units", "issuer", "subject"],
  async importBatch(tx, rows) {
    const { parsedRows, rejections } = parseRows(rows, parseImportedUser);
    const createdIds = await insertNewUsers(
      tx,
      parsedRows.map(({ value }) => value),
    );
    const createdCount = createdIds.size;
    const existingRows = parsedRows.filter(({ value }) => !createdIds.delete(value.id));
    return { createdCount, rejections: [...rejections, ...(await compareWithStored(tx, existingRows))] };
  },
};
