import { readFile } from "node:fs/promises";
import { z } from "zod";
import type { Queryable } from "../../db/connection.ts";
import { movements } from "../../db/schema/workouts.ts";
import { movementSchema } from "./schemas.ts";

export async function seedCatalogue(db: Queryable): Promise<void> {
  const json = await readFile(new URL("../../../seeds/movements.json", import.meta.url), "utf8");
  for (const movement of z.array(movementSchema).parse(JSON.parse(json))) {
    await db.insert(movements).values(movement).onConflictDoUpdate({ target: movements.name, set: movement });
  }
}
