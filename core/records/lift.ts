import * as z from "zod";
import { exercise } from "../catalogue/exercise";
import { id, instant } from "../contract/fields";

export const recordKind = z.enum(["weight", "e1rm", "volume"]);
export type RecordKind = z.infer<typeof recordKind>;

export const effort = z.object({ actualKg: z.number(), reps: z.int() });
export type Effort = z.infer<typeof effort>;

/** A set that counts: neither a warm-up nor undone. */
export interface WorkingSet extends Effort {
  id: string;
  setNo: number;
  loadKg: number;
  doneAt: number;
}

export const best = effort.extend({ valueKg: z.number(), at: instant });
export type Best = z.infer<typeof best>;

export const bests = z.object({ weight: best, e1rm: best, volume: best }).partial();
export type Bests = z.infer<typeof bests>;

/** `progression` is an accepted raise or cut; `imported` was proposed from another app's log. */
export const oneRepMaxSource = z.enum([
  "entered",
  "estimated",
  "performed",
  "progression",
  "imported",
]);
export type OneRepMaxSource = z.infer<typeof oneRepMaxSource>;

export const oneRepMax = z.object({
  valueKg: z.number(),
  source: oneRepMaxSource,
  /** The weight and reps behind the value, if there were any. */
  basis: effort.nullable(),
  updatedAt: instant,
});
export type OneRepMax = z.infer<typeof oneRepMax>;

/** One session's heaviest weight, and the reps of each set with it. */
export const performance = z.object({
  sessionId: id,
  at: instant,
  actualKg: z.number(),
  reps: z.array(z.int()),
});
export type Performance = z.infer<typeof performance>;

/** Where one member stands on one exercise. */
export const lift = z.object({
  exercise,
  oneRepMax: oneRepMax.nullable(),
  /** The heaviest set, logged or entered. */
  bestSet: best.extend({ isEntered: z.boolean() }).nullable(),
  /** What a set in an open session must beat. That session's own sets are left out. */
  toBeatKg: z.object({ weight: z.number(), e1rm: z.number(), volume: z.number() }).partial(),
  /** From the last session that is over. */
  last: performance.nullable(),
});
export type Lift = z.infer<typeof lift>;

/** The order in which sets count, whatever order they arrived in. */
export function inOrderDone<S extends WorkingSet>(sets: readonly S[]): S[] {
  return [...sets].sort(
    (a, b) => a.doneAt - b.doneAt || a.setNo - b.setNo || (a.id < b.id ? -1 : 1),
  );
}
