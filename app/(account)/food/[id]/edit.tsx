export { EditFoodScreen as default } from "@/features/foods/screens/EditFoodScreen";
