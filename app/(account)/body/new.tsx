export { NewMeasureScreen as default } from "@/features/profile/screens/NewMeasureScreen";
