export { FoodSearchScreen as default } from "@/features/foods/screens/FoodSearchScreen";
