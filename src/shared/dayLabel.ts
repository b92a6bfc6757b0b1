import { t } from "i18next";
import { addCalendarDays, formatDate } from "@/utils/dates";

/** "Today", "Yesterday", "Tue, Jan 5", or "Oct 12, 2026" in an earlier year. */
export function formatDayLabel(date: string, today: string): string {
  if (date === today) {
    return t("common.today");
  }
  if (date === addCalendarDays(today, -1)) {
    return t("common.yesterday");
  }
  return formatDate(date, date.slice(0, 4) === today.slice(0, 4) ? "weekdayMonthDay" : "monthDayYear");
}
