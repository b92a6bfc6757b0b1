import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Card } from "@/shared/components/Card";
import { Skeleton } from "@/shared/components/Skeleton";
import { Column } from "@/shared/components/Stack";
import { size } from "@/shared/theme/tokens";
import { TotalsSkeleton } from "./TotalsSkeleton";

export function TrendsSkeleton(): ReactElement {
  const { t } = useTranslation();
  return (
    <Column accessible role="progressbar" aria-label={t("common.loading")} gap="md">
      <Card>
        <Skeleton height={size.control} />
        <Skeleton width="30%" height={14} />
        <Skeleton width="45%" height={34} />
        <Skeleton height={200} />
        <Skeleton width="60%" height={14} />
      </Card>
      <TotalsSkeleton />
    </Column>
  );
}
