import { pipeline } from "node:stream/promises";
import { drizzle } from "drizzle-orm/node-postgres";
import pMap from "p-map";
import type pg from "pg";
import { from as copyFrom } from "pg-copy-streams";
import { createProgressPrinter } from "../../src/cli/progress.ts";
import { type Database, DRIZZLE_CONFIG, type Queryable } from "../../src/db/connection.ts";

const CONCURRENT_JOB_COUNT = 4;
const COPY_BUFFER_LENGTH = 65_536;

/** The values of a row by column name. All rows of one table have the same keys in the same order. */
export type Row = Record<string, string | number | boolean | null>;

export interface JobContext {
  tx: Queryable;
  copyRows: (tableName: string, rows: Row[]) => Promise<void>;
}

export type Job = (context: JobContext) => Promise<unknown>;

/** An empty cell without quotes is null. */
function formatCell(value: Row[string]): string {
  if (typeof value !== "string") {
    return String(value ?? "");
  }
  return `"${value.includes('"') ? value.replaceAll('"', '""') : value}"`;
}

function* formatCsv(rows: Row[]): Generator<string> {
  let buffer = "";
  for (const row of rows) {
    buffer += `${Object.values(row).map(formatCell).join(",")}\n`;
    if (buffer.length > COPY_BUFFER_LENGTH) {
      yield buffer;
      buffer = "";
    }
  }
  yield buffer;
}

async function copyRows(client: pg.PoolClient, tableName: string, rows: Row[]): Promise<void> {
  if (rows[0]) {
    const statement = `copy ${tableName} (${Object.keys(rows[0]).join(", ")}) from stdin (format csv)`;
    await pipeline(formatCsv(rows), client.query(copyFrom(statement)));
  }
}

async function runJobOnce(db: Database, name: string, job: Job): Promise<void> {
  const client = await db.$client.connect();
  try {
    await drizzle({ client, ...DRIZZLE_CONFIG }).transaction(async (tx) => {
      const { rowCount } = await client.query(
        "insert into staging.completed_jobs values ($1) on conflict do nothing",
        [name],
      );
      if (rowCount === 1) {
        await job({ tx, copyRows: (tableName, rows) => copyRows(client, tableName, rows) });
      }
    });
  } finally {
    client.release();
  }
}

/** Runs `jobs` in parallel, each in one transaction, and skips those that an interrupted run has completed. */
export async function runJobs(db: Database, label: string, jobs: Job[]): Promise<void> {
  const printProgress = createProgressPrinter();
  let completedCount = 0;
  await pMap(
    jobs,
    async (job, index) => {
      await runJobOnce(db, `${label} ${index}`, job);
      printProgress(`${label}: ${Math.floor((10 * ++completedCount) / jobs.length) * 10}%`);
    },
    { concurrency: CONCURRENT_JOB_COUNT },
  );
}

/** Splits the indexes below `count` into consecutive ranges. */
export function createRangeJobs(
  count: number,
  rangeSize: number,
  run: (context: JobContext, indexes: number[], rangeIndex: number) => Promise<unknown>,
): Job[] {
  return Array.from({ length: Math.ceil(count / rangeSize) }, (_, rangeIndex) => (context) => {
    const start = rangeIndex * rangeSize;
    const indexes = Array.from({ length: Math.min(rangeSize, count - start) }, (_, offset) => start + offset);
    return run(context, indexes, rangeIndex);
  });
}
