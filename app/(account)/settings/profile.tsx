export { EditProfileScreen as default } from "@/features/settings/screens/EditProfileScreen";
