import type { Exercise } from "../catalogue/exercise";
import { groupedBy } from "../lists/grouped-by";
import { SECOND } from "../time/durations";
import { epleyFactor } from "../weights/estimate";
import { toKg } from "../weights/units";
import { usualItem, withinLimits } from "../workouts/prescription";
import { musclesIn, SPLIT_MUSCLES } from "../workouts/splits";
import type { PlannedItem, Split } from "../workouts/workout";
import type { Addition } from "./additions";
import { storedKg } from "./assistance";

const REPS_IN_RESERVE = 2;
const SHARE_OF_SPLIT = 0.75;

type TimedSet = ReturnType<typeof timedSets>[number];

/** Other apps don't time their sets, so these are spread over the workout in the file's order. */
function timedSets(addition: Addition, exerciseOf: (name: string) => Exercise) {
  const { startedAt, durationMs, sets, continues } = addition;
  const before = continues?.sets ?? 0;
  const interval = Math.floor(durationMs / (before + sets.length)) || SECOND;
  return sets.map(({ exercise: { name }, weight, unit, reps, warmUp, rpe, details }, index) => {
    const [exercise, weightKg] = [exerciseOf(name), toKg(weight, unit)];
    // Samebar's own export has assistance below zero already.
    const actualKg = details && weightKg > 0 ? weightKg : storedKg(weightKg, name, exercise);
    const doneAt = details?.doneAt ?? startedAt + (before + index + 1) * interval;
    return { ...details, exercise, actualKg, reps, warmUp, rpe, doneAt };
  });
}

/** A set keeps the number that the file gives it, unless another has taken that. */
function numbered(sets: TimedSet[]) {
  const [warmUps, working] = [new Set<number>(), new Set<number>()];
  return sets.map((set) => {
    const taken = set.warmUp ? warmUps : working;
    let setNo = set.setNo ?? taken.size + 1;
    while (taken.has(setNo)) setNo += 1;
    taken.add(setNo);
    return { ...set, setNo };
  });
}

/** What a crew is given when it repeats the workout. */
function planOf(sets: [TimedSet, ...TimedSet[]]): PlannedItem {
  const working = sets.filter((set) => !set.warmUp);
  const { exercise, reps } = working[0] ?? sets[0];
  const pct1rm = Math.floor(100 / epleyFactor(reps + REPS_IN_RESERVE)) / 100;
  return withinLimits({ ...usualItem(exercise), sets: working.length, reps, pct1rm });
}

/** The narrowest split that holds most of the sets. Core work goes with any. */
function splitOf(lifted: Exercise[]): Split {
  const muscles = lifted.map((set) => set.primaryMuscle).filter((muscle) => muscle !== "core");
  if (muscles.length === 0) return "custom";
  const fitting = (["push", "pull", "legs", "upper"] as const).find((split) => {
    const inside = muscles.filter((muscle) => SPLIT_MUSCLES[split].includes(muscle));
    return inside.length >= SHARE_OF_SPLIT * muscles.length;
  });
  return fitting ?? "full";
}

/** A file's workout in Samebar's terms: an item for each exercise, with numbered and timed sets. */
export function asWorkout(addition: Addition, exerciseOf: (name: string) => Exercise) {
  const sets = timedSets(addition, exerciseOf);
  const lifted = sets.map(({ exercise }) => exercise);
  const byItem = groupedBy(sets, ({ item, exercise }) => item ?? exercise.id);
  return {
    split: addition.split ?? splitOf(lifted),
    muscleGroups: musclesIn(lifted),
    equipment: [...new Set(lifted.map(({ equipment }) => equipment))],
    items: [...byItem.values()].map((ofItem) => ({ plan: planOf(ofItem), sets: numbered(ofItem) })),
  };
}
