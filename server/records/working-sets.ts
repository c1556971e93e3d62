import type { Exercise } from "@samebar/core/catalogue/exercise";
import type { LedgerSet } from "@samebar/core/records/ledger";
import { loadKg } from "@samebar/core/weights/load";
import { and, sql } from "drizzle-orm";
import type { Db } from "../db/database";
import { setLogs } from "../db/tables/session";
import { lookUpExercises } from "../exercises/lookup";
import { within, type LiftKey, type Span } from "./spans";

export interface CountedSet extends LedgerSet, LiftKey {
  exercise: Exercise;
  settled: boolean;
}

export const isWorkingSet = sql`not ${setLogs.warmUp} and not ${setLogs.undone}`;

export const sessionOfSet = sql<LedgerSet["session"]>`(
  select case
    when import_id is not null then 'imported'
    when status in ('lobby', 'live') then 'open'
    else 'over'
  end
  from sessions where sessions.id = set_logs.session_id)`;

/** A set that arrives, or is logged anew, while others are being settled waits for its own turn. */
const isTakenIn = sql`(${setLogs.settled} or
  (${setLogs.settledExerciseId}, ${setLogs.settledDoneAt}) = (${setLogs.exerciseId}, ${setLogs.doneAt}))`;

type Weighed = Pick<typeof setLogs.$inferSelect, "exerciseId" | "actualKg" | "bodyweightKg">;

export async function withLoads<Row extends Weighed>(db: Db, sets: Row[]) {
  const exerciseIds = sets.map((set) => set.exerciseId);
  const exerciseOf = await lookUpExercises(db, exerciseIds);
  return sets.map((set) => {
    const exercise = exerciseOf(set.exerciseId);
    const load = loadKg(set.actualKg, exercise.loading, set.bodyweightKg ?? 0);
    return Object.assign(set, { exercise, loadKg: load });
  });
}

export async function readWorkingSets(db: Db, spans: readonly Span[]): Promise<CountedSet[]> {
  const { id, userId, exerciseId, sessionId, actualKg, bodyweightKg, reps, doneAt } = setLogs;
  const columns = { id, userId, exerciseId, sessionId, actualKg, bodyweightKg, reps, doneAt };
  const rows = await db
    .select({ ...columns, setNo: setLogs.setNo, settled: setLogs.settled, session: sessionOfSet })
    .from(setLogs)
    .innerJoin(...within(spans, setLogs, doneAt))
    .where(and(isWorkingSet, isTakenIn));
  return withLoads(db, rows);
}
