import type { Loading } from "../catalogue/exercise";
import { fromKg, roundKg, toKg, type Unit } from "./units";

/** "62.5", "1,102". */
export function formatNumber(value: number): string {
  return String(value).replace(/\d(?=(\d{3})+(\.|$))/g, "$&,");
}

/** "62.5": what a weight field starts with, and `parseNumber` reads back. */
export function weightAsTyped(kg: number, unit: Unit): string {
  return String(Math.abs(fromKg(kg, unit)));
}

const toTenths = (amount: number) => Math.round(amount * 10) / 10;

/** As it was typed, or to a tenth if it was typed in the other unit. */
function amountToShow(kg: number, unit: Unit): number {
  const amount = fromKg(kg, unit);
  return toKg(amount, unit) === roundKg(kg) ? amount : toTenths(amount);
}

/** A weight as a large figure and the small words after it. */
export function weightParts(kg: number, unit: Unit, loading: Loading = "single") {
  const amount = amountToShow(kg, unit);
  const figure = formatNumber(Math.abs(amount));
  if (loading === "each") return { figure, suffix: `${unit} each` };
  if (loading !== "bodyweight") return { figure, suffix: unit };
  if (amount > 0) return { figure: `+${figure}`, suffix: unit };
  if (amount < 0) return { figure, suffix: `${unit} assist` };
  return { figure: "Bodyweight", suffix: "" };
}

/** "100 kg", "30 kg each", "+20 kg", "20 kg assist" or "Bodyweight". */
export function formatWeight(kg: number, unit: Unit, loading?: Loading): string {
  const { figure, suffix } = weightParts(kg, unit, loading);
  return `${figure} ${suffix}`.trim();
}

/** "100 kg × 5". */
export function formatSet(
  set: { actualKg: number; reps: number },
  unit: Unit,
  loading?: Loading,
): string {
  return `${formatWeight(set.actualKg, unit, loading)} × ${set.reps}`;
}

/** "100 kg × 5, 5, 4 · 90 kg × 8". */
export function formatSets(
  sets: readonly { actualKg: number; reps: number }[],
  unit: Unit,
  loading?: Loading,
): string {
  return sets.reduce((text, set, index) => {
    if (set.actualKg === sets[index - 1]?.actualKg) return `${text}, ${set.reps}`;
    return `${text}${text && " · "}${formatSet(set, unit, loading)}`;
  }, "");
}

/** An estimate is not known to the gram: "116.7", "kg". */
export function estimateParts(kg: number, unit: Unit) {
  return { figure: formatNumber(toTenths(fromKg(kg, unit))), suffix: unit };
}

export function formatEstimate(kg: number, unit: Unit): string {
  return `${estimateParts(kg, unit).figure} ${unit}`;
}

/** "+2.5 kg" or "−1 kg". */
export function formatChange(kg: number, unit: Unit): string {
  return `${kg < 0 ? "−" : "+"}${formatEstimate(Math.abs(kg), unit)}`;
}

/** Whole units: "12,450", "kg". */
export function volumeParts(kg: number, unit: Unit) {
  return { figure: formatNumber(Math.round(fromKg(kg, unit))), suffix: unit };
}

export function formatVolume(kg: number, unit: Unit): string {
  return `${volumeParts(kg, unit).figure} ${unit}`;
}
