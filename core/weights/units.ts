import * as z from "zod";

export const unit = z.enum(["kg", "lb"]);
export type Unit = z.infer<typeof unit>;

/** What a member loads a bar with. */
export interface Rack {
  unit: Unit;
  barKg: number;
  minPlateKg: number;
}

const KG_PER_UNIT = { kg: 1, lb: 0.45359237 };

/** Four decimals are enough for every pound value to read back as typed. */
export function toKg(weight: number, from: Unit): number {
  return Math.round(weight * KG_PER_UNIT[from] * 10_000) / 10_000;
}

export function fromKg(kg: number, to: Unit): number {
  return Math.round((kg / KG_PER_UNIT[to]) * 100) / 100;
}
