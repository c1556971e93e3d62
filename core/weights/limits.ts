import * as z from "zod";
import { formatNumber } from "./format";
import { parseNumber } from "./parse";
import { fromKg, roundKg, toKg, type Unit } from "./units";

/** A range of weights, declared once for the form and the server. */
function weightLimit(minKg: number, maxKg: number) {
  const message = (unit: Unit) => {
    const [min, max] = [Math.ceil(fromKg(minKg, unit)), Math.floor(fromKg(maxKg, unit))];
    return `Enter ${formatNumber(min)}–${formatNumber(max)} ${unit}.`;
  };
  const inRange = (unit: Unit) =>
    z.number(message(unit)).min(minKg, message(unit)).max(maxKg, message(unit)).overwrite(roundKg);
  return {
    minKg,
    maxKg,
    message,
    /** For the contract: a number of kg. */
    kg: inRange("kg"),
    /** For a form: text in the member's unit, which comes out as kg. */
    typed: (unit: Unit) =>
      z
        .string()
        .transform((text) => toKg(parseNumber(text) ?? NaN, unit))
        .pipe(inRange(unit)),
    clamp: (kg: number) => Math.min(Math.max(kg, minKg), maxKg),
  };
}

export const oneRepMaxLimit = weightLimit(1, 500);
export const setWeightLimit = weightLimit(0, 500);
export const bodyweightLimit = weightLimit(30, 300);
export const assistanceLimit = weightLimit(0, bodyweightLimit.maxKg);
export const barLimit = weightLimit(5, 35);
export const plateLimit = weightLimit(0.5, 5);

/** A set's weight as stored, where assistance is negative. */
export const actualKg = z
  .number(setWeightLimit.message("kg"))
  .min(-assistanceLimit.maxKg, assistanceLimit.message("kg"))
  .max(setWeightLimit.maxKg, setWeightLimit.message("kg"))
  .overwrite(roundKg);

export const MAX_REPS = 50;
const REPS_MESSAGE = `Enter 1–${MAX_REPS} reps.`;

export const reps = z.int(REPS_MESSAGE).min(1, REPS_MESSAGE).max(MAX_REPS, REPS_MESSAGE);

export const typedReps = z
  .string()
  .transform((text) => parseNumber(text) ?? NaN)
  .pipe(reps);
