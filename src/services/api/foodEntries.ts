import { useQuery, useQueryClient, type UseQueryResult } from "@tanstack/react-query";
import { isItemOf } from "@/services/sync/queueItem";
import type { DateRange } from "@/services/sync/resources/foodEntryResource";
import { getCachedRows } from "@/services/sync/rowCache";
import { mergeRows, type SyncedRow } from "@/services/sync/rows";
import { useQueueState } from "@/services/sync/useQueue";
import { type RowList, useRow, useRows } from "@/services/sync/useRows";
import { addCalendarDays, getWeekStart } from "@/utils/dates";
import { sumMacros } from "@/utils/macros";
import { type DailyTotals, type FoodEntry, listDailyTotals } from "./generated";
import { STORED_QUERY } from "./queryClient";
import { readBody } from "./readBody";

/** The entries of the week that contains `date`, and of the Sunday before it, which is Monday's "yesterday". Oldest first. */
export function useWeekEntries(date: string): RowList<"foodEntry"> {
  const monday = getWeekStart(date);
  const { rows, query } = useRows("foodEntry", {
    from: addCalendarDays(monday, -1),
    to: addCalendarDays(monday, 6),
  });
  return { rows: [...rows].reverse(), query };
}

export function useFoodEntry(entryId: string): SyncedRow<FoodEntry> | undefined {
  return useRow("foodEntry", entryId);
}

/** The totals of each day of `range`, oldest first. A day with queued changes is added up on the device. */
export function useDailyTotals(range: DateRange): {
  days: DailyTotals[] | undefined;
  query: UseQueryResult<{ items: DailyTotals[] }>;
} {
  const queryClient = useQueryClient();
  const items = useQueueState((state) => state.items);
  const query = useQuery({
    ...STORED_QUERY,
    queryKey: ["foodEntry", "dailyTotals", range],
    queryFn: ({ signal }) => readBody(listDailyTotals({ query: range, signal })),
  });

  const queuedEntries = items.flatMap((item) => (isItemOf("foodEntry", item) ? [item.row] : []));
  const cachedEntries = queuedEntries.length > 0 ? getCachedRows(queryClient, "foodEntry") : [];
  const replacedEntries = cachedEntries.filter(({ id }) => queuedEntries.some((entry) => entry.id === id));
  const changedDates = new Set([...queuedEntries, ...replacedEntries].map((entry) => entry.eatenOn));
  const entries = mergeRows("foodEntry", cachedEntries, items);
  const days = query.data?.items.map((day) => {
    const dayEntries = entries.filter((entry) => entry.eatenOn === day.date);
    return changedDates.has(day.date)
      ? { ...day, ...sumMacros(dayEntries), entryCount: dayEntries.length }
      : day;
  });
  return { days, query };
}
