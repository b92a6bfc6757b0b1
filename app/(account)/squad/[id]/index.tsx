export { SquadDetailScreen as default } from "@/features/squads/screens/SquadDetailScreen";
