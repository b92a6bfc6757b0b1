export { RecordsScreen as default } from "@/features/profile/screens/RecordsScreen";
