import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Tag } from "../components/Tag";

export function PrTag(): ReactElement {
  const { t } = useTranslation();
  return <Tag isAccent icon="trophy" label={t("training.pr")} />;
}
