export { EditResultScreen as default } from "@/features/results/screens/EditResultScreen";
