import { randomUUID } from "expo-crypto";
import { useRouter } from "expo-router";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { useCreateSquad } from "@/services/api/squadMutations";
import { SquadNameForm } from "../components/SquadNameForm";

export function NewSquadScreen(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const createMutation = useCreateSquad();
  // One id for every attempt, so that saving again after a lost response creates no second squad.
  const [id] = useState(() => randomUUID());

  async function createSquad(name: string): Promise<void> {
    await createMutation.mutateAsync({ id, name });
    router.replace(`/squad/${id}`);
  }

  return (
    <SquadNameForm
      title={t("squads.create.title")}
      hint={t("squads.create.hint")}
      submitLabel={t("squads.create.submit")}
      onSave={createSquad}
    />
  );
}
