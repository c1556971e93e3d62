import { estimateKg } from "../weights/estimate";
import { roundKg } from "../weights/units";
import { recordKind, type Best, type Bests, type RecordKind, type WorkingSet } from "./lift";

/** 220.5 lb is 17 g more than 100 kg, and no lifter would call that heavier. */
export const DUST_KG = 0.05;

type Load = Pick<WorkingSet, "loadKg" | "reps">;
export type Marks = Partial<Record<RecordKind, number>>;

export interface PersonalRecord {
  kind: RecordKind;
  valueKg: number;
  previousKg: number;
}

export interface RecordSet<S> {
  set: S;
  records: PersonalRecord[];
}

export function measure(kind: RecordKind, { loadKg, reps }: Load): number | undefined {
  if (loadKg <= 0) return undefined;
  if (kind === "e1rm") return estimateKg(loadKg, reps) ?? undefined;
  return kind === "weight" ? loadKg : roundKg(loadKg * reps);
}

export function beats(kind: RecordKind, { loadKg, reps }: Load, markKg: number): boolean {
  return (measure(kind, { loadKg: loadKg - DUST_KG, reps }) ?? 0) > markKg;
}

/** The higher of a logged best and an entered one, for each kind that has either. */
export function marksToBeat(bests: Bests, entered: Marks): Marks {
  const marks = { ...entered };
  for (const kind of recordKind.options) {
    const logged = bests[kind];
    if (logged) marks[kind] = Math.max(logged.valueKg, entered[kind] ?? 0);
  }
  return marks;
}

function replaces(kind: RecordKind, set: Load, held: Best | undefined): boolean {
  if (measure(kind, set) === undefined) return false;
  if (!held) return true;
  const sameWeightMoreReps =
    kind === "weight" && set.loadKg >= held.valueKg && set.reps > held.reps;
  return sameWeightMoreReps || beats(kind, set, held.valueKg);
}

export const improvesOn = (bests: Bests, set: Load): boolean =>
  recordKind.options.some((kind) => replaces(kind, set, bests[kind]));

export function bestsAfter(bests: Bests, set: WorkingSet): Bests {
  const after = { ...bests };
  for (const kind of recordKind.options) {
    const valueKg = measure(kind, set);
    if (valueKg !== undefined && replaces(kind, set, bests[kind])) {
      after[kind] = { valueKg, actualKg: set.actualKg, reps: set.reps, at: set.doneAt };
    }
  }
  return after;
}

/**
 * Walks one exercise's sets in the order done, and picks out those that beat a best. The first
 * value of a kind has nothing to beat, so it becomes the best without being a record.
 */
export function findRecords<S extends WorkingSet>(
  before: Bests,
  sets: readonly S[],
  enteredAt: (at: number) => Marks,
): RecordSet<S>[] {
  let bests = before;
  return sets.flatMap((set) => {
    const marks = marksToBeat(bests, enteredAt(set.doneAt));
    bests = bestsAfter(bests, set);
    const records = recordKind.options.flatMap((kind) => {
      const [valueKg, previousKg] = [measure(kind, set), marks[kind]];
      if (valueKg === undefined || previousKg === undefined) return [];
      return beats(kind, set, previousKg) ? [{ kind, valueKg, previousKg }] : [];
    });
    return records.length > 0 ? [{ set, records }] : [];
  });
}
