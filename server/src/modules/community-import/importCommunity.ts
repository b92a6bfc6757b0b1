import { sql } from "drizzle-orm";
import { pMapIterable } from "p-map";
import type { Database } from "../../db/connection.ts";
import { runAllTasks } from "../../maintenance/tasks.ts";
import { groupInBatches } from "../food-import/batches.ts";
import { getTablePath } from "../food-import/table.ts";
import { rebuildRankings } from "../results/rebuild.ts";
import { userImporter } from "./users.ts";
import { resultImporter } from "./results.ts";
import { readRows } from "./rows.ts";
import type { FileImporter } from "./store.ts";
import { workoutImporter } from "./workouts.ts";

const CONCURRENT_BATCH_COUNT = 4;

/** Each file refers to the rows of those before it. */
const IMPORTERS = [userImporter, workoutImporter, resultImporter];

export interface RejectedRow {
  file: string;
  line: number;
  id: string;
  reason: string;
}

interface ImportListener {
  reportProgress: (message: string) => void;
  /** Called in the order of the files and their lines. */
  reportRejectedRows: (rows: RejectedRow[]) => Promise<void>;
}

interface FileSummary {
  fileName: string;
  createdCount: number;
  unchangedCount: number;
  rejectedCount: number;
}

async function importFile(
  db: Database,
  directory: string,
  importer: FileImporter,
  { reportProgress, reportRejectedRows }: ImportListener,
): Promise<FileSummary> {
  const { fileName } = importer;
  const outcomes = pMapIterable(
    groupInBatches(readRows(getTablePath(directory, fileName), importer, reportProgress)),
    async (rows) => ({
      rowCount: rows.length,
      ...(await db.transaction((tx) => importer.importBatch(tx, rows))),
    }),
    { concurrency: CONCURRENT_BATCH_COUNT },
  );
  const summary = { fileName, createdCount: 0, unchangedCount: 0, rejectedCount: 0 };
  for await (const { rowCount, createdCount, rejections } of outcomes) {
    summary.createdCount += createdCount;
    summary.unchangedCount += rowCount - createdCount - rejections.length;
    summary.rejectedCount += rejections.length;
    await reportRejectedRows(
      rejections
        .map(({ row, reason }) => ({ file: fileName, line: row.lineNumber, id: row.cells.id ?? "", reason }))
        .sort((first, second) => first.line - second.line),
    );
  }
  return summary;
}

/** Finds a missing file or a wrong header before anything is stored. */
async function checkHeaders(directory: string): Promise<void> {
  for (const importer of IMPORTERS) {
    const rows = readRows(getTablePath(directory, importer.fileName), importer, () => undefined);
    await rows.next();
    await rows.return(undefined);
  }
}

/** Each batch commits on its own, and a second run skips the stored rows, so it completes an interrupted run. */
export async function importCommunity(
  db: Database,
  directory: string,
  listener: ImportListener,
): Promise<FileSummary[]> {
  await checkHeaders(directory);
  const summaries: FileSummary[] = [];
  for (const importer of IMPORTERS) {
    summaries.push(await importFile(db, directory, importer, listener));
    // The next file's lookups need statistics on the rows of this one.
    await db.execute(sql`analyze users, imported_users, profiles, workouts`);
  }
  await rebuildRankings(db, listener.reportProgress);
  listener.reportProgress("Refreshing the search views");
  await runAllTasks(db);
  return summaries;
}
