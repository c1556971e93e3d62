import { id } from "../../contract/fields";
import { Refusal } from "../../contract/refusal";
import { DAY, HOUR, MINUTE } from "../../time/durations";
import { split } from "../../workouts/workout";
import type { DateOrder } from "../contract";
import type { FileSet, FileWorkout, Pace } from "../log";
import { plainText, type Cells } from "./cells";
import { readDuration, readTime } from "./dates";
import type { Format } from "./formats";

const MAX_TITLE = 80;
const LONGEST_QUOTE = 40;
/** A longer workout was left running, and how long it took is not known. */
const LONGEST_WORKOUT = 12 * HOUR;

/** The rows that spell their start alike. */
export interface Batch {
  first: Cells;
  sets: FileSet[];
}

export const startAsWritten = ({ get }: Cells) => plainText(get("start"), LONGEST_QUOTE);

/** The order that the file's dates prove, or else a date that reads both ways, if there is one. */
export async function findDateOrder(batches: Batch[], pace: Pace) {
  const proof: Partial<Record<DateOrder, Cells>> = {};
  let unclear: string | undefined;
  for (const { first } of batches) {
    const dayFirst = readTime(first.get("start"), "day-first");
    const monthFirst = readTime(first.get("start"), "month-first");
    if (dayFirst && !monthFirst) proof["day-first"] ??= first;
    else if (monthFirst && !dayFirst) proof["month-first"] ??= first;
    else if (dayFirst?.at !== monthFirst?.at) unclear ??= startAsWritten(first);
    await pace();
  }
  const { "day-first": day, "month-first": month } = proof;
  if (day && month) {
    throw new Refusal(
      "invalid",
      `The date on line ${day.line} has the day first (${startAsWritten(day)}), and the one on line ${month.line} the month (${startAsWritten(month)}). Write all dates one way.`,
    );
  }
  const proven: DateOrder | undefined = day ? "day-first" : month && "month-first";
  return { proven, unclear: proven ? undefined : unclear };
}

/** Undefined if its start can't be read. */
export function readWorkout(
  { first: { get }, sets }: Batch,
  { datesOnly }: Format,
  order: DateOrder,
): FileWorkout | undefined {
  const written = readTime(get("start"), order);
  if (!written) return undefined;
  // Noon stays on its date when the member moves to another time zone.
  const noon = written.at - (written.at % DAY) + 12 * HOUR;
  const start = datesOnly ? { at: noon, hasZone: false } : written;
  const end = readTime(get("end"), order);
  const durationMs = end ? end.at - start.at : readDuration(get("duration"));
  const statedId = get("workoutId") && id.safeParse(get("workoutId")).data;
  return {
    // By the minute, because spreadsheets drop the seconds.
    key: statedId || String(Math.floor(start.at / MINUTE)),
    start,
    durationMs: durationMs > 0 && durationMs <= LONGEST_WORKOUT ? durationMs : 0,
    title: plainText(get("title"), MAX_TITLE),
    split: split.options.find((option) => option === get("split")),
    unfinished: get("status") === "abandoned",
    sets,
  };
}

/** Oldest first, with one start that is spelled two ways joined, and no key used twice. */
export function distinctWorkouts(workouts: FileWorkout[]): FileWorkout[] {
  const byKey = new Map<string, FileWorkout>();
  for (const workout of [...workouts].sort((a, b) => a.start.at - b.start.at)) {
    const { at } = workout.start;
    const isTaken = (byKey.get(workout.key)?.start.at ?? at) !== at;
    const key = isTaken ? `${workout.key}/${at}` : workout.key;
    const sets = byKey.get(key)?.sets.concat(workout.sets) ?? workout.sets;
    byKey.set(key, { ...workout, key, sets: sets.sort((a, b) => a.line - b.line) });
  }
  return [...byKey.values()];
}
