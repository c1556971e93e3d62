import type { Equipment, Exercise, Muscle } from "./exercise";

export const MUSCLE_LABELS: Record<Muscle, string> = {
  chest: "Chest",
  back: "Back",
  shoulders: "Shoulders",
  biceps: "Biceps",
  triceps: "Triceps",
  forearms: "Forearms",
  traps: "Traps",
  quads: "Quads",
  hamstrings: "Hamstrings",
  glutes: "Glutes",
  calves: "Calves",
  core: "Core",
};

export const EQUIPMENT_LABELS: Record<Equipment, string> = {
  barbell: "Barbell",
  dumbbell: "Dumbbell",
  kettlebell: "Kettlebell",
  machine: "Machine",
  cable: "Cable",
  bodyweight: "Bodyweight",
};

/** "Back · Barbell". */
export function describeExercise({
  primaryMuscle,
  equipment,
}: Pick<Exercise, "primaryMuscle" | "equipment">): string {
  return `${MUSCLE_LABELS[primaryMuscle]} · ${EQUIPMENT_LABELS[equipment]}`;
}
