import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { RowGroup } from "@/shared/components/Card";
import { EmptyState } from "@/shared/components/EmptyState";
import { IconTile } from "@/shared/components/IconTile";
import { ListRow } from "@/shared/components/ListRow";
import { SectionHeader } from "@/shared/components/SectionHeader";
import { SquadEntryButtons } from "./SquadEntryButtons";

const BENEFITS = [
  { key: "feed", icon: "pulse-outline" },
  { key: "leaderboards", icon: "podium-outline" },
  { key: "privacy", icon: "lock-closed-outline" },
] as const;

/** The Squads tab of a user without a squad. */
export function SquadsIntro(): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <EmptyState icon="people-outline" title={t("squads.intro.title")} message={t("squads.intro.message")} />
      <SquadEntryButtons />
      <SectionHeader title={t("squads.intro.heading")} />
      <RowGroup>
        {BENEFITS.map(({ key, icon }) => (
          <ListRow
            key={key}
            title={t(`squads.intro.${key}.title`)}
            subtitle={t(`squads.intro.${key}.message`)}
            leading={<IconTile icon={icon} />}
          />
        ))}
      </RowGroup>
    </>
  );
}
