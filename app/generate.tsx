export { GeneratorScreen as default } from "@/components/workouts/generator/generator-screen";
