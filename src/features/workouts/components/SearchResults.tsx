import { useRouter } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useMovements } from "@/services/api/catalogue";
import { isOfflineError } from "@/services/api/networkPolicy";
import { useWorkoutSearch } from "@/services/api/workouts";
import { getListRows } from "@/services/sync/rowCache";
import { Banner } from "@/shared/components/Banner";
import { EmptyState } from "@/shared/components/EmptyState";
import { RowsSkeleton } from "@/shared/components/Skeleton";
import { spacing } from "@/shared/theme/tokens";
import { uniqueBy } from "@/utils/uniqueBy";
import { hasFilters, matchWorkouts, type WorkoutFilters } from "../helpers/matchWorkouts";
import { useDiscoverySections } from "../hooks/useDiscoverySections";
import { useQueuedWorkoutChanges } from "../hooks/useQueuedWorkoutChanges";
import { WorkoutList } from "./WorkoutList";

interface SearchResultsProps {
  q: string;
  filters: WorkoutFilters;
  isPicker: boolean;
  onClearFilters: () => void;
}

/** The server's matches after the pending ones. Until it answers, and offline, the matches on the device. */
export function SearchResults({ q, filters, isPicker, onClearFilters }: SearchResultsProps): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const applyQueuedChanges = useQueuedWorkoutChanges();
  const search = useWorkoutSearch({ q, ...filters });
  const { recent, own, benchmarks, popular } = useDiscoverySections();
  const movements = useMovements().data ?? [];

  const isOffline = isOfflineError(search.error) && !search.isFetchNextPageError;
  const deviceWorkouts = [recent, own, benchmarks, popular].flatMap((section) => section.workouts);
  const deviceMatches = matchWorkouts(deviceWorkouts, { q, ...filters }, movements);
  const serverMatches = applyQueuedChanges(getListRows(search.data));
  const matches =
    search.data === undefined || isOffline
      ? [...deviceMatches, ...serverMatches]
      : [...deviceMatches.filter((workout) => workout.syncStatus), ...serverMatches];
  const recordsById = new Map(recent.workouts.map(({ id, record }) => [id, record]));
  const items = uniqueBy(matches, ({ id }) => id).map((workout) => ({
    ...workout,
    record: recordsById.get(workout.id),
    hasBenchmarkLabel: workout.isBenchmark && q !== "" && !filters.benchmark,
  }));

  const createAction = {
    icon: "add",
    label: t("workouts.createNamed", { name: q }),
    onPress: () => router.push({ pathname: "/workout/new", params: { name: q } }),
  } as const;
  const noMatchState = hasFilters(filters) ? (
    <EmptyState
      icon="search-outline"
      title={t("workouts.noMatchTitle")}
      message={t("workouts.noMatchFiltered")}
      action={{ label: t("workouts.filters.clear"), onPress: onClearFilters }}
    />
  ) : (
    <EmptyState
      icon="search-outline"
      title={t("workouts.noMatchTitle")}
      message={t(isOffline ? "workouts.noMatchOnDevice" : "workouts.noMatchMessage")}
      action={createAction}
    />
  );
  const offlineBanner = (
    <View style={{ marginTop: spacing.sm }}>
      <Banner
        icon="cloud-offline-outline"
        color="warning"
        message={t("workouts.offlineSearch")}
        action={{ label: t("common.retry"), onPress: () => void search.refetch() }}
      />
    </View>
  );

  return (
    <WorkoutList
      // A new search starts at the top.
      key={JSON.stringify([q, filters])}
      isPicker={isPicker}
      // The banner above the rows already reports an offline error.
      query={isOffline ? { data: items, error: null, isFetching: false, refetch: search.refetch } : search}
      header={isOffline && offlineBanner}
      sections={[
        { key: "matches", header: isOffline ? { title: t("workouts.onDevice") } : undefined, items },
      ]}
      emptyState={search.isPlaceholderData ? <RowsSkeleton /> : noMatchState}
    />
  );
}
