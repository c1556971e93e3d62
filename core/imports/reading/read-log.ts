import { equipment, exerciseId, loading, muscle } from "../../catalogue/exercise";
import { Refusal } from "../../contract/refusal";
import type { DecimalMark } from "../../csv/decimal";
import type { Table } from "../../csv/table";
import { MAX_EXERCISE_NAME } from "../../exercises/own-exercise";
import { countOf } from "../../text/count";
import { fold } from "../../text/fold";
import type { Unit } from "../../weights/units";
import type { Answers, LeftOut } from "../contract";
import { leaveOut } from "../left-out";
import { MAX_EXERCISE_NAMES, MAX_ROWS, MAX_SETS_PER_WORKOUT, MAX_WORKOUTS } from "../limits";
import type { FileSet, FileWorkout, NamedExercise, Pace, TrainingLog } from "../log";
import { cellsOf, plainText, type Cells } from "./cells";
import { watchDecimalMark } from "./decimal-mark";
import { openExport, type Layout } from "./layout";
import { readSet } from "./set";
import {
  distinctWorkouts,
  findDateOrder,
  readWorkout,
  startAsWritten,
  type Batch,
} from "./workouts";

function requireAtMost(limit: number, count: number, things: string): void {
  if (count <= limit) return;
  const most = countOf(limit, things, things);
  throw new Refusal("too_large", `This file has more than ${most}, the most that Samebar imports.`);
}

function readExercise({ get }: Cells): NamedExercise {
  return {
    name: plainText(get("exercise"), MAX_EXERCISE_NAME),
    id: get("exerciseId") ? exerciseId.safeParse(get("exerciseId")).data : undefined,
    muscle: muscle.options.find((option) => option === fold(get("muscle"))),
    equipment: equipment.options.find((option) => option === get("equipment")),
    loading: loading.options.find((option) => option === get("loading")),
  };
}

async function readRows(table: Table<Layout>, assumedUnit: Unit, pace: Pace) {
  const batches = new Map<string, Batch>();
  const exercises = new Map<string, NamedExercise>();
  const leftOut: LeftOut[] = [];
  let withoutUnit: FileSet | undefined;

  function take(cells: Cells, mark?: DecimalMark) {
    const [name, start] = [cells.get("exercise"), cells.get("workoutId") + cells.get("start")];
    const batch = batches.get(start) ?? { first: cells, sets: [] };
    const exercise = exercises.get(name) ?? readExercise(cells);
    requireAtMost(MAX_WORKOUTS, batches.set(start, batch).size, "workouts");
    requireAtMost(MAX_EXERCISE_NAMES, exercises.set(name, exercise).size, "exercises");

    const unit = cells.unit ?? assumedUnit;
    const set = readSet(cells, { format: table.layout.format, exercise, unit, mark });
    if (typeof set === "string") return leaveOut(leftOut, set, cells.line);
    batch.sets.push(set);
    if (!cells.unit && set.weight !== 0 && (withoutUnit?.warmUp ?? true)) withoutUnit = set;
  }

  const decimals = watchDecimalMark();
  const waiting: Cells[] = [];
  for (const row of table.rows) {
    requireAtMost(MAX_ROWS, row.line, "rows");
    const cells = cellsOf(row, table);
    if (decimals.isPlain(cells.get("weight"))) take(cells);
    else waiting.push(cells);
    await pace();
  }
  for (const cells of waiting) {
    take(cells, decimals.markFor(cells));
    await pace();
  }
  return { batches: [...batches.values()], leftOut, withoutUnit };
}

function noWorkouts([batch]: Batch[]): Refusal {
  const message = batch
    ? `“${startAsWritten(batch.first)}” on line ${batch.first.line} can't be read as a date. Write dates like 2026-03-31 18:05.`
    : "This export has a header, but no workouts under it.";
  return new Refusal("invalid", message);
}

/** Reads an export of Strong, Hevy, FitNotes or Samebar, or refuses it and names the cause. */
export async function readLog(
  text: string,
  answers: Answers = {},
  pace: Pace = () => undefined,
): Promise<TrainingLog> {
  const table = openExport(text);
  const { format } = table.layout;
  // Until the unit is known, pounds: they make the fewest weights impossible.
  const { batches, leftOut, withoutUnit } = await readRows(table, answers.unit ?? "lb", pace);
  const { proven, unclear } = await findDateOrder(batches, pace);

  const dated: FileWorkout[] = [];
  for (const batch of batches) {
    const workout = readWorkout(batch, format, proven ?? answers.dateOrder ?? "day-first");
    if (workout) dated.push(workout);
    else for (const { line } of batch.sets) leaveOut(leftOut, "unreadable", line);
    await pace();
  }
  if (dated.length === 0) throw noWorkouts(batches);
  const workouts = distinctWorkouts(dated);
  for (const { sets } of workouts)
    requireAtMost(MAX_SETS_PER_WORKOUT, sets.length, "sets in one workout");

  const unit =
    withoutUnit && `${withoutUnit.exercise.name}, ${withoutUnit.weight} × ${withoutUnit.reps}`;
  return { app: format.app, questions: { unit, dateOrder: unclear }, workouts, leftOut };
}
