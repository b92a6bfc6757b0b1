import type { Route } from "./http/route.ts";
import { authRoutes } from "./modules/auth/routes.ts";
import { catalogueRoutes } from "./modules/catalogue/routes.ts";
import { fitnessRoutes } from "./modules/fitness/routes.ts";
import { foodEntryRoutes } from "./modules/food-entries/routes.ts";
import { foodRoutes } from "./modules/foods/routes.ts";
import { healthRoutes } from "./modules/health/routes.ts";
import { leaderboardRoutes } from "./modules/leaderboards/routes.ts";
import { measureRoutes } from "./modules/measures/routes.ts";
import { profileRoutes } from "./modules/profiles/routes.ts";
import { resultRoutes } from "./modules/results/routes.ts";
import { squadRoutes } from "./modules/squads/routes.ts";
import { workoutRoutes } from "./modules/workouts/routes.ts";

export const routes: Route[] = [
  ...authRoutes,
  ...catalogueRoutes,
  ...fitnessRoutes,
  ...foodEntryRoutes,
  ...foodRoutes,
  ...healthRoutes,
  ...leaderboardRoutes,
  ...measureRoutes,
  ...profileRoutes,
  ...resultRoutes,
  ...squadRoutes,
  ...workoutRoutes,
];
