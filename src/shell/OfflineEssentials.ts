import { useBenchmarks, useMovements } from "@/services/api/catalogue";
import { useBenchmarkRecords } from "@/services/api/fitness";
import { useWeekEntries } from "@/services/api/foodEntries";
import { useRecentFoods } from "@/services/api/foods";
import { useMeasures } from "@/services/api/measures";
import { useOwnWorkouts, useRecentWorkouts } from "@/services/api/workouts";
import { useToday } from "@/shared/hooks/useToday";
import { addCalendarDays } from "@/utils/dates";

/** Keeps the data fetched that logging needs without a connection, whether or not a screen has shown it yet. */
export function OfflineEssentials(): null {
  const today = useToday();
  useBenchmarkRecords();
  useBenchmarks();
  useMeasures();
  useMovements();
  useOwnWorkouts();
  useRecentFoods();
  useRecentWorkouts();
  useWeekEntries(today);
  useWeekEntries(addCalendarDays(today, -7));
  return null;
}
