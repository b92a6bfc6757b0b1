import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import type { SyncedRow } from "@/services/sync/rows";
import { type RowList, useRow, useRows } from "@/services/sync/useRows";
import { addCalendarDays, getToday } from "@/utils/dates";
import { getMeasureSeries, type Measure, type MeasureMetric, type MeasureSeries } from "./generated";
import { STORED_QUERY } from "./queryClient";
import { readBody } from "./readBody";

export function useMeasures(): RowList<"measure"> {
  return useRows("measure", {}, { isEssential: true });
}

export function useMeasure(measureId: string): SyncedRow<Measure> | undefined {
  return useRow("measure", measureId);
}

/** The last `dayCount` days, or every day when it is null. The key holds no date, so stored data still serves on a later day. */
export function useMeasureSeries(
  metric: MeasureMetric,
  dayCount: number | null,
  isEnabled: boolean,
): UseQueryResult<MeasureSeries> {
  return useQuery({
    ...STORED_QUERY,
    queryKey: ["measure", "series", metric, dayCount],
    queryFn: ({ signal }) => {
      const from = dayCount === null ? undefined : addCalendarDays(getToday(), -dayCount);
      return readBody(getMeasureSeries({ query: { metric, from }, signal }));
    },
    enabled: isEnabled,
  });
}
