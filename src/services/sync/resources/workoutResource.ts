import {
  createWorkout,
  deleteWorkout,
  listOwnWorkouts,
  updateWorkout,
  type Workout,
  type WorkoutChanges,
} from "@/services/api/generated";
import { readBody } from "@/services/api/readBody";
import type { Resource } from "../resource";
import { resultResource } from "./resultResource";

/** The only list is the user's own workouts. */
export type WorkoutFilter = Record<string, never>;

function getEditableFields(workout: Workout): Required<WorkoutChanges> {
  const { name, scoring, description, movements, domains, timeCapS, durationS, repUnit, visibility } =
    workout;
  return { name, scoring, description, movements, domains, timeCapS, durationS, repUnit, visibility };
}

export const workoutResource: Resource<Workout, WorkoutFilter> = {
  fetchPage: (_filter, cursor, signal) => readBody(listOwnWorkouts({ query: { cursor }, signal })),
  createRow: (workout) =>
    readBody(createWorkout({ body: { id: workout.id, ...getEditableFields(workout) } })),
  updateRow: (workout) =>
    readBody(updateWorkout({ path: { id: workout.id }, body: getEditableFields(workout) })),
  deleteRow: (id) => deleteWorkout({ path: { id } }),
  matchesFilter: () => true,
  getSortKey: (workout) => workout.createdAt,
  affectedRoots: resultResource.affectedRoots,
};
