import { useIsMutating } from "@tanstack/react-query";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator } from "react-native";
import type { Squad } from "@/services/api/generated";
import { ActionSheet } from "@/shared/components/ActionSheet";
import { IconButton } from "@/shared/components/IconButton";
import { size } from "@/shared/theme/tokens";
import { useTheme } from "@/shared/theme/useTheme";
import { useSquadMenuActions } from "../hooks/useSquadMenuActions";

/** The header's menu button, which becomes a spinner while a change is being sent. */
export function SquadMenu({ squad }: { squad: Squad }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [isOpen, setIsOpen] = useState(false);
  const actions = useSquadMenuActions(squad);
  const isSending = useIsMutating() > 0;
  if (isSending) {
    return (
      <ActivityIndicator
        aria-label={t("common.loading")}
        color={colors.onSurface}
        style={{ width: size.touchTarget }}
      />
    );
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
