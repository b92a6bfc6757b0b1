export { NewFoodScreen as default } from "@/features/foods/screens/NewFoodScreen";
