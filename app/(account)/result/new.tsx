export { NewResultScreen as default } from "@/features/results/screens/NewResultScreen";
