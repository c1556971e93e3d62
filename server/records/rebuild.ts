import { and, eq, isNull, sql } from "drizzle-orm";
import type { Db } from "../db/database";
import { lifts, oneRepMaxEntries } from "../db/tables/records";
import { setLogs } from "../db/tables/session";
import { rebuildTotals, type MemberInSession } from "../history/totals";
import type { LiftKey } from "./spans";
import { lockMember, updateStandings } from "./standings";

/** How a rebuild shares the server with live sessions, which wait while a step is worked out. */
export interface Stride {
  setsPerStep: number;
  afterStep?: () => Promise<void>;
  /** Told the share of the member's lifts that are done. */
  afterLift?: (share: number) => Promise<void>;
}

const BRISK: Stride = { setsPerStep: 400 };

/** Derives one lift anew from its first set. Resolves to the sessions whose records changed. */
export async function rebuildLift(
  tx: Db,
  lift: LiftKey,
  stride = BRISK,
): Promise<MemberInSession[]> {
  const { rows: steps } = await tx.execute<{ until?: number }>(sql`
    select distinct (extract(epoch from done_at) * 1000)::float8 as until
    from (
      select done_at, row_number() over (order by done_at) as place
      from set_logs where user_id = ${lift.userId} and exercise_id = ${lift.exerciseId}
    ) as numbered
    where place % ${stride.setsPerStep} = 0
    order by until`);
  const changedIn: MemberInSession[][] = [];
  let from = -Infinity;
  for (const { until } of [...steps, {}]) {
    changedIn.push((await updateStandings(tx, [{ ...lift, from, until }])).changedIn);
    from = Infinity;
    await stride.afterStep?.();
  }
  return changedIn.flat();
}

/**
 * Derives all of a member's records, 1RMs and totals anew, and tells nobody: for after sets were
 * added or deleted in bulk. A transaction that deletes sets calls `lockMember` before it does.
 */
export async function rebuildMember(tx: Db, userId: string, stride = BRISK): Promise<void> {
  await lockMember(tx, userId);
  // A bulk insert that fills in these two columns itself saves this write.
  await tx
    .update(setLogs)
    .set({ settledExerciseId: setLogs.exerciseId, settledDoneAt: setLogs.doneAt })
    .where(
      and(eq(setLogs.userId, userId), eq(setLogs.settled, true), isNull(setLogs.settledDoneAt)),
    );

  const exercisesIn = (table: typeof setLogs | typeof lifts | typeof oneRepMaxEntries) =>
    tx.select({ exerciseId: table.exerciseId }).from(table).where(eq(table.userId, userId));
  const exercises = await exercisesIn(setLogs)
    .union(exercisesIn(lifts))
    .union(exercisesIn(oneRepMaxEntries));
  for (const [done, { exerciseId }] of exercises.entries()) {
    await rebuildLift(tx, { userId, exerciseId }, stride);
    await stride.afterLift?.((done + 1) / exercises.length);
  }

  const trainedIn = await tx
    .selectDistinct({ userId: setLogs.userId, sessionId: setLogs.sessionId })
    .from(setLogs)
    .where(eq(setLogs.userId, userId));
  await rebuildTotals(tx, trainedIn);
}
