export { CreditsScreen as default } from "@/features/settings/screens/CreditsScreen";
