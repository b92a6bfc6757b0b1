import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { RefetchErrorBanner } from "@/shared/components/RefetchErrorBanner";
import { Screen } from "@/shared/components/Screen";
import { SegmentedControl } from "@/shared/components/SegmentedControl";
import { Column } from "@/shared/components/Stack";
import { InviteCard } from "../components/InviteCard";
import { SquadFeed } from "../components/SquadFeed";
import { SquadLoader } from "../components/SquadLoader";
import { SquadMembers } from "../components/SquadMembers";
import { SquadMenu } from "../components/SquadMenu";

const TABS = ["feed", "members"] as const;

export function SquadDetailScreen(): ReactElement {
  const { t } = useTranslation();
  const [tab, setTab] = useState<(typeof TABS)[number]>("feed");
  return (
    <SquadLoader>
      {(squad, query) => {
        const header = (
          <Column gap="md">
            <RefetchErrorBanner query={query} />
            {squad.inviteCode !== null && <InviteCard squadName={squad.name} inviteCode={squad.inviteCode} />}
            <SegmentedControl
              accessibilityLabel={t("squads.tabsLabel")}
              options={TABS.map((value) => ({ value, label: t(`squads.${value}.title`) }))}
              value={tab}
              onChange={setTab}
            />
          </Column>
        );
        return (
          <Screen
            title={squad.name}
            subtitle={t("squads.memberCount", { count: squad.members.length })}
            actions={<SquadMenu squad={squad} />}
          >
            {tab === "feed" ? (
              <SquadFeed squad={squad} header={header} onRefresh={query.refetch} />
            ) : (
              <SquadMembers squad={squad} query={query} header={header} />
            )}
          </Screen>
        );
      }}
    </SquadLoader>
  );
}
