import { estimateKg } from "../weights/estimate";
import { beats, measure, type Marks } from "./bests";
import type { Effort, OneRepMax, OneRepMaxSource, WorkingSet } from "./lift";

/** A lift that the member says they have made, outside any session. */
export interface Claim extends Effort {
  loadKg: number;
}

/** The member's own word on a 1RM. It overrides every set before it. */
export interface Entry {
  at: number;
  source: OneRepMaxSource;
  /** Null removes the 1RM. */
  valueKg: number | null;
  claim: Claim | null;
}

export function claimedEntry(claim: Claim, at: number): Entry {
  const source = claim.reps === 1 ? "entered" : "estimated";
  return { at, source, valueKg: estimateKg(claim.loadKg, claim.reps), claim };
}

/**
 * The typed entry that counts as a best at a moment. Only the latest does, so that retyping a
 * mistake takes its false best away. A raise, a cut or an import changes no best.
 */
export function typedEntryAt(entries: readonly Entry[], at: number): Entry | undefined {
  return entries.findLast(
    (entry) => entry.at <= at && (entry.source === "entered" || entry.source === "estimated"),
  );
}

export function claimedMarks(claim: Claim | null | undefined): Marks {
  if (!claim) return {};
  const marks = { weight: measure("weight", claim), e1rm: measure("e1rm", claim) };
  // A single says nothing of volume: any ordinary set would beat it.
  return claim.reps === 1 ? marks : { ...marks, volume: measure("volume", claim) };
}

export function enteredOneRepMax(entry: Entry | undefined): OneRepMax | null {
  if (!entry || entry.valueKg === null) return null;
  const { valueKg, source, claim, at } = entry;
  const basis = claim && { actualKg: claim.actualKg, reps: claim.reps };
  return { valueKg, source, basis, updatedAt: at };
}

export function raisedBy(held: OneRepMax | null, set: WorkingSet): OneRepMax | null {
  const valueKg = measure("e1rm", set);
  if (valueKg === undefined || (held && !beats("e1rm", set, held.valueKg))) return held;
  const { actualKg, reps, doneAt } = set;
  const source = reps === 1 ? "performed" : "estimated";
  return { valueKg, source, basis: { actualKg, reps }, updatedAt: doneAt };
}
