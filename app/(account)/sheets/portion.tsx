export { PortionScreen as default } from "@/features/foods/screens/PortionScreen";
