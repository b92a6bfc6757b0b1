import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/shared/components/Button";
import { ScrollContent } from "@/shared/components/ScrollContent";
import { TabScreen } from "@/shared/components/TabScreen";
import { useSignOut } from "@/shared/hooks/useSignOut";

export function ProfileScreen(): ReactElement {
  const { t } = useTranslation();
  const signOut = useSignOut();
  return (
    <TabScreen title={t("common.tabs.profile")}>
      <ScrollContent>
        <Button variant="secondary" label={t("settings.signOut")} onPress={() => void signOut()} />
      </ScrollContent>
    </TabScreen>
  );
}
