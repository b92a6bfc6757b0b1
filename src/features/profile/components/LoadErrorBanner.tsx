import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Banner } from "@/shared/components/Banner";
import type { ListQuery } from "@/shared/components/ListStatus";
import { getErrorText } from "@/shared/errorText";

/** Takes the place of one section that failed to load. */
export function LoadErrorBanner({ query }: { query: ListQuery }): ReactElement {
  const { t } = useTranslation();
  return (
    <Banner
      color="onSurfaceVariant"
      message={getErrorText(query.error)}
      action={{ label: t("common.retry"), onPress: () => void query.refetch() }}
    />
  );
}
