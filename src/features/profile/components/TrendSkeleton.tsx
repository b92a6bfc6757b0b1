import type { ReactElement } from "react";
import { getChartHeight } from "@/shared/charts/TimeSeriesChart";
import { Card } from "@/shared/components/Card";
import { Skeleton } from "@/shared/components/Skeleton";

export function TrendSkeleton({ plotHeight }: { plotHeight: number }): ReactElement {
  return (
    <Card>
      <Skeleton width="30%" height={14} />
      <Skeleton width="45%" height={34} />
      <Skeleton height={getChartHeight(plotHeight)} />
    </Card>
  );
}
