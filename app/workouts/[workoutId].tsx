export { WorkoutScreen as default } from "@/components/workouts/editor/workout-screen";
