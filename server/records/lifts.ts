import type { Exercise } from "@samebar/core/catalogue/exercise";
import type { LiftDetail } from "@samebar/core/records/contract";
import { emptyLedger, ledgerAfter } from "@samebar/core/records/ledger";
import { inOrderDone, type Lift } from "@samebar/core/records/lift";
import { eq } from "drizzle-orm";
import type { Context } from "../context";
import type { Db } from "../db/database";
import { lifts } from "../db/tables/records";
import { lookUpExercises, requireUsableExercise } from "../exercises/lookup";
import { historyStart } from "../plans/allowances";
import type { LiftKey } from "./spans";
import { isLift } from "./standings";
import { readWorkingSets } from "./working-sets";

export async function listLifts(db: Db, userId: string): Promise<Lift[]> {
  const { exerciseId, oneRepMax, bestSet, toBeatKg, last } = lifts;
  const rows = await db
    .select({ exerciseId, oneRepMax, bestSet, toBeatKg, last })
    .from(lifts)
    .where(eq(lifts.userId, userId))
    .orderBy(exerciseId);
  const exerciseIds = rows.map((row) => row.exerciseId);
  const exerciseOf = await lookUpExercises(db, exerciseIds);
  return rows.map(({ exerciseId, ...lift }) => ({ ...lift, exercise: exerciseOf(exerciseId) }));
}

/** A crewmate's own exercise is open to a member only once they have lifted it. */
export async function requireLift(db: Db, key: LiftKey) {
  const [row] = await db.select().from(lifts).where(isLift(key));
  const exercise: Exercise = row
    ? (await lookUpExercises(db, [key.exerciseId]))(key.exerciseId)
    : await requireUsableExercise(db, key.userId, key.exerciseId);
  return { exercise, row };
}

export async function readLift(ctx: Context, key: LiftKey): Promise<LiftDetail> {
  const { exercise, row } = await requireLift(ctx.db, key);
  const after = row?.resumeAfter;
  const [visibleFrom, laterSets] = await Promise.all([
    historyStart(ctx, key.userId),
    readWorkingSets(ctx.db, [{ ...key, after }]),
  ]);
  // The page also shows today's sets, which the stored ledger takes in when the session is over.
  const { bests, byReps, trend } = inOrderDone(laterSets).reduce(
    (ledger, set) => ledgerAfter(ledger, set),
    row && after !== null ? row.ledger : emptyLedger(),
  );
  return {
    ...{ exercise, bests, byReps },
    oneRepMax: row?.oneRepMax ?? null,
    trend: trend.filter(({ at }) => at >= visibleFrom),
    hasLockedHistory: trend.some(({ at }) => at < visibleFrom),
  };
}
