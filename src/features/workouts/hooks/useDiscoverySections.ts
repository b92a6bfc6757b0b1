import { useTranslation } from "react-i18next";
import { useBenchmarks } from "@/services/api/catalogue";
import { useFitness } from "@/services/api/fitness";
import { useLogResults, useResultsWithRecords } from "@/services/api/results";
import { useOwnWorkouts, usePopularWorkouts, useRecentWorkouts } from "@/services/api/workouts";
import { hasEveryPage } from "@/services/sync/useRows";
import type { ListQuery } from "@/shared/components/ListStatus";
import {
  type DiscoveryKey,
  type DiscoverySection,
  type ListedWorkout,
  listRecentWorkouts,
  listWeaknessWorkouts,
} from "../helpers/discovery";
import { useQueuedWorkoutChanges } from "./useQueuedWorkoutChanges";

type QueriedSection = DiscoverySection & { query: ListQuery };

/** Every list of workouts that the device holds without a search, in the order of display. */
export function useDiscoverySections(): Record<DiscoveryKey, QueriedSection> {
  const { t } = useTranslation();
  const applyQueuedChanges = useQueuedWorkoutChanges();
  const log = useLogResults();
  const results = useResultsWithRecords(log.rows);
  const recent = useRecentWorkouts();
  const fitness = useFitness();
  const own = useOwnWorkouts();
  const benchmarks = useBenchmarks();
  const popular = usePopularWorkouts();

  const weakestDomain = fitness.data?.weaknesses[0];
  const domain = weakestDomain ? t(`training.domain.${weakestDomain}`).toLowerCase() : "";
  const createSection = (
    key: DiscoveryKey,
    query: ListQuery,
    workouts: ListedWorkout[] = [],
  ): QueriedSection => ({
    key,
    title: t(`workouts.sections.${key}`, { domain }),
    query,
    workouts: applyQueuedChanges(workouts),
  });
  return {
    recent: createSection(
      "recent",
      recent,
      listRecentWorkouts(recent.data ?? [], results, hasEveryPage(log.query)),
    ),
    weakness: createSection("weakness", fitness, listWeaknessWorkouts(fitness.data, benchmarks.data ?? [])),
    own: createSection("own", own.query, own.rows),
    benchmarks: createSection("benchmarks", benchmarks, benchmarks.data),
    popular: createSection("popular", popular, popular.data),
  };
}
