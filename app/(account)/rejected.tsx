export { RejectedItemsScreen as default } from "@/features/sync/screens/RejectedItemsScreen";
