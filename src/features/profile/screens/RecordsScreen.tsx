import { useRouter } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useBenchmarkRecords } from "@/services/api/fitness";
import { zScoring } from "@/services/api/generated/zod.gen";
import { EmptyState } from "@/shared/components/EmptyState";
import { Screen } from "@/shared/components/Screen";
import { SectionList } from "@/shared/components/SectionList";
import { formatDate } from "@/utils/dates";
import { DatedResultRow } from "../components/DatedResultRow";

const NAME_COLLATOR = new Intl.Collator();

export function RecordsScreen(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const query = useBenchmarkRecords();
  const records = [...(query.data ?? [])].sort((left, right) =>
    NAME_COLLATOR.compare(left.workout.name, right.workout.name),
  );
  const sections = zScoring.options.map((scoring) => {
    const items = records.filter((record) => record.workout.scoring === scoring);
    return {
      key: scoring,
      header: { title: t(`training.scoring.${scoring}`), detail: String(items.length) },
      items,
    };
  });
  return (
    <Screen title={t("profile.records")}>
      <SectionList
        query={query}
        sections={sections}
        getItemKey={(record) => record.id}
        renderItem={(record) => (
          <DatedResultRow result={record} dateText={formatDate(record.performedOn, "monthDayYear")} />
        )}
        emptyState={
          <EmptyState
            icon="trophy-outline"
            title={t("profile.recordsEmptyTitle")}
            message={t("profile.recordsEmptyMessage")}
            action={{ label: t("profile.findBenchmark"), onPress: () => router.push("/workout/pick") }}
          />
        }
      />
    </Screen>
  );
}
