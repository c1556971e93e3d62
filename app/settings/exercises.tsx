export { OwnExercisesScreen as default } from "@/components/exercises/own-exercises-screen";
