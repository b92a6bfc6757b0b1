export { DomainScreen as default } from "@/features/profile/screens/DomainScreen";
