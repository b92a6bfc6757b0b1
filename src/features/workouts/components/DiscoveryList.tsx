import { useRouter } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { EmptyState } from "@/shared/components/EmptyState";
import { buildPreviews, type DiscoveryKey } from "../helpers/discovery";
import { useDiscoverySections } from "../hooks/useDiscoverySections";
import { WorkoutList } from "./WorkoutList";

/** What the Workouts tab and the picker show before a search. */
export function DiscoveryList({ isPicker }: { isPicker: boolean }): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const sections = useDiscoverySections();
  const { benchmarks, ...otherSections } = sections;

  function openSection(section: DiscoveryKey): void {
    router.push({
      pathname: "/workout/list",
      params: isPicker ? { section, origin: "picker" } : { section },
    });
  }

  return (
    <WorkoutList
      isPicker={isPicker}
      query={benchmarks.query}
      onRefresh={() => Promise.all(Object.values(otherSections).map(({ query }) => query.refetch()))}
      sections={buildPreviews(Object.values(sections)).map(({ key, title, workouts, hasMore }) => ({
        key,
        header: {
          title,
          action: hasMore ? { label: t("common.seeAll"), onPress: () => openSection(key) } : undefined,
        },
        items: workouts,
      }))}
      emptyState={<EmptyState icon="barbell-outline" title={t("workouts.sectionEmpty")} />}
    />
  );
}
