export { WorkoutPickerScreen as default } from "@/features/workouts/screens/WorkoutPickerScreen";
