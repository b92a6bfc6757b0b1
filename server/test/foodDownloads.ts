import { mkdtemp, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { onTestFinished } from "vitest";
import type { Database } from "../src/db/connection.ts";
import { type ImportFormat, importFoods } from "../src/modules/food-import/importFoods.ts";

type Row = Record<string, string | number>;

export function formatTable(rows: Row[], delimiter = ",", quote = '"') {
  const lines = [Object.keys(rows[0] ?? {}), ...rows.map((row) => Object.values(row))];
  return lines.map((cells) => cells.map((cell) => `${quote}${cell}${quote}`).join(delimiter)).join("\n");
}

export function formatOpenFoodFacts(...rows: Row[]) {
  const defaults = {
    code: "",
    product_name: "Test product",
    brands: "",
    quantity: "",
    serving_size: "",
    serving_quantity: "",
    "energy-kcal_100g": 100,
    energy_100g: "",
    proteins_100g: 5,
    carbohydrates_100g: 10,
    fat_100g: 4,
  };
  return formatTable(
    rows.map((row) => ({ ...defaults, ...row })),
    "\t",
    "",
  );
}

/** Writes `files` to a temporary directory, and imports the only file or else the directory. */
export async function importFiles(
  db: Database,
  format: ImportFormat,
  files: Record<string, string | Buffer>,
) {
  const directory = await mkdtemp(path.join(tmpdir(), "repmark-foods-"));
  onTestFinished(() => rm(directory, { recursive: true }));
  for (const [fileName, content] of Object.entries(files)) {
    await writeFile(path.join(directory, fileName), content);
  }
  const [firstFileName = "", ...otherFileNames] = Object.keys(files);
  const inputPath = otherFileNames.length === 0 ? path.join(directory, firstFileName) : directory;
  return importFoods(db, format, inputPath, () => {});
}
