import { addDays } from "date-fns/addDays";
import { millisecondsInDay } from "date-fns/constants";
import { lightFormat } from "date-fns/lightFormat";
import { parseISO } from "date-fns/parseISO";
import { startOfISOWeek } from "date-fns/startOfISOWeek";

// A calendar date is a `YYYY-MM-DD` string. `parseISO` reads it as local midnight, so it never shifts with the time zone.

export function toCalendarDate(date: Date): string {
  return lightFormat(date, "yyyy-MM-dd");
}

export function getToday(): string {
  return toCalendarDate(new Date());
}

export function addCalendarDays(date: string, dayCount: number): string {
  return toCalendarDate(addDays(parseISO(date), dayCount));
}

/** Negative when `toDate` is the earlier one. A date without a time parses as UTC, where all days are equally long. */
export function countCalendarDays(fromDate: string, toDate: string): number {
  return (Date.parse(toDate) - Date.parse(fromDate)) / millisecondsInDay;
}

/** The Monday of the week that contains `date`. */
export function getWeekStart(date: string): string {
  return toCalendarDate(startOfISOWeek(parseISO(date)));
}

/** Monday to Sunday of the week that contains `date`. */
export function getWeekDates(date: string): string[] {
  const monday = getWeekStart(date);
  return Array.from({ length: 7 }, (_value, dayIndex) => addCalendarDays(monday, dayIndex));
}

/** A formatter keeps the time zone that it was created in, so calendar dates are formatted as UTC midnight in UTC. */
function createDateFormat(options: Intl.DateTimeFormatOptions): Intl.DateTimeFormat {
  return new Intl.DateTimeFormat(undefined, { ...options, timeZone: "UTC" });
}

const DATE_FORMATS = {
  /** M */
  weekdayInitial: createDateFormat({ weekday: "narrow" }),
  /** Oct 12 */
  monthDay: createDateFormat({ month: "short", day: "numeric" }),
  /** Mon, Oct 12 */
  weekdayMonthDay: createDateFormat({ weekday: "short", month: "short", day: "numeric" }),
  /** Oct 2026 */
  monthYear: createDateFormat({ month: "short", year: "numeric" }),
  /** October 2026 */
  fullMonthYear: createDateFormat({ month: "long", year: "numeric" }),
  /** Oct 12, 2026 */
  monthDayYear: createDateFormat({ month: "short", day: "numeric", year: "numeric" }),
};

export function formatDate(date: string, format: keyof typeof DATE_FORMATS): string {
  return DATE_FORMATS[format].format(parseISO(`${date}T00:00Z`));
}
