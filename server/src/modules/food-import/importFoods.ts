import { sql } from "drizzle-orm";
import { drizzle } from "drizzle-orm/node-postgres";
import type { Database } from "../../db/connection.ts";
import { runTask } from "../../maintenance/runTask.ts";
import { refreshFoodWordsTask } from "../foods/tasks.ts";
import { groupInBatches } from "./batches.ts";
import type { ImportContext, SkipReason } from "./context.ts";
import { readFoodDataCentral } from "./formats/foodDataCentral.ts";
import { readMenuStat } from "./formats/menuStat.ts";
import { readOpenFoodFacts } from "./formats/openFoodFacts.ts";
import { readSrLegacy } from "./formats/srLegacy.ts";
import { type FoodRecord, type ImportedFood, parseRecord } from "./records.ts";
import { createSeenCodeTable, dropDuplicates, upsertFoods } from "./store.ts";

export const READERS_BY_FORMAT = {
  "usda-sr-legacy": readSrLegacy,
  "usda-fdc": readFoodDataCentral,
  "open-food-facts": readOpenFoodFacts,
  menustat: readMenuStat,
};

export type ImportFormat = keyof typeof READERS_BY_FORMAT;

export interface ImportReport {
  importedCounts: { created: number; updated: number; unchanged: number };
  skippedCounts: Partial<Record<SkipReason, number>>;
}

async function* parseRecords(
  records: AsyncIterable<FoodRecord>,
  context: ImportContext,
): AsyncGenerator<ImportedFood> {
  for await (const record of records) {
    const food = parseRecord(record);
    if (typeof food === "string") {
      context.countSkippedRow(food);
    } else {
      yield food;
    }
  }
}

async function storeRecords(
  records: AsyncIterable<FoodRecord>,
  context: ImportContext,
): Promise<ImportReport["importedCounts"]> {
  const counts = { created: 0, updated: 0, unchanged: 0 };
  await createSeenCodeTable(context.db);
  for await (const batch of groupInBatches(parseRecords(records, context))) {
    for (const outcome of await upsertFoods(context.db, await dropDuplicates(batch, context))) {
      if (outcome === "protected") {
        context.countSkippedRow("barcode belongs to a contributed or USDA product");
      } else {
        counts[outcome]++;
      }
    }
  }
  return counts;
}

/** Loads a publisher's download. Each batch commits on its own, so an interrupted import can be run again. */
export async function importFoods(
  db: Database,
  format: ImportFormat,
  inputPath: string,
  reportProgress: (message: string) => void,
): Promise<ImportReport> {
  const skippedCounts: ImportReport["skippedCounts"] = {};
  const client = await db.$client.connect();
  try {
    const context: ImportContext = {
      db: drizzle({ client }),
      reportProgress,
      countSkippedRow: (reason) => (skippedCounts[reason] = (skippedCounts[reason] ?? 0) + 1),
    };
    const importedCounts = await storeRecords(READERS_BY_FORMAT[format](inputPath, context), context);
    reportProgress("Updating statistics and the search vocabulary");
    await context.db.execute(sql`analyze foods`);
    await runTask(db, refreshFoodWordsTask);
    return { importedCounts, skippedCounts };
  } finally {
    // Closing the connection drops its temporary tables.
    client.release(true);
  }
}
