import type { DailyTotals } from "@/services/api/generated";
import { buildTrend, describeTrend } from "./trends";

const TODAY = "2027-01-10";

function buildDay(date: string, kcal: number): DailyTotals {
  return { date, entryCount: kcal > 0 ? 1 : 0, kcal, proteinG: 0, carbsG: 0, fatG: 0, isTrainingDay: false };
}

const PAST_DAYS = [buildDay("2027-01-07", 2000), buildDay("2027-01-08", 0), buildDay("2027-01-09", 2501)];

test("excludes a day without entries from the average", () => {
  expect(buildTrend(PAST_DAYS, TODAY)?.averages.kcal).toBe(2251);
});

test("excludes today from the average", () => {
  expect(buildTrend([...PAST_DAYS, buildDay(TODAY, 400)], TODAY)?.averages.kcal).toBe(2251);
});

test("averages today when it is the only logged day", () => {
  expect(buildTrend([buildDay("2027-01-09", 0), buildDay(TODAY, 400)], TODAY)?.averages.kcal).toBe(400);
});

test("has no trend without a logged day", () => {
  expect(buildTrend([buildDay(TODAY, 0)], TODAY)).toBeNull();
});

test("summarizes the chart for a screen reader", () => {
  const trend = buildTrend([...PAST_DAYS, buildDay(TODAY, 400)], TODAY);

  expect(trend && describeTrend(trend, "kcal", 2300)).toBe(
    "Calories in the last 4 days, 3 of them logged. Average 2,251 kcal, lowest 2,000 kcal, highest 2,501 kcal. The target is 2,300 kcal.",
  );
});
