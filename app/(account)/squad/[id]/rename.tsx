export { RenameSquadScreen as default } from "@/features/squads/screens/RenameSquadScreen";
