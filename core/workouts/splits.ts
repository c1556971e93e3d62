import type { Exercise, Muscle } from "../catalogue/exercise";
import { MUSCLE_LABELS } from "../catalogue/labels";
import type { Split } from "./workout";

export const SPLIT_LABELS: Record<Split, string> = {
  push: "Push",
  pull: "Pull",
  legs: "Legs",
  upper: "Upper",
  lower: "Lower",
  full: "Full body",
  custom: "Custom",
};

export type FixedSplit = Exclude<Split, "custom">;

/** What each split trains, the most important muscle first. */
export const SPLIT_MUSCLES: Record<FixedSplit, readonly Muscle[]> = {
  push: ["chest", "shoulders", "triceps"],
  pull: ["back", "biceps", "traps", "forearms"],
  legs: ["quads", "hamstrings", "glutes", "calves"],
  upper: ["chest", "back", "shoulders", "biceps", "triceps", "traps", "forearms"],
  lower: ["quads", "hamstrings", "glutes", "calves", "core"],
  full: [
    "quads",
    "chest",
    "back",
    "hamstrings",
    "shoulders",
    "core",
    "glutes",
    "biceps",
    "triceps",
    "calves",
    "traps",
    "forearms",
  ],
};

export function musclesIn(exercises: readonly Exercise[]): Muscle[] {
  return [...new Set(exercises.map((exercise) => exercise.primaryMuscle))];
}

const MUSCLES_IN_TITLE = 2;

/** A workout's own name, or else "Push", "Chest & Back" or "Chest, Back +2". */
export function workoutTitle(workout: {
  name?: string | null;
  split: Split;
  muscleGroups?: readonly Muscle[];
}): string {
  if (workout.name) return workout.name;
  const muscles = (workout.muscleGroups ?? []).map((muscle) => MUSCLE_LABELS[muscle]);
  if (workout.split !== "custom" || muscles.length === 0) return SPLIT_LABELS[workout.split];
  if (muscles.length <= MUSCLES_IN_TITLE) return muscles.join(" & ");
  return `${muscles.slice(0, MUSCLES_IN_TITLE).join(", ")} +${muscles.length - MUSCLES_IN_TITLE}`;
}
