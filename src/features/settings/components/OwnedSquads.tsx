import { useRouter } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { SquadSummary } from "@/services/api/generated";
import { RowGroup } from "@/shared/components/Card";
import { IconTile } from "@/shared/components/IconTile";
import { ListRow } from "@/shared/components/ListRow";
import { SectionHeader } from "@/shared/components/SectionHeader";

/** The squads that are deleted with the account. Each opens, so that its ownership can be transferred first. */
export function OwnedSquads({ squads }: { squads: SquadSummary[] }): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  return (
    <>
      <SectionHeader title={t("settings.deletion.ownedSquads", { count: squads.length })} />
      <RowGroup>
        {squads.map(({ id, name, memberCount }) => (
          <ListRow
            key={id}
            title={name}
            subtitle={
              memberCount === 1
                ? t("settings.deletion.onlyMember")
                : t("settings.deletion.otherMembers", { count: memberCount - 1 })
            }
            leading={<IconTile icon="people-outline" color="danger" />}
            onPress={() => router.push(`/squad/${id}`)}
          />
        ))}
      </RowGroup>
    </>
  );
}
