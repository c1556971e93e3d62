import { MAX_REPS_FOR_ESTIMATE } from "../weights/estimate";
import { beats, bestsAfter, measure } from "./bests";
import { performanceAfter } from "./last-performance";
import type { Best, Bests, OneRepMax, Performance, WorkingSet } from "./lift";
import { enteredOneRepMax, raisedBy, type Entry } from "./one-rep-max";
import type { TrendPoint } from "./trend";

export interface LedgerSet extends WorkingSet {
  sessionId: string;
  /** An open session moves no 1RM yet. An imported one never does: its 1RMs are proposed. */
  session: "open" | "over" | "imported";
}

/** All that one exercise's finished sessions add up to. New sessions are added without the old. */
export interface Ledger {
  bests: Bests;
  oneRepMax: OneRepMax | null;
  /** The heaviest set for each number of reps, fewest reps first. */
  byReps: Best[];
  /** Each session's best estimate. */
  trend: TrendPoint[];
  last: Performance | null;
  previousSessionId: string | null;
}

export function emptyLedger(latestEntry?: Entry): Ledger {
  const oneRepMax = enteredOneRepMax(latestEntry);
  return { bests: {}, oneRepMax, byReps: [], trend: [], last: null, previousSessionId: null };
}

function byRepsAfter(byReps: Best[], set: WorkingSet): Best[] {
  const { actualKg, reps, loadKg, doneAt } = set;
  const held = byReps.find((best) => best.reps === reps);
  if (reps > MAX_REPS_FOR_ESTIMATE || !beats("weight", set, held?.valueKg ?? 0)) return byReps;
  const others = byReps.filter((best) => best !== held);
  const heavier = { actualKg, reps, valueKg: loadKg, at: doneAt };
  return [...others, heavier].sort((a, b) => a.reps - b.reps);
}

function trendAfter(trend: TrendPoint[], set: WorkingSet, at: number): TrendPoint[] {
  const valueKg = measure("e1rm", set);
  if (valueKg === undefined) return trend;
  const latest = trend.at(-1);
  if (latest?.at !== at) return [...trend, { at, valueKg }];
  return valueKg > latest.valueKg ? [...trend.slice(0, -1), { at, valueKg }] : trend;
}

/** Adds the next set, in the order done, of a session that is over. */
export function ledgerAfter(ledger: Ledger, set: LedgerSet, latestEntry?: Entry): Ledger {
  const current = ledger.last?.sessionId === set.sessionId ? ledger.last : null;
  const last = performanceAfter(current, set);
  const movesOneRepMax = set.session === "over" && set.doneAt >= (latestEntry?.at ?? 0);
  return {
    bests: bestsAfter(ledger.bests, set),
    oneRepMax: movesOneRepMax ? raisedBy(ledger.oneRepMax, set) : ledger.oneRepMax,
    byReps: byRepsAfter(ledger.byReps, set),
    trend: trendAfter(ledger.trend, set, last.at),
    last,
    previousSessionId: current ? ledger.previousSessionId : (ledger.last?.sessionId ?? null),
  };
}
