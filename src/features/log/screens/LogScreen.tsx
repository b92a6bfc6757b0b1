import { useRouter } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useProfile } from "@/services/api/account";
import { useFitness } from "@/services/api/fitness";
import { useLogResults } from "@/services/api/results";
import { EmptyState } from "@/shared/components/EmptyState";
import { FLOATING_BUTTON_CLEARANCE, FloatingButton } from "@/shared/components/FloatingButton";
import { SectionList } from "@/shared/components/SectionList";
import { TabScreen } from "@/shared/components/TabScreen";
import { formatDayLabel } from "@/shared/dayLabel";
import { useToday } from "@/shared/hooks/useToday";
import { groupConsecutive } from "@/utils/groupConsecutive";
import { LogRow } from "../components/LogRow";
import { LogSummaryCard } from "../components/LogSummaryCard";

export function LogScreen(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const today = useToday();
  const profile = useProfile();
  const fitness = useFitness();
  const { rows, query } = useLogResults();
  const days = groupConsecutive(rows, (result) => result.performedOn);

  function openPicker(): void {
    router.push("/workout/pick");
  }

  return (
    <TabScreen title={t("common.tabs.log")}>
      <SectionList
        query={query}
        sections={days.map((day) => ({ ...day, header: { title: formatDayLabel(day.key, today) } }))}
        getItemKey={(result) => result.id}
        renderItem={(result) => <LogRow result={result} />}
        header={
          <LogSummaryCard
            fitnessLevel={(fitness.data ?? profile).fitnessLevel}
            missingDomainCount={fitness.data?.missingDomainCount ?? 0}
            trainingDates={query.data && new Set(days.map((day) => day.key))}
            today={today}
          />
        }
        emptyState={
          <EmptyState
            icon="barbell-outline"
            title={t("log.emptyTitle")}
            message={t("log.emptyMessage")}
            action={{ label: t("log.emptyAction"), onPress: openPicker }}
          />
        }
        bottomPadding={FLOATING_BUTTON_CLEARANCE}
        onRefresh={fitness.refetch}
      />
      <FloatingButton icon="add" label={t("log.add")} onPress={openPicker} />
    </TabScreen>
  );
}
