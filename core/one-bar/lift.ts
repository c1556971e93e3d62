import { plateHint } from "../weights/plates";
import { fromKg, type Rack } from "../weights/units";
import { stackingRules, stackWeight, type Stack, type StackingRules } from "./stack";

export interface Lift {
  rack: Rack;
  targetKg: number;
}

/** What one side of the bar must carry for a lift. */
export interface Load {
  weight: number;
  /** Present where the planner has no choice of plates. */
  fixed?: Stack;
}

export function sharesBar(a: Rack, b: Rack): boolean {
  return a.unit === b.unit && fromKg(a.barKg, a.unit) === fromKg(b.barKg, b.unit);
}

/** A weight below the bar's own is lifted with something else. */
export function needsBar({ targetKg, rack }: Lift): boolean {
  return plateHint(targetKg, rack) !== null;
}

export function ordinaryStack({ targetKg, rack }: Lift): Stack {
  return plateHint(targetKg, rack)?.perSide ?? [];
}

/** Those who share a bar also share the smallest plates that any of them uses. */
export function sharedRules(lifts: Lift[]): StackingRules {
  const racks = lifts.map((lift) => lift.rack);
  return stackingRules(racks.reduce((a, b) => (b.minPlateKg < a.minPlateKg ? b : a)));
}

/** A weight that can't be stacked within the limits keeps its ordinary hint. */
export function loadFor(lift: Lift, rules: StackingRules): Load {
  const stack = ordinaryStack(lift);
  const weight = stackWeight(stack);
  const exact = plateHint(lift.targetKg, lift.rack)?.leftOverKg === 0;
  return exact && rules.canReach([], weight) ? { weight } : { weight, fixed: stack };
}
