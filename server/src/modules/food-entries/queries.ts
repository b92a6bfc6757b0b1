import { eachDayOfInterval, format, parseISO } from "date-fns";
import { and, between, count, eq, sql, sum } from "drizzle-orm";
import type { Queryable } from "../../db/connection.ts";
import { foodEntries, type FoodEntryRow } from "../../db/schema/foodEntries.ts";
import { results } from "../../db/schema/results.ts";
import { createPage, datedSortKeySchema, decodeCursor, type Page } from "../../http/pagination.ts";
import type { DailyTotals, DateRange, FoodEntryQuery } from "./schemas.ts";

/** A week of 40 entries a day fits on one page. */
const PAGE_SIZE = 300;

const EMPTY_TOTALS = { entryCount: 0, kcal: 0, proteinG: 0, carbsG: 0, fatG: 0 };

export async function listFoodEntries(
  db: Queryable,
  userId: string,
  { from, to, cursor }: FoodEntryQuery,
): Promise<Page<FoodEntryRow>> {
  const sortKey = decodeCursor(datedSortKeySchema, cursor);
  const rows = await db
    .select()
    .from(foodEntries)
    .where(
      and(
        eq(foodEntries.userId, userId),
        between(foodEntries.eatenOn, from, to),
        sortKey && sql`(${foodEntries.eatenOn}, ${foodEntries.createdAt}, ${foodEntries.id}) > ${sortKey}`,
      ),
    )
    .orderBy(foodEntries.eatenOn, foodEntries.createdAt, foodEntries.id)
    .limit(PAGE_SIZE + 1);
  return createPage(rows, PAGE_SIZE, (entry) => [entry.eatenOn, entry.createdAt, entry.id]);
}

export async function listDailyTotals(
  db: Queryable,
  userId: string,
  { from, to }: DateRange,
): Promise<DailyTotals[]> {
  const loggedDays = await db
    .select({
      date: foodEntries.eatenOn,
      entryCount: count(),
      kcal: sum(foodEntries.kcal).mapWith(Number),
      proteinG: sum(foodEntries.proteinG).mapWith(Number),
      carbsG: sum(foodEntries.carbsG).mapWith(Number),
      fatG: sum(foodEntries.fatG).mapWith(Number),
    })
    .from(foodEntries)
    .where(and(eq(foodEntries.userId, userId), between(foodEntries.eatenOn, from, to)))
    .groupBy(foodEntries.eatenOn);
  const trainingDays = await db
    .selectDistinct({ date: results.performedOn })
    .from(results)
    .where(and(eq(results.userId, userId), between(results.performedOn, from, to)));

  const totalsByDate = new Map(loggedDays.map((day) => [day.date, day]));
  const trainingDates = new Set(trainingDays.map((day) => day.date));
  return eachDayOfInterval({ start: parseISO(from), end: parseISO(to) }).map((day) => {
    const date = format(day, "yyyy-MM-dd");
    return { ...(totalsByDate.get(date) ?? EMPTY_TOTALS), date, isTrainingDay: trainingDates.has(date) };
  });
}
