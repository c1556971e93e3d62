import type { Exercise } from "./exercise";
import { back } from "./muscles/back";
import { biceps } from "./muscles/biceps";
import { calves } from "./muscles/calves";
import { chest } from "./muscles/chest";
import { core } from "./muscles/core";
import { forearms } from "./muscles/forearms";
import { glutes } from "./muscles/glutes";
import { hamstrings } from "./muscles/hamstrings";
import { quads } from "./muscles/quads";
import { shoulders } from "./muscles/shoulders";
import { traps } from "./muscles/traps";
import { triceps } from "./muscles/triceps";

const upperBody = [chest, back, shoulders, biceps, triceps, forearms, traps];
const lowerBody = [quads, hamstrings, glutes, calves];
const entries = [...upperBody, ...lowerBody, core].flat();
const entriesById = new Map(entries.map((entry) => [entry.exercise.id, entry]));

/** The built-in exercises, each muscle's staples first. Sets store these ids: never change one. */
export const CATALOGUE: readonly Exercise[] = entries.map(({ exercise }) => exercise);

export function findInCatalogue(id: string): Exercise | undefined {
  return entriesById.get(id)?.exercise;
}

/** For ids written in code, where a miss is a bug. */
export function catalogueExercise(id: string): Exercise {
  const found = findInCatalogue(id);
  if (!found) throw new Error(`The catalogue has no exercise "${id}".`);
  return found;
}

/** How to do it, in two or three lines. A member's own exercise has none. */
export function cuesFor(id: string): readonly string[] {
  return entriesById.get(id)?.cues ?? [];
}

/** The lifts that a new member is asked about. */
export const MAIN_LIFTS: readonly Exercise[] = [
  "barbell-bench-press",
  "barbell-back-squat",
  "barbell-deadlift",
  "barbell-overhead-press",
  "barbell-row",
].map(catalogueExercise);
