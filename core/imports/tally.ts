import { fromKg, toKg, type Unit } from "../weights/units";
import type { FileSet, TrainingLog } from "./log";

/** Figures to hold against the old app's: sets with a weight, warm-ups included, in the file's unit. */
export function tally({ workouts }: TrainingLog) {
  const all = workouts.flatMap(({ sets }) => sets);
  const weighted = all.filter(({ weight }) => weight > 0);
  const unit: Unit = weighted[0]?.unit ?? "kg";
  const weightOf = (set: FileSet) =>
    set.unit === unit ? set.weight : fromKg(toKg(set.weight, set.unit), unit);
  const volume = weighted.reduce((sum, set) => sum + weightOf(set) * set.reps, 0);
  return {
    workouts: workouts.length,
    sets: weighted.length,
    warmups: weighted.filter(({ warmUp }) => warmUp).length,
    volume: Math.round(volume * 100) / 100,
    unit,
    bodyweightSets: all.length - weighted.length,
  };
}
