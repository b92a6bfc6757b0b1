import type { Handlers } from "../handler";
import { accountHandlers } from "./account";
import { fitnessHandlers } from "./fitness";
import { workoutHandlers } from "./workouts";

export const handlers: Handlers = {
  ...accountHandlers,
  ...fitnessHandlers,
  ...workoutHandlers,
};
