export { WorkoutsScreen as default } from "@/features/workouts/screens/WorkoutsScreen";
