export { EditMeasureScreen as default } from "@/features/profile/screens/EditMeasureScreen";
