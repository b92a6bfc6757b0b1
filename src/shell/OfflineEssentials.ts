import { useBenchmarks, useMovements } from "@/services/api/catalogue";
import { useOwnWorkouts } from "@/services/api/workouts";

/** Keeps the data fetched that logging needs without a connection, whether or not a screen has shown it yet. */
export function OfflineEssentials(): null {
  useBenchmarks();
  useMovements();
  useOwnWorkouts();
  return null;
}
