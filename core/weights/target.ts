import type { Exercise } from "../catalogue/exercise";
import { loadableKg, smallWeightKg } from "./steps";
import type { Lifter } from "./units";

/**
 * The member's weight for a workout item, or null without a 1RM. For a bodyweight lift the 1RM is
 * the whole load, and the target is what to add, or assistance when negative.
 */
export function targetKg(
  item: { pct1rm: number; exercise: Exercise },
  oneRepMaxKg: number | null | undefined,
  lifter: Lifter,
): number | null {
  if (oneRepMaxKg === null || oneRepMaxKg === undefined) return null;
  const { loading, assistable } = item.exercise;
  const ownKg = loading === "bodyweight" ? lifter.bodyweightKg : 0;
  const wantedKg = item.pct1rm * oneRepMaxKg - ownKg;
  const kg = loadableKg(wantedKg, loading, lifter);
  if (kg === 0 && (loading === "each" || loading === "single"))
    return smallWeightKg(wantedKg, lifter);
  // Nothing can make a push-up lighter.
  return assistable ? kg : Math.max(kg, 0);
}
