import { findInCatalogue } from "../catalogue/catalogue";
import type { Exercise } from "../catalogue/exercise";
import { setKey, type LoggedSet } from "../session/set";
import { loadKg } from "../weights/load";
import { findRecords, type RecordSet } from "./bests";
import { inOrderDone, type Lift } from "./lift";

export interface SessionRecord extends RecordSet<LoggedSet> {
  exercise: Exercise;
}

/** The records among one member's sets in an open session, as their phone can tell offline. */
export function sessionRecords(
  sets: readonly LoggedSet[],
  lifts: readonly Lift[],
  bodyweightKg: number,
): SessionRecord[] {
  return [...new Set(sets.map((set) => set.exerciseId))].flatMap((exerciseId) => {
    const lift = lifts.find(({ exercise }) => exercise.id === exerciseId);
    const exercise = lift?.exercise ?? findInCatalogue(exerciseId);
    if (!exercise) return [];
    const working = sets
      .filter((set) => set.exerciseId === exercise.id && !set.warmUp && !set.undone)
      .map((set) => ({
        ...set,
        id: setKey(set),
        loadKg: loadKg(set.actualKg, exercise.loading, bodyweightKg),
      }));
    const found = findRecords({}, inOrderDone(working), () => lift?.toBeatKg ?? {});
    return found.map((recordSet) => ({ ...recordSet, exercise }));
  });
}
