export { WorkoutDetailScreen as default } from "@/features/workouts/screens/WorkoutDetailScreen";
