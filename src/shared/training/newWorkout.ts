import type { Workout } from "@/services/api/generated";
import { createRowIdentity } from "@/services/sync/newRow";

/** A new workout of `authorId` with the content of `source`, or a blank one. */
export function createWorkoutRow(authorId: string, source: Partial<Workout> = {}): Workout {
  return {
    name: source.name ?? "",
    scoring: source.scoring ?? "time",
    description: source.description ?? "",
    movements: source.movements ?? [],
    domains: source.domains ?? [],
    timeCapS: source.timeCapS ?? null,
    durationS: source.durationS ?? null,
    repUnit: source.repUnit ?? "reps",
    visibility: source.visibility ?? "public",
    isBenchmark: false,
    prescription: null,
    maxRankedScoreNorm: null,
    authorId,
    ...createRowIdentity(),
  };
}
