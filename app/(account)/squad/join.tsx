export { JoinSquadScreen as default } from "@/features/squads/screens/JoinSquadScreen";
