import { useLocalSearchParams } from "expo-router";
import { t } from "i18next";
import { useMemo } from "react";
import { z } from "zod";
import type { Meal } from "@/services/api/generated";
import { zMeal } from "@/services/api/generated/zod.gen";
import type { Option } from "../components/SegmentedControl";
import { formatDayLabel } from "../dayLabel";
import { useToday } from "../hooks/useToday";

/** The day and meal that a food is logged to. The screens that log food pass it on as route parameters. */
export type MealParams = { eatenOn: string; meal: Meal };

export const MEALS = zMeal.options;

/** Each meal applies until its hour. */
const MEAL_SCHEDULE: { endHour: number; meal: Meal }[] = [
  { endHour: 4, meal: "snacks" },
  { endHour: 11, meal: "breakfast" },
  { endHour: 15, meal: "lunch" },
  { endHour: 17, meal: "snacks" },
  { endHour: 22, meal: "dinner" },
];

export function getMealForTime(time: Date): Meal {
  return MEAL_SCHEDULE.find(({ endHour }) => time.getHours() < endHour)?.meal ?? "snacks";
}

export function getMealOptions(): Option<Meal>[] {
  return MEALS.map((meal) => ({ value: meal, label: t(`nutrition.meals.${meal}`) }));
}

/** "Breakfast · Today" */
export function formatMealParams({ eatenOn, meal }: MealParams, today: string): string {
  return `${t(`nutrition.meals.${meal}`)} · ${formatDayLabel(eatenOn, today)}`;
}

/** A missing, invalid or future date becomes today, and a missing meal the one for the time of day. */
export function useMealParams(): MealParams {
  const { eatenOn, meal } = useLocalSearchParams();
  const today = useToday();
  return useMemo(() => {
    const date = z.iso.date().safeParse(eatenOn).data;
    return {
      eatenOn: date !== undefined && date <= today ? date : today,
      meal: zMeal.safeParse(meal).data ?? getMealForTime(new Date()),
    };
  }, [eatenOn, meal, today]);
}
