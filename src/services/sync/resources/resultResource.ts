import {
  createResult,
  deleteResult,
  listResults,
  listWorkoutResults,
  type Result,
  type ResultChanges,
  updateResult,
} from "@/services/api/generated";
import { readBody } from "@/services/api/readBody";
import type { Resource } from "../resource";

export interface ResultFilter {
  workoutId?: string;
}

function getEditableFields(result: Result): Required<ResultChanges> {
  const { performedOn, timeS, rounds, reps, loadKg, sets, passed, isCapped, rx, notes } = result;
  return { performedOn, timeS, rounds, reps, loadKg, sets, passed, isCapped, rx, notes };
}

export const resultResource: Resource<Result, ResultFilter> = {
  fetchPage: ({ workoutId }, cursor, signal) =>
    workoutId === undefined
      ? readBody(listResults({ query: { cursor }, signal }))
      : readBody(listWorkoutResults({ path: { id: workoutId }, query: { cursor }, signal })),
  createRow: (result) =>
    readBody(
      createResult({ body: { id: result.id, workoutId: result.workoutId, ...getEditableFields(result) } }),
    ),
  updateRow: (result) => readBody(updateResult({ path: { id: result.id }, body: getEditableFields(result) })),
  deleteRow: (id) => deleteResult({ path: { id } }),
  matchesFilter: (result, { workoutId }) => workoutId === undefined || result.workoutId === workoutId,
  getSortKey: (result) => `${result.performedOn} ${result.createdAt}`,
  getParentId: (result) => result.workoutId,
  affectedRoots: ["result", "workout", "fitness", "leaderboard", "squad", "foodEntry"],
};
