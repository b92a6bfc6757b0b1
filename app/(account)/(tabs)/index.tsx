export { LogScreen as default } from "@/features/log/screens/LogScreen";
