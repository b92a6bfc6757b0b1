import { useRouter } from "expo-router";
import type { ReactElement } from "react";
import { useProfile } from "@/services/api/account";
import type { Measure, MeasureMetric } from "@/services/api/generated";
import type { SyncedRow } from "@/services/sync/rows";
import { Figure } from "@/shared/components/Figure";
import { ListRow } from "@/shared/components/ListRow";
import { Text } from "@/shared/components/Text";
import { formatDayLabel } from "@/shared/dayLabel";
import { useToday } from "@/shared/hooks/useToday";
import {
  convertToDisplayed,
  describeMeasure,
  getMetricUnit,
  MEASURE_METRICS,
} from "@/shared/profile/measureValues";
import { SyncMark } from "@/shared/sync/SyncMark";
import { formatNumber } from "@/utils/numbers";

interface MeasureRowProps {
  measure: SyncedRow<Measure>;
  /** Shown as the row's figure. The other values go below the date. */
  metric: MeasureMetric;
}

export function MeasureRow({ measure, metric }: MeasureRowProps): ReactElement {
  const router = useRouter();
  const { units } = useProfile();
  const today = useToday();
  const unit = getMetricUnit(metric, units);
  const storedValue = measure[metric];
  const otherValues = describeMeasure(
    measure,
    units,
    MEASURE_METRICS.filter((otherMetric) => otherMetric !== metric),
  );
  return (
    <ListRow
      title={formatDayLabel(measure.measuredOn, today)}
      subtitle={
        <>
          {otherValues !== "" && (
            <Text variant="caption" color="onSurfaceVariant">
              {otherValues}
            </Text>
          )}
          {measure.syncStatus && <SyncMark status={measure.syncStatus} />}
        </>
      }
      trailing={
        storedValue === null ? (
          <Figure value="—" color="outline" />
        ) : (
          <Figure value={formatNumber(convertToDisplayed(storedValue, unit), 2)} unit={unit.symbol} />
        )
      }
      onPress={() => router.push(`/body/${measure.id}`)}
    />
  );
}
