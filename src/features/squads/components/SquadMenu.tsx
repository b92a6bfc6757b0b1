import { useIsMutating } from "@tanstack/react-query";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import type { Squad } from "@/services/api/generated";
import { ActionSheet } from "@/shared/components/ActionSheet";
import { IconButton } from "@/shared/components/IconButton";
import { useSquadMenuActions } from "../hooks/useSquadMenuActions";
import { HeaderSpinner } from "./HeaderSpinner";

/** The header's menu button, which becomes a spinner while a change is being sent. */
export function SquadMenu({ squad }: { squad: Squad }): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const actions = useSquadMenuActions(squad);
  const isSending = useIsMutating() > 0;
  if (isSending) {
    return <HeaderSpinner />;
  }
  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label={t("common.moreActions")}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <ActionSheet title={squad.name} actions={actions} onClose={() => setIsOpen(false)} />}
    </>
  );
}
