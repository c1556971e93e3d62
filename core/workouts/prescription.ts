import * as z from "zod";
import type { Exercise } from "../catalogue/exercise";
import { epleyFactor } from "../weights/estimate";
import { MAX_REPS } from "../weights/limits";
import { parseNumber } from "../weights/parse";
import { prescription, PRESCRIPTION_LIMITS, type PlannedItem, type Prescription } from "./workout";

/** Where an exercise added by hand starts. */
export function usualPrescription({ isCompound }: Exercise): Prescription {
  return isCompound
    ? { sets: 3, reps: 8, pct1rm: 0.75, restSec: 120 }
    : { sets: 3, reps: 12, pct1rm: 0.65, restSec: 60 };
}

export function usualItem(exercise: Exercise): PlannedItem {
  return { exerciseId: exercise.id, ...usualPrescription(exercise) };
}

/** Whether Epley's formula allows that many reps at that share of a 1RM. */
export function isLiftable({ reps, pct1rm }: Prescription): boolean {
  return pct1rm * epleyFactor(reps) <= 1 + Number.EPSILON;
}

/** Lowers a share that nobody could lift to the highest whole percentage that they could. */
export function madeLiftable<Item extends Prescription>(item: Item): Item {
  if (isLiftable(item)) return item;
  return { ...item, pct1rm: Math.floor(100 / epleyFactor(item.reps) + 1e-9) / 100 };
}

/** Imported history can hold values that no new workout may. */
export function withinLimits<Item extends Prescription>(item: Item): Item {
  const clamp = (value: number, { min, max }: { min: number; max: number }) =>
    Math.min(Math.max(value, min), max);
  return {
    ...item,
    sets: clamp(item.sets, PRESCRIPTION_LIMITS.sets),
    reps: clamp(item.reps, { min: 1, max: MAX_REPS }),
    pct1rm: clamp(item.pct1rm, PRESCRIPTION_LIMITS.pct1rm),
    restSec: clamp(item.restSec, PRESCRIPTION_LIMITS.restSec),
  };
}

/** 0.725 is 72.5. */
export function percentOf({ pct1rm }: Prescription): number {
  return Math.round(pct1rm * 1000) / 10;
}

/** "4 × 8 · 75% · 2 min rest". */
export function describePrescription(item: Prescription): string {
  const inMinutes = item.restSec >= 120 && item.restSec % 30 === 0;
  const rest = inMinutes ? `${item.restSec / 60} min` : `${item.restSec} s`;
  return `${item.sets} × ${item.reps} · ${percentOf(item)}% · ${rest} rest`;
}

const SECONDS_PER_REP = 4;
const SECONDS_TO_SET_UP = 150;

/** Roughly how long a workout takes, to the next five minutes. A large crew waits its turn. */
export function expectedMinutes(items: readonly Prescription[], lifters: number): number {
  const seconds = items.reduce((sum, { sets, reps, restSec }) => {
    const lifting = reps * SECONDS_PER_REP;
    return sum + SECONDS_TO_SET_UP + sets * Math.max(lifting + restSec, lifting * lifters);
  }, 0);
  return Math.ceil(seconds / 300) * 5;
}

const typedNumber = z.string().transform((text) => parseNumber(text) ?? NaN);

/** The form for a prescription, where the share is typed as a percentage. */
export const typedPrescription = z.object({
  sets: typedNumber.pipe(prescription.shape.sets),
  reps: typedNumber.pipe(prescription.shape.reps),
  pct1rm: typedNumber.transform((percent) => percent / 100).pipe(prescription.shape.pct1rm),
  restSec: typedNumber.pipe(prescription.shape.restSec),
});

export function prescriptionAsTyped(item: Prescription): z.input<typeof typedPrescription> {
  return {
    sets: String(item.sets),
    reps: String(item.reps),
    pct1rm: String(percentOf(item)),
    restSec: String(item.restSec),
  };
}
