import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useBenchmarks } from "@/services/api/catalogue";
import { useOwnWorkouts, useWorkoutSearch } from "@/services/api/workouts";
import { getListRows } from "@/services/sync/rowCache";
import { EmptyState } from "@/shared/components/EmptyState";
import { SearchField } from "@/shared/components/SearchField";
import { SectionList } from "@/shared/components/SectionList";
import { useDebouncedValue } from "@/shared/hooks/useDebouncedValue";
import { spacing } from "@/shared/theme/tokens";
import { WorkoutRow } from "./WorkoutRow";

export function WorkoutBrowser({ hasLogButtons }: { hasLogButtons: boolean }): ReactElement {
  const { t } = useTranslation();
  const [text, setText] = useState("");
  const q = useDebouncedValue(text.trim());
  const isSearching = q !== "";
  const search = useWorkoutSearch({ q }, isSearching);
  const ownWorkouts = useOwnWorkouts();
  const benchmarks = useBenchmarks();
  const discoverySections = [
    { key: "own", header: { title: t("workouts.mine") }, items: ownWorkouts.rows },
    { key: "benchmarks", header: { title: t("workouts.benchmarks") }, items: benchmarks.data ?? [] },
  ];

  return (
    <>
      <View style={{ paddingHorizontal: spacing.lg, paddingBottom: spacing.xs }}>
        <SearchField label={t("workouts.search")} value={text} onChange={setText} />
      </View>
      <SectionList
        query={isSearching ? search : benchmarks}
        sections={isSearching ? [{ key: "matches", items: getListRows(search.data) }] : discoverySections}
        getItemKey={(workout) => workout.id}
        renderItem={(workout) => <WorkoutRow workout={workout} hasLogButton={hasLogButtons} />}
        emptyState={
          <EmptyState
            icon="search-outline"
            title={t("workouts.noMatchTitle")}
            message={t("workouts.noMatchMessage")}
          />
        }
      />
    </>
  );
}
