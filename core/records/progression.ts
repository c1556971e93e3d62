import type { Equipment, Exercise } from "../catalogue/exercise";
import { oneRepMaxLimit } from "../weights/limits";
import { loadKg } from "../weights/load";
import { stepKg } from "../weights/steps";
import { targetKg } from "../weights/target";
import { fromThousandths, toThousandths, type Lifter } from "../weights/units";
import type { Prescription } from "../workouts/workout";
import { DUST_KG } from "./bests";
import type { Offer } from "./contract";
import type { Effort, OneRepMax } from "./lift";

const LARGEST_RAISE = 0.1;
const CUT = 0.1;
/** Offers are in half kilos or whole pounds, in thousandths. */
const ROUND_TO = { kg: 500, lb: 1000 };

/** One workout item, and the member's working sets of it. */
export interface Attempt {
  item: Pick<Prescription, "sets" | "reps" | "pct1rm"> & { exercise: Exercise };
  equipment: Equipment[];
  sets: (Effort & { setNo: number; targetKg: number | null; doneAt: number })[];
}

function judged({ item, sets }: Attempt) {
  return sets.flatMap(({ setNo, targetKg, actualKg, reps }) => {
    if (targetKg === null || setNo > item.sets) return [];
    const made = reps >= item.reps && actualKg > targetKg - DUST_KG;
    // Falling short with more than the target on the bar says nothing against the target.
    const missed = !made && actualKg < targetKg + DUST_KG;
    return [{ made, missed, targetKg }];
  });
}

const madeEveryRep = (attempt: Attempt) =>
  judged(attempt).filter((set) => set.made).length === attempt.item.sets;
const liftedTargetKg = (attempt: Attempt) =>
  Math.min(...judged(attempt).map((set) => set.targetKg));
const fellShort = (attempt: Attempt) => judged(attempt).some((set) => set.missed);

/** The 1RM that would put one more step on this item's target. */
function nextStepKg(attempt: Attempt, lifter: Lifter): number {
  const { exercise, pct1rm } = attempt.item;
  const nextKg = stepKg(liftedTargetKg(attempt), 1, exercise.loading, lifter);
  return loadKg(nextKg, exercise.loading, lifter.bodyweightKg) / pct1rm;
}

/** Whether one exercise's last two sessions call for a change. */
function progressionOf(today: Attempt[], lastTime: Attempt[]): "raise" | "cut" | null {
  if (today.length > 0 && today.every(madeEveryRep)) return "raise";
  return today.some(fellShort) && lastTime.some(fellShort) ? "cut" : null;
}

/** The 1RM to offer, or null if it already stands there, as after a better estimate. */
function progressedKg(
  direction: "raise" | "cut",
  today: Attempt[],
  oneRepMaxKg: number,
  lifter: Lifter,
): number | null {
  const { unit } = lifter;
  const rounded = (kg: number, round: (steps: number) => number) => {
    const thousandths = round(toThousandths(kg, unit) / ROUND_TO[unit]) * ROUND_TO[unit];
    return oneRepMaxLimit.clamp(fromThousandths(thousandths, unit));
  };
  if (direction === "cut") {
    const cutKg = rounded(oneRepMaxKg * (1 - CUT), Math.floor);
    return cutKg < oneRepMaxKg ? cutKg : null;
  }
  const stepsKg = today.map((attempt) => nextStepKg(attempt, lifter));
  const wantedKg = Math.min(...stepsKg, oneRepMaxKg * (1 + LARGEST_RAISE), oneRepMaxLimit.maxKg);
  return wantedKg > oneRepMaxKg + DUST_KG ? rounded(wantedKg, Math.ceil) : null;
}

/** What the Summary offers for one exercise, given its last two sessions. */
export function offerAfter(
  today: Attempt[],
  lastTime: Attempt[],
  oneRepMax: OneRepMax | null,
  lifter: Lifter,
): Offer | null {
  if (!today[0] || !oneRepMax) return null;
  const { item, equipment } = today[0];
  const { valueKg, source, updatedAt } = oneRepMax;
  const changedSince = (attempts: Attempt[]) =>
    attempts.some(({ sets }) => sets.some((set) => set.doneAt < updatedAt));
  const direction = progressionOf(today, lastTime);
  if (!direction) return null;

  const offer = (offeredKg: number | null): Offer => ({
    ...item,
    direction,
    oneRepMaxKg: valueKg,
    offeredKg,
    lastTargetKg: Math.min(...today.map(liftedTargetKg)),
    nextTargetKg: targetKg(item, offeredKg ?? valueKg, lifter, equipment) ?? 0,
  });
  if (changedSince(today)) return source === "progression" ? offer(null) : null;
  // Misses under an earlier 1RM have been answered already.
  if (direction === "cut" && changedSince(lastTime)) return null;
  const offeredKg = progressedKg(direction, today, valueKg, lifter);
  return offeredKg === null ? null : offer(offeredKg);
}
