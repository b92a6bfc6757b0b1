export { NewSquadScreen as default } from "@/features/squads/screens/NewSquadScreen";
