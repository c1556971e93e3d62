import type { Exercise } from "@samebar/core/catalogue/exercise";
import { IMPORT_TOPICS, type Decisions } from "@samebar/core/imports/contract";
import type { TrainingLog } from "@samebar/core/imports/log";
import { MINUTE } from "@samebar/core/time/durations";
import { and, eq, inArray, lt } from "drizzle-orm";
import type { Context } from "../context";
import type { Db } from "../db/database";
import { imports } from "../db/tables/imports";
import { oneRepMaxEntries } from "../db/tables/records";
import { oneRepMaxesOf } from "../records/one-rep-maxes";
import { rebuildMember } from "../records/rebuild";
import { lockMember } from "../records/standings";
import { refreshInSessions } from "../session/crew-changes";
import { GENTLE_STRIDE } from "./pace";
import { planImport } from "./plan";
import { storeExercises } from "./store-exercises";
import { storeWorkouts } from "./store-workouts";

export interface Run extends Decisions {
  importId: string;
  userId: string;
  log: TrainingLog;
}

// Adding up each session takes the rest.
const SHARE_OF_STORING = 0.45;
const SHARE_OF_RECORDS = 0.5;
const PROGRESS_STEP = 0.05;

async function storeOneRepMaxes(
  tx: Db,
  { userId, oneRepMaxes }: Run,
  exercises: Map<string, Exercise>,
  at: number,
) {
  const held = (await oneRepMaxesOf(tx, [userId])).get(userId);
  const entries = oneRepMaxes.flatMap(({ name, valueKg, replacesKg }) => {
    const exerciseId = exercises.get(name)?.id;
    if (!exerciseId || (held?.get(exerciseId) ?? null) !== replacesKg) return [];
    return { userId, exerciseId, at, valueKg, source: "imported" as const };
  });
  if (entries.length === 0) return [];
  const stored = await tx.insert(oneRepMaxEntries).values(entries).returning();
  return stored.map(({ id }) => id);
}

/** Writes outside the import's transaction, of which nothing shows until all of it does. */
function progressReporter(ctx: Context, { importId, userId }: Run) {
  let reported = 0;
  return async (progress: number) => {
    if (progress - reported < PROGRESS_STEP) return;
    reported = progress;
    await ctx.db.update(imports).set({ progress }).where(eq(imports.id, importId));
    ctx.realtime.refresh([userId], ["imports"]);
  };
}

async function store(ctx: Context, tx: Db, run: Run): Promise<void> {
  const { importId, userId } = run;
  const [now, report] = [ctx.clock.now(), progressReporter(ctx, run)];
  // This lock tells `failInterrupted` that the import is alive.
  await tx
    .select({ id: imports.id })
    .from(imports)
    .where(eq(imports.id, importId))
    .for("key share");
  await lockMember(tx, userId);

  const { additions, workouts, sets, ...plan } = await planImport(tx, run, now);
  const { exercises, createdExerciseIds } = await storeExercises(tx, userId, plan.matches, now);
  for await (const stored of storeWorkouts(tx, { importId, userId, exercises }, additions)) {
    await report((SHARE_OF_STORING * stored) / sets);
  }
  const oneRepMaxEntryIds = await storeOneRepMaxes(tx, run, exercises, now);
  const afterLift = (share: number) => report(SHARE_OF_STORING + SHARE_OF_RECORDS * share);
  if (sets > 0) await rebuildMember(tx, userId, { ...GENTLE_STRIDE, afterLift });

  const matches = [...exercises].map(([name, { id }]) => ({ name, exerciseId: id }));
  const added = { workouts, sets, matches, createdExerciseIds, oneRepMaxEntryIds };
  await tx
    .update(imports)
    .set({ ...added, status: "done", progress: 1 })
    .where(eq(imports.id, importId));
}

/** Stores all of an import or none of it. */
export async function runImport(ctx: Context, run: Run, endTurn: () => void): Promise<void> {
  try {
    await ctx.db.transaction((tx) => store(ctx, tx, run));
  } catch (thrown) {
    const unfinished = and(eq(imports.id, run.importId), eq(imports.status, "running"));
    await ctx.db.update(imports).set({ status: "failed" }).where(unfinished);
    throw thrown;
  } finally {
    endTurn();
    ctx.realtime.refresh([run.userId], [...IMPORT_TOPICS]);
  }
  await refreshInSessions(ctx, run.userId);
}

/** Finds the imports whose server died under them. PostgreSQL has rolled their work back. */
export async function failInterrupted({ db, clock, realtime }: Context): Promise<void> {
  const unattended = db
    .select({ id: imports.id })
    .from(imports)
    .where(and(eq(imports.status, "running"), lt(imports.createdAt, clock.now() - MINUTE)))
    .for("update", { skipLocked: true });
  const failed = await db
    .update(imports)
    .set({ status: "failed" })
    .where(inArray(imports.id, unattended))
    .returning({ userId: imports.userId });
  for (const { userId } of failed) realtime.refresh([userId], ["imports"]);
}
