import { CATALOGUE } from "../catalogue/catalogue";
import type { Equipment, Exercise, Muscle } from "../catalogue/exercise";

export const MIN_GENERATED_ITEMS = 3;
export const MAX_GENERATED_ITEMS = 12;
export const ALTERNATIVES = 3;

/** The catalogue's exercises for those muscles and that equipment. */
export function candidatesFor(
  muscles: readonly Muscle[],
  available: readonly Equipment[],
): Exercise[] {
  return CATALOGUE.filter(
    ({ primaryMuscle, equipment }) =>
      muscles.includes(primaryMuscle) && available.includes(equipment),
  );
}

/** What could replace an exercise. Those already in the workout count only when little else does. */
export function swapCandidates(
  replaced: Exercise,
  available: readonly Equipment[],
  inWorkout: readonly string[],
): Exercise[] {
  const all = candidatesFor([replaced.primaryMuscle], available).filter(
    ({ id }) => id !== replaced.id,
  );
  const unused = all.filter(({ id }) => !inWorkout.includes(id));
  return unused.length >= ALTERNATIVES ? unused : all;
}
