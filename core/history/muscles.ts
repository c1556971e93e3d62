import type { Muscle } from "../catalogue/exercise";
import { workingSets, type Block } from "./part";

const SECONDARY_SHARE = 0.5;

export interface MuscleWork {
  muscle: Muscle;
  sets: number;
  /** Beside the muscle that worked most, which has 1. */
  share: number;
}

/** Most worked first. A set counts whole for its primary muscle and half for each secondary one. */
export function musclesWorked(blocks: readonly Block[]): MuscleWork[] {
  const setsByMuscle = new Map<Muscle, number>();
  const add = (muscle: Muscle, sets: number) =>
    setsByMuscle.set(muscle, (setsByMuscle.get(muscle) ?? 0) + sets);

  for (const { exercise, sets } of blocks) {
    const count = workingSets(sets).length;
    if (count === 0) continue;
    add(exercise.primaryMuscle, count);
    for (const muscle of exercise.secondaryMuscles) add(muscle, count * SECONDARY_SHARE);
  }
  const most = Math.max(...setsByMuscle.values());
  return [...setsByMuscle]
    .map(([muscle, sets]) => ({ muscle, sets, share: sets / most }))
    .sort((one, other) => other.sets - one.sets);
}
