import { addCalendarDays, formatDate, getWeekDates } from "./dates";

test.each([
  ["2027-01-01", -1, "2026-12-31"],
  ["2028-02-28", 1, "2028-02-29"],
  ["2027-03-14", 1, "2027-03-15"],
])("%s plus %i days is %s", (date, dayCount, expectedDate) => {
  expect(addCalendarDays(date, dayCount)).toBe(expectedDate);
});

test("a Sunday ends its week", () => {
  expect(getWeekDates("2027-01-10")).toEqual(
    ["04", "05", "06", "07", "08", "09", "10"].map((day) => `2027-01-${day}`),
  );
});

test("a formatted date keeps its day of the month", () => {
  expect(formatDate("2027-01-10", "monthDay")).toContain("10");
});
