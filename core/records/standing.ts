import { beats, bestsAfter, findRecords, marksToBeat, type RecordSet } from "./bests";
import { emptyLedger, ledgerAfter, type Ledger, type LedgerSet } from "./ledger";
import { inOrderDone, type Best, type Lift } from "./lift";
import { claimedMarks, typedEntryAt, type Entry } from "./one-rep-max";
import { thinned } from "./trend";

/** Everything that follows from one member's entries and sets of one exercise. */
export interface Standing extends Omit<Lift, "exercise"> {
  ledger: Ledger;
  /**
   * The ledger holds every set up to this time, so only later ones need reading again. Null when
   * it holds none, or when a set of an open session lies among them.
   */
  resumeAfter: number | null;
}

function bestSetOf(logged: Best | undefined, entry: Entry | undefined): Lift["bestSet"] {
  if (entry?.claim && beats("weight", entry.claim, logged?.valueKg ?? 0)) {
    const { loadKg, ...effort } = entry.claim;
    return { ...effort, valueKg: loadKg, at: entry.at, isEntered: true };
  }
  return logged ? { ...logged, isEntered: false } : null;
}

/**
 * Works out a standing from all of an exercise's sets, or from an `earlier` standing and the sets
 * after its `resumeAfter`. `entries` are oldest first. The record sets are those among `sets`.
 */
export function workOutStanding<S extends LedgerSet>(
  entries: readonly Entry[],
  sets: readonly S[],
  earlier?: Standing,
): { standing: Standing; recordSets: RecordSet<S>[] } {
  const ordered = inOrderDone(sets);
  const latestEntry = entries.at(-1);
  const start = earlier?.ledger ?? emptyLedger(latestEntry);
  const finished = ordered.filter((set) => set.session !== "open");
  const ledger = finished.reduce((soFar, set) => ledgerAfter(soFar, set, latestEntry), start);

  const through = finished.at(-1)?.doneAt ?? earlier?.resumeAfter ?? null;
  const firstOpenAt = ordered.find((set) => set.session === "open")?.doneAt ?? Infinity;
  const typedEntry = typedEntryAt(entries, Infinity);
  const standing = {
    oneRepMax: ledger.oneRepMax,
    bestSet: bestSetOf(ordered.reduce(bestsAfter, start.bests).weight, typedEntry),
    toBeatKg: marksToBeat(ledger.bests, claimedMarks(typedEntry?.claim)),
    last: ledger.last,
    ledger: finished.length > 0 ? { ...ledger, trend: thinned(ledger.trend) } : ledger,
    resumeAfter: through !== null && through < firstOpenAt ? through : null,
  };
  const enteredAt = (at: number) => claimedMarks(typedEntryAt(entries, at)?.claim);
  return { standing, recordSets: findRecords(start.bests, ordered, enteredAt) };
}
