export { TrendsScreen as default } from "@/features/nutrition/screens/TrendsScreen";
