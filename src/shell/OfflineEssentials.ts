import { useBenchmarks, useMovements } from "@/services/api/catalogue";
import { useBenchmarkRecords } from "@/services/api/fitness";
import { useMeasures } from "@/services/api/measures";
import { useOwnWorkouts } from "@/services/api/workouts";

/** Keeps the data fetched that logging needs without a connection, whether or not a screen has shown it yet. */
export function OfflineEssentials(): null {
  useBenchmarkRecords();
  useBenchmarks();
  useMeasures();
  useMovements();
  useOwnWorkouts();
  return null;
}
