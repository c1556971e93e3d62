import * as z from "zod";
import { instant } from "../../contract/fields";
import { readDecimal, type DecimalMark } from "../../csv/decimal";
import { heartRate } from "../../session/events";
import { rpe } from "../../session/set";
import { fold } from "../../text/fold";
import { actualKg, bodyweightLimit } from "../../weights/limits";
import { toKg, type Unit } from "../../weights/units";
import type { LeftOut } from "../contract";
import { MAX_POSSIBLE_KG, MAX_POSSIBLE_REPS, MAX_SETS_PER_WORKOUT } from "../limits";
import type { FileSet, NamedExercise, SetDetails } from "../log";
import { mayBeAssisted } from "../matching/match";
import { unitIn, type Cells } from "./cells";
import { readTime } from "./dates";
import type { Format } from "./formats";

const setNo = z.int().min(1).max(MAX_SETS_PER_WORKOUT);

/** A lesser value that is missing or out of range doesn't cost the set. */
function optional(schema: z.ZodType<number>, cell: string): number | undefined {
  return cell ? schema.safeParse(readDecimal(cell)).data : undefined;
}

function readDetails({ get }: Cells): SetDetails {
  const [target, unit] = [readDecimal(get("target")), unitIn(get("targetUnit"))];
  return {
    item: get("item"),
    setNo: optional(setNo, get("setNo")),
    doneAt: instant.safeParse(readTime(get("doneAt"), "day-first")?.at).data,
    targetKg: target !== null && unit ? actualKg.safeParse(toKg(target, unit)).data : undefined,
    bodyweightKg: optional(bodyweightLimit.kg, get("bodyweight")),
    heartRate: optional(heartRate, get("heartRate")),
  };
}

function whyNoReps({ get }: Cells, format: Format): LeftOut["reason"] {
  if (format.hasRestRows && /\p{L}{2}/u.test(get("kind"))) return "rest";
  return /[1-9]/.test(get("distance") + get("seconds")) ? "timed" : "empty";
}

interface Reading {
  format: Format;
  exercise: NamedExercise;
  unit: Unit;
  mark?: DecimalMark;
}

/** The set in a row, or why there is none. */
export function readSet(cells: Cells, reading: Reading): FileSet | LeftOut["reason"] {
  const { get, line } = cells;
  const { format, exercise, unit, mark } = reading;
  const reps = readDecimal(get("reps") || "0");
  const weight = readDecimal(get("weight") || "0", mark);
  if (reps === 0) return whyNoReps(cells, format);
  if (reps === null || weight === null || !exercise.name) return "unreadable";
  if (!Number.isInteger(reps) || reps < 0 || reps > MAX_POSSIBLE_REPS) return "impossible";
  if (toKg(Math.abs(weight), unit) > MAX_POSSIBLE_KG) return "impossible";
  if (weight < 0 && !mayBeAssisted(exercise)) return "impossible";
  return {
    line,
    exercise,
    weight,
    unit,
    reps,
    warmUp: format.warmUps?.includes(fold(get("kind"))) ?? false,
    rpe: optional(rpe, get("rpe")),
    details: get("item") ? readDetails(cells) : undefined,
  };
}
