export { BodyScreen as default } from "@/features/profile/screens/BodyScreen";
