import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { Squad } from "@/services/api/generated";
import { useRenameSquad } from "@/services/api/squadMutations";
import { useGoBack } from "@/shared/hooks/useGoBack";
import { SquadLoader } from "../components/SquadLoader";
import { SquadNameForm } from "../components/SquadNameForm";

function RenameForm({ squad }: { squad: Squad }): ReactElement {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const renameMutation = useRenameSquad(squad.id);

  async function renameSquad(name: string): Promise<void> {
    await renameMutation.mutateAsync(name);
    goBack();
  }

  return (
    <SquadNameForm
      title={t("squads.rename")}
      hint={t("squads.renameHint")}
      initialName={squad.name}
      onSave={renameSquad}
    />
  );
}

export function RenameSquadScreen(): ReactElement {
  return <SquadLoader>{(squad) => <RenameForm squad={squad} />}</SquadLoader>;
}
