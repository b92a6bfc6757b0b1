export { NewWorkoutScreen as default } from "@/features/workouts/screens/NewWorkoutScreen";
