export { EditQuickAddScreen as default } from "@/features/foods/screens/EditQuickAddScreen";
