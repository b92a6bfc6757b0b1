export { EditEntryScreen as default } from "@/features/foods/screens/EditEntryScreen";
