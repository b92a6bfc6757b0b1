import { readFile } from "node:fs/promises";
import { parse } from "yaml";
import { z } from "zod";

const SEEDS_DIRECTORY = new URL("../../../seeds/", import.meta.url);

/** Reads a YAML or JSON file. `path` is relative to the seeds directory. */
export async function readSeedFile<Output>(path: string, schema: z.ZodType<Output>): Promise<Output> {
  const result = schema.safeParse(parse(await readFile(new URL(path, SEEDS_DIRECTORY), "utf8")));
  if (!result.success) {
    throw new Error(`Invalid seed file ${path}:\n${z.prettifyError(result.error)}`);
  }
  return result.data;
}
