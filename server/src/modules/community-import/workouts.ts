import type { Queryable } from "../../db/connection.ts";
import { movements, workouts } from "../../db/schema/workouts.ts";
import { parseInput } from "../../http/validation.ts";
import { workoutInputSchema } from "../workouts/schemas.ts";
import { createUserIdResolver } from "./users.ts";
import {
  type Cells,
  createCellError,
  getImportedId,
  parseInteger,
  parseLowercaseList,
  sourceIdSchema,
} from "./cells.ts";
import { parseRows } from "./rows.ts";
import { type FileImporter, insertNewRows } from "./store.ts";

/** Maps each lowercase name and alias to the movement's name. A name wins over another movement's alias. */
async function getMovementNames(tx: Queryable): Promise<Map<string, string>> {
  const rows = await tx.select().from(movements);
  return new Map([
    ...rows.flatMap(({ name, aliases }) => aliases.map((alias) => [alias.toLowerCase(), name] as const)),
    ...rows.map(({ name }) => [name.toLowerCase(), name] as const),
  ]);
}

function parseMovements(cells: Cells, movementNames: Map<string, string>): string[] {
  const names = parseLowercaseList(cells, "movements").map((item) => {
    const name = movementNames.get(item);
    if (name === undefined) {
      throw createCellError("movements", `"${item}" is not a name or alias that GET /movements lists`);
    }
    return name;
  });
  return [...new Set(names)];
}

export const workoutImporter: FileImporter = {
  fileName: "workouts.csv",
  requiredColumns: ["id", "name", "scoring"],
  optionalColumns: [
    "description",
    "movements",
    "domains",
    "time_cap_s",
    "duration_s",
    "rep_unit",
    "visibility",
    "author_id",
  ],
  async importBatch(tx, rows) {
    const movementNames = await getMovementNames(tx);
    const resolveAuthorId = await createUserIdResolver(tx, rows, "author_id");
    const { parsedRows, rejections } = parseRows(rows, (cells) => {
      const input = {
        id: getImportedId("workout", parseInput(sourceIdSchema, cells.id, "id")),
        name: cells.name,
        scoring: cells.scoring?.toLowerCase(),
        description: cells.description ?? "",
        movements: parseMovements(cells, movementNames),
        domains: parseLowercaseList(cells, "domains"),
        timeCapS: parseInteger(cells, "time_cap_s") ?? null,
        durationS: parseInteger(cells, "duration_s") ?? null,
        repUnit: cells.rep_unit?.toLowerCase() ?? "reps",
        visibility: cells.visibility?.toLowerCase() ?? "public",
      };
      const workout = parseInput(workoutInputSchema, input, "row");
      if (workout.visibility === "private" && cells.author_id === undefined) {
        throw createCellError("author_id", "Required for a private workout");
      }
      return { ...workout, authorId: cells.author_id === undefined ? null : resolveAuthorId(cells) };
    });
    const outcome = await insertNewRows(tx, workouts, parsedRows);
    return { ...outcome, rejections: [...rejections, ...outcome.rejections] };
  },
};
