export { SquadsScreen as default } from "@/features/squads/screens/SquadsScreen";
