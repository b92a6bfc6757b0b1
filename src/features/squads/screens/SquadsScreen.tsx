import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { TabScreen } from "@/shared/components/TabScreen";

export function SquadsScreen(): ReactElement {
  const { t } = useTranslation();
  return <TabScreen title={t("common.tabs.squads")}>{null}</TabScreen>;
}
