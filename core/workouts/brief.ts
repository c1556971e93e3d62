import type { Equipment, Exercise, Muscle } from "../catalogue/exercise";
import type { StrengthLevel } from "./strength-level";
import type { Split } from "./workout";

/** Catalogue ids that the model may choose from. Grouping them keeps the prompt short. */
export type Menu = Partial<Record<Muscle, { compound: string[]; isolation: string[] }>>;

interface BriefBase {
  equipment: readonly Equipment[];
  /** Exercises in which most of the lifters have a 1RM, and so get a weight straight away. */
  familiar: string[];
  menu: Menu;
}

export interface WorkoutBrief extends BriefBase {
  task: "workout";
  split: Split;
  muscles: readonly Muscle[];
  lifters: {
    goal: "strength" | "hypertrophy" | "endurance";
    daysPerWeek: number;
    level: StrengthLevel;
  }[];
  recent: string[];
}

export interface SwapBrief extends BriefBase {
  task: "swap";
  /** A member's own exercise has no id here. */
  replace: Omit<Exercise, "id" | "name" | "loading"> & { id: string | null };
}

/** All that the model is told: ids, enums and numbers, and nothing that a member typed. */
export type Brief = WorkoutBrief | SwapBrief;

export function menuOf(exercises: readonly Exercise[]): Menu {
  const menu: Menu = {};
  for (const { id, primaryMuscle, isCompound } of exercises) {
    menu[primaryMuscle] ??= { compound: [], isolation: [] };
    menu[primaryMuscle][isCompound ? "compound" : "isolation"].push(id);
  }
  return menu;
}
