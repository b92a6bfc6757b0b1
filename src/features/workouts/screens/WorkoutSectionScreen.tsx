import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { EmptyState } from "@/shared/components/EmptyState";
import { Screen } from "@/shared/components/Screen";
import { WorkoutList } from "../components/WorkoutList";
import { useDiscoverySections } from "../hooks/useDiscoverySections";

/** The whole of one discovery section, behind its "See all". */
export function WorkoutSectionScreen(): ReactElement {
  const { t } = useTranslation();
  const { section, origin } = useLocalSearchParams<{ section: string; origin?: "picker" }>();
  const sections = useDiscoverySections();
  const { key, title, query, workouts } =
    Object.values(sections).find((candidate) => candidate.key === section) ?? sections.benchmarks;
  return (
    <Screen title={title}>
      <WorkoutList
        isPicker={origin === "picker"}
        query={query}
        sections={[{ key, items: workouts }]}
        emptyState={<EmptyState icon="barbell-outline" title={t("workouts.sectionEmpty")} />}
      />
    </Screen>
  );
}
