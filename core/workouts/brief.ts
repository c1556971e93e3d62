import type { Goal } from "../account/profile";
import { findInCatalogue } from "../catalogue/catalogue";
import type { Equipment, Exercise, Muscle } from "../catalogue/exercise";
import { chosenMuscles, type Choices } from "./choices";
import { strengthLevel } from "./strength-level";

interface Attendee {
  goal: Goal;
  daysPerWeek: number;
  bodyweightKg: number;
  oneRepMaxesKg: ReadonlyMap<string, number>;
}

/** The ids that the model may choose from. Grouping them keeps the prompt short. */
function menuOf(offered: readonly Exercise[]) {
  const menu: Partial<Record<Muscle, { compound: string[]; isolation: string[] }>> = {};
  for (const { id, primaryMuscle, isCompound } of offered) {
    menu[primaryMuscle] ??= { compound: [], isolation: [] };
    menu[primaryMuscle][isCompound ? "compound" : "isolation"].push(id);
  }
  return menu;
}

/** Exercises in which half the attendees or more have a 1RM, and so get a weight at once. */
function familiarTo(attendees: readonly Attendee[], offered: readonly Exercise[]): string[] {
  const knownBy = (id: string) => attendees.filter(({ oneRepMaxesKg }) => oneRepMaxesKg.has(id));
  return offered.map(({ id }) => id).filter((id) => knownBy(id).length * 2 >= attendees.length);
}

export function workoutBrief(
  chosen: Choices,
  attendees: readonly Attendee[],
  offered: readonly Exercise[],
  recentIds: readonly string[],
) {
  return {
    task: "workout" as const,
    split: chosen.split,
    muscles: chosenMuscles(chosen),
    equipment: chosen.equipment,
    menu: menuOf(offered),
    lifters: attendees.map(({ goal, daysPerWeek, oneRepMaxesKg, bodyweightKg }) => ({
      goal,
      daysPerWeek,
      level: strengthLevel(oneRepMaxesKg, bodyweightKg),
    })),
    familiar: familiarTo(
      attendees,
      offered.filter(({ isCompound }) => isCompound),
    ),
    recent: offered.map(({ id }) => id).filter((id) => recentIds.includes(id)),
  };
}

export function swapBrief(
  replaced: Exercise,
  available: readonly Equipment[],
  attendees: readonly Attendee[],
  offered: readonly Exercise[],
) {
  const { primaryMuscle, secondaryMuscles, equipment, isCompound } = replaced;
  const id = findInCatalogue(replaced.id)?.id ?? null;
  return {
    task: "swap" as const,
    replace: { id, primaryMuscle, secondaryMuscles, equipment, isCompound },
    equipment: available,
    menu: menuOf(offered),
    familiar: familiarTo(attendees, offered),
  };
}

export type WorkoutBrief = ReturnType<typeof workoutBrief>;
export type SwapBrief = ReturnType<typeof swapBrief>;

/** All that the model is told: catalogue ids, enums and counts, and nothing that a member typed. */
export type Brief = WorkoutBrief | SwapBrief;
