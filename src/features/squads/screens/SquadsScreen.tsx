import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useSquads } from "@/services/api/squads";
import { SectionList } from "@/shared/components/SectionList";
import { TabScreen } from "@/shared/components/TabScreen";
import { useToday } from "@/shared/hooks/useToday";
import { SquadEntryButtons } from "../components/SquadEntryButtons";
import { SquadsIntro } from "../components/SquadsIntro";
import { SquadSummaryRows } from "../components/SquadSummaryRows";

export function SquadsScreen(): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const query = useSquads();
  const squads = query.data ?? [];
  return (
    <TabScreen title={t("common.tabs.squads")}>
      <SectionList
        query={query}
        sections={squads.map((squad) => ({ key: squad.id, items: [squad] }))}
        getItemKey={(squad) => squad.id}
        renderItem={(squad) => <SquadSummaryRows squad={squad} today={today} />}
        header={squads.length > 0 && <SquadEntryButtons />}
        emptyState={<SquadsIntro />}
      />
    </TabScreen>
  );
}
