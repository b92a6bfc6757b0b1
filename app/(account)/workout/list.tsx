export { WorkoutSectionScreen as default } from "@/features/workouts/screens/WorkoutSectionScreen";
