import { oneRepMaxLimit } from "./limits";
import { roundKg } from "./units";

export const MAX_REPS_FOR_ESTIMATE = 12;

/** Epley: how many times heavier a 1RM is than a weight lifted `reps` times. */
export function epleyFactor(reps: number): number {
  return 1 + reps / 30;
}

/** The 1RM that a set implies, held to the limits. Null for a long set or one with no load. */
export function estimateKg(loadKg: number, reps: number): number | null {
  if (reps > MAX_REPS_FOR_ESTIMATE || loadKg <= 0) return null;
  return oneRepMaxLimit.clamp(reps === 1 ? loadKg : roundKg(loadKg * epleyFactor(reps)));
}
