import type { Handlers } from "../handler";
import { accountHandlers } from "./account";
import { fitnessHandlers } from "./fitness";
import { foodHandlers } from "./foods";
import { measureHandlers } from "./measures";
import { leaderboardHandlers } from "./leaderboards";
import { squadHandlers } from "./squads";
import { workoutHandlers } from "./workouts";

export const handlers: Handlers = {
  ...accountHandlers,
  ...fitnessHandlers,
  ...foodHandlers,
  ...measureHandlers,
  ...leaderboardHandlers,
  ...squadHandlers,
  ...workoutHandlers,
};
