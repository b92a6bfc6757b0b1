import type { Href } from "expo-router";
import { useCacheFood } from "@/services/api/foods";
import type { Food } from "@/services/api/generated";
import type { MealParams } from "./meals";

/** Returns a function that caches a food for the portion sheet, and returns the sheet's address. */
export function usePreparePortion(mealParams: MealParams): (food: Food, notice?: "duplicate") => Href {
  const cacheFood = useCacheFood();
  return (food, notice) => {
    cacheFood(food);
    return {
      pathname: "/sheets/portion",
      params: { ...mealParams, foodId: food.id, ...(notice && { notice }) },
    };
  };
}
