import * as z from "zod";

export const unit = z.enum(["kg", "lb"]);
export type Unit = z.infer<typeof unit>;

/** What a member loads a bar with. */
export interface Rack {
  unit: Unit;
  barKg: number;
  minPlateKg: number;
}

/** All that a member's targets depend on, besides their 1RMs. */
export interface Lifter extends Rack {
  bodyweightKg: number;
}

const KG_PER_UNIT = { kg: 1, lb: 0.45359237 };

/** Four decimals are enough for every pound value to read back as typed. */
export function toKg(weight: number, from: Unit): number {
  return Math.round(weight * KG_PER_UNIT[from] * 10_000) / 10_000;
}

export function fromKg(kg: number, to: Unit): number {
  return Math.round((kg / KG_PER_UNIT[to]) * 100) / 100;
}

/** Whole thousandths of `to`: sums and remainders of these are exact, where decimals drift. */
export function toThousandths(kg: number, to: Unit): number {
  return Math.round((kg / KG_PER_UNIT[to]) * 1000);
}

export function fromThousandths(thousandths: number, from: Unit): number {
  // Adding zero turns -0 into 0.
  return toKg(thousandths / 1000, from) + 0;
}

/** Drops the floating-point noise from a computed weight. */
export function roundKg(kg: number): number {
  return toKg(kg, "kg");
}
