import { appendFile, writeFile } from "node:fs/promises";
import path from "node:path";
import { stringify } from "csv-stringify/sync";
import { importCommunity } from "../modules/community-import/importCommunity.ts";
import { createProgressPrinter } from "./progress.ts";
import { resolveArgumentPath, runDatabaseCommand } from "./runCommand.ts";

const REPORT_COLUMNS = ["file", "line", "id", "reason"];
const REJECTED_ROWS_EXIT_CODE = 2;

await runDatabaseCommand(async (db) => {
  const [directory, reportArgument = "rejected-rows.csv", ...otherArguments] = process.argv.slice(2);
  if (directory === undefined || directory.startsWith("-") || otherArguments.length > 0) {
    throw new Error("Usage: import:community -- <directory> [report file]");
  }
  const reportPath = resolveArgumentPath(reportArgument);
  if (/^(athletes|workouts|results)\.csv/.test(path.basename(reportPath))) {
    throw new Error(`The report would overwrite ${reportPath}. Choose a name that no input file has.`);
  }
  await writeFile(reportPath, stringify([REPORT_COLUMNS]));
  const summaries = await importCommunity(db, resolveArgumentPath(directory), {
    reportProgress: createProgressPrinter(),
    reportRejectedRows: (rows) =>
      appendFile(reportPath, stringify(rows, { columns: REPORT_COLUMNS, escape_formulas: true })),
  });
  for (const { fileName, createdCount, unchangedCount, rejectedCount } of summaries) {
    console.log(
      `${fileName}: ${createdCount} created, ${unchangedCount} already stored, ${rejectedCount} rejected`,
    );
  }
  if (summaries.some((summary) => summary.rejectedCount > 0)) {
    console.log(`The rejected rows are listed in ${reportPath}.`);
    process.exitCode = REJECTED_ROWS_EXIT_CODE;
  }
});
