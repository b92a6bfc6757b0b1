import { expect, test } from "vitest";
import { benchmarkFileSchema } from "./benchmarkDefinitions.ts";
import { readSeedFile } from "./seedFiles.ts";

test("names the file and the entry that fail validation", async () => {
  await expect(readSeedFile("benchmarks/lifts.yaml", benchmarkFileSchema)).rejects.toThrow(
    /benchmarks\/lifts\.yaml.*Back squat/s,
  );
});
