import { groupedBy } from "@samebar/core/lists/grouped-by";
import { improvesOn } from "@samebar/core/records/bests";
import type { Bests } from "@samebar/core/records/lift";
import { and, eq, not, sql } from "drizzle-orm";
import type { Db } from "../db/database";
import { setLogs } from "../db/tables/session";
import { keyOf } from "./spans";
import type { StaleLift } from "./standings";
import { sessionOfSet, withLoads } from "./working-sets";

type TakenSet = Awaited<ReturnType<typeof takeUnsettled>>[number];

/** Null unless all that the ledger holds was lifted before the set. */
const bestsBeforeSet = sql<Bests | null>`(
  select ledger -> 'bests' from lifts
  where (lifts.user_id, lifts.exercise_id) = (set_logs.user_id, set_logs.exercise_id)
    and resume_after < set_logs.done_at)`;

/** A set that is being written is passed over, so that settling never waits while it holds locks. */
export async function takeUnsettled(tx: Db, userIds: string[]) {
  const { id, userId, sessionId, exerciseId, doneAt, warmUp, actualKg, bodyweightKg, reps } =
    setLogs;
  const before = tx
    .select({ id, exerciseId: setLogs.settledExerciseId, doneAt: setLogs.settledDoneAt })
    .from(setLogs)
    .where(and(not(setLogs.settled), sql`${userId} = any(${sql.param(userIds)})`))
    .for("no key update", { skipLocked: true })
    .as("before");
  const rows = await tx
    .update(setLogs)
    .set({ settled: true, settledExerciseId: exerciseId, settledDoneAt: doneAt })
    .from(before)
    .where(eq(id, before.id))
    .returning({
      ...{ id, userId, sessionId, exerciseId, doneAt, warmUp, actualKg, bodyweightKg, reps },
      session: sessionOfSet,
      bestsBefore: bestsBeforeSet,
      formerExerciseId: before.exerciseId,
      formerDoneAt: before.doneAt,
    });
  return withLoads(tx, rows);
}

/** Most sets are new and no best, and nothing follows from them until their session is over. */
function canWait(set: TakenSet): boolean {
  const isNew = set.session === "open" && set.formerDoneAt === null;
  return isNew && set.bestsBefore !== null && !improvesOn(set.bestsBefore, set);
}

/** A set that was logged anew has also left a gap where it stood before. */
export function staleLiftsOf(sets: TakenSet[]): StaleLift[] {
  const places = sets
    .filter((set) => !set.warmUp && !canWait(set))
    .flatMap(({ userId, exerciseId, doneAt, formerExerciseId, formerDoneAt }) => [
      { userId, exerciseId, from: doneAt },
      { userId, exerciseId: formerExerciseId ?? exerciseId, from: formerDoneAt ?? doneAt },
    ])
    .sort((a, b) => a.from - b.from);
  return [...groupedBy(places, keyOf).values()].map(([earliest]) => earliest);
}
