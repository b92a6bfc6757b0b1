export { TargetsScreen as default } from "@/features/settings/screens/TargetsScreen";
