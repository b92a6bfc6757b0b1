import type { FoodEntry, Measure, Result, Workout } from "@/services/api/generated";
import type { Resource } from "../resource";
import { type DateRange, foodEntryResource } from "./foodEntryResource";
import { type MeasureFilter, measureResource } from "./measureResource";
import { type ResultFilter, resultResource } from "./resultResource";
import { type WorkoutFilter, workoutResource } from "./workoutResource";

interface ResourceTypes {
  foodEntry: { row: FoodEntry; filter: DateRange };
  measure: { row: Measure; filter: MeasureFilter };
  result: { row: Result; filter: ResultFilter };
  workout: { row: Workout; filter: WorkoutFilter };
}

export type ResourceName = keyof ResourceTypes;
export type RowOf<Name extends ResourceName> = ResourceTypes[Name]["row"];
export type FilterOf<Name extends ResourceName> = ResourceTypes[Name]["filter"];

export const resources: { [Name in ResourceName]: Resource<RowOf<Name>, FilterOf<Name>> } = {
  foodEntry: foodEntryResource,
  measure: measureResource,
  result: resultResource,
  workout: workoutResource,
};

export const resourceNames = Object.keys(resources) as ResourceName[];
