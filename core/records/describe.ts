import type { Exercise, Loading } from "../catalogue/exercise";
import { formatEstimate, formatSet, formatVolume } from "../weights/format";
import type { Unit } from "../weights/units";
import type { PersonalRecord, RecordSet } from "./bests";
import type { Effort, OneRepMax, RecordKind } from "./lift";

export const RECORD_LABELS: Record<RecordKind, string> = {
  weight: "Heaviest weight",
  e1rm: "Estimated 1RM",
  volume: "Set volume",
};

function describeRecord({ kind, valueKg }: PersonalRecord, unit: Unit): string {
  switch (kind) {
    case "weight":
      return "your heaviest yet";
    case "e1rm":
      return `estimated 1RM ${formatEstimate(valueKg, unit)}`;
    case "volume":
      return `set volume ${formatVolume(valueKg, unit)}`;
  }
}

/** The one announcement that a set gets, however many kinds it beats. */
export function recordMessage({ set, records }: RecordSet<Effort>, exercise: Exercise, unit: Unit) {
  // A single's estimate and volume would only repeat its weight.
  const told = set.reps === 1 ? records.slice(0, 1) : records;
  const beaten = told.map((record) => describeRecord(record, unit)).join(", ");
  return {
    title: "New PR",
    body: `${exercise.name} ${formatSet(set, unit, exercise.loading)}: ${beaten}.`,
    path: `/exercises/${exercise.id}`,
  };
}

/** Where a 1RM came from. */
export function describeSource({ source, basis }: OneRepMax, loading: Loading, unit: Unit): string {
  switch (source) {
    case "entered":
      return "Entered by you";
    case "estimated":
      return basis ? `Estimated from ${formatSet(basis, unit, loading)}` : "Estimated";
    case "performed":
      return "Lifted as a single";
    case "progression":
      return "Adjusted after a session";
    case "imported":
      return "From your imported history";
  }
}
