import type { Loading } from "../catalogue/exercise";
import { roundKg } from "./units";

/** The weight that a set really moved: for a bodyweight lift, the member's own ± what was logged. */
export function loadKg(actualKg: number, loading: Loading, bodyweightKg: number): number {
  return loading === "bodyweight" ? Math.max(roundKg(bodyweightKg + actualKg), 0) : actualKg;
}

/** Σ weight × reps over working sets. Crewmates see it, so it leaves bodyweight out. */
export function volumeKg(
  sets: readonly { actualKg: number; reps: number; warmUp?: boolean }[],
): number {
  const working = sets.filter((set) => !set.warmUp);
  return roundKg(working.reduce((sum, set) => sum + Math.max(set.actualKg, 0) * set.reps, 0));
}

const LIKELY_TYPO_RATIO = 1.5;

/** A load this far above the member's 1RM is more often a slip of the thumb than a lift. */
export function needsConfirmation(load: number, oneRepMaxKg: number | null | undefined): boolean {
  return roundKg(load - LIKELY_TYPO_RATIO * (oneRepMaxKg ?? Infinity)) > 0.001;
}
