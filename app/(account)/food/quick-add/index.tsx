export { NewQuickAddScreen as default } from "@/features/foods/screens/NewQuickAddScreen";
