import type { DailyTotals } from "@/services/api/generated";
import { sumMacros } from "@/utils/macros";
import { computeAverages, describeTrend } from "./trends";

function buildDay(kcal: number, entryCount = 1): DailyTotals {
  return { date: "2027-01-10", entryCount, kcal, proteinG: 0, carbsG: 0, fatG: 0, isTrainingDay: false };
}

const DAYS = [buildDay(2000), buildDay(0, 0), buildDay(2501)];

test("averages only the logged days", () => {
  expect(computeAverages(DAYS)).toMatchObject({ loggedDayCount: 2, macros: { kcal: 2251 } });
});

test("has no average without a logged day", () => {
  expect(computeAverages([buildDay(0, 0)]).macros).toBeNull();
});

test("summarizes the chart for a screen reader", () => {
  expect(describeTrend(DAYS, "kcal", 2300)).toBe(
    "Calories in the last 3 days, 2 of them logged. Average 2,251 kcal, lowest 2,000 kcal, highest 2,501 kcal. The target is 2,300 kcal.",
  );
});

test("adds tenths without a binary rounding error", () => {
  expect(sumMacros([buildDay(0.1), buildDay(0.2)]).kcal).toBe(0.3);
});
