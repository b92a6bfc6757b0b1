import { sql } from "drizzle-orm";
import type { ImportContext } from "../context.ts";
import { stageRows, streamQuery } from "../staging.ts";
import { getTablePath, readTable } from "../table.ts";
import { type AmountsByNutrientId, USED_NUTRIENT_IDS } from "../usda/nutrients.ts";

const PROGRESS_ROW_INTERVAL = 10_000;

export const BRANDED_DATA_TYPE = "branded_food";
const GENERIC_DATA_TYPES = ["survey_fndds_food", "foundation_food"];

const COLUMNS_BY_TABLE = {
  food: ["fdc_id", "data_type", "description", "publication_date"],
  branded_food: [
    "fdc_id",
    "gtin_upc",
    "brand_owner",
    "brand_name",
    "serving_size",
    "serving_size_unit",
    "household_serving_fulltext",
  ],
  food_portion: [
    "fdc_id",
    "seq_num",
    "amount",
    "measure_unit_id",
    "portion_description",
    "modifier",
    "gram_weight",
  ],
  measure_unit: ["id", "name"],
  food_nutrient: ["fdc_id", "nutrient_id", "amount"],
} as const;

type TableName = keyof typeof COLUMNS_BY_TABLE;
type Column<Table extends TableName> = (typeof COLUMNS_BY_TABLE)[Table][number];
type Row<Table extends TableName> = Record<Column<Table>, string>;

export type FdcProduct = Row<"branded_food">;
export type FdcPortion = Row<"food_portion"> & { unit_name: string | null };
export type FdcFood = Row<"food"> & {
  product: FdcProduct | null;
  amounts: AmountsByNutrientId | null;
  portions: FdcPortion[] | null;
};

async function stageTables(directory: string, context: ImportContext): Promise<number> {
  async function stageTable<Table extends TableName>(
    table: Table,
    { isNeeded = true, filterRow }: { isNeeded?: boolean; filterRow?: (row: Row<Table>) => boolean },
  ): Promise<void> {
    const requiredColumns: readonly Column<Table>[] = COLUMNS_BY_TABLE[table];
    async function* readRows(): AsyncGenerator<Row<Table>> {
      for await (const row of readTable(
        getTablePath(directory, `${table}.csv`),
        { requiredColumns },
        context,
      )) {
        if (filterRow?.(row) ?? true) {
          yield row;
        }
      }
    }
    await stageRows(context.db, `fdc_${table}`, requiredColumns, isNeeded ? readRows() : []);
  }

  const dataTypes = new Set<string>();
  let foodCount = 0;
  await stageTable("food", {
    filterRow({ data_type: dataType }) {
      if (dataType !== BRANDED_DATA_TYPE && !GENERIC_DATA_TYPES.includes(dataType)) {
        context.countSkippedRow("unsupported data type");
        return false;
      }
      dataTypes.add(dataType);
      foodCount++;
      return true;
    },
  });
  const hasGenericFoods = GENERIC_DATA_TYPES.some((dataType) => dataTypes.has(dataType));
  await stageTable("branded_food", { isNeeded: dataTypes.has(BRANDED_DATA_TYPE) });
  await stageTable("food_portion", { isNeeded: hasGenericFoods });
  await stageTable("measure_unit", { isNeeded: hasGenericFoods });
  await stageTable("food_nutrient", { filterRow: (row) => USED_NUTRIENT_IDS.has(row.nutrient_id) });
  return foodCount;
}

/** Joins the download's files in temporary tables, since they exceed memory, and streams the foods, latest first. */
export async function* readJoinedFoods(directory: string, context: ImportContext): AsyncGenerator<FdcFood> {
  const foodCount = await stageTables(directory, context);
  context.reportProgress("Joining the files");
  const query = sql`
    select fdc_food.*, to_json(product) as product, amounts, portions
    from fdc_food
    left join fdc_branded_food as product using (fdc_id)
    left join (
      select fdc_id, json_object_agg(nutrient_id, amount) as amounts from fdc_food_nutrient group by fdc_id
    ) as nutrients using (fdc_id)
    left join (
      select fdc_id, json_agg(portion order by length(seq_num), seq_num) as portions
      from (
        select fdc_food_portion.*, name as unit_name
        from fdc_food_portion left join fdc_measure_unit on id = measure_unit_id
      ) as portion
      group by fdc_id
    ) as portions using (fdc_id)
    order by nullif(publication_date, '')::date desc nulls last, length(fdc_id) desc, fdc_id desc
  `;
  let rowCount = 0;
  for await (const food of streamQuery<FdcFood>(context.db, query)) {
    if (rowCount++ % PROGRESS_ROW_INTERVAL === 0) {
      context.reportProgress(`Saving foods: ${Math.floor((100 * rowCount) / foodCount)}%`);
    }
    yield food;
  }
}
