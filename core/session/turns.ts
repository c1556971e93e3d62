import type { PlannedSet } from "./next-set";

interface Lifter {
  sets: readonly unknown[];
  warmUps: readonly unknown[];
  toCome: PlannedSet[];
}

/** Every set still to come, in turn: always the first in lifting order with the fewest sets done. */
export function turnsToCome<Row extends Lifter>(rows: Row[]) {
  return rows
    .flatMap((row) => {
      const warmUpsToCome = row.toCome.filter((set) => set.warmUp).length;
      return row.toCome.map((set, index) => ({
        row,
        set,
        round: row.sets.length + Math.max(index - warmUpsToCome, 0),
        // Warm-ups take turns too, before the round of working sets that they lead to.
        warmUpRound: set.warmUp ? row.warmUps.length + index : Number.MAX_SAFE_INTEGER,
      }));
    })
    .sort((a, b) => a.round - b.round || a.warmUpRound - b.warmUpRound);
}
