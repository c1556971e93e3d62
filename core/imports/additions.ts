import { DAY } from "../time/durations";
import { toKg } from "../weights/units";
import type { LeftOut } from "./contract";
import { leaveOut } from "./left-out";
import type { FileSet, FileWorkout, Pace, TrainingLog } from "./log";

/** What a member's history holds already. */
export interface KnownHistory {
  /** By a workout's key: its session, and the `setMark` of each set that was imported into it. */
  imported: Map<string, { sessionId: string; marks: string[] }>;
  /** Of every session that they took part in. */
  sessionIds: Set<string>;
  starts: Set<number>;
}

/** A workout with only those of its sets that are new. */
export interface Addition extends FileWorkout {
  startedAt: number;
  /** Set if an earlier export, made in mid-workout, brought its first sets. */
  continues?: { sessionId: string; sets: number };
}

interface Circumstances {
  known: KnownHistory;
  now: number;
  /** When the member's clock showed this. */
  instantOf: (wallClock: number) => number;
}

/** Tells a workout's sets apart without their names, which change with the old app's language. */
export const setMark = ({ weight, unit, reps }: FileSet) =>
  `${Math.round(toKg(weight, unit))}x${reps}`;

/** As many sets as the workout has gained. One that was only edited in the old app is not new. */
function gainedSets(sets: FileSet[], marks: string[]): FileSet[] {
  const gained = sets.length - marks.length;
  if (gained <= 0) return [];
  const unclaimed = [...marks];
  const unknown = sets.filter((set) => {
    const place = unclaimed.indexOf(setMark(set));
    if (place >= 0) unclaimed.splice(place, 1);
    return place < 0;
  });
  return unknown.slice(-gained);
}

function additionOf(workout: FileWorkout, startedAt: number, known: KnownHistory): Addition {
  const earlier = known.imported.get(workout.key);
  if (earlier) {
    const continues = { sessionId: earlier.sessionId, sets: earlier.marks.length };
    return { ...workout, startedAt, continues, sets: gainedSets(workout.sets, earlier.marks) };
  }
  const isKnown = known.sessionIds.has(workout.key) || known.starts.has(startedAt);
  return { ...workout, startedAt, sets: isKnown ? [] : workout.sets };
}

/** What a log adds to a member's history, oldest first. */
export async function findAdditions(
  log: TrainingLog,
  { known, now, instantOf }: Circumstances,
  pace: Pace,
) {
  const additions: Addition[] = [];
  const future: LeftOut[] = [];
  let knownSets = 0;
  for (const workout of log.workouts) {
    const { at, hasZone } = workout.start;
    const startedAt = hasZone ? at : instantOf(at);
    // A day's grace, for a workout logged further east.
    if (startedAt > now + DAY) {
      for (const { line } of workout.sets) leaveOut(future, "future", line);
      continue;
    }
    const addition = additionOf(workout, startedAt, known);
    knownSets += workout.sets.length - addition.sets.length;
    if (addition.sets.length > 0) additions.push(addition);
    await pace();
  }
  return { additions, knownSets, leftOut: [...log.leftOut, ...future] };
}
