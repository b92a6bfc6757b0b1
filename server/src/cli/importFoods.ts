import { z } from "zod";
import {
  type ImportFormat,
  importFoods,
  type ImportReport,
  READERS_BY_FORMAT,
} from "../modules/food-import/importFoods.ts";
import { createProgressPrinter } from "./progress.ts";
import { resolveArgumentPath, runDatabaseCommand } from "./runCommand.ts";

const FORMATS = Object.keys(READERS_BY_FORMAT) as ImportFormat[];
const argumentsSchema = z.tuple([z.enum(FORMATS), z.string()]);

function printCounts(title: string, counts: ImportReport[keyof ImportReport]): number {
  const entries = Object.entries<number>(counts).sort(([, left], [, right]) => right - left);
  const totalCount = entries.reduce((sum, [, count]) => sum + count, 0);
  console.log(`${title}: ${totalCount}`);
  for (const [label, count] of entries) {
    console.log(`  ${label}: ${count}`);
  }
  return totalCount;
}

await runDatabaseCommand(async (db) => {
  const { data: commandArguments } = argumentsSchema.safeParse(process.argv.slice(2));
  if (!commandArguments) {
    throw new Error(`Usage: import:foods -- <${FORMATS.join(" | ")}> <path>`);
  }
  const [format, inputPath] = commandArguments;
  const absolutePath = resolveArgumentPath(inputPath);
  const report = await importFoods(db, format, absolutePath, createProgressPrinter());
  const importedCount = printCounts("Imported", report.importedCounts);
  printCounts("Skipped", report.skippedCounts);
  if (importedCount === 0) {
    throw new Error(`No food was imported from ${absolutePath}.`);
  }
});
