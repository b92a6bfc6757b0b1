import { type SQL, sql } from "drizzle-orm";
import type { Queryable } from "../../db/connection.ts";
import type { ImportContext } from "./context.ts";
import type { ImportedFood } from "./records.ts";

const COLUMN_NAMES = [
  "publisher",
  "ext_code",
  "barcode",
  "source",
  "name",
  "brand",
  "keywords",
  "prominence",
  "basis",
  "kcal",
  "protein_g",
  "carbs_g",
  "fat_g",
  "servings",
];

function listColumns(prefix = ""): SQL {
  return sql.raw(COLUMN_NAMES.map((name) => prefix + name).join(", "));
}

/** Selects `batch` as rows, which are sent as a single parameter. */
function selectBatch(batch: ImportedFood[]): SQL {
  const rows = batch.map(({ extCode, proteinG, carbsG, fatG, prominence = 0, ...food }) => ({
    ...food,
    ext_code: extCode,
    protein_g: proteinG,
    carbs_g: carbsG,
    fat_g: fatG,
    prominence,
  }));
  return sql`select ${listColumns()} from jsonb_populate_recordset(null::foods, ${JSON.stringify(rows)})`;
}

/** A publisher replaces its own rows, and USDA those of other publishers. Nothing replaces a contribution. */
const MAY_REPLACE = sql`
  foods.publisher <> 'user' and (foods.publisher = excluded.publisher or excluded.publisher = 'usda')
`;

/** Inserts the foods that do not exist yet and returns their count. */
export async function insertMissingFoods(db: Queryable, batch: ImportedFood[]): Promise<number> {
  // Filtering first avoids computing the search columns of rows that would only conflict.
  const { rowCount } = await db.execute(sql`
    insert into foods (${listColumns()})
    select * from (${selectBatch(batch)}) as excluded
    where not exists (select from foods where publisher = excluded.publisher and ext_code = excluded.ext_code)
    on conflict do nothing
  `);
  return rowCount ?? 0;
}

export function createSeenCodeTable(db: Queryable): Promise<unknown> {
  return db.execute(sql`create temporary table seen_codes (ext_code text primary key)`);
}

/** Keeps the first food of each `extCode` in this import. The codes of a large download do not fit in memory. */
export async function dropDuplicates(batch: ImportedFood[], context: ImportContext): Promise<ImportedFood[]> {
  const { rows } = await context.db.execute<{ ext_code: string }>(sql`
    insert into seen_codes select unnest(${sql.param(batch.map((food) => food.extCode))}::text[])
    on conflict do nothing returning ext_code
  `);
  const unseenCodes = new Set(rows.map((row) => row.ext_code));
  return batch.filter((food) => {
    const isFirst = unseenCodes.delete(food.extCode);
    if (!isFirst) {
      context.countSkippedRow("duplicate or older version");
    }
    return isFirst;
  });
}

type StoreOutcome = "created" | "updated" | "unchanged" | "protected";

async function upsertByKey(
  db: Queryable,
  batch: ImportedFood[],
  keyColumns: string[],
): Promise<StoreOutcome[]> {
  const key = sql.raw(keyColumns.join(", "));
  // The lateral limit forces an index lookup for each row, also while the table's statistics are out of date.
  const { rows } = await db.execute<{ outcome: StoreOutcome }>(sql`
    with batch as (
      select excluded.*, case
        when foods.id is null then 'created'
        when not (${MAY_REPLACE}) then 'protected'
        when (${listColumns("foods.")}) is distinct from (${listColumns("excluded.")}) then 'updated'
        else 'unchanged'
      end as outcome
      from (${selectBatch(batch)}) as excluded
      left join lateral (
        select * from foods where (${key}) = (${sql.raw(keyColumns.map((name) => `excluded.${name}`).join(", "))}) limit 1
      ) as foods on true
    ), upsert as (
      insert into foods (${listColumns()})
      select ${listColumns()} from batch where outcome in ('created', 'updated')
      on conflict (${key}) do update set (${listColumns()}) = (${listColumns("excluded.")}) where ${MAY_REPLACE}
    )
    select outcome from batch
  `);
  return rows.map((row) => row.outcome);
}

/** Creates or updates the foods in `batch`, whose codes must be distinct. An updated food keeps its id. */
export async function upsertFoods(db: Queryable, batch: ImportedFood[]): Promise<StoreOutcome[]> {
  const products = batch.filter((food) => food.barcode !== null);
  const otherFoods = batch.filter((food) => food.barcode === null);
  return [
    ...(await upsertByKey(db, products, ["barcode"])),
    ...(await upsertByKey(db, otherFoods, ["publisher", "ext_code"])),
  ];
}
