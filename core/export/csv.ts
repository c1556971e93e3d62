import Papa from "papaparse";
import type { Exercise } from "../catalogue/exercise";
import { fromKg, type Unit } from "../weights/units";
import type { ExportedSession, ExportedSet, SessionsPage } from "./contract";

interface Line {
  session: ExportedSession;
  set: ExportedSet;
  exercise: Exercise | undefined;
  unit: Unit;
}

const time = (at: number | null) => (at === null ? null : new Date(at).toISOString());
const weight = (kg: number | null, unit: Unit) => (kg === null ? null : fromKg(kg, unit));

/** What a person reads comes first, then what it takes to bring the same sets back. */
const COLUMNS = {
  date: ({ session }) => session.date,
  workout: ({ session }) => session.title,
  crew: ({ session }) => session.crew,
  exercise: ({ exercise }) => exercise?.name,
  set_no: ({ set }) => set.setNo,
  warm_up: ({ set }) => set.warmUp,
  weight: ({ set, unit }) => weight(set.actualKg, unit),
  unit: ({ unit }) => unit,
  reps: ({ set }) => set.reps,
  rpe: ({ set }) => set.rpe,
  target: ({ set, unit }) => weight(set.targetKg, unit),
  bodyweight: ({ set, unit }) => weight(set.bodyweightKg, unit),
  heart_rate: ({ set }) => set.heartRate,
  weight_kg: ({ set }) => set.actualKg,
  bodyweight_kg: ({ set }) => set.bodyweightKg,
  done_at: ({ set }) => time(set.doneAt),
  session_started_at: ({ session }) => time(session.startedAt),
  session_ended_at: ({ session }) => time(session.endedAt),
  session_status: ({ session }) => session.status,
  split: ({ session }) => session.split,
  session_id: ({ session }) => session.id,
  item_id: ({ set }) => set.itemId,
  exercise_id: ({ set }) => set.exerciseId,
  primary_muscle: ({ exercise }) => exercise?.primaryMuscle,
  equipment: ({ exercise }) => exercise?.equipment,
  loading: ({ exercise }) => exercise?.loading,
} satisfies Record<string, (line: Line) => unknown>;

/**
 * Text that a spreadsheet would run gets an apostrophe in front. So does such text that has
 * apostrophes already, so that a reader can always take one off.
 */
const FORMULA = /^'*[=+\-@\t\r]/;

const NEWLINE = "\r\n";
/** Without it, Excel reads UTF-8 as a legacy code page. */
const BYTE_ORDER_MARK = "\uFEFF";

export const CSV_HEADER = BYTE_ORDER_MARK + Object.keys(COLUMNS).join(",") + NEWLINE;

/** A line for each set of these sessions that was not undone. */
export function csvLines({ sessions, exercises }: SessionsPage, unit: Unit): string {
  const exercisesById = new Map(exercises.map((exercise) => [exercise.id, exercise]));
  const cells = Object.values(COLUMNS);
  const rows = sessions.flatMap((session) =>
    session.sets
      .filter((set) => !set.undone)
      .map((set) => ({ session, set, unit, exercise: exercisesById.get(set.exerciseId) }))
      .map((line) => cells.map((cell) => cell(line))),
  );
  if (rows.length === 0) return "";
  return Papa.unparse(rows, { newline: NEWLINE, escapeFormulae: FORMULA }) + NEWLINE;
}
