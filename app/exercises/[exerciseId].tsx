export { ExerciseScreen as default } from "@/components/records/exercise/exercise-screen";
