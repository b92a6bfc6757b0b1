export { TransferSquadScreen as default } from "@/features/squads/screens/TransferSquadScreen";
