export { NutritionScreen as default } from "@/features/nutrition/screens/NutritionScreen";
