import { equipment, type Equipment, type Exercise } from "../catalogue/exercise";
import { isUnderFirstStep, loadableKg, smallWeightKg } from "./steps";
import type { Lifter } from "./units";

/**
 * The member's weight for a workout item, or null without a 1RM. For a bodyweight lift the 1RM is
 * the whole load, and the target is what to add, or assistance when negative.
 */
export function targetKg(
  item: { pct1rm: number; exercise: Exercise },
  oneRepMaxKg: number | null | undefined,
  lifter: Lifter,
  available: readonly Equipment[] = equipment.options,
): number | null {
  if (oneRepMaxKg === null || oneRepMaxKg === undefined) return null;
  const { loading, assistable } = item.exercise;
  const ownKg = loading === "bodyweight" ? lifter.bodyweightKg : 0;
  const wantedKg = item.pct1rm * oneRepMaxKg - ownKg;
  if ((loading === "each" || loading === "single") && isUnderFirstStep(wantedKg, lifter))
    return smallWeightKg(wantedKg, lifter);
  const kg = loadableKg(wantedKg, loading, lifter);
  // Nothing can make a push-up lighter, and only a machine takes a known weight off a dip.
  return assistable && available.includes("machine") ? kg : Math.max(kg, 0);
}
