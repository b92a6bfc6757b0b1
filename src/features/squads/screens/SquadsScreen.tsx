import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useSquads } from "@/services/api/squads";
import { SectionList } from "@/shared/components/SectionList";
import { TabScreen } from "@/shared/components/TabScreen";
import { SquadEntryButtons } from "../components/SquadEntryButtons";
import { SquadsIntro } from "../components/SquadsIntro";
import { SquadSummaryRow } from "../components/SquadSummaryRow";
import { useRefetchOnFocus } from "../hooks/useRefetchOnFocus";

export function SquadsScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useSquads();
  useRefetchOnFocus(query.refetch);
  const squads = query.data ?? [];
  return (
    <TabScreen title={t("common.tabs.squads")}>
      <SectionList
        query={query}
        sections={squads.map((squad) => ({ key: squad.id, items: [squad] }))}
        getItemKey={(squad) => squad.id}
        renderItem={(squad) => <SquadSummaryRow squad={squad} />}
        header={squads.length > 0 && <SquadEntryButtons />}
        emptyState={<SquadsIntro />}
      />
    </TabScreen>
  );
}
